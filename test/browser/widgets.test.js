import {
  getNoteInput,
  getText,
  goBack,
  isShown,
  pressButton,
  waitForValue,
} from './support/actions';
import {openApp, waitUntilReady} from './support/app';

/** Opens the preview with its panel, and sets the medium widget to option `label`. */
async function openWithWidget(label) {
  const page = await openApp({viewport: {width: 1280, height: 900}});
  const iframe = await page.waitForSelector('iframe');
  const phone = await iframe.contentFrame();
  await waitUntilReady(phone);
  const widget = page.getByRole('article', {name: 'Medium widget'});
  await pressButton(page, 'Load sample notes');
  await getText(phone, 'Ideas').waitFor();
  await widget.hover();
  await page.getByLabel('Medium widget target').selectOption({label});
  return {phone, widget};
}

test('Acceptance check 11: note widget', async () => {
  const {phone, widget} = await openWithWidget('Groceries · Home');
  await widget.click();
  await getNoteInput(phone).fill('Groceries\nRye bread');
  await goBack(phone);

  await getText(widget, 'Rye bread').click();

  await waitForValue(
    () => getNoteInput(phone).inputValue(),
    'Groceries\nRye bread',
  );
});

test('a title in a folder widget opens its note', async () => {
  const {phone, widget} = await openWithWidget('Home · 3 notes');

  await widget.getByRole('link', {name: 'Renew car insurance'}).click();

  await waitForValue(
    () => getNoteInput(phone).inputValue(),
    'Renew car insurance\nCompare the two quotes first',
  );
});

test('the + of a folder widget starts a note in that folder', async () => {
  const {phone, widget} = await openWithWidget('Ideas · 0 notes');

  await widget.getByRole('link', {name: 'New note in Ideas'}).click();
  await getNoteInput(phone).fill('A herb garden');

  expect(await isShown(getText(widget, 'A herb garden'))).toBe(true);
});
