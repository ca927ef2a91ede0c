import Clipboard from 'lucide-react-native/icons/clipboard';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {ThemeContext, THEMES} from '../../theme';
import {formatCount} from '../../utils/pluralize';
import ActionBar from '../action_bar';
import {useSingleFlight} from '../hooks/use_single_flight';
import {createDeleteAction} from '../lists/row_actions';
import ConfirmSheet from '../sheets/confirm_sheet';
import {useSheets} from '../sheets/sheet_host';

// Sheets render outside the viewer, in the app's theme.
function DarkConfirmSheet(props) {
  return (
    <ThemeContext value={THEMES.dark}>
      <ConfirmSheet {...props} />
    </ThemeContext>
  );
}

/** Copies, shares or deletes `photoIds`, and calls `onDeleted` after a deletion. */
export default function PhotoActionBar({photos, photoIds, onDeleted}) {
  const {showSheet} = useSheets();
  const runAction = useSingleFlight(action => action());
  const photoCount = formatCount(photoIds.length, 'photo');
  const pronoun = photoIds.length === 1 ? 'it' : 'them';

  function copyPhotos() {
    return photos.copyToClipboard(photoIds, () =>
      showSheet(DarkConfirmSheet, {
        icon: Share,
        title: 'Share instead?',
        text: `Jotfold can’t copy ${photoCount} to this device’s clipboard, but you can send ${pronoun} to another app.`,
        confirmTitle: `Share ${photoCount}`,
      }),
    );
  }

  async function deletePhotos() {
    const isConfirmed = await showSheet(DarkConfirmSheet, {
      icon: Trash,
      isDestructive: true,
      title: `Delete ${photoCount}?`,
      text: 'This can’t be undone.',
      confirmTitle: `Delete ${photoCount}`,
    });
    if (isConfirmed && (await photos.deletePhotos(photoIds))) {
      onDeleted();
    }
  }

  const actions = [
    {title: 'Copy', icon: Clipboard, onPress: copyPhotos},
    {title: 'Share', icon: Share, onPress: () => photos.sharePhotos(photoIds)},
    createDeleteAction(deletePhotos),
  ].map(action => ({...action, onPress: () => runAction(action.onPress)}));

  return <ActionBar actions={actions} disabled={photoIds.length === 0} />;
}
