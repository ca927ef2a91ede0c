import {types} from 'mobx-state-tree';

const Drawing = types.model('Drawing', {hasStrokes: false}).actions(() => ({
  async load() {},
  getUnsavedChange() {
    return null;
  },
}));

export default Drawing;
