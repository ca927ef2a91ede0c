.home-screen {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
  padding: 14px;
  border-radius: 20px;
  background: linear-gradient(
    160deg,
    light-dark(#ffd8a8, #10132a),
    light-dark(#f6a9a0, #363560),
    light-dark(#ab9be3, #6b4059)
  );
}

.widget-slot {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: 158px auto;
  gap: 6px;
  --row-count: 3;
}

.widget-slot:not(.small) {
  grid-column: span 2;
}

.widget-slot.large {
  grid-template-rows: 346px auto;
  --row-count: 6;
}

.widget-slot select {
  padding-block: 2px;
  border: 0;
  background-color: light-dark(#fff8, #0005);
  font-size: 12px;
  text-overflow: ellipsis;
}

.widget {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  overflow: hidden;
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 15px;
  cursor: pointer;
}

.small .widget {
  font-size: 13px;
  line-height: 17px;
}

.widget strong {
  overflow: hidden;
  font-size: 17px;
  font-weight: 600;
  text-overflow: ellipsis;
}

.widget p {
  color: var(--secondaryText);
}

.widget svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.widget-no-target {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 16px;
  font-size: 15px;
  line-height: 20px;
  text-align: center;
}

.widget-folder {
  display: grid;
  grid-template: 44px repeat(var(--row-count), 1fr) / minmax(0, 1fr);
  padding: 6px 16px;
  white-space: nowrap;
}

.large .widget-folder {
  grid-template-rows: 52px repeat(var(--row-count), 1fr);
}

.widget-folder header {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--secondaryText);
}

.widget-folder strong {
  color: var(--text);
  line-height: 22px;
}

.widget-folder header a {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  margin-left: auto;
  border-radius: 16px;
  background: var(--accent);
  color: var(--onAccent);
}

.widget-folder p {
  grid-row: 2 / -1;
  align-content: center;
  border-top: 1px solid var(--border);
  text-align: center;
  white-space: normal;
}

.widget-swatch {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 8px;
  background: var(--solid);
  color: #fff;
}

.widget-swatch svg {
  fill: currentColor;
}

.widget-row {
  align-content: center;
  overflow: hidden;
  border-top: 1px solid var(--border);
  color: inherit;
  font-weight: 500;
  text-decoration: none;
  text-overflow: ellipsis;
}

.widget-note {
  display: grid;
  grid-template:
    'title chip' auto 'excerpt excerpt' minmax(0, 1fr) / minmax(0, 1fr)
    auto;
  gap: 4px 8px;
  padding: 16px 16px 14px;
  background: var(--tint);
  overflow-wrap: anywhere;
}

.small .widget-note {
  grid-template: 'title' auto 'excerpt' minmax(0, 1fr) 'chip' auto / minmax(
      0,
      1fr
    );
}

.widget-note strong {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  line-height: 22px;
}

.small .widget strong {
  font-size: 15px;
  line-height: 19px;
}

.widget-excerpt {
  grid-area: excerpt;
  container-type: size;
}

.widget-excerpt p {
  max-height: round(down, 100cqh, 1lh);
  overflow: hidden;
  white-space: pre-line;
}

.widget-chip {
  display: flex;
  grid-area: chip;
  place-self: start;
  align-items: center;
  gap: 4px;
  padding: 0 8px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--text) 8%, transparent);
  font-size: 12px;
  font-weight: 600;
  line-height: 22px;
  white-space: nowrap;
}

.widget-chip.today {
  background: var(--accentTint);
  color: var(--accentText);
}

.widget-chip.overdue {
  background: var(--dangerTint);
  color: var(--danger);
}
