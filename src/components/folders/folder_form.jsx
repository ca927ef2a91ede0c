import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';
import {createStyles, PALETTE_KEYS, radius} from '../../theme';
import {
  cleanFolderName,
  getFolderNameError,
  getLeastUsedColor,
  hasFolderNamed,
} from '../../utils/folder_names';
import {
  countCharacters,
  exceedsCharacterLimit,
  FOLDER_NAME_CHARACTER_LIMIT,
} from '../../utils/text';
import Button from '../button';
import ColorGrid from '../color_grid';
import FormMessage from '../form_message';
import {useSingleFlight} from '../hooks/use_single_flight';
import {useStore} from '../hooks/use_store';
import Text from '../text';
import TextField from '../text_field';
import FolderSwatch from './folder_swatch';

const DUPLICATE_NAME_HINT = 'You already have a folder with this name.';

/** Edits `folder`, or creates one without it. Calls `onSaved` with the folder's id. */
function FolderForm({folder, initialName = '', onSaved}) {
  const styles = useStyles();
  const {folders} = useStore();
  const otherFolders = folders.list.rows.filter(row => row.id !== folder?.id);
  const [name, setName] = useState(folder?.name ?? initialName);
  const [color, setColor] = useState(
    () => folder?.color ?? getLeastUsedColor(otherFolders, PALETTE_KEYS),
  );
  const [error, setError] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const hint =
    !isSaved && hasFolderNamed(otherFolders, name) && DUPLICATE_NAME_HINT;

  function handleNameChange(text) {
    const isTooLong = exceedsCharacterLimit(
      cleanFolderName(text),
      FOLDER_NAME_CHARACTER_LIMIT,
    );
    setError(isTooLong ? getFolderNameError(text) : null);
    if (!isTooLong) {
      setName(text);
    }
  }

  const handleSubmit = useSingleFlight(async () => {
    const nameError = getFolderNameError(name);
    setError(nameError);
    // The form stays tappable while its sheet slides away.
    if (nameError || isSaved) {
      return;
    }
    const folderId = folder
      ? (await folders.editFolder(folder.id, {name, color})) && folder.id
      : await folders.createFolder({name, color});
    if (folderId) {
      setIsSaved(true);
      onSaved(folderId);
    }
  });

  return (
    <>
      <View style={styles.field}>
        <FolderSwatch color={color} />
        <TextField
          aria-label="Folder name"
          placeholder="Folder name"
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          value={name}
          onChangeText={handleNameChange}
          onSubmitEditing={handleSubmit}
          style={styles.input}
        />
        <Text variant="caption" color="secondaryText">
          {countCharacters(cleanFolderName(name))}/{FOLDER_NAME_CHARACTER_LIMIT}
        </Text>
      </View>
      <FormMessage error={error} hint={hint} />
      <ColorGrid value={color} onChange={setColor} />
      <Button
        title={folder ? 'Save' : 'Create folder'}
        disabled={getFolderNameError(name) !== null}
        onPress={handleSubmit}
      />
    </>
  );
}

export default observer(FolderForm);

const useStyles = createStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 8,
    paddingRight: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  input: {flex: 1, minWidth: 0, minHeight: 56, padding: 0},
}));
