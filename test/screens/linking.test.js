import fc from 'fast-check';
import {resolveLink} from '../../src/screens/stacks/linking';
import {addFolder, addNote, openDraft, startStore} from '../support/store';
import {installFakeClock} from '../support/timers';

installFakeClock();

const NOT_FOUND = {routes: [], message: 'Item not found'};

let store;
let folderId;
let noteId;

beforeEach(async () => {
  ({store} = await startStore());
  folderId = await addFolder(store);
  noteId = await addNote(store, {folderId});
});

async function resolveDraft(url) {
  const {routes} = await resolveLink(store, url);
  return store.editor.getDraft(routes.at(-1).params.noteId);
}

test('the bare scheme opens the Folder list', async () => {
  expect(await resolveLink(store, 'jotfold://')).toEqual({routes: []});
});

test('a folder link opens the folder', async () => {
  expect(await resolveLink(store, `jotfold://folder/${folderId}`)).toEqual({
    routes: [{name: 'Notes', params: {folderId}}],
  });
});

test.each([
  ['as written', id => `jotfold://note/${id}`],
  ['in upper case', id => `jotfold://note/${id}`.toUpperCase()],
  ['with a trailing slash', id => `jotfold://note/${id}/`],
  ['with a query and a fragment', id => `jotfold://note/${id}?id=other#top`],
])('a note link %s opens the note above its folder', async (_, getLink) => {
  expect(await resolveLink(store, getLink(noteId))).toEqual({
    routes: [
      {name: 'Notes', params: {folderId}},
      {name: 'Editor', params: {noteId}},
    ],
  });
});

test.each([
  'jotfold://note/unknown',
  'jotfold://folder/unknown',
  'jotfold://note',
  'jotfold://note/%E0%A4%A',
  "jotfold://note/' OR 1=1 --",
  'jotfold://settings',
  'jotfold://new?folder=unknown',
  'https://example.com/note/1',
])('%s is not found', async url => {
  expect(await resolveLink(store, url)).toEqual(NOT_FOUND);
});

test.each([
  ['Milk%20%26%20eggs%0D%0A%F0%9F%91%8B', 'Milk & eggs\n👋'],
  ['100%', '100%'],
  ['a=b?c', 'a=b?c'],
  ['Caf%C3%A9&text=ignored', 'Café'],
])('the text parameter %s starts the note %j', async (text, expectedBody) => {
  const draft = await resolveDraft(`jotfold://new?text=${text}`);

  expect(draft.body).toBe(expectedBody);
});

test('the folder parameter chooses the new note’s folder', async () => {
  const otherId = await addFolder(store, 'Home');

  const draft = await resolveDraft(`jotfold://new?folder=${otherId}`);

  expect(draft.folder.id).toBe(otherId);
});

test('text for an unknown folder is kept, in the folder last written in', async () => {
  const draft = await resolveDraft('jotfold://new?folder=unknown&text=Milk');

  expect(draft).toMatchObject({body: 'Milk', folder: {id: folderId}});
});

test('a link that arrives during the note’s deletion leaves no editable note', async () => {
  const resolution = resolveLink(store, `jotfold://note/${noteId}`);
  await store.notes.deleteNotes([noteId]);
  await resolution;

  const {draft} = await openDraft(store, {noteId});

  expect(draft.loadState).toBe('missing');
});

test('a 1 MB text is refused with a message', async () => {
  const url = `jotfold://new?text=${'%41%'.repeat(250000)}`;

  expect(await resolveLink(store, url)).toEqual({
    routes: [],
    message: 'That’s too long. A note holds up to 100,000 characters.',
  });
});

test('any link resolves to known screens', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          fc.constantFrom(
            'note/',
            'folder/',
            'new',
            '?',
            '&',
            '%',
            'text=',
            'folder',
            '__proto__',
          ),
          fc.string({unit: 'binary'}),
        ),
      ),
      async parts => {
        const {routes} = await resolveLink(
          store,
          `jotfold://${parts.join('')}`,
        );

        expect(['Notes', 'Editor']).toEqual(
          expect.arrayContaining(routes.map(route => route.name)),
        );
      },
    ),
    {numRuns: 300},
  ));
