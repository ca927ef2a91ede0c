export default class BrowserPhotoPicker {}
