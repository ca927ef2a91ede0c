import {getNote} from '../../src/database/notes';
import {addNote, openDraft, startStore} from '../support/store';
import {advanceOneMinute, installFakeClock} from '../support/timers';

installFakeClock();

let store;
let services;
let draft;
let closeDraft;

beforeEach(async () => {
  ({store, services} = await startStore());
  ({draft, closeDraft} = await openDraft(store));
});

async function getStoredBody() {
  return (await getNote(services.database, draft.id))?.body;
}

describe('timing', () => {
  test('nothing is written before 500 ms', async () => {
    draft.setBody('Milk');

    await jest.advanceTimersByTimeAsync(499);

    expect(await getStoredBody()).toBeUndefined();
  });

  test('the body is written 500 ms after the last keystroke', async () => {
    draft.setBody('Milk');

    await jest.advanceTimersByTimeAsync(500);

    expect(await getStoredBody()).toBe('Milk');
  });

  test('continuous typing is written every 2 s', async () => {
    const storedLengths = [];

    for (let length = 1; length <= 60; length += 1) {
      draft.setBody('a'.repeat(length));
      await jest.advanceTimersByTimeAsync(100);
      if (length % 20 === 0) {
        storedLengths.push((await getStoredBody()).length);
      }
    }

    expect(storedLengths).toEqual([20, 40, 60]);
  });

  test('leaving the editor writes at once', async () => {
    draft.setBody('Milk');

    await closeDraft();

    expect(await getStoredBody()).toBe('Milk');
  });

  test('going to the background 100 ms after a keystroke writes at once', async () => {
    draft.setBody('Milk');
    await jest.advanceTimersByTimeAsync(100);

    await store.handleBackground();

    expect(await getStoredBody()).toBe('Milk');
  });

  test('a slow save does not overwrite a newer one', async () => {
    const {database} = services;
    const executeBatch = database.executeBatch.bind(database);
    jest.spyOn(database, 'executeBatch').mockImplementationOnce(async batch => {
      await new Promise(resolve => setTimeout(resolve, 5000));
      await executeBatch(batch);
    });

    draft.setBody('Old');
    await jest.advanceTimersByTimeAsync(600);
    draft.setBody('New');
    await advanceOneMinute();

    expect(await getStoredBody()).toBe('New');
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    services.database.shouldFailWrites = true;
    draft.setBody('Milk');
    await draft.save();
  });

  test('the draft keeps its text and reports the failure', () => {
    expect(draft).toMatchObject({body: 'Milk', hasSaveFailed: true});
  });

  test('the write is retried until it succeeds', async () => {
    await advanceOneMinute();
    services.database.shouldFailWrites = false;

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getStoredBody()).toBe('Milk');
    expect(draft.hasSaveFailed).toBe(false);
  });

  test('leaving reports the draft as unsaved', async () => {
    closeDraft();

    await jest.advanceTimersByTimeAsync(0);

    expect(store.editor.unsavedDraft).toBe(draft);
  });

  test('retries continue after leaving', async () => {
    closeDraft();
    await advanceOneMinute();
    services.database.shouldFailWrites = false;

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getStoredBody()).toBe('Milk');
  });

  test('reopening the note shows the unsaved text', async () => {
    closeDraft();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.editor.getDraft(draft.id).body).toBe('Milk');
  });
});

describe('the character limit', () => {
  const family = '👨‍👩‍👧';

  test('100,000 grapheme clusters are accepted', () => {
    draft.setBody(family.repeat(100000));

    expect(draft.body).toBe(family.repeat(100000));
  });

  test.each([100001, 1000000])(
    'an edit to %i characters is refused whole, with a message',
    length => {
      draft.setBody('Milk');

      draft.setBody('a'.repeat(length));

      expect(draft.body).toBe('Milk');
      expect(services.toast.messages).toEqual([
        'That’s too long. A note holds up to 100,000 characters.',
      ]);
    },
  );

  test('the count of a long note follows after a pause', async () => {
    draft.setBody('é'.repeat(20000));

    await jest.advanceTimersByTimeAsync(300);

    expect(draft.characterCount).toBe(20000);
  });
});

test.each([
  ['Windows line endings', 'a\r\nb\rc', 'a\nb\nc'],
  ['a null character', 'a\u0000b', 'ab'],
  ['SQL', "'); DROP TABLE notes; --", "'); DROP TABLE notes; --"],
])('text with %s is stored as clean text', async (_, body, expectedBody) => {
  draft.setBody(body);

  await draft.save();

  expect(await getStoredBody()).toBe(expectedBody);
});

test('opening and leaving a note writes nothing', async () => {
  const noteId = await addNote(store);
  const executeBatch = jest.spyOn(services.database, 'executeBatch');

  const opened = await openDraft(store, {noteId});
  await opened.closeDraft();

  expect(executeBatch).not.toHaveBeenCalled();
});

test('a save does not bring back a note that was deleted meanwhile', async () => {
  draft.setBody('Milk');
  await draft.save();
  await store.notes.deleteNotes([draft.id]);

  draft.setBody('Milk and eggs');
  await closeDraft();

  expect(await getStoredBody()).toBeUndefined();
});

test('a clock that is set back does not hold up the autosave', async () => {
  draft.setBody('Milk');
  jest.setSystemTime(new Date(2020, 0, 1));

  await jest.advanceTimersByTimeAsync(500);

  expect(await getStoredBody()).toBe('Milk');
});
