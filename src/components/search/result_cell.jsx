import {observer} from 'mobx-react-lite';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {createStyles, radius, useTheme} from '../../theme';
import {formatDateTime} from '../../utils/dates';
import FolderSwatch from '../folders/folder_swatch';
import {useScreenOpener} from '../hooks/use_screen_opener';
import {useStore} from '../hooks/use_store';
import Text from '../text';
import Touchable from '../touchable';

const SNIPPET_LINE_COUNT = 2;

function Excerpt({before, match, after, variant}) {
  const styles = useStyles();
  return (
    <>
      {before}
      <Text testID="highlight" variant={variant} style={styles.highlight}>
        {match}
      </Text>
      {after}
    </>
  );
}

/** A recent or matching note. `note.excerpt` replaces its title or its snippet. */
function ResultCell({note, showsFolder}) {
  const styles = useStyles();
  const {palette} = useTheme();
  const {clock} = useStore();
  const {fontScale} = useWindowDimensions();
  const openScreen = useScreenOpener();

  const {excerpt} = note;
  const isTitleMatch = excerpt?.field === 'title';
  const isSnippetMatch = excerpt?.field === 'snippet';
  const snippet = isSnippetMatch
    ? excerpt.before + excerpt.match + excerpt.after
    : note.snippet;
  const editedTime = formatDateTime(note.updatedAt, clock);
  const label = [note.title, snippet, editedTime, note.folderName];
  const tint = palette[note.color]?.tint;

  function openNote() {
    Keyboard.dismiss();
    openScreen('Editor', {noteId: note.id});
  }

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      testID="row"
      onPress={openNote}
      style={[styles.card, tint && {backgroundColor: tint}]}>
      <Text variant="headline" numberOfLines={isTitleMatch ? undefined : 1}>
        {isTitleMatch ? (
          <Excerpt {...excerpt} variant="headline" />
        ) : (
          note.title
        )}
      </Text>
      {snippet !== '' && (
        <Text
          variant="subhead"
          color="secondaryText"
          // Large text needs more lines to reach the match.
          numberOfLines={Math.max(
            SNIPPET_LINE_COUNT,
            Math.ceil(SNIPPET_LINE_COUNT * fontScale),
          )}>
          {isSnippetMatch ? (
            <Excerpt {...excerpt} variant="subhead" />
          ) : (
            snippet
          )}
        </Text>
      )}
      <View style={styles.details}>
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {editedTime}
        </Text>
        {showsFolder && (
          <View style={styles.folder}>
            <FolderSwatch color={note.folderColor} size={16} />
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={styles.folderName}>
              {note.folderName}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export default observer(ResultCell);

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: 2,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  highlight: {backgroundColor: colors.highlight},
  details: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4},
  time: {flexGrow: 1, flexShrink: 1},
  folder: {maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 6},
  folderName: {flexShrink: 1},
}));
