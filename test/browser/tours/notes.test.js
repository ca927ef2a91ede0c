import {
  chooseMenuItem,
  chooseSort,
  getNoteInput,
  getRow,
  getText,
  goBack,
  pressButton,
  pressSheetButton,
  selectRows,
  setWritesFailing,
  waitUntilSheetCloses,
} from '../support/actions';
import {defineTour} from '../support/screenshots';

const WITH_NOTES = {hasSampleNotes: true};

defineTour('the note list', WITH_NOTES, async (page, capture) => {
  await getRow(page, 'Work').click();
  await capture('notes');
  await pressButton(page, 'Sort');
  await capture('notes-sort');
  await chooseMenuItem(page, 'Manual');
  await capture('notes-manual');
  await chooseSort(page, 'Edited');
  await selectRows(page, ['Stand-up, Tuesday', 'Whiteboard: onboarding flow']);
  await capture('notes-select');
  await pressButton(page, 'Delete');
  await capture('notes-delete');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Move');
  await capture('folder-picker');
  await pressButton(page, 'New folder');
  await capture('folder-picker-create');
});

defineTour('the editor', WITH_NOTES, async (page, capture) => {
  await pressButton(page, 'New note');
  await capture('editor-new');
  await goBack(page);
  await getRow(page, 'Work').click();
  await getRow(page, 'Send Q1 budget to finance').click();
  await pressButton(page, 'Write at the end');
  await page.keyboard.type('\n\nSheet: https://example.com/budget');
  await capture('editor-typing');
  await pressButton(page, 'Done');
  await capture('editor-reading');
  await pressButton(page, 'Colour');
  await capture('color-sheet');
  await page.getByRole('radio', {name: 'Blue'}).click();
  await waitUntilSheetCloses(page);
  await pressButton(page, 'Deadline');
  await capture('deadline-sheet');
});

defineTour('a failed save', WITH_NOTES, async (page, capture) => {
  await setWritesFailing(page, true);
  await pressButton(page, 'New note');
  await getNoteInput(page).fill('Call the dentist');
  await getText(page, 'Not saved').waitFor();
  await capture('editor-not-saved');
  await goBack(page);
  await capture('unsaved-sheet');
});

defineTour('settings', WITH_NOTES, async (page, capture) => {
  await pressButton(page, 'Settings');
  await capture('settings');
});
