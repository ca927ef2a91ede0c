import {
  getButton,
  getNoteInput,
  getText,
  isShown,
  pressButton,
} from './support/actions';
import {openApp} from './support/app';
import {configureScheduler, submitReminder} from './support/reminders';

async function openSheetOfNewNote(page) {
  await pressButton(page, 'New note');
  await getNoteInput(page).fill('Water the plants');
  await pressButton(page, 'Reminders');
}

test('Acceptance check 5: repeating reminder', async () => {
  const page = await openApp();
  await openSheetOfNewNote(page);
  await page.clock.setSystemTime('2027-01-10T10:00:00Z');
  await submitReminder(page, {time: '10:01', repeat: 'Daily'});
  await getText(page, 'Sun 10 Jan, 10:01').waitFor();

  await page.clock.fastForward('01:00');

  expect(await isShown(getText(page, 'Mon 11 Jan, 10:01'))).toBe(true);
  const notifications = await page.evaluate(() => {
    const {delivered, pendingRequests} =
      window.jotfold.services.reminderScheduler;
    return {delivered, pendingRequests};
  });
  expect(notifications).toMatchObject({
    delivered: [{title: 'Water the plants'}],
    pendingRequests: [{timestamp: Date.parse('2027-01-11T10:01Z')}],
  });
});

test('Acceptance check 6: denied notification permission', async () => {
  const page = await openApp();
  await configureScheduler(page, {mode: 'denied'});
  await openSheetOfNewNote(page);

  await submitReminder(page, {time: '18:00'});

  expect(await isShown(getText(page, 'Failed'))).toBe(true);
  await pressButton(page, 'Open Settings');
  expect(
    await isShown(
      getText(page, 'On a phone, this opens the notification settings'),
    ),
  ).toBe(true);
});

test('the open sheet recovers once permission is granted', async () => {
  const page = await openApp();
  await configureScheduler(page, {mode: 'denied'});
  await openSheetOfNewNote(page);
  await submitReminder(page, {time: '18:00'});
  await getText(page, 'Failed').waitFor();

  await configureScheduler(page, {mode: 'granted'});

  expect(await isShown(getText(page, 'Once · Scheduled'))).toBe(true);
  expect(await getButton(page, 'Open Settings').count()).toBe(0);
});

test('a deleted reminder leaves the sheet', async () => {
  const page = await openApp();
  await openSheetOfNewNote(page);
  await submitReminder(page, {time: '18:00'});

  await pressButton(page, 'Delete reminder for Sun 10 Jan, 18:00');

  expect(await isShown(getText(page, 'None yet'))).toBe(true);
});

test('a press on a delivered notification in the panel opens its note', async () => {
  const page = await openApp({viewport: {width: 1280, height: 900}});
  const phone = page.frameLocator('iframe');
  await openSheetOfNewNote(phone);
  await submitReminder(phone, {time: '10:00'});
  await page.getByText('1 pending').waitFor();
  await page.reload();
  await getButton(phone, 'New note').waitFor();
  await page.clock.fastForward('20:00');

  await page
    .getByRole('list', {name: 'Delivered notifications'})
    .getByRole('button')
    .click();

  expect(await isShown(getText(phone, '16 characters'))).toBe(true);
});

test('denied exact alarms show a banner that opens that setting', async () => {
  const page = await openApp();
  await configureScheduler(page, {canScheduleExactly: false});
  await openSheetOfNewNote(page);
  await submitReminder(page, {time: '18:00'});

  await pressButton(page, 'Allow alarms');

  expect(
    await isShown(getText(page, 'On a phone, this opens the alarm settings')),
  ).toBe(true);
});

test('a past time is rejected in the sheet', async () => {
  const page = await openApp();
  await openSheetOfNewNote(page);

  await submitReminder(page, {time: '08:00'});

  expect(await page.getByRole('alert').innerText()).toBe(
    'That time has passed. Choose a later time.',
  );
});
