import {flow, getEnv, types} from 'mobx-state-tree';
import {planReorder} from '../../database/manual_order';
import {clampToPinnedGroup, moveRow} from '../../utils/rows';
import {createSerialRunner} from '../../utils/serial_runner';
import Selection from './Selection';

/**
 * The base of the folder list and the note list. A subtype provides the action
 * `readRows(triggers)`, which sets `rows`, and the view `orderScope`.
 */
const RowList = types
  .model('RowList', {
    loadState: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
    selection: types.optional(Selection, {}),
    isReordering: false,
  })
  .volatile(() => ({rows: [], visibleRange: {firstIndex: 0, lastIndex: 6}}))
  .views(self => ({
    get isScrolled() {
      return self.visibleRange.firstIndex > 0;
    },
  }))
  .actions(self => {
    const {database, writer} = getEnv(self);
    const requestLoad = createSerialRunner(triggers => self.runLoad(triggers));

    return {
      /** Reads the rows again. Loads never overlap, so none arrives stale. */
      load(trigger = 'change') {
        return requestLoad(trigger);
      },

      runLoad: flow(function* (triggers) {
        try {
          yield self.readRows(triggers);
          self.loadState = 'ready';
        } catch {
          self.loadState = 'failed';
        }
      }),

      setVisibleRange(visibleRange) {
        self.visibleRange = visibleRange;
      },

      /** Moves a row in the manual order, no further than the pinned boundary. */
      reorderRow: flow(function* (fromIndex, requestedIndex) {
        const {rows, orderScope} = self;
        const toIndex = clampToPinnedGroup(rows, fromIndex, requestedIndex);
        if (toIndex === fromIndex) {
          return;
        }
        // The draggable list flickers unless its order changes synchronously.
        self.rows = moveRow(rows, fromIndex, toIndex);
        self.isReordering = true;
        const [id, targetId] = [rows[fromIndex].id, rows[toIndex].id];
        const isSaved = yield writer.tryCommit(
          () => planReorder(database, orderScope, id, targetId),
          'Couldn’t save the new order',
        );
        self.isReordering = false;
        if (!isSaved) {
          yield self.load();
        }
      }),
    };
  });

export default RowList;
