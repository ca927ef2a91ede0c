import {getEnv, types} from 'mobx-state-tree';
import {syncWidgets} from '../sync/widgets';
import {createSerialRunner} from '../utils/serial_runner';

const WidgetStore = types.model('WidgetStore').actions(self => {
  // A failed run leaves its triggers to the next, whatever starts that.
  const pendingTriggers = new Set();

  const requestSync = createSerialRunner(async triggers => {
    triggers.forEach(trigger => pendingTriggers.add(trigger));
    await syncWidgets(getEnv(self), {
      shouldMirrorConfigs: pendingTriggers.has('foreground'),
      shouldWriteCatalog:
        pendingTriggers.has('launch') || pendingTriggers.has('background'),
    });
    pendingTriggers.clear();
  });

  return {sync: requestSync};
});

export default WidgetStore;
