import FakeWidgetBridge from '../../test/fakes/FakeWidgetBridge';

const STORAGE_KEY = 'widgetTargetKeys';

/** Keeps the widgets' configurations across reloads, and reports each change. */
export default class BrowserWidgetBridge extends FakeWidgetBridge {
  targetKeys = new Map(JSON.parse(localStorage.getItem(STORAGE_KEY)));
  #listeners = new Set();

  subscribe(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Configures `widgetId`; an empty `targetKey` clears its configuration. */
  setTargetKey(widgetId, targetKey) {
    if (targetKey) {
      this.targetKeys.set(widgetId, targetKey);
    } else {
      this.targetKeys.delete(widgetId);
    }
    localStorage.setItem(STORAGE_KEY, JSON.stringify([...this.targetKeys]));
    this.#notifyListeners();
  }

  async writeDocument(name, json) {
    await super.writeDocument(name, json);
    this.#notifyListeners();
  }

  #notifyListeners() {
    this.#listeners.forEach(listener => listener());
  }
}
