import debounce from 'lodash.debounce';
import {flow, getEnv, types} from 'mobx-state-tree';
import {
  listMatchedNotes,
  listMatchGroups,
  listRecentNotes,
} from '../../database/search';
import {getMatchExcerpt} from '../../utils/excerpts';
import {normalizeSearchText} from '../../utils/search';
import {sanitizeText} from '../../utils/text';

const SEARCH_DELAY_MS = 250;
export const SEARCH_PAGE_SIZE = 20;
const RECENT_NOTE_COUNT = 20;

/** Returns `result` with its notes loaded up to `loadedCount`. */
async function extendResult(database, result, loadedCount) {
  const rows = await listMatchedNotes(
    database,
    result.noteSequences.slice(result.loadedCount, loadedCount),
  );
  const notes = rows.map(({body, ...note}) => ({
    ...note,
    excerpt: getMatchExcerpt(body, result.query),
  }));
  return {...result, notes: [...result.notes, ...notes], loadedCount};
}

async function loadResult(database, {query, folderId, loadedCount}) {
  const normalizedQuery = normalizeSearchText(query).trim();
  if (normalizedQuery === '') {
    const limit = RECENT_NOTE_COUNT;
    const notes = await listRecentNotes(database, {folderId, limit});
    return {kind: 'recent', query: '', folderId, notes};
  }
  const groups = await listMatchGroups(database, {normalizedQuery, folderId});
  const result = {
    kind: 'matches',
    query,
    folderId,
    notes: [],
    loadedCount: 0,
    noteSequences: groups.flatMap(group => group.noteSequences),
    matchCounts: new Map(
      groups.map(group => [group.folderId, group.noteSequences.length]),
    ),
  };
  return extendResult(database, result, loadedCount);
}

/** The state of one Search screen. */
const SearchSession = types
  .model('SearchSession', {
    query: '',
    /** The folder to search in, or null for all notes. */
    folderId: types.maybeNull(types.string),
  })
  .volatile(() => ({
    /** The latest result, kept while the next one loads. Null after a failure. */
    result: null,
    isLoading: true,
  }))
  .views(self => ({
    get hasFailed() {
      return self.result === null && !self.isLoading;
    },
    get hasMoreNotes() {
      const {result} = self;
      return (
        result?.kind === 'matches' &&
        result.loadedCount < result.noteSequences.length
      );
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const scheduleSearch = debounce(() => self.runSearch(), SEARCH_DELAY_MS);
    let latestRequest = null;

    const applyRequest = flow(function* (request) {
      latestRequest = request;
      self.isLoading = true;
      const result = yield request.catch(() => null);
      if (request === latestRequest) {
        self.result = result;
        self.isLoading = false;
      }
    });

    function loadNotes(loadedCount) {
      scheduleSearch.cancel();
      const query = sanitizeText(self.query).trim();
      return applyRequest(
        loadResult(database, {query, folderId: self.folderId, loadedCount}),
      );
    }

    return {
      runSearch() {
        return loadNotes(SEARCH_PAGE_SIZE);
      },

      /** Repeats the search with as many notes, which keeps the scroll offset. */
      refreshResult() {
        return loadNotes(self.result?.loadedCount ?? SEARCH_PAGE_SIZE);
      },

      async loadNextPage() {
        if (self.hasMoreNotes && !self.isLoading) {
          const loadedCount = self.result.loadedCount + SEARCH_PAGE_SIZE;
          await applyRequest(extendResult(database, self.result, loadedCount));
        }
      },

      setQuery(query) {
        self.query = query;
        scheduleSearch();
        if (query === '') {
          scheduleSearch.flush();
        }
      },

      setFolderId(folderId) {
        self.folderId = folderId;
        return self.runSearch();
      },
    };
  });

export default SearchSession;
