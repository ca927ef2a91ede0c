import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  buildReminderDelete,
  buildReminderInsert,
  listNoteReminders,
} from '../../database/reminders';
import {createId} from '../../utils/ids';
import {getNextOccurrence, getOccurrence} from '../../utils/recurrence';
import {getReminderError} from '../../utils/reminder_input';

/** The reminders of the open note. The root of the tree is its NoteDraft. */
const NoteReminders = types
  .model('NoteReminders', {
    rows: types.frozen([]),
  })
  .views(self => ({
    get count() {
      return self.rows.length;
    },

    /**
     * Returns the rows with `isUpcoming` and the `date` to show: upcoming
     * reminders first, soonest first, then past ones, latest first.
     */
    listReminders(now) {
      const reminders = self.rows.map(row => {
        const nextOccurrence =
          row.state === 'fired' ? null : getNextOccurrence(row, now);
        return {
          ...row,
          date: nextOccurrence ?? getOccurrence(row, 0),
          isUpcoming: nextOccurrence !== null,
        };
      });
      return reminders.sort(
        (first, second) =>
          second.isUpcoming - first.isUpcoming ||
          Math.abs(first.date - now) - Math.abs(second.date - now),
      );
    },
  }))
  .actions(self => {
    const {database, rootStore, toast} = getEnv(self);
    const draft = getRoot(self);

    function getInputError(reminder) {
      const isDuplicate = self.rows.some(
        row => row.fireAt === reminder.fireAt && row.repeat === reminder.repeat,
      );
      return (
        getReminderError(reminder, self.count, Date.now()) ??
        (isDuplicate ? 'This note already has that reminder.' : null)
      );
    }

    async function storeReminder({fireAt, repeat}) {
      const reminder = {id: createId(), noteId: draft.id, fireAt, repeat};
      if (getInputError(reminder) === null) {
        await rootStore.reminders.requestPermission();
      }
      // The time can pass while the permission prompt is open.
      const inputError = getInputError(reminder);
      if (inputError) {
        return inputError;
      }
      try {
        await draft.commitChange(() => [buildReminderInsert(reminder)]);
        await rootStore.reminders.sync('commit');
        await self.load();
      } catch {
        return 'Couldn’t save the reminder. Try again.';
      }
      return null;
    }

    return {
      load: flow(function* () {
        self.rows = yield listNoteReminders(database, draft.id);
      }),

      /**
       * Requests permission if needed and stores the reminder, also after a
       * denial. Resolves with an error message, or null on success.
       */
      add(input) {
        return draft.runTask(() => storeReminder(input));
      },

      remove: flow(function* (reminderId) {
        try {
          yield draft.commitChange(() => [buildReminderDelete(reminderId)]);
          yield self.load();
        } catch {
          toast.show('Couldn’t delete the reminder');
        }
      }),
    };
  });

export default NoteReminders;
