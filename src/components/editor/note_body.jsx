import {observer} from 'mobx-react-lite';
import {detectLinks} from '../../utils/links';
import BodyInput from './body_input';
import LinkedText from './linked_text';

/** Links are not tappable in an input, so a note with links has a reading view. */
function NoteBody({draft, editingMode}) {
  const {isEditing, inputProps, startEditing} = editingMode;
  // While editing, the body is not read here, and keystrokes do not render this.
  const links = isEditing ? [] : detectLinks(draft.body);
  return links.length > 0 ? (
    <LinkedText text={draft.body} links={links} onLinePress={startEditing} />
  ) : (
    <BodyInput draft={draft} {...inputProps} />
  );
}

export default observer(NoteBody);
