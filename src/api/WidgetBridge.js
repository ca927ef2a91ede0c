import {NativeModules, Platform} from 'react-native';

const {JotfoldModule} = NativeModules;

/** The storage that the app shares with its widgets. See docs/widget-data.md. */
export default class WidgetBridge {
  platform = Platform.OS;

  /** Resolves with `{widgetId, targetKey}` for each configured widget. */
  listWidgets() {
    return JotfoldModule.listWidgets();
  }

  /** Resolves with the JSON text of document `name`, or null if there is none. */
  async readDocument(name) {
    // iOS resolves nil as undefined.
    return (await JotfoldModule.readWidgetDocument(name)) ?? null;
  }

  /** Replaces document `name` atomically and redraws the widgets. */
  writeDocument(name, json) {
    return JotfoldModule.writeWidgetDocument(name, json);
  }
}
