html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  position: fixed;
  inset: 0;
}

/* Inter stands for the phone's system font. */
body * {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
  font-optical-sizing: auto;
  -webkit-font-smoothing: antialiased;
  scrollbar-width: none;
}

body {
  letter-spacing: -0.015em;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
  caret-color: #ff8800;
  letter-spacing: inherit;
}

/* safe-area-context measures this element to find the insets. */
body.framed > div[style*='safe-area-inset'] {
  padding: 44px 0 24px !important;
}

/* A phone's navigation bar has side margins. */
div:has(> div > h1[aria-level='1']),
div:has(> div > [aria-label^='Folder: ']) {
  margin-inline: 4px;
}

.toast {
  position: fixed;
  z-index: 2000;
  left: 50%;
  bottom: 116px;
  box-sizing: border-box;
  width: max-content;
  max-width: calc(100% - 48px);
  padding: 10px 18px;
  border-radius: 20px;
  background: #343d4b;
  color: #fff;
  font-size: 15px;
  line-height: 20px;
  text-align: center;
  transform: translateX(-50%);
  pointer-events: none;
}

.menu-backdrop {
  position: fixed;
  inset: 0;
  z-index: 1500;
}

.menu {
  position: absolute;
  width: 230px;
  overflow: hidden;
  border-radius: 14px;
  box-shadow: 0 10px 40px #0004;
}

.menu [role='group'] + [role='group'] {
  border-top: 6px solid #8883;
}

.menu button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  height: 44px;
  padding: 0 16px;
  border: 0;
  background: none;
  font-size: 17px;
}

.menu button:hover {
  background: #8882;
}

.menu-anchor {
  display: flex;
  flex-direction: column;
}

.date-picker {
  position: relative;
}

.date-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
}

/* On a phone a covered screen keeps its layout. Without one, its list would
   measure each row as empty and render them all. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Reanimated makes an entering row visible with an inline style. */
div[aria-hidden='true'][style*='display: none'] [style*='visibility'] {
  visibility: hidden !important;
}

/* On a phone, measureLayout ignores the scroll offset. On the web it subtracts
   that of each offset parent, which misplaces a drag in a scrolled list. */
div[data-testid='draggable-list'] {
  position: static;
  transform: none;
}

/* On a phone, a drag that has begun stops the list from scrolling. */
div[data-testid='drag-handle'] {
  touch-action: none;
}

/* React Native's default. */
svg {
  flex-shrink: 0;
}
