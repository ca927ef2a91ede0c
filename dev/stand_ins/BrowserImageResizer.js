export default class BrowserImageResizer {}
