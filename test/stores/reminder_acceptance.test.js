import {listNoteReminders} from '../../src/database/reminders';
import FakeReminderScheduler from '../fakes/FakeReminderScheduler';
import {
  advanceTo,
  getDeliveryTimes,
  getPendingTimes,
} from '../support/notifications';
import {
  addFolder,
  addNote,
  listNotes,
  openDraft,
  startStore,
} from '../support/store';
import {installFakeClock, setLocalTime} from '../support/timers';

const TOMORROW = {fireAt: '2027-01-11T09:00', repeat: 'none'};

installFakeClock();

describe.each(['ios', 'android'])('on %s', platform => {
  let store;
  let database;
  let scheduler;

  beforeEach(async () => {
    setLocalTime('2027-01-10T12:00');
    scheduler = new FakeReminderScheduler({platform});
    const app = await startStore({reminderScheduler: scheduler});
    store = app.store;
    database = app.services.database;
  });

  async function addNoteWithReminder(reminder, folderId) {
    const noteId = await addNote(store, {folderId});
    const {draft, closeDraft} = await openDraft(store, {noteId});
    await draft.reminders.add(reminder);
    await closeDraft();
    return noteId;
  }

  test('Acceptance check 5: repeating reminder', async () => {
    await addNoteWithReminder({fireAt: '2027-01-10T12:01', repeat: 'daily'});

    await advanceTo(scheduler, '2027-01-10T12:02');

    expect(getDeliveryTimes(scheduler)).toEqual(['2027-01-10T12:01']);
    expect(getPendingTimes(scheduler)).toEqual(['2027-01-11T12:01']);
  });

  test('Acceptance check 6: denied notification permission', async () => {
    scheduler.mode = 'denied';

    const noteId = await addNoteWithReminder(TOMORROW);

    expect(store.reminders.permission).toBe('denied');
    expect(await listNoteReminders(database, noteId)).toMatchObject([
      {state: 'failed'},
    ]);
  });

  test('Acceptance check 8: a duplicate has no reminders', async () => {
    const noteId = await addNoteWithReminder(
      TOMORROW,
      await addFolder(store, 'A'),
    );
    const targetFolderId = await addFolder(store, 'B');

    await store.notes.duplicateNotes([noteId], targetFolderId);
    await store.sync('commit');

    const [duplicate] = await listNotes(store, targetFolderId);
    expect(await listNoteReminders(database, duplicate.id)).toEqual([]);
    expect(scheduler.pendingRequests).toMatchObject([{noteId}]);
  });

  test('Acceptance check 8: a moved note keeps its reminder', async () => {
    const noteId = await addNoteWithReminder(
      TOMORROW,
      await addFolder(store, 'A'),
    );

    await store.notes.moveNotes([noteId], await addFolder(store, 'B'));
    await store.sync('commit');
    await advanceTo(scheduler, '2027-01-12T00:00');

    expect(scheduler.delivered).toMatchObject([{noteId}]);
  });

  test('Acceptance check 9: icon badge', async () => {
    await addNote(store, {deadline: '2027-01-10', badgeEnabled: true});
    await addNote(store, {deadline: '2027-01-10'});

    await store.handleBackground();

    expect(scheduler.badgeCount).toBe(1);
  });

  test('Acceptance check 10: a deleted folder’s reminder no longer fires', async () => {
    const folderId = await addFolder(store);
    await addNoteWithReminder({...TOMORROW, repeat: 'daily'}, folderId);
    expect(scheduler.pendingRequests).toHaveLength(1);

    await store.folders.deleteFolders([folderId]);
    await store.sync('commit');
    await advanceTo(scheduler, '2027-01-20T00:00');

    expect(scheduler.delivered).toEqual([]);
  });
});
