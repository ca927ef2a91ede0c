import FakeDatabase from '../fakes/FakeDatabase';
import {createNitroSqlite} from '../fakes/native_modules';

let mockNitroSqlite;

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNitroSqlite},
}));

beforeEach(async () => {
  mockNitroSqlite = createNitroSqlite(await FakeDatabase.open());
});

/** Returns the adapter in a new JavaScript runtime, above the same native module. */
function loadAdapter() {
  jest.resetModules();
  const Database = require('../../src/api/Database').default;
  return new Database();
}

const selectOne = database => database.executeQuery('SELECT ? AS value', [1]);

test('the database opens again after a JavaScript reload', async () => {
  await selectOne(loadAdapter());

  expect(await selectOne(loadAdapter())).toEqual([{value: 1}]);
});

test('a failed open rejects the query, and the next query opens again', async () => {
  jest.spyOn(mockNitroSqlite, 'open').mockImplementationOnce(() => {
    throw new Error('Injected open failure');
  });
  const database = loadAdapter();

  await expect(selectOne(database)).rejects.toThrow('Injected open failure');
  expect(await selectOne(database)).toEqual([{value: 1}]);
});
