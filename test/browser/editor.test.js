import {
  createFolder,
  getButton,
  getNoteInput,
  getRow,
  getText,
  goBack,
  isShown,
  pressButton,
  pressSheetButton,
  setWritesFailing,
  waitForValue,
  writeNote,
} from './support/actions';
import {openApp, waitUntilReady} from './support/app';

const LINKED_BODY = 'Trip\nSee example.com/tickets.\n\nPack light';

async function startNote(body) {
  const page = await openApp();
  await pressButton(page, 'Jot something down');
  await getNoteInput(page).fill(body);
  return page;
}

async function startReading() {
  const page = await startNote(LINKED_BODY);
  await pressButton(page, 'Done');
  return page;
}

test('a note started with one tap is still there after a reload', async () => {
  const page = await openApp();
  await pressButton(page, 'Jot something down');
  await page.keyboard.type('Buy milk');
  await page.getByText(/^Edited today/).waitFor();

  await page.reload();
  await waitUntilReady(page);

  expect(await isShown(getRow(page, 'Notes').getByText('Buy milk'))).toBe(true);
});

test('a paste past the limit leaves the text as it was', async () => {
  const page = await startNote('Keep this');

  await page.keyboard.insertText('a'.repeat(100000));

  expect(await isShown(page.getByText('That’s too long'))).toBe(true);
  expect(await getNoteInput(page).inputValue()).toBe('Keep this');
});

test('a paste past the limit leaves the caret where it was', async () => {
  const page = await startNote('Keep this');
  await page.keyboard.press('Home');
  await page.keyboard.insertText('a'.repeat(100000));

  await page.keyboard.type('1. ');

  expect(await getNoteInput(page).inputValue()).toBe('1. Keep this');
});

test('the caret stays above the toolbar at the end of a long note', async () => {
  const page = await startNote('Line\n'.repeat(200));

  await page.keyboard.type('End');

  const input = await getNoteInput(page).boundingBox();
  const counter = await page.getByText(/characters$/).boundingBox();
  expect(input.y + input.height).toBeLessThanOrEqual(counter.y);
  expect(input.y).toBeLessThan(0);
});

test('leaving after a failed write offers to copy the text', async () => {
  const page = await openApp();
  await setWritesFailing(page, true);
  await writeNote(page, 'Door code 4711');

  await pressSheetButton(page, 'Copy text');

  await waitForValue(
    () => page.evaluate(() => navigator.clipboard.readText()),
    'Door code 4711',
  );
});

test('"Back to the note" reopens text that could not be saved', async () => {
  const page = await openApp();
  await setWritesFailing(page, true);
  await writeNote(page, 'Door code 4711');

  await pressSheetButton(page, 'Back to the note');

  expect(await getNoteInput(page).inputValue()).toBe('Door code 4711');
});

test('the folder chip moves the note to a folder created in the picker', async () => {
  const page = await startNote('Seeds');

  await pressButton(page, 'Folder: Notes');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', {name: 'Folder name'}).fill('Garden');
  await pressSheetButton(page, 'Create folder');
  await getButton(page, 'Folder: Garden').waitFor();
  await goBack(page);

  await waitForValue(
    () => page.getByTestId('row').filter({visible: true}).allInnerTexts(),
    ['Garden\n1\nSeeds'],
  );
});

test('typing resumes where it was after a sheet', async () => {
  const page = await startNote('Pay rent');

  await pressButton(page, 'Deadline');
  await page.getByRole('radio', {name: 'Tomorrow'}).click();
  await getButton(page, 'Done').waitFor();
  await waitForValue(
    () => page.evaluate(() => document.activeElement.tagName),
    'TEXTAREA',
  );
  await page.keyboard.type('!');

  expect(await getNoteInput(page).inputValue()).toBe('Pay rent!');
});

test('a deadline chip changes at midnight', async () => {
  const page = await startNote('Pay rent');
  await pressButton(page, 'Deadline');
  await page.getByRole('radio', {name: 'Tomorrow'}).click();
  await getButton(page, 'Deadline: 1 day left').waitFor();

  await page.clock.fastForward('14:20:00');

  expect(await isShown(getButton(page, 'Deadline: Today'))).toBe(true);
});

test('deleting from the toolbar returns to an empty folder', async () => {
  const page = await openApp();
  await createFolder(page, 'Work');
  await getRow(page, 'Work').click();
  await writeNote(page, 'Budget');
  await getRow(page, 'Budget').click();

  await pressButton(page, 'Delete note');
  await pressSheetButton(page, 'Delete 1 note');

  expect(await isShown(getText(page, 'No notes in this folder'))).toBe(true);
});

describe('a note with links', () => {
  test('opens a tapped link', async () => {
    const page = await startReading();
    await page.evaluate(() => {
      window.jotfold.services.links.openUrl = url => {
        window.openedUrl = url;
      };
    });

    await page.getByRole('link').click();

    expect(await page.evaluate(() => window.openedUrl)).toBe(
      'https://example.com/tickets',
    );
  });

  test('edits at the end of a tapped line', async () => {
    const page = await startReading();

    await getText(page, 'Trip').click();
    await page.keyboard.type(' to Porto');

    expect(await getNoteInput(page).inputValue()).toBe(
      LINKED_BODY.replace('Trip', 'Trip to Porto'),
    );
  });

  test('edits at the end of the note after a tap below it', async () => {
    const page = await startReading();

    await pressButton(page, 'Write at the end');
    await page.keyboard.type('!');

    expect(await getNoteInput(page).inputValue()).toBe(`${LINKED_BODY}!`);
  });

  test('takes the same space for reading and for editing', async () => {
    const page = await startNote(
      `${LINKED_BODY}\n${'A long line. '.repeat(20)}\n`,
    );
    const getSpaceBelow = () =>
      getButton(page, 'Write at the end').boundingBox();
    const editingSpace = await getSpaceBelow();

    await pressButton(page, 'Done');
    await page.getByRole('link').waitFor();

    expect(await getSpaceBelow()).toEqual(editingSpace);
  });
});

test('tapping a line far down a note with links does not scroll', async () => {
  const page = await startNote(`example.com\n${'Line\n'.repeat(100)}Last`);
  await pressButton(page, 'Done');
  await getText(page, 'Last').scrollIntoViewIfNeeded();
  const expectedBox = await getButton(page, 'Write at the end').boundingBox();

  await getText(page, 'Last').click();
  await getNoteInput(page).waitFor();

  expect(await getButton(page, 'Write at the end').boundingBox()).toEqual(
    expectedBox,
  );
});
