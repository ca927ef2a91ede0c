import {types} from 'mobx-state-tree';
import {prepareDatabase} from '../../src/database/prepare';
import {buildReminderInsert} from '../../src/database/reminders';
import ReminderStore from '../../src/stores/ReminderStore';
import {formatFireAt} from '../../src/utils/recurrence';
import FakeDatabase from '../fakes/FakeDatabase';
import FakeReminderScheduler from '../fakes/FakeReminderScheduler';

export function installFakeClock(localTime) {
  // MobX State Tree settles each flow in a microtask.
  jest.useFakeTimers({doNotFake: ['queueMicrotask'], now: new Date(localTime)});
}

/** Sets the fake clock to the local time `localTime` (YYYY-MM-DDTHH:mm). */
export function setLocalTime(localTime) {
  jest.setSystemTime(new Date(localTime));
}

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

function buildNoteInsert({id, title = 'Title', deadline = null, badgeEnabled}) {
  return {
    sql: `INSERT INTO notes (id, folderId, title, titleSortKey, snippet,
            characterCount, hasText, deadline, badgeEnabled, manualOrder,
            createdAt, updatedAt)
          VALUES (?, 'folder', ?, '', 'Snippet', 0, 1, ?, ?, 0, '', '')`,
    parameters: [id, title, deadline, badgeEnabled ? 1 : 0],
  };
}

/**
 * A ReminderStore without the rest of the app, on a database with the note
 * 'note'. `launch()` starts a new store on the same services, like a restart.
 */
export async function createReminderHarness({platform, mode = 'granted'} = {}) {
  const database = await FakeDatabase.open();
  await prepareDatabase(database);
  await database.executeBatch([
    {
      sql: `INSERT INTO folders (id, name, nameSortKey, color, manualOrder, createdAt, updatedAt)
            VALUES ('folder', 'Work', '', 'blue', 0, '', '')`,
    },
    buildNoteInsert({id: 'note'}),
  ]);
  const scheduler = new FakeReminderScheduler({platform});
  scheduler.mode = mode;
  const storedItems = new Map();
  const preferences = {
    getItem: async key => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
  };
  const openLink = jest.fn();
  const Root = types
    .model({reminders: types.optional(ReminderStore, {})})
    .actions(() => ({start: async () => true, openLink}));
  let reminderCount = 0;

  const harness = {
    database,
    scheduler,
    openLink,

    async launch() {
      const services = {database, preferences, reminderScheduler: scheduler};
      harness.store = Root.create({}, services).reminders;
      harness.store.subscribeToEvents();
      await harness.store.sync('launch');
    },

    async commit(...statements) {
      await database.executeBatch(statements);
      await harness.store.sync('commit');
    },

    addNotes(...notes) {
      return harness.commit(...notes.map(buildNoteInsert));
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
  await harness.launch();
  return harness;
}
