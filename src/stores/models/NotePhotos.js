import {types} from 'mobx-state-tree';

const NotePhotos = types.model('NotePhotos', {count: 0}).actions(() => ({
  async load() {},
}));

export default NotePhotos;
