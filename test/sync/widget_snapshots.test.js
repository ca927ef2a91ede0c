import dayjs from 'dayjs';
import fc from 'fast-check';
import {resolveLink} from '../../src/screens/stacks/linking';
import {createNoteSnapshot} from '../../src/sync/widgets_snapshots';
import tokens from '../../src/theme/tokens.json';
import {toDeadline} from '../../src/utils/deadline';
import {countCharacters} from '../../src/utils/text';
import {addFolder, addNote, editNote, openNoteList} from '../support/store';
import {
  configureWidget,
  getWidgetSnapshot,
  startWithNote,
} from '../support/widgets';

async function startWithNoteWidget(noteProperties) {
  const app = await startWithNote(noteProperties);
  await configureWidget(app, `note:${app.noteId}`);
  return app;
}

/** The widget shows a folder with "Apples" and the newer "Bread". */
async function startWithFolderWidget() {
  const app = await startWithNote({body: 'Apples'});
  await addNote(app.store, {folderId: app.folderId, body: 'Bread'});
  await configureWidget(app, `folder:${app.folderId}`);
  return app;
}

describe('a note widget', () => {
  test('Acceptance check 11: note widget', async () => {
    const app = await startWithNoteWidget({body: 'Groceries\nOat milk'});

    await editNote(app.store, app.noteId, 'Shopping\nRye bread');

    const snapshot = await getWidgetSnapshot(app);
    const {routes} = await resolveLink(app.store, snapshot.deepLink);
    expect(snapshot).toMatchObject({title: 'Shopping', lines: ['Rye bread']});
    expect(routes.at(-1)).toEqual({
      name: 'Editor',
      params: {noteId: app.noteId},
    });
  });

  test.each([
    ['omits blank lines', '\n\n Title\n\n one \n\ntwo', ['one', 'two']],
    ['has six lines at most', 'T\n1\n2\n3\n4\n5\n6\n7', [...'123456']],
    ['is empty for a title alone', 'Title', []],
    [
      'continues a first line that the title cuts',
      `${'👋'.repeat(60)}!`,
      ['!'],
    ],
    ['follows long leading whitespace', `${' '.repeat(5000)}T\none`, ['one']],
    ['keeps markup as text', 'T\n"a" <b> %s \\n', ['"a" <b> %s \\n']],
    ['ends with … when cut', `T\n${'a'.repeat(9000)}`, [`${'a'.repeat(600)}…`]],
  ])('the excerpt %s', async (_, body, expectedLines) => {
    const app = await startWithNoteWidget({body});

    expect((await getWidgetSnapshot(app)).lines).toEqual(expectedLines);
  });

  test('the excerpt of any text stays within 600 characters and an ellipsis', () => {
    const unit = fc.constantFrom('a'.repeat(70), ' ', '\n', '👨‍👩‍👧', 'e\u0301');
    fc.assert(
      fc.property(fc.string({unit, maxLength: 80, size: 'max'}), text => {
        const note = {id: 'id', textAfterTitle: text, deadline: null};
        const {lines} = createNoteSnapshot(note, 0);
        expect(countCharacters(lines.join('\n'))).toBeLessThanOrEqual(601);
      }),
    );
  });

  test('it has the deadline and its label', async () => {
    const deadline = toDeadline(dayjs().add(3, 'day'));
    const app = await startWithNoteWidget({deadline});

    expect(await getWidgetSnapshot(app)).toMatchObject({
      deadline,
      deadlineLabel: '3 days left',
    });
  });

  test.each([
    ['green', tokens.palette.green],
    [null, null],
  ])('the color %s is resolved', async (color, expectedColors) => {
    const app = await startWithNoteWidget({color});

    expect((await getWidgetSnapshot(app)).colors).toEqual(expectedColors);
  });

  test('its subtitle follows a move to another folder', async () => {
    const app = await startWithNoteWidget();

    await app.store.notes.moveNotes(
      [app.noteId],
      await addFolder(app.store, 'Home'),
    );

    expect((await getWidgetSnapshot(app)).subtitle).toBe('Home');
  });

  test('it has no target after a delete, although the catalog still lists the note', async () => {
    const app = await startWithNoteWidget();

    await app.store.notes.deleteNotes([app.noteId]);

    expect(await getWidgetSnapshot(app)).toBeNull();
    expect(app.widgetBridge.documents.get('catalog')).toContain(app.noteId);
  });
});

describe('a folder widget', () => {
  test('it shows six titles and counts every note', async () => {
    const app = await startWithFolderWidget();

    for (const body of '12345') {
      await addNote(app.store, {folderId: app.folderId, body});
    }

    expect(await getWidgetSnapshot(app)).toMatchObject({
      lines: ['5', '4', '3', '2', '1', 'Bread'],
      noteCount: 7,
      subtitle: '7 notes',
    });
  });

  test('each title links to its note', async () => {
    const app = await startWithFolderWidget();

    const {lines, lineLinks} = await getWidgetSnapshot(app);

    expect(lineLinks[lines.indexOf('Apples')]).toBe(
      `jotfold://note/${app.noteId}`,
    );
  });

  test('it follows an edit', async () => {
    const app = await startWithFolderWidget();

    await editNote(app.store, app.noteId, 'Pears');

    expect((await getWidgetSnapshot(app)).lines).toContain('Pears');
  });

  test('it follows a pin', async () => {
    const app = await startWithFolderWidget();

    await app.store.notes.setPinned(app.noteId, true);

    expect((await getWidgetSnapshot(app)).lines).toEqual(['Apples', 'Bread']);
  });

  test('it follows the folder’s sort', async () => {
    const app = await startWithFolderWidget();
    const list = await openNoteList(app.store, app.folderId);

    await list.setSort({key: 'title', dir: 'asc'});

    expect((await getWidgetSnapshot(app)).lines).toEqual(['Apples', 'Bread']);
  });

  test('it follows a move out of the folder', async () => {
    const app = await startWithFolderWidget();

    await app.store.notes.moveNotes(
      [app.noteId],
      await addFolder(app.store, 'Home'),
    );

    expect((await getWidgetSnapshot(app)).lines).toEqual(['Bread']);
  });

  test('it follows a note’s deletion', async () => {
    const app = await startWithFolderWidget();

    await app.store.notes.deleteNotes([app.noteId]);

    expect((await getWidgetSnapshot(app)).lines).toEqual(['Bread']);
  });

  test('it follows the folder’s name and color', async () => {
    const app = await startWithFolderWidget();

    await app.store.folders.editFolder(app.folderId, {
      name: 'Food',
      color: 'red',
    });

    expect(await getWidgetSnapshot(app)).toMatchObject({
      title: 'Food',
      colors: tokens.palette.red,
    });
  });

  test('it has no target after the folder is deleted', async () => {
    const app = await startWithFolderWidget();

    await app.store.folders.deleteFolders([app.folderId]);

    expect(await getWidgetSnapshot(app)).toBeNull();
  });
});
