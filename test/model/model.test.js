import dayjs from 'dayjs';
import fc from 'fast-check';
import FakeReminderScheduler from '../fakes/FakeReminderScheduler';
import {expectRowsToMatchFiles} from '../support/photos';
import {listFolders, listNotes, startStore} from '../support/store';
import {installFakeClock} from '../support/timers';
import {COMMANDS} from './commands';

installFakeClock();

// Extra draws of the commands that add data keep the model from staying empty.
const COMMAND_NAMES = [
  ...Object.keys(COMMANDS),
  ...Array(4).fill('captureNote'),
  'addOrRemoveReminder',
  'setProperties',
];

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...COMMAND_NAMES),
    index: fc.nat(99),
    value: fc.nat(99),
    isFailing: fc.constantFrom(false, false, false, true),
  }),
  {maxLength: 60, size: 'max'},
);

const sortById = items =>
  [...items].sort((first, second) => first.id.localeCompare(second.id));

function getTitle({body, strokeCount, photoCount}) {
  return (
    body.split('\n')[0].trim() ||
    (strokeCount > 0 && 'Handwritten note') ||
    (photoCount > 0 ? 'Photo note' : 'Empty note')
  );
}

function countNotes(model, folderId) {
  return model.notes.filter(note => note.folderId === folderId).length;
}

async function expectRowsToMatch({store, services}, model) {
  expect(sortById(await listFolders(store))).toMatchObject(
    sortById(model.folders).map(folder => ({
      ...folder,
      noteCount: countNotes(model, folder.id),
    })),
  );
  const rows = await services.database.executeQuery(
    `SELECT id, folderId, title, body, pinned, deadline, badgeEnabled, photoCount,
      (SELECT count(*) FROM strokes WHERE noteId = notes.id) AS strokeCount,
      (SELECT count(*) FROM reminders WHERE noteId = notes.id) AS reminderCount
    FROM notes JOIN noteBodies ON noteId = id`,
  );
  expect(sortById(rows)).toEqual(
    sortById(model.notes).map(({reminders, ...note}) => ({
      ...note,
      title: getTitle(note),
      pinned: Number(note.pinned),
      badgeEnabled: Number(note.badgeEnabled),
      reminderCount: reminders.length,
    })),
  );
}

function expectNotificationsToMatch({reminderScheduler}, model) {
  const requestsByReminder = new Map(
    reminderScheduler.pendingRequests
      .filter(request => request.kind === 'reminder')
      .map(request => [
        request.reminderId,
        `${request.noteId} ${request.title}`,
      ]),
  );
  const expectedRequests = model.notes.flatMap(note =>
    note.reminders
      .filter(
        ({fireAt, repeat}) => repeat !== 'none' || dayjs().isBefore(fireAt),
      )
      .map(() => `${note.id} ${getTitle(note)}`),
  );
  expect([...requestsByReminder.values()].sort()).toEqual(
    expectedRequests.sort(),
  );
}

function expectBadgeToMatch({reminderScheduler}, model) {
  const dueNotes = model.notes.filter(
    note => note.badgeEnabled && !dayjs().isBefore(note.deadline),
  );
  expect(reminderScheduler.badgeCount).toBe(
    model.isBadgeEnabled ? dueNotes.length : 0,
  );
}

async function expectWidgetsToMatch({store, services}, model) {
  for (const [widgetId, {kind, id}] of Object.entries(model.widgets)) {
    const target = model[`${kind}s`].find(item => item.id === id);
    const snapshot = services.widgetBridge.getSnapshot(widgetId);
    if (!target) {
      expect(snapshot).toBeNull();
    } else if (kind === 'note') {
      expect(snapshot).toMatchObject({
        title: getTitle(target),
        deadline: target.deadline,
      });
    } else {
      const titles = (await listNotes(store, id)).map(note => note.title);
      expect(snapshot).toMatchObject({
        title: target.name,
        noteCount: countNotes(model, id),
        lines: titles.slice(0, 6),
      });
    }
  }
}

async function runSteps(platform, stepList) {
  const reminderScheduler = new FakeReminderScheduler({platform});
  const app = await startStore({reminderScheduler});
  const model = {folders: [], notes: [], widgets: {}, isBadgeEnabled: true};
  for (const step of stepList) {
    app.services.database.shouldFailWrites = step.isFailing;
    await COMMANDS[step.name](app, model, step);
    app.services.database.shouldFailWrites = false;
    await app.store.sync('commit');

    await expectRowsToMatch(app, model);
    await expectRowsToMatchFiles(
      app.services,
      model.notes.reduce((sum, note) => sum + note.photoCount, 0),
    );
    expectNotificationsToMatch(app.services, model);
    expectBadgeToMatch(app.services, model);
    await expectWidgetsToMatch(app, model);
  }
}

test.each(['ios', 'android'])(
  'on %s, random actions with failed writes and restarts agree with the model',
  platform =>
    fc.assert(
      fc.asyncProperty(steps, stepList => runSteps(platform, stepList)),
      {numRuns: 20},
    ),
);
