import {
  getButton,
  getRow,
  getText,
  goBack,
  isShown,
  listRowTitles,
  pressButton,
  selectRows,
  waitForValue,
  waitUntilSheetCloses,
} from './support/actions';
import {openApp} from './support/app';

const TAP_INTERVAL_MS = 120;

/** Taps the position of `locator` twice, whatever is there the second time. */
async function tapTwice(page, locator) {
  await locator.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
}

async function openHomeFolder() {
  const page = await openApp({hasSampleNotes: true});
  await getRow(page, 'Home').click();
  return page;
}

const getSheetButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name});

test('a double tap on "Create folder" creates one folder', async () => {
  const page = await openApp();
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', {name: 'Folder name'}).fill('Garden');

  await getSheetButton(page, 'Create folder').dblclick();
  await waitUntilSheetCloses(page);

  await waitForValue(() => listRowTitles(page), ['Garden']);
});

test('a double tap on a folder in the picker duplicates once', async () => {
  const page = await openHomeFolder();
  await selectRows(page, ['Groceries']);
  await pressButton(page, 'Duplicate');

  await tapTwice(page, getSheetButton(page, /^Home/));

  expect(await isShown(getText(page, '4 notes'))).toBe(true);
});

test('a double tap on Delete neither confirms nor dismisses the question', async () => {
  const page = await openHomeFolder();
  await selectRows(page, ['Groceries']);

  await getButton(page, 'Delete').dblclick();
  await getSheetButton(page, 'Cancel').click();
  await waitUntilSheetCloses(page);

  expect(await listRowTitles(page)).toContain('Groceries');
});

test('a double tap on the delete confirmation deletes once and leaves one screen', async () => {
  const page = await openHomeFolder();
  await getRow(page, 'Groceries').click();
  await pressButton(page, 'Delete note');

  await getSheetButton(page, 'Delete 1 note').dblclick();

  expect(await isShown(getText(page, '2 notes'))).toBe(true);
});

test('a double tap on "Add reminder" adds one reminder', async () => {
  const page = await openHomeFolder();
  await getRow(page, 'Groceries').click();
  await pressButton(page, 'Reminders');

  await tapTwice(page, getSheetButton(page, 'Add reminder'));

  expect(await isShown(getText(page, '1 of 10'))).toBe(true);
});

test('a double tap on a note opens one editor', async () => {
  const page = await openHomeFolder();

  await getRow(page, 'Groceries').dblclick();
  await goBack(page);

  expect(await isShown(getText(page, '3 notes'))).toBe(true);
});
