import {flow, getEnv, types} from 'mobx-state-tree';
import {buildBadgeSettingUpdate, getBadgeSetting} from '../database/settings';
import {FOLDER_SORTS} from '../utils/sort_orders';
import {createOptimisticUpdater} from './optimistic_updater';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save the setting';

const FolderSort = types.model('FolderSort', {
  key: types.enumeration(FOLDER_SORTS.map(sort => sort.key)),
  dir: types.enumeration(['asc', 'desc']),
});

const PREFERENCE_TYPES = {
  theme: types.enumeration(['system', 'light', 'dark']),
  folderSort: FolderSort,
};

const SettingsStore = types
  .model('SettingsStore', {
    theme: types.optional(PREFERENCE_TYPES.theme, 'system'),
    folderSort: types.frozen({key: 'updated', dir: 'desc'}),
    badgeEnabled: true,
  })
  .actions(self => {
    const {database, deviceSettings, preferences, toast, writer} = getEnv(self);
    const applyValues = createOptimisticUpdater(self);

    /** An unreadable preference keeps its default: it must not block the launch. */
    async function readPreference(name) {
      try {
        const value = JSON.parse(await preferences.getItem(name));
        return PREFERENCE_TYPES[name].is(value) ? value : self[name];
      } catch {
        return self[name];
      }
    }

    return {
      loadPreferences: flow(function* () {
        [self.theme, self.folderSort] = yield Promise.all([
          readPreference('theme'),
          readPreference('folderSort'),
        ]);
        deviceSettings.setTheme(self.theme);
      }),

      loadBadgeSetting: flow(function* () {
        self.badgeEnabled = yield getBadgeSetting(database);
      }),

      savePreference: flow(function* (name, value) {
        try {
          yield preferences.setItem(name, JSON.stringify(value));
          self[name] = value;
        } catch {
          toast.show(SAVE_FAILURE_MESSAGE);
        }
      }),

      setTheme: flow(function* (theme) {
        yield self.savePreference('theme', theme);
        deviceSettings.setTheme(self.theme);
      }),

      setBadgeEnabled(badgeEnabled) {
        return applyValues({badgeEnabled}, () =>
          writer.tryCommit(
            () => [buildBadgeSettingUpdate(badgeEnabled)],
            SAVE_FAILURE_MESSAGE,
          ),
        );
      },
    };
  });

export default SettingsStore;
