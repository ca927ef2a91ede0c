import {
  chooseRowAction,
  chooseSort,
  createFolder,
  dragBy,
  getButton,
  getRow,
  getText,
  goBack,
  isShown,
  listRowTitles,
  pressButton,
  pressSheetButton,
  selectRows,
  waitForValue,
} from './support/actions';
import {openApp} from './support/app';

const openSampleApp = () => openApp({hasSampleNotes: true});

function waitForTitles(page, expectedTitles) {
  return waitForValue(() => listRowTitles(page), expectedTitles);
}

async function dragFolder(page, index, distance) {
  await chooseSort(page, 'Manual');
  await dragBy(page, page.getByTestId('drag-handle').nth(index), {y: distance});
}

test('dragging a handle reorders folders', async () => {
  const page = await openSampleApp();

  await dragFolder(page, 2, 110);

  await waitForTitles(page, [
    'Work',
    'Home',
    'Recipes',
    'Lisbon in May',
    'Ideas',
  ]);
});

test('a drag past the pinned boundary stops at it', async () => {
  const page = await openSampleApp();

  await dragFolder(page, 3, -330);

  await waitForTitles(page, [
    'Work',
    'Home',
    'Recipes',
    'Lisbon in May',
    'Ideas',
  ]);
});

test('a row that was scrolled into view can be dragged', async () => {
  const page = await openApp();
  await page.evaluate(() => window.jotfold.loadGeneratedNotes(0));
  await chooseSort(page, 'Manual');
  await getRow(page, 'Work 3').waitFor();
  await page
    .getByTestId('draggable-list')
    .evaluate(list => list.scrollBy(0, 900));
  // A drop makes the list measure its rows again, at this scroll offset.
  await dragBy(page, page.getByTestId('drag-handle').nth(14), {y: 80});
  await page.waitForTimeout(1000);
  const titles = await listRowTitles(page);

  await dragBy(page, page.getByTestId('drag-handle').nth(15), {y: 80});

  await waitForValue(async () => (await listRowTitles(page))[16], titles[15]);
});

test('a swiped row closes when the menu of another row opens', async () => {
  const page = await openSampleApp();
  await dragBy(page, getRow(page, 'Recipes'), {x: -130});
  await getButton(page, 'Pin').waitFor();

  await getRow(page, 'Work').click({button: 'right'});

  await waitForValue(() => getButton(page, 'Pin').count(), 0);
});

test('a swiped row is closed after a visit to another screen', async () => {
  const page = await openSampleApp();
  await dragBy(page, getRow(page, 'Recipes'), {x: -130});
  await getButton(page, 'Pin').waitFor();

  await pressButton(page, 'Settings');
  await goBack(page);

  await waitForValue(() => getButton(page, 'Pin').count(), 0);
});

test('creating a folder is confirmed', async () => {
  const page = await openApp();

  await createFolder(page, 'Garden');

  expect(await isShown(getText(page, 'Folder created'))).toBe(true);
});

test('a swipe offers to pin a folder', async () => {
  const page = await openSampleApp();

  await dragBy(page, getRow(page, 'Recipes'), {x: -130});
  await pressButton(page, 'Pin');

  await waitForTitles(page, [
    'Work',
    'Home',
    'Recipes',
    'Lisbon in May',
    'Ideas',
  ]);
});

test('holding a row opens its menu and not the row', async () => {
  const page = await openSampleApp();

  await getRow(page, 'Work').click({delay: 900});

  expect(await page.getByRole('menuitem').allInnerTexts()).toEqual([
    'Unpin',
    'Edit',
    'Delete',
  ]);
  expect(await getText(page, 'Folders').count()).toBe(1);
});

test('a bulk delete states the numbers of folders and notes', async () => {
  const page = await openSampleApp();
  await selectRows(page, ['Home', 'Recipes']);

  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete 2 folders and 7 notes');

  await waitForTitles(page, ['Work', 'Lisbon in May', 'Ideas']);
});

test('a cancelled delete keeps the folder', async () => {
  const page = await openSampleApp();

  await chooseRowAction(page, 'Home', 'Delete');
  await pressSheetButton(page, 'Cancel');

  expect(await listRowTitles(page)).toContain('Home');
});

test('"Select all" and Pin pin every folder', async () => {
  const page = await openSampleApp();
  await selectRows(page, []);

  await pressButton(page, 'Select all');
  await pressButton(page, 'Pin');

  await waitForValue(() => getText(page, 'Others').count(), 0);
});

test('the picker disables the current folder for a move', async () => {
  const page = await openSampleApp();
  await getRow(page, 'Home').click();

  await chooseRowAction(page, 'Groceries', 'Move');

  const currentFolder = page
    .getByRole('dialog')
    .getByRole('button', {name: /^Home/});
  expect(await currentFolder.isDisabled()).toBe(true);
});

test('a long picker filters by name', async () => {
  const page = await openApp();
  await page.evaluate(() => window.jotfold.loadGeneratedNotes(0));
  await pressButton(page, 'New note');
  await page.getByRole('button', {name: /^Folder: /}).click();

  await page.getByRole('textbox', {name: 'Find a folder'}).fill('ETUDES 2');

  await waitForValue(
    () => page.getByRole('dialog').getByRole('button').allInnerTexts(),
    ['', 'Études 2\n0', 'New folder'],
  );
});

test('copied notes are in list order, whatever the order of selection', async () => {
  const page = await openSampleApp();
  await getRow(page, 'Recipes').click();
  await selectRows(page, ['Café de olla', 'Sunday ragù']);

  await pressButton(page, 'Copy');
  await getButton(page, 'Select').waitFor();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Sunday ragù\n.*\n\n—\n\nCafé de olla\n.*$/,
  );
});
