import {
  getRow,
  getText,
  pressButton,
  waitUntilSheetCloses,
} from '../support/actions';
import {configureScheduler, submitReminder} from '../support/reminders';
import {defineTour} from '../support/screenshots';

const WITH_NOTES = {hasSampleNotes: true};

async function openSheet(page, noteTitle) {
  await getRow(page, 'Work').click();
  await getRow(page, noteTitle).click();
  await pressButton(page, 'Reminders');
}

async function closeSheet(page) {
  await page.mouse.click(10, 10);
  await waitUntilSheetCloses(page);
}

defineTour('the reminder sheet', WITH_NOTES, async (page, capture) => {
  await openSheet(page, 'Whiteboard: onboarding flow');
  await capture('reminders-empty');
  await submitReminder(page, {time: '08:00'});
  await capture('reminders-past');
  await submitReminder(page, {
    date: '2027-01-04',
    time: '09:00',
    repeat: 'Weekly',
  });
  await capture('reminders-repeat');
  await page.getByRole('radio', {name: 'Deadline'}).click();
  await submitReminder(page, {});
  await capture('reminders');
  await configureScheduler(page, {mode: 'denied'});
  await capture('reminders-denied');
  await closeSheet(page);
  await capture('reminders-failed-chips');
  await configureScheduler(page, {mode: 'granted', canScheduleExactly: false});
  await capture('reminders-chips');
  await pressButton(page, 'Reminders');
  await capture('reminders-inexact');
  await configureScheduler(page, {mode: 'throws'});
  await capture('reminders-error');
});

defineTour('a full reminder sheet', WITH_NOTES, async (page, capture) => {
  await openSheet(page, 'Reading list');
  await submitReminder(page, {time: '09:50'});
  await getText(page, 'Once · Scheduled').waitFor();
  await page.clock.fastForward('10:00');
  await getText(page, 'Sent').waitFor();
  await configureScheduler(page, {mode: 'denied'});
  await submitReminder(page, {time: '10:00'});
  await getText(page, 'Failed').waitFor();
  await page.clock.fastForward('10:00');
  await configureScheduler(page, {mode: 'granted'});
  await submitReminder(page, {date: '2028-02-29', repeat: 'Yearly'});
  await capture('reminders-states');
  for (let count = 4; count <= 10; count += 1) {
    await submitReminder(page, {
      date: `2027-03-${count + 20}`,
      repeat: 'Monthly',
    });
    await getText(page, `${count} of 10`).waitFor();
  }
  await pressButton(page, 'Add reminder');
  await capture('reminders-limit');
  await closeSheet(page);
  await capture('reminders-many-chips');
});
