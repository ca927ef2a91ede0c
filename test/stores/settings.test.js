import {startStore} from '../support/store';

let store;
let services;

beforeEach(async () => {
  ({store, services} = await startStore());
});

test('a theme reaches the native views at once', async () => {
  await store.settings.setTheme('dark');

  expect(services.deviceSettings.theme).toBe('dark');
});

test('the theme is remembered across a restart', async () => {
  await store.settings.setTheme('dark');

  const restarted = await startStore(services);

  expect(restarted.store.settings.theme).toBe('dark');
});

test('the badge switch is remembered across a restart', async () => {
  await store.settings.setBadgeEnabled(false);

  const restarted = await startStore(services);

  expect(restarted.store.settings.badgeEnabled).toBe(false);
});

test.each(['{broken', '"sepia"'])(
  'the stored theme %s falls back to the system’s',
  async storedValue => {
    await services.preferences.setItem('theme', storedValue);

    const restarted = await startStore(services);

    expect(restarted.store.settings.theme).toBe('system');
  },
);

test('a theme that cannot be stored is not applied', async () => {
  jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error());

  await store.settings.setTheme('dark');

  expect(store.settings.theme).toBe('system');
  expect(services.toast.messages).toEqual(['Couldn’t save the setting']);
});

test('the badge switch shows the stored value after two failed writes', async () => {
  services.database.shouldFailWrites = true;

  await Promise.all([
    store.settings.setBadgeEnabled(false),
    store.settings.setBadgeEnabled(true),
  ]);

  expect(store.settings.badgeEnabled).toBe(true);
});
