import {compareStructural, observable} from 'mobx';
import {flow, getEnv, getRoot} from 'mobx-state-tree';
import {getCaptureFolder, listFolders} from '../../database/folders';
import {FOLDER_SCOPE} from '../../database/manual_order';
import {listFirstNotes} from '../../database/note_lists';
import {reuseUnchangedRows} from '../../utils/rows';
import RowList from './RowList';

export const PREVIEW_TITLE_COUNT = 3;

// Titles also load for this many rows on each side of the visible ones.
const PREVIEW_ROW_MARGIN = 6;

const FolderList = RowList.named('FolderList')
  .volatile(() => ({
    captureFolder: null,
    titlesByFolderId: observable.map([], {deep: false}),
  }))
  .views(self => ({
    get orderScope() {
      return FOLDER_SCOPE;
    },
    get selectedFolders() {
      return self.rows.filter(folder => self.selection.ids.has(folder.id));
    },
    getFolder(folderId) {
      return self.rows.find(folder => folder.id === folderId);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    // The folders whose titles were read since the last change.
    const freshFolderIds = new Set();

    /** Resolves to `[folderId, titles]` of the folders near the visible range that lack them. */
    async function readTitles(rows) {
      const {firstIndex, lastIndex} = self.visibleRange;
      const folders = rows
        .slice(
          Math.max(0, firstIndex - PREVIEW_ROW_MARGIN),
          lastIndex + PREVIEW_ROW_MARGIN + 1,
        )
        .filter(
          folder => folder.noteCount > 0 && !freshFolderIds.has(folder.id),
        );
      const entries = [];
      for (const folder of folders) {
        const notes = await listFirstNotes(
          database,
          folder,
          PREVIEW_TITLE_COUNT,
        );
        entries.push([folder.id, notes.map(note => note.title)]);
      }
      return entries;
    }

    return {
      readRows: flow(function* (triggers) {
        let {rows} = self;
        if (triggers.has('change')) {
          const {folderSort} = getRoot(self).settings;
          rows = reuseUnchangedRows(
            yield listFolders(database, folderSort),
            rows,
          );
          self.captureFolder = yield getCaptureFolder(database);
          freshFolderIds.clear();
        }
        for (const [folderId, titles] of yield readTitles(rows)) {
          freshFolderIds.add(folderId);
          if (!compareStructural(titles, self.titlesByFolderId.get(folderId))) {
            self.titlesByFolderId.set(folderId, titles);
          }
        }
        if (triggers.has('change')) {
          self.rows = rows;
        }
      }),

      setVisibleRange(visibleRange) {
        self.visibleRange = visibleRange;
        return self.load('scroll');
      },

      selectAll() {
        self.selection.setIds(self.rows.map(folder => folder.id));
      },
    };
  });

export default FolderList;
