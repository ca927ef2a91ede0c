import {useEffect, useMemo} from 'react';
import {useStore} from './use_store';

/** Returns the draft of note `noteId`, and keeps it open while the caller is mounted. */
export function useDraft(noteId) {
  const {editor} = useStore();
  const draft = useMemo(() => editor.getDraft(noteId), [editor, noteId]);

  useEffect(() => {
    draft.load();
    return editor.retainDraft(draft);
  }, [editor, draft]);

  return draft;
}
