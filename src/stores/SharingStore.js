import {flow, getEnv, types} from 'mobx-state-tree';
import {listNoteBodies} from '../database/notes';
import {getNoteLink} from '../utils/deep_links';
import {formatCount} from '../utils/pluralize';

const NOTE_SEPARATOR = '\n\n—\n\n';
const TEXT_FILE_NAME = 'jotfold-notes.txt';

// In UTF-16 units. Android passes both through a 1 MB buffer, and a share
// intent holds its text twice.
const CLIPBOARD_LENGTH_LIMIT = 250000;
const SHARE_LENGTH_LIMIT = 100000;

/**
 * Copies and shares text. Each action resolves to whether it succeeded. For
 * text that is too long it calls `confirmFile`, and shares a text file if that
 * resolves to true.
 */
const SharingStore = types.model('SharingStore', {}).actions(self => {
  const {clipboard, database, shareSheet, toast} = getEnv(self);

  async function runReportingFailure(failureMessage, action) {
    try {
      return await action();
    } catch {
      toast.show(failureMessage);
      return false;
    }
  }

  async function offerTextFile(text, confirmFile) {
    if (!(await confirmFile())) {
      return false;
    }
    await shareSheet.shareTextFile(TEXT_FILE_NAME, text);
    return true;
  }

  function copyText(text, confirmFile, successMessage = 'Copied') {
    return runReportingFailure('Couldn’t copy', async () => {
      if (text.length > CLIPBOARD_LENGTH_LIMIT) {
        return offerTextFile(text, confirmFile);
      }
      await clipboard.copyText(text);
      toast.show(successMessage);
      return true;
    });
  }

  function shareText(text, confirmFile) {
    return runReportingFailure('Couldn’t share', async () => {
      if (text.length > SHARE_LENGTH_LIMIT) {
        return offerTextFile(text, confirmFile);
      }
      await shareSheet.shareText(text);
      return true;
    });
  }

  /** Resolves to the joined text of `noteIds`, or false if there is none. */
  function readNotes(noteIds, verb) {
    return runReportingFailure(`Couldn’t ${verb}`, async () => {
      const bodies = await listNoteBodies(database, noteIds);
      if (bodies.length === 0) {
        toast.show(`No text to ${verb}`);
        return false;
      }
      const skippedCount = noteIds.length - bodies.length;
      return {
        text: bodies.join(NOTE_SEPARATOR),
        noteCount: bodies.length,
        skippedMessage:
          skippedCount > 0 &&
          `Skipped ${formatCount(skippedCount, 'note')} without text`,
      };
    });
  }

  return {
    copyText,
    shareText,

    copyNoteLink(noteId) {
      return self.copyText(getNoteLink(noteId), null, 'Link copied');
    },

    copyNotes: flow(function* (noteIds, confirmFile) {
      const notes = yield readNotes(noteIds, 'copy');
      if (!notes) {
        return false;
      }
      const copiedMessage = `Copied ${formatCount(notes.noteCount, 'note')}`;
      const message = [copiedMessage, notes.skippedMessage].filter(Boolean);
      return yield copyText(notes.text, confirmFile, message.join('. '));
    }),

    shareNotes: flow(function* (noteIds, confirmFile) {
      const notes = yield readNotes(noteIds, 'share');
      if (!notes) {
        return false;
      }
      if (notes.skippedMessage) {
        toast.show(notes.skippedMessage);
      }
      return yield shareText(notes.text, confirmFile);
    }),
  };
});

export default SharingStore;
