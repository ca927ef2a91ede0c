import {getEnv, types} from 'mobx-state-tree';
import {syncWidgets} from '../sync/widgets';
import {createSerialRunner} from '../utils/serial_runner';

const WidgetStore = types.model('WidgetStore').actions(self => {
  const requestSync = createSerialRunner(triggers =>
    syncWidgets(getEnv(self), {
      shouldMirrorConfigs: triggers.has('foreground'),
      shouldWriteCatalog: triggers.has('launch') || triggers.has('background'),
    }),
  );

  return {sync: requestSync};
});

export default WidgetStore;
