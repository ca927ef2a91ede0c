import {flow, getEnv, types} from 'mobx-state-tree';
import {
  buildCaptureFolderUpdate,
  getCaptureFolder,
  getFolder,
  planFolderInsert,
} from '../../database/folders';
import {planNoteMove} from '../../database/note_transfers';
import {
  buildContentTouch,
  buildNoteDelete,
  buildNotePropertyUpdate,
  getNoteFolderId,
  planNoteInsert,
} from '../../database/notes';
import {buildFolderFinalization} from '../../database/provisional';
import {getTimestamp} from '../../utils/dates';
import {DEFAULT_FOLDER} from '../../utils/folder_names';
import {createId} from '../../utils/ids';
import {createOptimisticUpdater} from '../optimistic_updater';

/**
 * The properties of an open note and the writes to its row. A new note has no
 * row until its first commit, and holds its properties in memory until then.
 */
const StoredNote = types
  .model('StoredNote', {
    id: types.string,
    loadState: types.enumeration(['loading', 'ready', 'missing', 'failed']),
    isNew: false,
    isStored: false,
    isDeleted: false,
    // Null for a new note when no folder exists.
    folder: types.frozen(null),
    color: types.maybeNull(types.string),
    pinned: false,
    priority: 0,
    deadline: types.maybeNull(types.string),
    badgeEnabled: false,
    updatedAt: types.maybeNull(types.string),
  })
  .actions(self => {
    const {database, rootStore, toast, writer} = getEnv(self);
    const applyValues = createOptimisticUpdater(self);

    /** Resolves to the folder for a new note, and its insert if it is new too. */
    async function planFolder(timestamp) {
      const folder =
        (self.folder && (await getFolder(database, self.folder.id))) ??
        (await getCaptureFolder(database));
      if (folder) {
        return {folder, statements: []};
      }
      const newFolder = {...DEFAULT_FOLDER, id: createId()};
      const insert = await planFolderInsert(
        database,
        {...newFolder, isProvisional: true},
        rootStore.settings.folderSort,
        timestamp,
      );
      return {folder: {...newFolder, noteSort: {}}, statements: [insert]};
    }

    /** Resolves to the note's folder and the statements that ensure its row exists. */
    async function planRow(timestamp) {
      const {id, color, pinned, priority, deadline, badgeEnabled} = self;
      const folderId = await getNoteFolderId(database, id);
      if (folderId) {
        return {folderId, statements: []};
      }
      if (self.isStored && !self.isDeleted) {
        self.markMissing();
      }
      if (self.isDeleted) {
        throw new Error(`Note ${id} is deleted.`);
      }
      const {folder, statements} = await planFolder(timestamp);
      const note = {id, body: '', isProvisional: true};
      const noteInsert = await planNoteInsert(
        database,
        {...note, color, pinned, priority, deadline, badgeEnabled},
        folder,
        timestamp,
      );
      return {
        folderId: folder.id,
        newParent: folder,
        statements: [...statements, ...noteInsert],
      };
    }

    /** Shows `values` at once, stores them if the note has a row, and reverts on failure. */
    function commitValues(values, buildStatements, failureMessage) {
      return applyValues(values, () =>
        writer.tryCommit(async () => {
          const hasRow = await getNoteFolderId(database, self.id);
          return hasRow ? buildStatements() : [];
        }, failureMessage),
      );
    }

    async function planDelete() {
      if (!(await getNoteFolderId(database, self.id))) {
        // Set before the next builder runs, which would insert the row.
        self.markDeleted();
        return [];
      }
      return [
        ...buildNoteDelete([self.id], getTimestamp()),
        ...buildFolderFinalization(),
      ];
    }

    return {
      markDeleted() {
        self.isDeleted = true;
      },

      /** Records that the row was deleted from outside this draft. */
      markMissing() {
        self.isDeleted = true;
        self.loadState = 'missing';
      },

      /**
       * Commits `buildStatements(folderId)` after inserting the note's row if
       * it has none. Leaves the edited time alone; rejects on failure.
       */
      commitChange: flow(function* (buildStatements) {
        let row;
        yield writer.commit(async () => {
          row = await planRow(getTimestamp());
          return [...row.statements, ...(await buildStatements(row.folderId))];
        });
        self.isStored = true;
        self.folder = row.newParent ?? self.folder;
      }),

      /** Like `commitChange`, for body, strokes or photos: sets the edited time. */
      commitContent: flow(function* (buildStatements) {
        const timestamp = getTimestamp();
        yield self.commitChange(async folderId => [
          ...(await buildStatements()),
          ...buildContentTouch(self.id, timestamp),
          buildCaptureFolderUpdate(folderId),
        ]);
        self.updatedAt = timestamp;
      }),

      /** Sets any of color, pinned, priority, deadline and badgeEnabled. */
      setProperties(properties) {
        return commitValues(
          properties,
          () => [buildNotePropertyUpdate(self.id, properties)],
          'Couldn’t save the change',
        );
      },

      moveToFolder(folder) {
        return commitValues(
          {folder},
          async () => [
            ...(await planNoteMove(
              database,
              [self.id],
              folder.id,
              getTimestamp(),
            )),
            ...(self.isNew ? [buildCaptureFolderUpdate(folder.id)] : []),
            ...buildFolderFinalization(),
          ],
          'Couldn’t move the note',
        );
      },

      deleteNote: flow(function* () {
        const isDeleted = yield writer.tryCommit(
          planDelete,
          'Couldn’t delete the note',
        );
        if (isDeleted) {
          self.markDeleted();
          toast.show('Deleted 1 note');
        }
        return isDeleted;
      }),
    };
  });

export default StoredNote;
