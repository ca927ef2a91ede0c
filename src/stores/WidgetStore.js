import {types} from 'mobx-state-tree';

const WidgetStore = types.model('WidgetStore').actions(() => ({
  sync() {
    return Promise.resolve();
  },
}));

export default WidgetStore;
