/** The home screen and the shared storage, in memory. */
export default class FakeWidgetBridge {
  platform = 'ios';
  shouldFailListing = false;
  shouldFailWrites = false;
  /** Target keys by widget id, as the system stores them. */
  targetKeys = new Map();
  /** JSON text by document name. */
  documents = new Map();
  /** The name of each written document, in write order. */
  writtenNames = [];

  async listWidgets() {
    if (this.shouldFailListing) {
      throw new Error('Injected listWidgets failure');
    }
    return [...this.targetKeys].map(([widgetId, targetKey]) => ({
      widgetId,
      targetKey,
    }));
  }

  async readDocument(name) {
    return this.documents.get(name) ?? null;
  }

  async writeDocument(name, json) {
    if (this.shouldFailWrites) {
      throw new Error(`Injected writeDocument failure for ${name}`);
    }
    this.documents.set(name, json);
    this.writtenNames.push(name);
  }

  parseDocument(name) {
    const json = this.documents.get(name);
    return json ? JSON.parse(json) : {snapshots: [], deletedKeys: []};
  }

  /** Returns what native code draws for `widgetId`: a snapshot, or null. */
  getSnapshot(widgetId) {
    const targetKey = this.targetKeys.get(widgetId);
    const targets = this.parseDocument('targets');
    if (targets.deletedKeys.includes(targetKey)) {
      return null;
    }
    return (
      [...targets.snapshots, ...this.parseDocument('catalog').snapshots].find(
        snapshot => snapshot.key === targetKey,
      ) ?? null
    );
  }
}
