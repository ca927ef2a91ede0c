import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {buildStrokeChanges, listStrokes} from '../../database/strokes';
import {createId} from '../../utils/ids';
import {isStrokeHit} from '../../utils/stroke_geometry';

export const UNDO_LIMIT = 200;

/**
 * The strokes of an open note. `strokes` is an immutable array, and the undo
 * and redo stacks hold its other versions.
 */
const Drawing = types
  .model('Drawing', {})
  .volatile(() => ({strokes: [], undoStack: [], redoStack: []}))
  .views(self => ({
    get hasStrokes() {
      return self.strokes.length > 0;
    },
    get canUndo() {
      return self.undoStack.length > 0;
    },
    get canRedo() {
      return self.redoStack.length > 0;
    },
  }))
  .actions(self => {
    let savedStrokes = [];
    let nextPosition = 0;
    // The version of `strokes` that the eraser's current swipe last produced.
    let swipeResult = null;

    function setStrokes(strokes) {
      self.strokes = strokes;
      getRoot(self).save();
    }

    function addUndoStep() {
      self.undoStack = [...self.undoStack, self.strokes].slice(-UNDO_LIMIT);
      self.redoStack = [];
    }

    return {
      load: flow(function* () {
        const {database} = getEnv(self);
        savedStrokes = yield listStrokes(database, getRoot(self).id);
        nextPosition = (savedStrokes.at(-1)?.position ?? -1) + 1;
        self.strokes = savedStrokes;
      }),

      addStroke({points, color, width}) {
        const position = nextPosition;
        nextPosition += 1;
        addUndoStep();
        setStrokes([
          ...self.strokes,
          {id: createId(), position, color, width, points},
        ]);
      },

      /**
       * Removes the strokes that the eraser touches from `start` to `end`. The
       * calls up to the next `finishErasing` form one undo step.
       */
      eraseSegment(start, end) {
        const remainingStrokes = self.strokes.filter(
          stroke => !isStrokeHit(stroke, start, end),
        );
        if (remainingStrokes.length === self.strokes.length) {
          return;
        }
        if (self.strokes !== swipeResult) {
          addUndoStep();
        }
        swipeResult = remainingStrokes;
        setStrokes(remainingStrokes);
      },

      finishErasing() {
        swipeResult = null;
      },

      clear() {
        if (self.hasStrokes) {
          addUndoStep();
          setStrokes([]);
        }
      },

      undo() {
        if (self.canUndo) {
          self.redoStack = [...self.redoStack, self.strokes];
          setStrokes(self.undoStack.at(-1));
          self.undoStack = self.undoStack.slice(0, -1);
        }
      },

      redo() {
        if (self.canRedo) {
          self.undoStack = [...self.undoStack, self.strokes];
          setStrokes(self.redoStack.at(-1));
          self.redoStack = self.redoStack.slice(0, -1);
        }
      },

      /** Returns `{statements, markSaved}`, or null if the rows match `strokes`. */
      getUnsavedChange() {
        const {strokes} = self;
        const noteId = getRoot(self).id;
        const statements = buildStrokeChanges(noteId, savedStrokes, strokes);
        if (statements.length === 0) {
          return null;
        }
        return {
          statements,
          markSaved() {
            savedStrokes = strokes;
          },
        };
      },
    };
  });

export default Drawing;
