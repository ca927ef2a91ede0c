import {types} from 'mobx-state-tree';
import {formatNumber} from '../../utils/pluralize';

/** A list's select mode and selected ids. */
const Selection = types
  .model('Selection', {isActive: false})
  .volatile(() => ({ids: new Set()}))
  .views(self => ({
    get count() {
      return self.ids.size;
    },
    get title() {
      return `${formatNumber(self.count)} selected`;
    },
  }))
  .actions(self => ({
    start() {
      self.isActive = true;
    },
    stop() {
      self.isActive = false;
      self.ids = new Set();
    },
    setIds(ids) {
      self.ids = new Set(ids);
    },
    toggleId(id) {
      const ids = new Set(self.ids);
      if (!ids.delete(id)) {
        ids.add(id);
      }
      self.ids = ids;
    },
  }));

export default Selection;
