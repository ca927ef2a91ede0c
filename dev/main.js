import '@fontsource-variable/inter';

const MINIMUM_PANEL_WINDOW_WIDTH = 900;

// A wide window shows the panel, which loads this page again in a phone frame.
const hasPanel =
  window.self === window.top && window.innerWidth >= MINIMUM_PANEL_WINDOW_WIDTH;
const {default: renderPage} = await (hasPanel
  ? import('./panel/panel')
  : import('./app'));
await renderPage(document.getElementById('root'));
