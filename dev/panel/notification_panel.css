.notifications header,
.notifications .settings {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.notifications output {
  display: inline-block;
  min-width: 10px;
  margin-left: 2px;
  padding: 1px 6px;
  border-radius: 11px;
  background: #d92d20;
  color: #fff;
  font-weight: 600;
  text-align: center;
}

.notifications output[data-empty='true'] {
  background: var(--border);
  color: inherit;
}

.notifications ul {
  display: grid;
  gap: 6px;
  max-height: 176px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.notifications .request {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  column-gap: 8px;
  box-sizing: border-box;
  width: 100%;
  padding: 8px 10px;
  border-radius: 10px;
  background: var(--control);
  color: var(--secondary);
  font-size: 13px;
  text-align: left;
}

.notifications .request > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.notifications .request strong {
  color: CanvasText;
  font-weight: 600;
}

.notifications .request span {
  grid-column: 1 / -1;
}
