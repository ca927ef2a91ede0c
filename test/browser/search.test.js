import {
  getNoteInput,
  getRow,
  getText,
  goBack,
  isShown,
  listRowTitles,
  pressButton,
  pressSheetButton,
  waitForValue,
} from './support/actions';
import {openApp} from './support/app';
import {getSearchInput, searchFor, setSearchBehavior} from './support/search';

const CAFE_TITLES = [
  'Expense receipts',
  'Where to eat',
  'Flights and hotel',
  'Café de olla',
];

function waitForTitles(page, expectedTitles) {
  return waitForValue(() => listRowTitles(page), expectedTitles);
}

async function openCafeResults() {
  const page = await openApp({hasSampleNotes: true});
  await searchFor(page, 'cafe');
  await waitForTitles(page, CAFE_TITLES);
  return page;
}

test('search opens ready to type, with the newest note first', async () => {
  const page = await openApp({hasSampleNotes: true});

  await pressButton(page, 'Search');
  await getText(page, 'Recently edited').waitFor();

  expect(await getSearchInput(page).and(page.locator(':focus')).count()).toBe(
    1,
  );
  await waitForValue(
    async () => (await listRowTitles(page))[0],
    'Send Q1 budget to finance',
  );
});

test('matches are grouped by folder, with counts', async () => {
  const page = await openCafeResults();

  const headings = page.getByRole('heading', {name: /, \d+ notes?$/});

  expect(
    await headings.evaluateAll(nodes => nodes.map(node => node.ariaLabel)),
  ).toEqual(['Work, 1 note', 'Lisbon in May, 2 notes', 'Recipes, 1 note']);
});

test('the original characters of each match are highlighted', async () => {
  const page = await openCafeResults();

  expect(await page.getByTestId('highlight').allInnerTexts()).toEqual([
    'café',
    'Café',
    'cafe',
    'Café',
  ]);
});

test('a search that starts in a folder can be widened to all notes', async () => {
  const page = await openApp({hasSampleNotes: true});
  await getRow(page, 'Work').click();
  await searchFor(page, 'cafe');
  await waitForTitles(page, ['Expense receipts']);

  await page.getByRole('radio', {name: 'All notes'}).click();

  await waitForTitles(page, CAFE_TITLES);
});

test('a query without a match has its own state', async () => {
  const page = await openApp({hasSampleNotes: true});

  await searchFor(page, 'zebra');

  expect(await isShown(page.getByText('No note contains “zebra”.'))).toBe(true);
});

test('the results show an edit made in the editor', async () => {
  const page = await openCafeResults();
  await getRow(page, 'Café de olla').click();

  await getNoteInput(page).fill('Iced café');
  await goBack(page);

  await waitForTitles(page, [...CAFE_TITLES.slice(0, -1), 'Iced café']);
});

test('a note deleted in the editor leaves the results', async () => {
  const page = await openCafeResults();
  await getRow(page, 'Expense receipts').click();

  await pressButton(page, 'Delete note');
  await pressSheetButton(page, 'Delete');

  await waitForTitles(page, CAFE_TITLES.slice(1));
});

test('Retry repeats a failed search', async () => {
  const page = await openApp({hasSampleNotes: true});
  await setSearchBehavior(page, 'failing');
  await searchFor(page, 'cafe');
  await getText(page, 'Couldn’t search').waitFor();
  await setSearchBehavior(page, 'normal');

  await pressButton(page, 'Retry');

  await waitForTitles(page, CAFE_TITLES);
});

test('scrolling loads the matches after the first pages', async () => {
  const page = await openApp({hasSampleNotes: true});
  await page.evaluate(() => window.jotfold.loadGeneratedNotes(100));
  await searchFor(page, 'a');
  await page.getByTestId('highlight').first().hover();
  const heading = page.getByRole('heading', {name: 'Lisbon in May, 2 notes'});

  await waitForValue(async () => {
    await page.mouse.wheel(0, 600);
    return heading.count();
  }, 1);
});
