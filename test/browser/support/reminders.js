import {pressButton} from './actions';

/** Fills in the open reminder sheet and presses its button. */
export async function submitReminder(page, {date, time, repeat = 'Once'}) {
  if (date) {
    await page.locator('input[type=date]').fill(date);
  }
  if (time) {
    await page.locator('input[type=time]').fill(time);
  }
  await page.getByRole('radio', {name: repeat}).click();
  await pressButton(page, 'Add reminder');
}

/** Changes the phone's notification settings and returns to the app. */
export function configureScheduler(page, settings) {
  return page.evaluate(async values => {
    window.jotfold.services.reminderScheduler.configure(values);
    await window.jotfold.store.handleForeground();
  }, settings);
}
