import {NativeModules} from 'react-native';

NativeModules.JotfoldModule = {readWidgetDocument: async () => undefined};
const WidgetBridge = require('../../src/api/WidgetBridge').default;

test('a missing document is null when the native module resolves undefined', async () => {
  expect(await new WidgetBridge().readDocument('targets')).toBeNull();
});
