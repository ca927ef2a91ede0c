import {types} from 'mobx-state-tree';

const PhotoStore = types.model('PhotoStore', {}).actions(() => ({
  async sync() {},
  copyPhotos(idPairs, commitInserts) {
    return commitInserts([]);
  },
}));

export default PhotoStore;
