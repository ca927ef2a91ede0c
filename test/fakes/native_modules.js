const resolveWith = value => jest.fn(async () => value);

/** Returns the native halves of the phone's libraries, by module name. */
export function createNativeModules() {
  const eventEmitter = {addListener() {}, removeListeners() {}};
  return {
    ImagePicker: {},
    ImageResizer: {},
    JotfoldModule: {
      is24HourClock: resolveWith(true),
      listWidgets: resolveWith([]),
      readWidgetDocument: resolveWith(null),
      setLaunchTheme() {},
      writeWidgetDocument: resolveWith(),
    },
    NotifeeApiModule: {
      ...eventEmitter,
      getInitialNotification: resolveWith(null),
      getNotificationSettings: resolveWith({
        authorizationStatus: 0,
        android: {},
      }),
      getTriggerNotifications: resolveWith([]),
    },
    RNAsyncStorage: {getValues: resolveWith([]), setValues: resolveWith()},
    RNCClipboard: eventEmitter,
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    RNFSManager: {...eventEmitter, exists: resolveWith(false)},
    RNShare: {getConstants: () => ({})},
    RNSimpleToast: {getConstants: () => ({})},
    ToastAndroid: {getConstants: () => ({})},
  };
}

/** Returns nitro-sqlite's hybrid object, running on the sql.js `database`. */
export function createNitroSqlite(database) {
  const openNames = new Set();
  return {
    init() {},
    open(name) {
      if (openNames.has(name)) {
        throw new Error(`Database ${name} is already open.`);
      }
      openNames.add(name);
    },
    close(name) {
      if (!openNames.delete(name)) {
        throw new Error(`Database ${name} is not open.`);
      }
    },
    async executeAsync(name, query, params) {
      return {results: await database.executeQuery(query, params)};
    },
    executeBatchAsync(name, commands) {
      return database.executeBatch(
        commands.map(({query, params}) => ({sql: query, parameters: params})),
      );
    },
  };
}
