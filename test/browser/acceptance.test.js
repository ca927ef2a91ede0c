import {
  chooseRowAction,
  chooseSort,
  createFolder,
  getButton,
  getNoteInput,
  getRow,
  getText,
  goBack,
  isShown,
  listRowTitles,
  pressButton,
  pressSheetButton,
  selectRows,
  setAppActive,
  waitForValue,
  writeNote,
} from './support/actions';
import {openApp} from './support/app';

async function openNewFolder(page, name, bodies) {
  await createFolder(page, name);
  await getRow(page, name).click();
  for (const body of bodies) {
    await writeNote(page, body);
  }
}

const getRowText = (page, title) => getRow(page, title).innerText();

test('Acceptance check 1: first launch', async () => {
  const page = await openApp();

  expect(await isShown(getText(page, 'No folders yet'))).toBe(true);
});

test('Acceptance check 2: folder creation and count', async () => {
  const page = await openApp();

  await createFolder(page, 'Work', 'Blue');
  await writeNote(page, 'Budget');
  await writeNote(page, 'Stand-up\nThursday');

  await waitForValue(
    () => getRowText(page, 'Work'),
    'Work\n2\nStand-up\nBudget',
  );
  expect(await isShown(getRow(page, 'Work').getByTestId('swatch-blue'))).toBe(
    true,
  );
});

test('Acceptance check 3: character count', async () => {
  const page = await openApp();

  await pressButton(page, 'Jot something down');
  await page.keyboard.type('Hi 👋\nok');

  expect(await isShown(getText(page, '7 characters'))).toBe(true);
});

test('Acceptance check 4: deadline chip', async () => {
  const page = await openApp();
  await openNewFolder(page, 'Bills', ['Rent']);
  await getRow(page, 'Rent').click();
  await pressButton(page, 'Deadline');
  await pressButton(page, '13 January 2027');
  await pressSheetButton(page, 'Done');
  await goBack(page);
  expect(await isShown(getRow(page, 'Rent').getByText('3 days left'))).toBe(
    true,
  );

  await setAppActive(page, false);
  await page.clock.setSystemTime('2027-01-15T09:41:00Z');
  await setAppActive(page, true);

  expect(await isShown(getRow(page, 'Rent').getByText('2 days overdue'))).toBe(
    true,
  );
});

test('Acceptance check 7: pinned sorting', async () => {
  const page = await openApp();
  await openNewFolder(page, 'Work', ['Oldest', 'Middle', 'Newest']);
  await chooseSort(page, 'Title');

  await chooseRowAction(page, 'Oldest', 'Pin');
  await chooseSort(page, 'Edited');
  await chooseSort(page, 'Descending');

  await waitForValue(() => listRowTitles(page), ['Oldest', 'Newest', 'Middle']);
});

test('Acceptance check 8: move and duplicate', async () => {
  const page = await openApp();
  await createFolder(page, 'B');
  await openNewFolder(page, 'A', ['One', 'Two']);
  await getRow(page, 'One').click();
  await pressButton(page, 'Reminders');
  await pressButton(page, 'Add reminder');
  await getText(page, '1 of 10').waitFor();
  await getButton(page, 'Close').click({position: {x: 10, y: 150}});
  await goBack(page);

  await selectRows(page, ['One', 'Two']);
  await pressButton(page, 'Duplicate');
  await pressSheetButton(page, /^B/);
  await selectRows(page, ['Two']);
  await pressButton(page, 'Move');
  await pressSheetButton(page, /^B/);

  await waitForValue(() => listRowTitles(page), ['One']);
  expect(await getRow(page, 'One').getAttribute('aria-label')).toMatch(
    'reminder',
  );
  await goBack(page);
  await getRow(page, 'B').click();
  expect(await isShown(getText(page, '3 notes'))).toBe(true);
  expect(await getRow(page, 'One').getAttribute('aria-label')).not.toMatch(
    'reminder',
  );
});

test('Acceptance check 12: deep link', async () => {
  const page = await openApp({link: 'jotfold://note/unknown'});

  expect(await isShown(getText(page, 'Item not found'))).toBe(true);
  expect(await isShown(getText(page, 'Folders'))).toBe(true);
  expect(await getNoteInput(page).count()).toBe(0);
});
