import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSheets} from '../sheets/sheet_host';

const createCaret = offset => ({start: offset, end: offset});

/** Tracks whether the user is typing in `draft`, and where typing should start. */
export function useEditingMode(draft, shouldStartEditing) {
  const {showSheet} = useSheets();
  const [caretRequest, setCaretRequest] = useState(() =>
    shouldStartEditing ? createCaret(draft.body.length) : undefined,
  );
  const [isEditing, setIsEditing] = useState(shouldStartEditing);
  const caretOffset = useRef(null);

  useEffect(() => {
    if (!isEditing || Platform.OS !== 'android') {
      return undefined;
    }
    // Android's back button hides the keyboard without blurring the input.
    const subscription = Keyboard.addListener(
      'keyboardDidHide',
      Keyboard.dismiss,
    );
    return () => subscription.remove();
  }, [isEditing]);

  const startEditing = useCallback(
    offset => {
      setCaretRequest(createCaret(offset ?? draft.body.length));
      setIsEditing(true);
    },
    [draft],
  );

  /** Shows a sheet for the draft, and returns to typing afterwards if it interrupted that. */
  const showDraftSheet = useCallback(
    async (Component, props) => {
      const resumeOffset = caretOffset.current;
      const result = await showSheet(Component, {draft, ...props});
      if (isEditing) {
        startEditing(resumeOffset);
      }
      return result;
    },
    [draft, isEditing, showSheet, startEditing],
  );

  const inputProps = {
    caretRequest,
    onCaretChange: offset => {
      caretOffset.current = offset;
    },
    // Restoring the text moves the caret.
    onEditRefused: () => startEditing(caretOffset.current),
    onFocus: () => setIsEditing(true),
    onBlur: () => {
      setCaretRequest(undefined);
      setIsEditing(false);
    },
  };

  return {isEditing, inputProps, startEditing, showDraftSheet};
}
