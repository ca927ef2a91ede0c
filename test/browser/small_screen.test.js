import {getButton, getRow, getText} from './support/actions';
import {openApp, SMALL_PHONE} from './support/app';

async function openBudgetNote() {
  const page = await openApp({viewport: SMALL_PHONE, hasSampleNotes: true});
  await getRow(page, 'Work').click();
  await getRow(page, 'Send Q1 budget to finance').click();
  return page;
}

test('the toolbar cuts a button in half, to show that it scrolls', async () => {
  const page = await openBudgetNote();

  const {x, width} = await getButton(page, 'Photos').boundingBox();

  expect(x + width / 2).toBeCloseTo(SMALL_PHONE.width, 0);
});

test('the chips of a note stay in one row', async () => {
  const page = await openBudgetNote();

  const priorityChip = await getText(page, 'High').boundingBox();
  const badgeChip = await getText(page, 'Badge').boundingBox();

  expect(badgeChip.y).toBe(priorityChip.y);
});

test('the button of the first launch is clear of the capture bar', async () => {
  const page = await openApp({
    viewport: SMALL_PHONE,
    safeAreaInsets: {top: 28, bottom: 24},
  });

  const button = await getButton(page, 'Create folder').boundingBox();
  const captureBar = await getButton(page, 'Jot it down').boundingBox();

  expect(button.y + button.height).toBeLessThan(captureBar.y);
});
