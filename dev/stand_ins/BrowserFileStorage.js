export default class BrowserFileStorage {
  static async open() {
    return new BrowserFileStorage();
  }
}
