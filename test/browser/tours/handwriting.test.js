import {
  getRow,
  getText,
  pressButton,
  setWritesFailing,
} from '../support/actions';
import {chooseTool, drawStroke, pressAlong} from '../support/drawing';
import {defineTour} from '../support/screenshots';

const WITH_NOTES = {hasSampleNotes: true};

/** Returns the positions of a row of cursive loops around the height `y`. */
function getLoops(y) {
  return Array.from({length: 33}, (_, index) => [
    0.1 + 0.023 * index + 0.06 * Math.sin((index * Math.PI) / 4),
    y + 0.05 * Math.cos((index * Math.PI) / 4),
  ]);
}

defineTour('a new drawing', WITH_NOTES, async (page, capture) => {
  await pressButton(page, 'New handwritten note');
  await capture('drawing-empty');
  for (const [width, ink, y] of [
    ['Thin', 'Default ink', 0.15],
    ['Medium', 'Green', 0.3],
    ['Thick', 'Purple', 0.45],
  ]) {
    await chooseTool(page, width);
    await chooseTool(page, ink);
    await drawStroke(page, getLoops(y));
    await drawStroke(page, [[0.92, y + 0.05]]);
  }
  await capture('drawing-pens');
  await chooseTool(page, 'Eraser');
  await pressAlong(page, [[0.5, 0.6]]);
  await capture('drawing-eraser');
  await page.mouse.up();
  await setWritesFailing(page, true);
  await pressButton(page, 'Undo');
  await getText(page, 'Not saved').waitFor();
  await capture('drawing-not-saved');
  await setWritesFailing(page, false);
  await pressButton(page, 'Done');
  await capture('editor-drawing-only');
});

defineTour('a stored drawing', WITH_NOTES, async (page, capture) => {
  await getRow(page, 'Work').click();
  await getRow(page, 'Whiteboard: onboarding flow').click();
  await capture('editor-drawing');
  await pressButton(page, 'Edit handwriting');
  await capture('drawing');
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: height, height: width});
  await capture('drawing-landscape');
});
