import {
  chooseMenuItem,
  chooseRowAction,
  createFolder,
  getRow,
  goBack,
  pressButton,
  pressSheetButton,
  selectRows,
  writeNote,
} from '../support/actions';
import {defineTour} from '../support/screenshots';

const LONG_FOLDER_NAME = 'Everything about the kitchen renovation 🔨🧱🎨 2027';

function failReads(page) {
  return page.evaluate(() => {
    window.jotfold.services.database.executeQuery = async () => {
      throw new Error('Injected read failure');
    };
  });
}

defineTour('long and mixed-script content', {}, async (page, capture) => {
  await createFolder(page, LONG_FOLDER_NAME);
  await writeNote(
    page,
    'قائمة التسوق\nخبز، حليب، قهوة، وبعض الفاكهة لنهاية الأسبوع',
  );
  await writeNote(
    page,
    '会議のメモ\n明日の午前中に資料を送ること。予約も忘れずに。',
  );
  await writeNote(
    page,
    `https://example.com/${'long-path/'.repeat(12)}\n👨‍👩‍👧 🎉`,
  );
  await capture('long-folders');
  await getRow(page, LONG_FOLDER_NAME).click();
  await capture('long-notes');
  await page.getByRole('button', {name: /^https/}).click();
  await pressButton(page, 'Priority');
  await capture('priority-menu');
  await chooseMenuItem(page, 'Low');
  await capture('long-editor');
  await goBack(page);
  await goBack(page);
  await chooseRowAction(page, LONG_FOLDER_NAME, 'Delete');
  await capture('long-delete');
});

defineTour('a large library', {}, async (page, capture) => {
  await page.evaluate(() => window.jotfold.loadGeneratedNotes(1500));
  await getRow(page, 'Work').click();
  await selectRows(page, []);
  await pressButton(page, 'Select all');
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 900);
  await capture('notes-select-all');
  await pressButton(page, 'Copy');
  await capture('text-file-offer');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Move');
  await capture('folder-picker-long');
  await page.getByRole('textbox', {name: 'Find a folder'}).fill('Garden');
  await capture('folder-picker-no-match');
});

defineTour('failed reads', {hasSampleNotes: true}, async (page, capture) => {
  await getRow(page, 'Work').click();
  await getRow(page, 'Stand-up, Tuesday').waitFor();
  await failReads(page);
  await getRow(page, 'Stand-up, Tuesday').click();
  await capture('editor-failed');
  await goBack(page);
  await goBack(page);
  await getRow(page, 'Home').click();
  await capture('notes-failed');
  await page.evaluate(() => window.jotfold.store.loadInitialState());
  await capture('start-failed');
});
