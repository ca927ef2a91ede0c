import {
  chooseMenuItem,
  chooseSort,
  dragBy,
  getRow,
  pressButton,
  pressSheetButton,
  selectRows,
} from '../support/actions';
import {defineTour} from '../support/screenshots';

defineTour('first launch', {}, async (page, capture) => {
  await capture('folders-empty');
  await pressButton(page, 'Create folder');
  await capture('folder-sheet-blank');
  await page.getByRole('textbox', {name: 'Folder name'}).fill('Garden');
  await page.getByRole('radio', {name: 'Teal'}).click();
  await capture('folder-sheet');
  await pressSheetButton(page, 'Create folder');
  await getRow(page, 'Garden').click();
  await capture('notes-empty');
});

defineTour('the folder list', {hasSampleNotes: true}, async (page, capture) => {
  await capture('folders');
  await dragBy(page, getRow(page, 'Home'), {x: -130});
  await capture('folders-swipe');
  await getRow(page, 'Work').click({button: 'right'});
  await capture('folders-menu');
  await chooseMenuItem(page, 'Edit');
  await page.getByRole('textbox', {name: 'Folder name'}).fill('home');
  await capture('folder-sheet-duplicate');
  await page.getByRole('textbox', {name: 'Folder name'}).fill('x'.repeat(51));
  await capture('folder-sheet-too-long');
  await pressSheetButton(page, 'Save');
  await chooseSort(page, 'Manual');
  await capture('folders-manual');
  await selectRows(page, ['Home', 'Lisbon in May']);
  await capture('folders-select');
  await pressButton(page, 'Delete');
  await capture('folders-delete');
});
