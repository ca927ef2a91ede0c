import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import Button from '../button';
import Message from '../message';
import Sheet from './sheet';

/** Offers a way out when `draft` closed unsaved. Closes with 'copy' or 'reopen'. */
function UnsavedSheet({draft, close}) {
  const {hasSaveFailed} = draft;

  useEffect(() => {
    if (!hasSaveFailed) {
      close();
    }
  }, [hasSaveFailed, close]);

  return (
    <Sheet
      label="Your note isn’t saved"
      footer={
        <>
          {draft.hasText && (
            <Button title="Copy text" onPress={() => close('copy')} />
          )}
          <Button
            title="Back to the note"
            variant="secondary"
            onPress={() => close('reopen')}
          />
        </>
      }>
      <Message
        icon={TriangleAlert}
        isDanger
        title="Your note isn’t saved"
        text="Your phone may be out of space. Jotfold keeps trying while it’s open, but your latest changes are lost if it closes."
      />
    </Sheet>
  );
}

export default observer(UnsavedSheet);
