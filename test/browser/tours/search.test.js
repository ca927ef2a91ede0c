import {
  createFolder,
  getRow,
  getText,
  pressButton,
  writeNote,
} from '../support/actions';
import {defineTour} from '../support/screenshots';
import {getSearchInput, searchFor, setSearchBehavior} from '../support/search';

const LONG_FOLDER_NAME = 'Kitchen renovation quotes and correspondence 2027';

defineTour('search', {hasSampleNotes: true}, async (page, capture) => {
  await pressButton(page, 'Search');
  await capture('search-recent');
  await pressButton(page, 'Cancel');
  await getRow(page, 'Work').click();
  await searchFor(page, 'lemon');
  await capture('search-no-match');
  await pressButton(page, 'Search all notes');
  await getSearchInput(page).fill('cafe');
  await capture('search-results');
  await setSearchBehavior(page, 'pending');
  await getSearchInput(page).fill('cafeteria');
  await getText(page, 'Searching…').waitFor();
  await capture('search-loading');
  await setSearchBehavior(page, 'failing');
  await getSearchInput(page).fill('milk');
  await capture('search-failed');
});

defineTour('search with long content', {}, async (page, capture) => {
  await createFolder(page, LONG_FOLDER_NAME);
  await pressButton(page, 'Search');
  await capture('search-empty');
  await pressButton(page, 'Cancel');
  await getRow(page, LONG_FOLDER_NAME).click();
  for (const body of [
    `見積もり\n${'台所の工事について確認する。'.repeat(5)}予算は2027年まで。${'来週また連絡する。'.repeat(5)}`,
    `عرض السعر\n${'تجديد المطبخ قبل الصيف '.repeat(4)}2027 ${'مع ضمان كامل '.repeat(6)}`,
    'Worktop, splashback and cupboard measurements for March 2027 🛠️\nAsk about delivery',
  ]) {
    await writeNote(page, body);
  }
  await pressButton(page, 'Search');
  await capture('search-long-recent');
  await getSearchInput(page).fill('2027');
  await capture('search-long-results');
  await getSearchInput(page).fill('W'.repeat(200));
  await capture('search-long-no-match');
});
