/** Launches with the link in the page's `link` query parameter. */
export default class BrowserLinks {
  subscribe(listener) {
    const url = new URLSearchParams(location.search).get('link');
    if (url) {
      history.replaceState(null, '', location.pathname);
      listener(url);
    }
    return () => {};
  }

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  }
}
