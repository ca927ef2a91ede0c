import {
  chooseRowAction,
  getNoteInput,
  getRow,
  getText,
  goBack,
  isShown,
  openLink,
  pressButton,
  waitForValue,
} from './support/actions';
import {openApp} from './support/app';

async function copyNoteLink(page, folderName, title) {
  await getRow(page, folderName).click();
  await chooseRowAction(page, title, 'Copy link');
  await getText(page, 'Link copied').waitFor();
  await goBack(page);
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a note link at launch has its folder and the Folder list behind it', async () => {
  const page = await openApp({hasSampleNotes: true});
  const link = await copyNoteLink(page, 'Home', 'Groceries');

  await page.goto(`${page.url()}?${new URLSearchParams({link})}`);

  expect(await getNoteInput(page).inputValue()).toMatch(/^Groceries/);
  await goBack(page);
  expect(await isShown(getText(page, '3 notes'))).toBe(true);
  await goBack(page);
  expect(await isShown(getRow(page, 'Work'))).toBe(true);
});

test('a link to the open note keeps its one editor', async () => {
  const page = await openApp({hasSampleNotes: true});
  const link = await copyNoteLink(page, 'Home', 'Groceries');
  await openLink(page, link);
  await getNoteInput(page).fill('Only bread');

  await openLink(page, link);
  await page.getByText(/^Edited today, 09:4/).waitFor();

  expect(await page.locator('textarea').inputValue()).toBe('Only bread');
});

test('a link that arrives while typing saves the note first', async () => {
  const page = await openApp();
  await pressButton(page, 'New note');
  await getNoteInput(page).fill('Half a thought');

  await openLink(page, 'jotfold://');

  expect(await isShown(getRow(page, 'Notes').getByText('Half a thought'))).toBe(
    true,
  );
});

test('a link closes an open sheet', async () => {
  const page = await openApp();
  await pressButton(page, 'New folder');

  await openLink(page, 'jotfold://new');
  await getNoteInput(page).waitFor();

  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('jotfold://new opens ready to type after its text', async () => {
  const page = await openApp({link: 'jotfold://new?text=Buy%20'});
  await getNoteInput(page).waitFor();

  await page.keyboard.type('milk');

  expect(await getNoteInput(page).inputValue()).toBe('Buy milk');
});

test('the dark theme applies at once', async () => {
  const page = await openApp();
  await pressButton(page, 'Settings');

  await page.getByRole('radio', {name: 'Dark'}).click();

  await waitForValue(
    () =>
      getText(page, 'Settings').evaluate(
        title => getComputedStyle(title).color,
      ),
    'rgb(234, 237, 242)',
  );
});

test('a wide window shows the app beside a panel that loads sample notes', async () => {
  const page = await openApp({viewport: {width: 1280, height: 900}});

  await pressButton(page, 'Load sample notes');

  const frame = page.frameLocator('iframe');
  expect(await isShown(frame.getByText('Lisbon in May'))).toBe(true);
});
