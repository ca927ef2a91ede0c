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

    getError(reminder) {
      return getReminderError(reminder, self.count, Date.now());
    },
  }))
  .actions(self => ({
    load: flow(function* () {
      self.rows = yield listNoteReminders(
        getEnv(self).database,
        getRoot(self).id,
      );
    }),

    /** Resolves with an error message, or null once the reminder is stored. */
    add: flow(function* ({fireAt, repeat}) {
      const inputError = self.getError({fireAt, repeat});
      if (inputError) {
        return inputError;
      }
      const draft = getRoot(self);
      const reminder = {id: createId(), noteId: draft.id, fireAt, repeat};
      try {
        yield draft.commitChange(() => [buildReminderInsert(reminder)]);
        yield self.load();
      } catch {
        return 'The reminder couldn’t be saved. Try again.';
      }
      return null;
    }),

    /** Resolves with an error message, or null once the reminder is deleted. */
    remove: flow(function* (reminderId) {
      try {
        yield getRoot(self).commitChange(() => [
          buildReminderDelete(reminderId),
        ]);
        yield self.load();
      } catch {
        return 'The reminder couldn’t be deleted. Try again.';
      }
      return null;
    }),
  }));

export default NoteReminders;
