import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  buildNoteFinalization,
  countEmptyNoteReminders,
  listProvisionalNoteIds,
} from '../database/provisional';
import {createId} from '../utils/ids';
import NoteDraft from './models/NoteDraft';

/**
 * Holds one draft per open note. Screens and running tasks retain a draft; it
 * closes when the last of them releases it and its changes are saved.
 */
const EditorStore = types
  .model('EditorStore', {})
  .volatile(() => ({
    /** The draft that most recently closed with changes that failed to save. */
    unsavedDraft: null,
  }))
  .actions(self => {
    const {database, toast, writer} = getEnv(self);
    const draftsById = new Map();
    const retainCounts = new Map();

    // Each draft is its own tree, so work that outlives its screen stays valid.
    function registerDraft(snapshot) {
      const environment = {...getEnv(self), rootStore: getRoot(self)};
      const draft = NoteDraft.create(snapshot, environment);
      draftsById.set(draft.id, draft);
      return draft;
    }

    async function finalizeNotes(noteIds) {
      let reminderCount;
      try {
        await writer.commit(async () => {
          reminderCount = await countEmptyNoteReminders(database, noteIds);
          return buildNoteFinalization(noteIds);
        });
      } catch {
        // The notes stay provisional, and the next launch finalizes them.
        return;
      }
      if (reminderCount > 0) {
        const noun = reminderCount === 1 ? 'reminder' : 'reminders';
        toast.show(`Empty note discarded, with its ${noun}`);
      }
    }

    async function finalizeNewNote(draft) {
      draft.markFinalized();
      if (draft.isStored && !draft.isDeleted) {
        await finalizeNotes([draft.id]);
      }
    }

    return {
      /** Starts a note in `folder`, or in the capture folder without one. */
      createDraft({folder, body = ''} = {}) {
        const draft = registerDraft({
          id: createId(),
          isNew: true,
          loadState: 'ready',
          folder: folder ?? getRoot(self).folders.list.captureFolder,
        });
        if (body) {
          draft.setBody(body);
        }
        return draft;
      },

      /** Returns the note's draft; a draft that was not open is still to be loaded. */
      getDraft(noteId) {
        return (
          draftsById.get(noteId) ??
          registerDraft({id: noteId, loadState: 'loading'})
        );
      },

      /** Keeps `draft` open until the returned function is called. */
      retainDraft(draft) {
        draftsById.set(draft.id, draft);
        retainCounts.set(draft, (retainCounts.get(draft) ?? 0) + 1);
        return () => self.releaseDraft(draft);
      },

      releaseDraft: flow(function* (draft) {
        // The draft stays retained during this save, so that an earlier release
        // cannot close it first.
        const isSaved = yield draft.save();
        retainCounts.set(draft, retainCounts.get(draft) - 1);
        const isReleased = () => retainCounts.get(draft) === 0;
        if (!isSaved && isReleased()) {
          self.unsavedDraft = draft;
          yield when(() => !draft.hasSaveFailed);
        }
        if (isReleased() && draft.isNew) {
          yield finalizeNewNote(draft);
        }
        if (isReleased()) {
          draftsById.delete(draft.id);
          retainCounts.delete(draft);
        }
      }),

      clearUnsavedDraft() {
        self.unsavedDraft = null;
      },

      saveDrafts() {
        return Promise.all([...draftsById.values()].map(draft => draft.save()));
      },

      /** Finalizes the new notes whose editors were open when the process ended. */
      finalizeInterruptedNotes: flow(function* () {
        const noteIds = yield listProvisionalNoteIds(database);
        if (noteIds.length > 0) {
          yield finalizeNotes(noteIds);
        }
      }),
    };
  });

export default EditorStore;
