import {reaction} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {NewerSchemaError, prepareDatabase} from '../database/prepare';
import ClockStore from './ClockStore';
import EditorStore from './EditorStore';
import FolderStore from './FolderStore';
import NoteStore from './NoteStore';
import PhotoStore from './PhotoStore';
import ReminderStore from './ReminderStore';
import SettingsStore from './SettingsStore';
import SharingStore from './SharingStore';
import WidgetStore from './WidgetStore';
import {createWriter} from './writer';

const RootStore = types
  .model('RootStore', {
    startState: types.optional(
      types.enumeration(['starting', 'ready', 'failed', 'newerSchema']),
      'starting',
    ),
    clock: types.optional(ClockStore, {}),
    editor: types.optional(EditorStore, {}),
    folders: types.optional(FolderStore, {}),
    notes: types.optional(NoteStore, {}),
    photos: types.optional(PhotoStore, {}),
    reminders: types.optional(ReminderStore, {}),
    settings: types.optional(SettingsStore, {}),
    sharing: types.optional(SharingStore, {}),
    widgets: types.optional(WidgetStore, {}),
  })
  .volatile(() => ({
    /** A link that the navigator has not opened yet. */
    pendingLink: null,
  }))
  .views(self => ({
    /** Changes whenever data that a list shows may have changed. */
    get revision() {
      return getEnv(self).writer.revision + self.reminders.revision;
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    let startPromise = null;

    return {
      /** Opens the database once, or again after a failure. Resolves to whether it is ready. */
      start() {
        startPromise ??= self.loadInitialState();
        return startPromise;
      },

      loadInitialState: flow(function* () {
        try {
          yield Promise.all([
            self.settings.loadPreferences(),
            self.clock.refresh(),
          ]);
          yield prepareDatabase(database);
          yield self.editor.finalizeInterruptedNotes();
          yield self.settings.loadBadgeSetting();
          yield self.folders.list.load();
          self.startState = 'ready';
          return true;
        } catch (error) {
          startPromise = null;
          self.startState =
            error instanceof NewerSchemaError ? 'newerSchema' : 'failed';
          return false;
        }
      }),

      /**
       * Makes notifications, widgets and photo files match the database. What
       * fails here is reconciled by the next run.
       */
      sync(trigger) {
        const stores = [self.reminders, self.widgets, self.photos];
        return Promise.allSettled(stores.map(store => store.sync(trigger)));
      },

      // On Android the store can be older than the screen that launches.
      handleLaunch() {
        return Promise.all([self.clock.refresh(), self.sync('launch')]);
      },

      handleForeground() {
        return Promise.all([self.clock.refresh(), self.sync('foreground')]);
      },

      handleBackground: flow(function* () {
        yield self.editor.saveDrafts();
        yield self.sync('background');
      }),

      openLink(url) {
        self.pendingLink = url;
      },

      clearPendingLink() {
        self.pendingLink = null;
      },
    };
  });

/** Creates the application state. `services` becomes the tree's environment. */
export function createRootStore(services) {
  const writer = createWriter(services);
  const store = RootStore.create({}, {...services, writer});
  reaction(
    () => writer.revision,
    () => store.sync('commit'),
  );
  store.reminders.subscribeToEvents();
  return store;
}
