import {
  getButton,
  getRow,
  getText,
  goBack,
  isShown,
  pressButton,
  setWritesFailing,
  waitForValue,
} from './support/actions';
import {openApp, waitUntilReady} from './support/app';
import {
  chooseTool,
  drawStroke,
  getDrawingPage,
  getStrokeCount,
  getViewportPoints,
  listInkPaths,
  pressAlong,
} from './support/drawing';

async function openCanvas(appOptions) {
  const page = await openApp(appOptions);
  await pressButton(page, 'New handwritten note');
  await getDrawingPage(page).waitFor();
  return page;
}

function drawVerticalLine(page, x) {
  return drawStroke(page, [
    [x, 0.2],
    [x, 0.5],
    [x, 0.8],
  ]);
}

function waitForStrokeCount(page, expected) {
  return waitForValue(() => getStrokeCount(page), expected);
}

/** Resolves to the path data of the canvas after it has `strokeCount` strokes. */
async function listCanvasPaths(page, strokeCount) {
  await waitForStrokeCount(page, strokeCount);
  return listInkPaths(getDrawingPage(page));
}

test('a drawing is the same after a reload', async () => {
  const page = await openCanvas();
  await drawVerticalLine(page, 0.3);
  await chooseTool(page, 'Red');
  await drawVerticalLine(page, 0.6);
  const drawnPaths = await listCanvasPaths(page, 2);
  await pressButton(page, 'Done');
  await goBack(page);
  await getRow(page, 'Notes').waitFor();

  await page.reload();
  await waitUntilReady(page);
  await getRow(page, 'Notes').click();
  await getRow(page, 'Handwritten note').click();
  await pressButton(page, 'Edit handwriting');

  expect(await listCanvasPaths(page, 2)).toEqual(drawnPaths);
});

test('ink appears from the point of contact while the pen is down', async () => {
  const page = await openCanvas();

  await pressAlong(page, [
    [0.2, 0.25],
    [0.6, 0.25],
  ]);

  const liveInk = page.getByTestId('live-ink');
  await waitForValue(
    async () =>
      /^M1500,2500,.*,4500,2500$/.test(await liveInk.getAttribute('d')),
    true,
  );
});

test('undo restores the strokes that a quick swipe erased', async () => {
  const page = await openCanvas();
  for (const x of [0.2, 0.4, 0.8]) {
    await drawVerticalLine(page, x);
  }
  const drawnPaths = await listCanvasPaths(page, 3);
  await chooseTool(page, 'Eraser');
  await drawStroke(page, [
    [0.05, 0.4],
    [0.6, 0.4],
  ]);
  await waitForStrokeCount(page, 1);

  await pressButton(page, 'Undo');

  expect(await listCanvasPaths(page, 3)).toEqual(drawnPaths);
});

test('a second touch does not make the line jump', async () => {
  const page = await openCanvas({hasTouch: true});
  const session = await page.context().newCDPSession(page);
  const [start, middle, end, palm] = await getViewportPoints(page, [
    [0.2, 0.25],
    [0.4, 0.25],
    [0.6, 0.25],
    [0.8, 0.9],
  ]);
  const sendTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({...point, id})),
    });

  await sendTouches('touchStart', [start]);
  await sendTouches('touchMove', [middle]);
  await sendTouches('touchStart', [middle, palm]);
  await sendTouches('touchMove', [end, {...palm, x: palm.x - 40}]);
  await sendTouches('touchEnd', []);

  expect(await listCanvasPaths(page, 1)).toEqual([
    expect.stringMatching(/^M1500,2500,(\d+,2500,)*4500,2500$/),
  ]);
});

test('default ink drawn in the light theme is light in the dark theme', async () => {
  const page = await openCanvas({colorScheme: 'light'});
  await drawVerticalLine(page, 0.5);

  await page.emulateMedia({colorScheme: 'dark'});

  const ink = getDrawingPage(page).getByTestId('ink');
  await waitForValue(() => ink.getAttribute('stroke'), '#EAEDF2');
});

test('"Not saved" disappears when the retry succeeds', async () => {
  const page = await openCanvas();
  await setWritesFailing(page, true);
  await drawVerticalLine(page, 0.5);
  await getText(page, 'Not saved').waitFor();

  await setWritesFailing(page, false);

  await waitForValue(() => getText(page, 'Not saved').count(), 0);
});

test('a blank canvas opened from the editor returns to the editor', async () => {
  const page = await openApp();
  await pressButton(page, 'New note');
  await pressButton(page, 'Handwriting');
  await getDrawingPage(page).waitFor();

  await pressButton(page, 'Done');

  expect(await isShown(getButton(page, 'Handwriting'))).toBe(true);
});
