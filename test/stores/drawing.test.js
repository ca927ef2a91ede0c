import fc from 'fast-check';
import {listStrokes} from '../../src/database/strokes';
import {UNDO_LIMIT} from '../../src/stores/models/Drawing';
import {pauseCall} from '../support/interception';
import {
  addFolder,
  addNote,
  listNotes,
  openDraft,
  startStore,
} from '../support/store';
import {installFakeClock} from '../support/timers';

/** Draws a vertical line at `x`. */
function drawLine(drawing, x) {
  const points = `${x},1000,${x},9000`;
  drawing.addStroke({points, color: '#E5484D', width: 3});
}

/** Swipes the eraser horizontally through each of `xValues`. */
function swipeEraser(drawing, ...xValues) {
  xValues.forEach((x, index) => {
    const previousX = xValues[index - 1] ?? x;
    drawing.eraseSegment({x: previousX, y: 5000}, {x, y: 5000});
  });
  drawing.finishErasing();
}

function getLineXValues(strokes) {
  return strokes.map(stroke => parseInt(stroke.points, 10));
}

/** Opens a new note that has a saved line at each of `xValues`. */
async function openDrawing(xValues = []) {
  const {store, services} = await startStore();
  await addFolder(store);
  const {draft, closeDraft} = await openDraft(store);
  xValues.forEach(x => drawLine(draft.drawing, x));
  await draft.save();
  return {
    store,
    services,
    draft,
    closeDraft,
    drawing: draft.drawing,
    listStoredLines: async () =>
      getLineXValues(await listStrokes(services.database, draft.id)),
  };
}

installFakeClock();

describe('editing', () => {
  test('the eraser removes only the strokes that it crosses', async () => {
    const {drawing} = await openDrawing([1000, 3000, 5000]);

    swipeEraser(drawing, 2000, 4000);

    expect(getLineXValues(drawing.strokes)).toEqual([1000, 5000]);
  });

  test('undo removes the last stroke', async () => {
    const {drawing} = await openDrawing([1000, 3000]);

    drawing.undo();

    expect(getLineXValues(drawing.strokes)).toEqual([1000]);
  });

  test('redo restores an undone stroke', async () => {
    const {drawing} = await openDrawing([1000, 3000]);
    drawing.undo();

    drawing.redo();

    expect(getLineXValues(drawing.strokes)).toEqual([1000, 3000]);
  });

  test('a new stroke discards the redo steps', async () => {
    const {drawing} = await openDrawing([1000]);
    drawing.undo();

    drawLine(drawing, 3000);

    expect(drawing.canRedo).toBe(false);
  });

  test('one undo restores everything that a swipe erased, in order', async () => {
    const {drawing} = await openDrawing([1000, 3000, 5000]);
    swipeEraser(drawing, 0, 2000, 4000);

    drawing.undo();

    expect(getLineXValues(drawing.strokes)).toEqual([1000, 3000, 5000]);
  });

  test('each swipe is its own undo step', async () => {
    const {drawing} = await openDrawing([1000, 3000]);
    swipeEraser(drawing, 1000);
    swipeEraser(drawing, 3000);

    drawing.undo();

    expect(getLineXValues(drawing.strokes)).toEqual([3000]);
  });

  test('a swipe that erases nothing is not an undo step', async () => {
    const {drawing} = await openDrawing([1000]);
    swipeEraser(drawing, 5000, 6000);

    drawing.undo();

    expect(drawing.hasStrokes).toBe(false);
  });

  test('clear can be undone', async () => {
    const {drawing} = await openDrawing([1000, 3000]);
    drawing.clear();

    drawing.undo();

    expect(getLineXValues(drawing.strokes)).toEqual([1000, 3000]);
  });

  test('undo stops at the limit', async () => {
    const xValues = Array.from({length: UNDO_LIMIT + 2}, (_, index) => index);
    const {drawing} = await openDrawing(xValues);

    xValues.forEach(() => drawing.undo());

    expect(getLineXValues(drawing.strokes)).toEqual([0, 1]);
  });
});

describe('saving', () => {
  test('a stroke is saved without a delay', async () => {
    const {drawing, listStoredLines} = await openDrawing();

    drawLine(drawing, 1000);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listStoredLines()).toEqual([1000]);
  });

  test('strokes are unchanged after a restart', async () => {
    const {services, draft, closeDraft} = await openDrawing([3000, 1000]);
    await closeDraft();

    const {store} = await startStore(services);
    const reopened = await openDraft(store, {noteId: draft.id});

    expect(reopened.draft.drawing.strokes).toEqual(draft.drawing.strokes);
  });

  test('a stroke added after reopening is stored on top', async () => {
    const {store, draft, drawing, closeDraft, listStoredLines} =
      await openDrawing([1000, 3000, 5000]);
    swipeEraser(drawing, 0, 4000);
    await closeDraft();
    const reopened = await openDraft(store, {noteId: draft.id});

    drawLine(reopened.draft.drawing, 2000);
    await reopened.closeDraft();

    expect(await listStoredLines()).toEqual([5000, 2000]);
  });

  test('a note with only strokes is listed as a handwritten note', async () => {
    const {store, draft, closeDraft} = await openDrawing([1000]);

    await closeDraft();

    expect(await listNotes(store, draft.folder.id)).toMatchObject([
      {title: 'Handwritten note'},
    ]);
  });

  test('a text note can gain a drawing', async () => {
    const {store} = await startStore();
    const noteId = await addNote(store, {body: 'Floor plan'});
    const {draft, closeDraft} = await openDraft(store, {noteId});

    drawLine(draft.drawing, 1000);
    await closeDraft();

    const [note] = await listNotes(store, draft.folder.id);
    expect(note.hasHandwriting).toBeTruthy();
  });

  test('a new note whose strokes were cleared is discarded', async () => {
    const {store, draft, drawing, closeDraft} = await openDrawing([1000]);

    drawing.clear();
    await closeDraft();

    expect(await listNotes(store, draft.folder.id)).toEqual([]);
  });

  test('opening and closing a drawing writes nothing', async () => {
    const {store, services, draft, closeDraft} = await openDrawing([1000]);
    await closeDraft();
    await store.sync('commit');
    const executeBatch = jest.spyOn(services.database, 'executeBatch');

    await (await openDraft(store, {noteId: draft.id})).closeDraft();

    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('a stroke that is undone while it is being saved is deleted', async () => {
    const {store, services, draft, drawing, listStoredLines} =
      await openDrawing([1000]);
    await store.sync('commit');
    drawLine(drawing, 3000);
    const resumeBatch = await pauseCall(services.database, 'executeBatch');

    drawing.undo();
    resumeBatch();
    await draft.save();

    expect(await listStoredLines()).toEqual([1000]);
  });
});

describe('a failed write', () => {
  test('leaves the stroke on the page and reports the failure', async () => {
    const {services, draft, drawing} = await openDrawing();
    services.database.shouldFailWrites = true;

    drawLine(drawing, 1000);
    await draft.save();

    expect(getLineXValues(drawing.strokes)).toEqual([1000]);
    expect(draft.hasSaveFailed).toBe(true);
  });

  describe.each([
    ['a stroke', drawing => drawLine(drawing, 5000), [1000, 3000, 5000]],
    ['erasing', drawing => swipeEraser(drawing, 1000), [3000]],
    ['undo', drawing => drawing.undo(), [1000]],
    ['clear', drawing => drawing.clear(), []],
  ])('of %s', (_, changeDrawing, expectedLines) => {
    async function failChange() {
      const context = await openDrawing([1000, 3000]);
      context.services.database.shouldFailWrites = true;
      changeDrawing(context.drawing);
      await jest.advanceTimersByTimeAsync(0);
      return context;
    }

    test('leaves the stored strokes unchanged', async () => {
      const {listStoredLines} = await failChange();

      expect(await listStoredLines()).toEqual([1000, 3000]);
    });

    test('is retried', async () => {
      const {services, listStoredLines} = await failChange();

      services.database.shouldFailWrites = false;
      await jest.advanceTimersByTimeAsync(2000);

      expect(await listStoredLines()).toEqual(expectedLines);
    });
  });
});

test('the rows match the page after any sequence of edits and failures', async () => {
  const operations = {
    draw: ({drawing}, x) => drawLine(drawing, x),
    erase: ({drawing}, x) => swipeEraser(drawing, x, x + 1500),
    undo: ({drawing}) => drawing.undo(),
    redo: ({drawing}) => drawing.redo(),
    clear: ({drawing}) => drawing.clear(),
    save: ({draft}) => draft.save(),
    toggleFailure: ({services: {database}}) => {
      database.shouldFailWrites = !database.shouldFailWrites;
    },
  };
  const step = fc.tuple(
    fc.constantFrom('draw', 'draw', ...Object.keys(operations)),
    fc.integer({min: 0, max: 6000}),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 20}), async steps => {
      const context = await openDrawing();
      const {services, draft, drawing} = context;
      for (const [name, x] of steps) {
        await operations[name](context, x);
      }

      services.database.shouldFailWrites = false;
      await draft.save();

      expect(await listStrokes(services.database, draft.id)).toEqual(
        drawing.strokes,
      );
    }),
    {numRuns: 30},
  );
});
