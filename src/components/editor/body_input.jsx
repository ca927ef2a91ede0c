import {observer} from 'mobx-react-lite';
import {useEffect, useRef, useState} from 'react';
import TextField from '../text_field';
import {BODY_TEXT_PROPS, bodyStyles} from './body_style';

/**
 * The note's text input. It is controlled so that it can refuse an edit, and
 * small because it renders on each keystroke. Each new `caretRequest` focuses
 * it with that selection.
 */
function BodyInput({
  draft,
  caretRequest,
  onCaretChange,
  onEditRefused,
  ...props
}) {
  const input = useRef(null);
  const [servedRequest, setServedRequest] = useState(null);

  useEffect(() => {
    if (caretRequest) {
      input.current.focus();
      // A selection prop that stayed set would pin the caret.
      setServedRequest(caretRequest);
    }
  }, [caretRequest]);

  function handleChangeText(text) {
    draft.setBody(text);
    if (draft.body !== text) {
      onEditRefused();
    }
  }

  return (
    <TextField
      ref={input}
      aria-label="Note"
      placeholder="Start writing…"
      multiline
      scrollEnabled={false}
      autoFocus={Boolean(caretRequest)}
      selection={caretRequest === servedRequest ? undefined : caretRequest}
      value={draft.body}
      onChangeText={handleChangeText}
      onSelectionChange={event =>
        onCaretChange(event.nativeEvent.selection.end)
      }
      style={bodyStyles.text}
      {...BODY_TEXT_PROPS}
      {...props}
    />
  );
}

export default observer(BodyInput);
