import fc from 'fast-check';
import {listNotePage} from '../../src/database/note_lists';
import {buildNoteInsert} from '../../src/database/notes';
import {NOTE_SORTS} from '../../src/utils/sort_orders';
import {listQueryPlanSteps} from '../support/database';
import {failCall} from '../support/interception';
import {
  addFolder,
  addNote,
  listNotes,
  openNoteList,
  startStore,
} from '../support/store';

const SORTS = NOTE_SORTS.flatMap(({key}) => [
  {key, dir: 'asc'},
  {key, dir: 'desc'},
]);

const SORT_VALUES = {
  manual: note => note.manualOrder,
  edited: note => note.updatedAt,
  created: note => note.createdAt,
  deadline: note => note.deadline,
  priority: note => note.priority,
  title: note => note.body,
};

const instants = fc.constantFrom(
  '2026-05-01T10:00:00.000Z',
  '2027-01-01T10:00:00.000Z',
);

// Few distinct values, so that ties cross page boundaries.
const noteValues = fc.record({
  body: fc.constantFrom('a', 'b', 'c'),
  pinned: fc.boolean(),
  priority: fc.integer({min: 0, max: 3}),
  deadline: fc.constantFrom(null, '2027-01-05', '2027-03-01'),
  manualOrder: fc.integer(),
  createdAt: instants,
  updatedAt: instants,
});

async function createFolderWithNotes(values) {
  const {store, services} = await startStore();
  const folderId = await addFolder(store);
  const notes = values.map((note, index) => ({
    ...note,
    id: `note-${index}`,
    folderId,
  }));
  await services.database.executeBatch(notes.flatMap(buildNoteInsert));
  return {store, services, notes, list: await openNoteList(store, folderId)};
}

function sortNotes(notes, {key, dir}) {
  const getValue = SORT_VALUES[key];
  const sign = dir === 'asc' ? 1 : -1;
  return [...notes].sort((first, second) => {
    const [firstValue, secondValue] = [getValue(first), getValue(second)];
    return (
      second.pinned - first.pinned ||
      (firstValue === null) - (secondValue === null) ||
      sign * ((firstValue > secondValue) - (firstValue < secondValue)) ||
      sign * (notes.indexOf(first) - notes.indexOf(second))
    );
  });
}

const getIds = notes => notes.map(note => note.id);

test.each(SORTS)(
  'paging by $key, $dir, yields each note once and in order',
  sort =>
    fc.assert(
      fc.asyncProperty(
        fc.array(noteValues, {minLength: 1, maxLength: 160, size: 'max'}),
        async values => {
          const {list, notes} = await createFolderWithNotes(values);
          await list.setSort(sort);
          await list.load();

          while (list.nextCursor) {
            await list.loadNextPage();
          }

          expect(getIds(list.rows)).toEqual(getIds(sortNotes(notes, sort)));
        },
      ),
      {numRuns: 5},
    ),
);

test.each(SORTS)('an index serves the sort by $key, $dir', async sort => {
  const {database} = (await startStore()).services;

  const steps = await listQueryPlanSteps(database, () =>
    listNotePage(database, {folderId: 'any', sort, limit: 50}),
  );

  expect(steps.join()).not.toMatch(/SCAN|TEMP/);
});

describe('a folder of 120 notes', () => {
  let list;

  beforeEach(async () => {
    ({list} = await createFolderWithNotes(fc.sample(noteValues, 120)));
  });

  test('loads 50 rows at first', () => {
    expect(list.rows).toHaveLength(50);
  });

  test('keeps its loaded pages when it reloads', async () => {
    await list.loadNextPage();

    await list.load();

    expect(list.rows).toHaveLength(100);
  });

  test('keeps the objects of unchanged rows when it reloads', async () => {
    const [firstRow] = list.rows;

    await list.load();

    expect(list.rows[0]).toBe(firstRow);
  });

  test('"Select all" covers the notes that are not loaded', async () => {
    list.selection.start();

    await list.selectAll();

    expect(list.selection.count).toBe(120);
  });

  test('lists a selection in display order', async () => {
    list.selection.setIds([list.rows[7].id, list.rows[2].id]);

    expect(await list.listSelectedIds()).toEqual([
      list.rows[2].id,
      list.rows[7].id,
    ]);
  });
});

test('a new folder sorts by edited, descending', async () => {
  const {store} = await startStore();

  const list = await openNoteList(store, await addFolder(store));

  expect(list.folder.noteSort).toEqual({key: 'edited', dir: 'desc'});
});

test('each folder keeps its own sort', async () => {
  const {store} = await startStore();
  const list = await openNoteList(store, await addFolder(store));
  const otherId = await addFolder(store);

  await list.setSort({key: 'title', dir: 'asc'});

  expect((await openNoteList(store, otherId)).folder.noteSort.key).toBe(
    'edited',
  );
});

test.each(['asc', 'desc'])(
  'new, moved and duplicated notes go on top of the manual order, %s',
  async dir => {
    const {store} = await startStore();
    const [folderId, otherId] = [
      await addFolder(store),
      await addFolder(store),
    ];
    await (await openNoteList(store, folderId)).setSort({key: 'manual', dir});
    const addOtherNotes = async (...bodies) => [
      await addNote(store, {folderId: otherId, body: bodies[0]}),
      await addNote(store, {folderId: otherId, body: bodies[1]}),
    ];

    await addNote(store, {folderId, body: '6'});
    await addNote(store, {folderId, body: '5'});
    await store.notes.moveNotes(await addOtherNotes('3', '4'), folderId);
    await store.notes.duplicateNotes(await addOtherNotes('1', '2'), folderId);

    const titles = (await listNotes(store, folderId)).map(note => note.title);
    expect(titles).toEqual(['1', '2', '3', '4', '5', '6']);
  },
);

describe('after a failed read', () => {
  let list;

  beforeEach(async () => {
    const {store, services, notes} = await createFolderWithNotes(
      fc.sample(noteValues, 1),
    );
    await store.sync('commit');
    list = store.notes.createList(notes[0].folderId);
    failCall(services.database, 'executeQuery');
    await list.load();
  });

  test('the list reports the failure', () => {
    expect(list.loadState).toBe('failed');
  });

  test('a retry recovers', async () => {
    await list.load();

    expect(list.loadState).toBe('ready');
  });
});
