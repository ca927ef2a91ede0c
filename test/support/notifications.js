import {buildNoteInsert} from '../../src/database/notes';
import {buildReminderInsert} from '../../src/database/reminders';
import {getTimestamp} from '../../src/utils/dates';
import {formatFireAt} from '../../src/utils/recurrence';
import FakeReminderScheduler from '../fakes/FakeReminderScheduler';
import {addFolder, startStore} from './store';

/** Moves the fake clock to `localTime`, delivering each request when it is due. */
export async function advanceTo(scheduler, localTime) {
  const endTime = new Date(localTime).getTime();
  while (scheduler.getNextDeliveryTime() <= endTime) {
    jest.setSystemTime(Math.max(Date.now(), scheduler.getNextDeliveryTime()));
    await scheduler.deliverDue();
  }
  jest.setSystemTime(endTime);
}

export function getPendingTimes(scheduler) {
  return scheduler.pendingRequests.map(({timestamp}) =>
    formatFireAt(timestamp),
  );
}

export function getDeliveryTimes(scheduler) {
  return scheduler.delivered.map(({deliveredAt}) => formatFireAt(deliveredAt));
}

/**
 * A launched store with the note 'note', and shortcuts that commit rows and
 * await their sync. `launch()` starts a new store on the same services.
 */
export async function createReminderHarness({platform, mode = 'granted'} = {}) {
  const scheduler = new FakeReminderScheduler({platform});
  scheduler.mode = mode;
  const {store, services} = await startStore({reminderScheduler: scheduler});
  const {database} = services;
  const folderId = await addFolder(store);
  let reminderCount = 0;

  const harness = {
    database,
    scheduler,
    rootStore: store,

    get store() {
      return harness.rootStore.reminders;
    },

    async launch() {
      harness.rootStore = (await startStore(services)).store;
    },

    async commit(...statements) {
      await database.executeBatch(statements);
      await harness.store.sync('commit');
    },

    addNotes(...notes) {
      const timestamp = getTimestamp();
      return harness.commit(
        ...notes.flatMap(note =>
          buildNoteInsert({
            body: 'Title\nSnippet',
            folderId,
            manualOrder: 0,
            createdAt: timestamp,
            updatedAt: timestamp,
            ...note,
          }),
        ),
      );
    },

    /** The reminders' ids are 'r1', 'r2' and so on. */
    addReminders(...reminders) {
      return harness.commit(
        ...reminders.map(reminder => {
          reminderCount += 1;
          return buildReminderInsert({
            id: `r${reminderCount}`,
            noteId: 'note',
            repeat: 'none',
            ...reminder,
          });
        }),
      );
    },

    async listStates() {
      const rows = await database.executeQuery(
        'SELECT state FROM reminders ORDER BY rowid',
      );
      return rows.map(({state}) => state);
    },
  };
  await harness.addNotes({id: 'note'});
  return harness;
}
