// Each command performs one user action on the app and, if it should succeed,
// the same change on the model: {folders, notes, widgets, isBadgeEnabled}.
import dayjs from 'dayjs';
import {toDeadline} from '../../src/utils/deadline';
import {formatFireAt} from '../../src/utils/recurrence';
import {NOTE_SORTS} from '../../src/utils/sort_orders';
import {addFolder, openDraft, openNoteList, startStore} from '../support/store';

const BODIES = [
  'Milk\nEggs',
  '会議\n明日',
  'قائمة',
  "50% 'off'",
  '👨‍👩‍👧',
  ' ',
  '',
];

const pickItem = (items, index) => items[index % items.length];
const pickItems = (items, mask) =>
  items.filter((_, index) => (mask + index) % 3 === 0);

function removeNotes(model, isRemoved) {
  model.notes = model.notes.filter(note => !isRemoved(note));
}

async function restartApp(app) {
  // clearAllTimers also resets the fake clock to its start time.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  Object.assign(app, await startStore(app.services));
}

/** Applies `change(draft, note)` to an open note; it resolves to the model's new values. */
function createNoteCommand(change) {
  return async (app, model, input) => {
    const note = pickItem(model.notes, input.index);
    if (!note) {
      return;
    }
    const {draft, closeDraft} = await openDraft(app.store, {noteId: note.id});
    const values = await change({draft, note, ...input});
    if (await draft.save()) {
      await closeDraft();
    } else {
      await restartApp(app);
    }
    if (!input.isFailing) {
      Object.assign(note, values);
    }
  };
}

/** Applies `change` to one folder, if there is any. */
function createFolderCommand(change) {
  return async (app, model, input) => {
    const folder = pickItem(model.folders, input.index);
    if (folder) {
      const notes = pickItems(model.notes, input.value);
      const noteIds = notes.map(note => note.id);
      await change({app, model, folder, notes, noteIds, ...input});
    }
  };
}

async function captureNote(app, model, {index, value}) {
  const folderId = pickItem(model.folders, index)?.id;
  const body = pickItem(BODIES, value);
  const {draft, closeDraft} = await openDraft(app.store, {folderId});
  draft.setBody('First attempt');
  await draft.save();
  draft.setBody(body);
  await draft.save();
  // A failed write is retried, so the note arrives either way.
  app.services.database.shouldFailWrites = false;
  await jest.advanceTimersByTimeAsync(2000);
  await (index % 2 === 0 ? closeDraft() : restartApp(app));
  if (body.trim() === '') {
    return;
  }
  if (!folderId) {
    model.folders.push({id: draft.folder.id, name: 'Notes'});
  }
  model.notes.push({
    id: draft.id,
    folderId: draft.folder.id,
    body,
    pinned: false,
    deadline: null,
    badgeEnabled: false,
    strokeCount: 0,
    photoCount: 0,
    reminders: [],
  });
}

async function listNewestNoteIds({database}) {
  const rows = await database.executeQuery(
    'SELECT id FROM notes ORDER BY sequence DESC',
  );
  return rows.map(row => row.id);
}

export const COMMANDS = {
  captureNote,
  restartApp,

  async createFolder(app, model, {value, isFailing}) {
    const name = `Folder ${value}`;
    const id = await addFolder(app.store, name);
    if (!isFailing) {
      model.folders.push({id, name});
    }
  },

  renameFolder: createFolderCommand(async ({app, folder, value, isFailing}) => {
    const name = `Renamed ${value}`;
    await app.store.folders.editFolder(folder.id, {name, color: 'red'});
    folder.name = isFailing ? folder.name : name;
  }),

  sortAndReorder: createFolderCommand(async ({app, folder, value}) => {
    await app.store.folders.setPinned([folder.id], value % 2 === 0);
    const list = await openNoteList(app.store, folder.id);
    const {key, dir} = pickItem(NOTE_SORTS, value);
    await list.setSort({key, dir});
    if (list.rows.length > 1) {
      await list.reorderRow(0, value % list.rows.length);
    }
  }),

  deleteFolder: createFolderCommand(async ({app, model, folder, isFailing}) => {
    await app.store.folders.deleteFolders([folder.id]);
    if (!isFailing) {
      model.folders = model.folders.filter(other => other !== folder);
      removeNotes(model, note => note.folderId === folder.id);
    }
  }),

  moveNotes: createFolderCommand(
    async ({app, folder, notes, noteIds, isFailing}) => {
      await app.store.notes.moveNotes(noteIds, folder.id);
      if (!isFailing) {
        notes.forEach(note => Object.assign(note, {folderId: folder.id}));
      }
    },
  ),

  duplicateNotes: createFolderCommand(
    async ({app, model, folder, notes, noteIds, isFailing}) => {
      await app.store.notes.duplicateNotes(noteIds, folder.id);
      if (!isFailing) {
        const newestIds = await listNewestNoteIds(app.services);
        model.notes.push(
          ...notes.map((note, index) => ({
            ...note,
            id: newestIds[index],
            folderId: folder.id,
            reminders: [],
          })),
        );
      }
    },
  ),

  deleteNotes: createFolderCommand(
    async ({app, model, notes, noteIds, isFailing}) => {
      await app.store.notes.deleteNotes(noteIds);
      removeNotes(model, note => !isFailing && notes.includes(note));
    },
  ),

  editBody: createNoteCommand(({draft, value}) => {
    const body = pickItem(BODIES, value);
    draft.setBody(body);
    return {body};
  }),

  setProperties: createNoteCommand(async ({draft, value}) => {
    const properties = {
      pinned: value % 2 === 0,
      badgeEnabled: value % 5 > 0,
      deadline: toDeadline(dayjs().add((value % 4) - 1, 'day')),
    };
    await draft.setProperties(properties);
    return properties;
  }),

  drawOrClear: createNoteCommand(({draft, note, value}) => {
    if (value % 3 === 0) {
      draft.drawing.clear();
      return {strokeCount: 0};
    }
    draft.drawing.addStroke({points: '1,1,9,9', color: '#1B212B', width: 3});
    return {strokeCount: note.strokeCount + 1};
  }),

  addOrDeletePhoto: createNoteCommand(async ({draft, note, value}) => {
    if (value % 3 === 0 && note.photoCount > 0) {
      await draft.photos.deletePhotos([draft.photos.rows[0].id]);
      return {photoCount: note.photoCount - 1};
    }
    await draft.photos.addPhotos('camera');
    return {photoCount: note.photoCount + 1};
  }),

  addOrRemoveReminder: createNoteCommand(async ({draft, note, value}) => {
    if (value % 4 === 0 && note.reminders.length > 0) {
      await draft.reminders.remove(draft.reminders.rows[0].id);
      return {reminders: note.reminders.slice(1)};
    }
    const reminder = {
      fireAt: formatFireAt(dayjs().add(1 + (value % 50), 'hour')),
      repeat: pickItem(['none', 'daily', 'monthly'], value),
    };
    await draft.reminders.add(reminder);
    const isDuplicate = note.reminders.some(
      ({fireAt, repeat}) =>
        fireAt === reminder.fireAt && repeat === reminder.repeat,
    );
    return isDuplicate ? {} : {reminders: [...note.reminders, reminder]};
  }),

  async toggleBadge(app, model, {isFailing}) {
    await app.store.settings.setBadgeEnabled(!model.isBadgeEnabled);
    model.isBadgeEnabled = isFailing
      ? model.isBadgeEnabled
      : !model.isBadgeEnabled;
  },

  async configureWidget(app, model, {index, value}) {
    const kind = pickItem(['folder', 'note'], value);
    const target = pickItem(model[`${kind}s`], index);
    if (target) {
      const widgetId = String(value % 3);
      await app.store.handleBackground();
      app.services.widgetBridge.targetKeys.set(
        widgetId,
        `${kind}:${target.id}`,
      );
      model.widgets[widgetId] = {kind, id: target.id};
      await app.store.handleForeground();
    }
  },

  async skipOneDay(app) {
    jest.setSystemTime(dayjs().add(1, 'day').toDate());
    await app.services.reminderScheduler.deliverDue();
    await app.store.handleForeground();
  },
};
