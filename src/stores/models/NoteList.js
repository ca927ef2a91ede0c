import {flow, getEnv, types} from 'mobx-state-tree';
import {buildNoteSortUpdate, getFolder} from '../../database/folders';
import {getNoteScope} from '../../database/manual_order';
import {listNoteIds, listNotePage} from '../../database/note_lists';
import {reuseUnchangedRows} from '../../utils/rows';
import RowList from './RowList';

const PAGE_SIZE = 50;

/** The loaded pages of one folder's notes. */
const NoteList = RowList.named('NoteList')
  .props({folderId: types.string})
  .volatile(() => ({folder: null, nextCursor: null}))
  .views(self => ({
    get orderScope() {
      return getNoteScope(self.folderId);
    },
  }))
  .actions(self => {
    const {database, toast, writer} = getEnv(self);
    const {folderId} = self;

    /** Resolves to every note id in display order, or null after a failure. */
    async function tryListNoteIds() {
      try {
        return await listNoteIds(database, self.folder);
      } catch {
        toast.show('Couldn’t read the notes');
        return null;
      }
    }

    return {
      readRows: flow(function* (triggers) {
        if (triggers.has('change')) {
          yield self.readLoadedPages();
        }
        if (triggers.has('scroll') && self.nextCursor) {
          yield self.readNextPage();
        }
      }),

      readLoadedPages: flow(function* () {
        const folder = yield getFolder(database, folderId);
        if (!folder) {
          Object.assign(self, {folder, rows: [], nextCursor: null});
          return;
        }
        const {key, dir} = folder.noteSort;
        const isSameSort =
          key === self.folder?.noteSort.key && dir === self.folder.noteSort.dir;
        const pageCount = isSameSort
          ? Math.max(1, Math.ceil(self.rows.length / PAGE_SIZE))
          : 1;
        const {rows, nextCursor} = yield listNotePage(database, {
          folderId,
          sort: folder.noteSort,
          limit: pageCount * PAGE_SIZE,
        });
        self.folder = folder;
        self.rows = reuseUnchangedRows(rows, self.rows);
        self.nextCursor = nextCursor;
      }),

      readNextPage: flow(function* () {
        const {rows, nextCursor} = yield listNotePage(database, {
          folderId,
          sort: self.folder.noteSort,
          cursor: self.nextCursor,
          limit: PAGE_SIZE,
        });
        // A commit since the last load shifts the cursor's offset.
        const loadedIds = new Set(self.rows.map(row => row.id));
        self.rows = self.rows.concat(
          rows.filter(row => !loadedIds.has(row.id)),
        );
        self.nextCursor = nextCursor;
      }),

      loadNextPage() {
        return self.load('scroll');
      },

      setSort(sort) {
        return writer.tryCommit(
          () => [buildNoteSortUpdate(folderId, sort)],
          'Couldn’t change the sort order',
        );
      },

      selectAll: flow(function* () {
        const noteIds = yield tryListNoteIds();
        if (noteIds && self.selection.isActive) {
          self.selection.setIds(noteIds);
        }
      }),

      /** Resolves to the selected ids in display order, or null after a failure. */
      listSelectedIds: flow(function* () {
        const noteIds = yield tryListNoteIds();
        return noteIds && noteIds.filter(id => self.selection.ids.has(id));
      }),
    };
  });

export default NoteList;
