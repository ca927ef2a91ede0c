import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {getFolder} from '../database/folders';
import {planNoteCopy, planNoteMove} from '../database/note_transfers';
import {
  buildFallbackTitleUpdate,
  buildNoteDelete,
  buildNotePropertyUpdate,
  getNoteFolderId,
} from '../database/notes';
import {getTimestamp} from '../utils/dates';
import {createId} from '../utils/ids';
import {formatCount} from '../utils/pluralize';
import NoteList from './models/NoteList';

/** Actions on stored notes. Each resolves to whether it succeeded. */
const NoteStore = types.model('NoteStore', {}).actions(self => {
  const {database, toast, writer} = getEnv(self);

  /** Runs `action` and toasts its outcome, such as "Moved 2 notes". */
  async function runBulkAction([verb, pastVerb], noteIds, action) {
    const noteCount = formatCount(noteIds.length, 'note');
    try {
      await action();
    } catch {
      toast.show(`Couldn’t ${verb} ${noteCount}`);
      return false;
    }
    toast.show(`${pastVerb} ${noteCount}`);
    return true;
  }

  return {
    createList(folderId) {
      return NoteList.create({folderId}, getEnv(self));
    },

    /** Resolves to the folder of note `noteId`, or null if there is no such note. */
    getParentFolder: flow(function* (noteId) {
      return yield getFolder(database, yield getNoteFolderId(database, noteId));
    }),

    setPinned(noteId, pinned) {
      return writer.tryCommit(
        () => [buildNotePropertyUpdate(noteId, {pinned})],
        `Couldn’t ${pinned ? 'pin' : 'unpin'} the note`,
      );
    },

    deleteNotes(noteIds) {
      return runBulkAction(['delete', 'Deleted'], noteIds, () =>
        writer.commit(() => buildNoteDelete(noteIds, getTimestamp())),
      );
    },

    moveNotes(noteIds, folderId) {
      return runBulkAction(['move', 'Moved'], noteIds, () =>
        writer.commit(() =>
          planNoteMove(database, noteIds, folderId, getTimestamp()),
        ),
      );
    },

    duplicateNotes(noteIds, folderId) {
      const idPairs = noteIds.map(sourceId => ({sourceId, copyId: createId()}));
      return runBulkAction(['duplicate', 'Duplicated'], noteIds, () =>
        getRoot(self).photos.copyPhotos(idPairs, photoInserts =>
          writer.commit(async () => [
            ...(await planNoteCopy(
              database,
              idPairs,
              folderId,
              getTimestamp(),
            )),
            ...photoInserts,
            // A copy has no photo whose file is missing.
            buildFallbackTitleUpdate(idPairs.map(pair => pair.copyId)),
          ]),
        ),
      );
    },
  };
});

export default NoteStore;
