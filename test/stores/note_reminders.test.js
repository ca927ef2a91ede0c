import {pauseCall} from '../support/interception';
import {addNote, listNotes, openDraft, startStore} from '../support/store';
import {flushPromises, installFakeClock, setLocalTime} from '../support/timers';

const TOMORROW = {fireAt: '2027-01-11T09:00', repeat: 'none'};

let store;
let services;
let scheduler;
let draft;

installFakeClock();

beforeEach(async () => {
  setLocalTime('2027-01-10T12:00');
  ({store, services} = await startStore());
  scheduler = services.reminderScheduler;
  ({draft} = await openDraft(store, {noteId: await addNote(store)}));
});

test('the first reminder requests permission', async () => {
  scheduler.mode = 'undetermined';

  await draft.reminders.add(TOMORROW);

  expect(scheduler.calls).toContain('requestPermission');
  expect(draft.reminders.rows).toMatchObject([{state: 'scheduled'}]);
});

test('a past time is rejected without a permission prompt', async () => {
  scheduler.mode = 'undetermined';

  const error = await draft.reminders.add({
    ...TOMORROW,
    fireAt: '2027-01-10T11:00',
  });

  expect(error).toMatch('That time has passed');
  expect(scheduler.calls).not.toContain('requestPermission');
});

test('a time that passes during the permission prompt is rejected', async () => {
  scheduler.mode = 'undetermined';
  jest.spyOn(scheduler, 'requestPermission').mockImplementation(async () => {
    setLocalTime('2027-01-10T12:02');
    return true;
  });

  const error = await draft.reminders.add({
    ...TOMORROW,
    fireAt: '2027-01-10T12:01',
  });

  expect(error).toMatch('That time has passed');
});

test('the eleventh reminder is not stored', async () => {
  for (let day = 11; day <= 21; day += 1) {
    await draft.reminders.add({...TOMORROW, fireAt: `2027-01-${day}T09:00`});
  }

  expect(draft.reminders.count).toBe(10);
});

test('adding the same reminder twice stores it once', async () => {
  await draft.reminders.add(TOMORROW);

  const error = await draft.reminders.add(TOMORROW);

  expect(error).toBe('This note already has that reminder.');
  expect(draft.reminders.count).toBe(1);
});

test('a failed write returns a message and schedules nothing', async () => {
  services.database.shouldFailWrites = true;

  expect(await draft.reminders.add(TOMORROW)).toMatch('Couldn’t save');
  expect(scheduler.pendingRequests).toEqual([]);
});

test('a failed delete keeps the reminder and says so', async () => {
  await draft.reminders.add(TOMORROW);
  services.database.shouldFailWrites = true;

  await draft.reminders.remove(draft.reminders.rows[0].id);

  expect(draft.reminders.count).toBe(1);
  expect(services.toast.messages).toEqual(['Couldn’t delete the reminder']);
});

test('upcoming reminders are listed soonest first, before past ones', async () => {
  for (const day of ['11', '20', '12', '15']) {
    await draft.reminders.add({...TOMORROW, fireAt: `2027-01-${day}T09:00`});
  }

  const reminders = draft.reminders.listReminders(new Date('2027-01-13T00:00'));

  expect(reminders.map(({date}) => date.getDate())).toEqual([15, 20, 12, 11]);
});

test('an autosave beyond the snippet makes no scheduler call', async () => {
  const body = `Title\n${'word '.repeat(200)}`;
  draft.setBody(body);
  await draft.save();
  await draft.reminders.add(TOMORROW);
  scheduler.calls = [];

  draft.setBody(`${body} more`);
  await draft.save();
  await store.sync('commit');

  expect(scheduler.calls).toEqual([]);
});

test('deleting the note cancels its notification', async () => {
  await draft.reminders.add(TOMORROW);

  await draft.deleteNote();
  await store.sync('commit');

  expect(scheduler.pendingRequests).toEqual([]);
});

test('discarding an empty new note cancels its reminder and says so', async () => {
  const {draft: emptyDraft, closeDraft} = await openDraft(store);
  await emptyDraft.reminders.add(TOMORROW);

  await closeDraft();
  await store.sync('commit');

  expect(scheduler.pendingRequests).toEqual([]);
  expect(services.toast.messages).toEqual([
    'Empty note discarded, with its reminder',
  ]);
});

test('a launch that discards an empty new note with a reminder says so', async () => {
  const {draft: emptyDraft} = await openDraft(store);
  await emptyDraft.reminders.add(TOMORROW);

  await startStore(services);

  expect(services.toast.messages).toEqual([
    'Empty note discarded, with its reminder',
  ]);
});

test('an empty new note is not reported as discarded when that write fails', async () => {
  const {draft: emptyDraft, closeDraft} = await openDraft(store);
  await emptyDraft.reminders.add(TOMORROW);
  services.database.shouldFailWrites = true;

  await closeDraft();

  expect(services.toast.messages).toEqual([]);
});

test('closing an empty new note during the permission prompt leaves no note', async () => {
  const {draft: emptyDraft, closeDraft} = await openDraft(store);
  scheduler.mode = 'undetermined';
  const paused = pauseCall(scheduler, 'requestPermission');
  const adding = emptyDraft.reminders.add(TOMORROW);
  const resumePrompt = await paused;

  await closeDraft();
  resumePrompt();
  await adding;
  await flushPromises();

  expect(await listNotes(store, draft.folder.id)).toMatchObject([
    {id: draft.id},
  ]);
});
