import {useEffect} from 'react';
import {useStore} from '../hooks/use_store';

/**
 * Returns the reminders of `draft` in display order, and reloads them after a
 * sync changes a state and on foreground. The caller is an observer.
 */
export function useNoteReminders(draft) {
  const {clock, reminders} = useStore();

  useEffect(() => {
    // After a failed read, the previous rows stay until the next reload.
    draft.reminders.load().catch(() => {});
  }, [draft, reminders.revision, clock.now]);

  return draft.reminders.listReminders(Date.now());
}
