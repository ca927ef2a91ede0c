import fc from 'fast-check';
import {buildFolderInsert} from '../../bench/seed_database';
import {buildNoteInsert} from '../../src/database/notes';
import {prepareDatabase} from '../../src/database/prepare';
import SearchSession, {
  SEARCH_PAGE_SIZE,
} from '../../src/stores/models/SearchSession';
import FakeDatabase from '../fakes/FakeDatabase';
import {failCall, pauseCall} from '../support/interception';

const getInstant = minute => new Date(2027, 0, 1, 0, minute).toISOString();

/** `bodiesByFolder` maps a folder's id and name to its bodies, oldest first. */
async function createSession(bodiesByFolder) {
  const database = await FakeDatabase.open();
  await prepareDatabase(database);
  const getCommonColumns = (id, minute) => ({
    id,
    manualOrder: 0,
    createdAt: getInstant(minute),
    updatedAt: getInstant(minute),
  });
  await database.executeBatch(
    Object.entries(bodiesByFolder).flatMap(([name, bodies]) => [
      buildFolderInsert({...getCommonColumns(name, 0), name, color: 'blue'}),
      ...bodies.flatMap((body, index) =>
        buildNoteInsert({
          ...getCommonColumns(`${name}-${index}`, index),
          folderId: name,
          body,
        }),
      ),
    ]),
  );
  return {database, session: SearchSession.create({}, {database})};
}

function createBodies(count) {
  return Array.from({length: count}, (_, index) => `Note ${index}`);
}

async function searchFor(session, query) {
  session.setQuery(query);
  await session.runSearch();
}

function listTitles(session) {
  return session.result.notes.map(note => note.title);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('an empty query', () => {
  test('lists the 20 most recently edited notes', async () => {
    const {session} = await createSession({Work: createBodies(25)});

    await session.runSearch();

    expect(listTitles(session)).toEqual(createBodies(25).slice(5).reverse());
  });

  test('lists only the notes of the chosen folder', async () => {
    const {session} = await createSession({Work: ['Plan'], Home: ['Milk']});

    await session.setFolderId('Home');

    expect(listTitles(session)).toEqual(['Milk']);
  });

  test.each(['  ', '\u0301', '\0'])('includes %j', async query => {
    const {session} = await createSession({Work: ['Plan']});

    await searchFor(session, query);

    expect(session.result.kind).toBe('recent');
  });
});

describe('matching', () => {
  const BODIES = [
    'CAFÉ',
    'ОТЧЁТ',
    '明日の会議',
    '100%',
    'a_b',
    'it’s',
    'say "hi"',
    'e-mail',
    'c:\\d',
  ];

  test.each([
    ['cafe', 'CAFÉ'],
    ['cafe ', 'CAFÉ'],
    ['отчет', 'ОТЧЁТ'],
    ['会', '明日の会議'],
    ['%', '100%'],
    ['_', 'a_b'],
    ["'", 'it’s'],
    ['"', 'say "hi"'],
    ['-', 'e-mail'],
    ['\\', 'c:\\d'],
  ])('%j finds only %j', async (query, expectedTitle) => {
    const {session} = await createSession({Work: BODIES});

    await searchFor(session, query);

    expect(listTitles(session)).toEqual([expectedTitle]);
  });

  test('a 1 MB query finds nothing', async () => {
    const {session} = await createSession({Work: BODIES});

    await searchFor(session, 'é'.repeat(512 * 1024));

    expect(listTitles(session)).toEqual([]);
  });

  test('the chosen folder limits the matches', async () => {
    const {session} = await createSession({Work: ['Tea 1'], Home: ['Tea 2']});
    await searchFor(session, 'tea');

    await session.setFolderId('Work');

    expect(listTitles(session)).toEqual(['Tea 1']);
  });

  test('a note carries the original characters of its match', async () => {
    const {session} = await createSession({Work: ['Route\nHauptstraße 5']});

    await searchFor(session, 'STRASSE');

    expect(session.result.notes[0].excerpt.match).toBe('straße');
  });
});

describe('grouping', () => {
  test('folders are ordered by name, with their newest note first', async () => {
    const {session} = await createSession({
      Work: ['Tea 1', 'Tea 2'],
      Home: ['Tea 3', 'Tea 4'],
    });

    await searchFor(session, 'tea');

    expect(listTitles(session)).toEqual(['Tea 4', 'Tea 3', 'Tea 2', 'Tea 1']);
  });

  test('pinned folders come first', async () => {
    const {session, database} = await createSession({
      Work: ['Tea 1'],
      Home: ['Tea 2'],
    });
    await database.executeQuery(
      "UPDATE folders SET pinned = 1 WHERE id = 'Work'",
    );

    await searchFor(session, 'tea');

    expect(listTitles(session)).toEqual(['Tea 1', 'Tea 2']);
  });

  test('a folder counts its matches beyond the loaded page', async () => {
    const {session} = await createSession({Work: [...createBodies(45), 'Tea']});

    await searchFor(session, 'note');

    expect(session.result.matchCounts.get('Work')).toBe(45);
  });
});

describe('paging', () => {
  test('yields each matching note once', async () => {
    const bodies = fc.array(fc.constantFrom('tea', 'milk'), {
      maxLength: 70,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(fc.record({A: bodies, B: bodies}), async folders => {
        const {session} = await createSession(folders);
        const expectedIds = Object.entries(folders).flatMap(([name, notes]) =>
          notes.flatMap((body, i) => (body === 'tea' ? `${name}-${i}` : [])),
        );

        await searchFor(session, 'tea');
        while (session.hasMoreNotes) {
          await session.loadNextPage();
        }

        const ids = session.result.notes.map(note => note.id);
        expect(ids.sort()).toEqual(expectedIds.sort());
      }),
      {numRuns: 15},
    );
  });

  test('a refresh keeps the loaded pages', async () => {
    const {session} = await createSession({Work: createBodies(70)});
    await searchFor(session, 'note');
    await session.loadNextPage();

    await session.refreshResult();

    expect(session.result.notes).toHaveLength(2 * SEARCH_PAGE_SIZE);
  });

  test('a page of an earlier query is not added to a newer result', async () => {
    const {session, database} = await createSession({
      Work: [...createBodies(45), 'Tea'],
    });
    await searchFor(session, 'note');
    const paused = pauseCall(database, 'executeQuery');
    const stalePage = session.loadNextPage();
    const resumeQuery = await paused;
    await searchFor(session, 'tea');

    resumeQuery();
    await stalePage;

    expect(listTitles(session)).toEqual(['Tea']);
  });
});

describe('timing', () => {
  test('a search runs 250 ms after the last keystroke', async () => {
    const {session} = await createSession({Work: ['Tea']});
    jest.useFakeTimers();
    session.setQuery('t');
    await jest.advanceTimersByTimeAsync(200);
    session.setQuery('te');

    await jest.advanceTimersByTimeAsync(249);
    expect(session.result).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(session.result.query).toBe('te');
  });

  test('a stale result does not replace a newer one', async () => {
    const {session, database} = await createSession({Work: ['Tea', 'Milk']});
    const paused = pauseCall(database, 'executeQuery');
    const staleSearch = searchFor(session, 'tea');
    const resumeQuery = await paused;
    await searchFor(session, 'milk');

    resumeQuery();
    await staleSearch;

    expect(listTitles(session)).toEqual(['Milk']);
  });

  test('clearing the query lists recent notes without a delay', async () => {
    const {session} = await createSession({Work: ['Tea']});
    await searchFor(session, 'milk');
    jest.useFakeTimers();

    session.setQuery('');
    await jest.advanceTimersByTimeAsync(0);

    expect(listTitles(session)).toEqual(['Tea']);
  });
});

describe('a failed query', () => {
  async function createFailedSession() {
    const {session, database} = await createSession({Work: ['Tea']});
    failCall(database, 'executeQuery');
    await searchFor(session, 'tea');
    return session;
  }

  test('is reported', async () => {
    const session = await createFailedSession();

    expect(session.hasFailed).toBe(true);
  });

  test('can be retried', async () => {
    const session = await createFailedSession();

    await session.runSearch();

    expect(session).toMatchObject({hasFailed: false, result: {query: 'tea'}});
  });
});
