import Bell from 'lucide-react-native/icons/bell';
import Image from 'lucide-react-native/icons/image';
import Signature from 'lucide-react-native/icons/signature';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {createStyles, useTheme} from '../../theme';
import {formatDateTime} from '../../utils/dates';
import {getDeadlineLabel} from '../../utils/deadline';
import {formatCount} from '../../utils/pluralize';
import {useScreenOpener} from '../hooks/use_screen_opener';
import {useStore} from '../hooks/use_store';
import Icon from '../icon';
import ListRow from '../lists/list_row';
import {createDeleteAction, createPinAction} from '../lists/row_actions';
import DeadlineChip from '../notes/deadline_chip';
import {PRIORITIES} from '../notes/priorities';
import {useNoteActions} from '../notes/use_note_actions';
import Text from '../text';

function getAttachments(note) {
  return [
    note.hasHandwriting && {icon: Signature, label: 'handwriting'},
    note.photoCount > 0 && {
      icon: Image,
      label: formatCount(note.photoCount, 'photo'),
    },
    note.hasReminder && {icon: Bell, label: 'reminder'},
  ].filter(Boolean);
}

function useRowActions(note, folderId) {
  const {notes, sharing} = useStore();
  const actions = useNoteActions(folderId);
  const noteIds = [note.id];
  return [
    createPinAction(note.pinned, pinned => notes.setPinned(note.id, pinned)),
    {
      title: 'Move',
      symbol: 'folder',
      onPress: () => actions.moveNotes(noteIds),
    },
    {
      title: 'Duplicate',
      symbol: 'plus.square.on.square',
      onPress: () => actions.duplicateNotes(noteIds),
    },
    {
      title: 'Copy',
      symbol: 'doc.on.doc',
      onPress: () => actions.copyNotes(noteIds),
    },
    {
      title: 'Share',
      symbol: 'square.and.arrow.up',
      onPress: () => actions.shareNotes(noteIds),
    },
    {
      title: 'Copy link',
      symbol: 'link',
      onPress: () => sharing.copyNoteLink(note.id),
    },
    createDeleteAction(() => actions.deleteNotes(noteIds)),
  ];
}

function NoteCell({row: note, ...rowProps}) {
  const styles = useStyles();
  const {palette} = useTheme();
  const {clock} = useStore();
  const openScreen = useScreenOpener();
  const actions = useRowActions(note, rowProps.list.folderId);

  const noteColor = palette[note.color];
  const priority = PRIORITIES[note.priority];
  const attachments = getAttachments(note);
  const details = `${formatDateTime(note.updatedAt, clock)} · ${formatCount(note.characterCount, 'character')}`;
  const label = [
    note.title,
    note.snippet,
    note.deadline && getDeadlineLabel(note.deadline, clock.now),
    details,
    note.priority > 0 && `${priority.title} priority`,
    ...attachments.map(attachment => attachment.label),
  ];

  return (
    <ListRow
      {...rowProps}
      row={note}
      label={label.filter(Boolean).join(', ')}
      actions={actions}
      onOpen={() => openScreen('Editor', {noteId: note.id})}
      style={[styles.card, noteColor && {backgroundColor: noteColor.tint}]}>
      <View
        style={[styles.stripe, noteColor && {backgroundColor: noteColor.solid}]}
      />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} style={styles.title}>
            {note.title}
          </Text>
          {note.priority > 0 && (
            <Text variant="headline" color={priority.color}>
              {priority.mark}
            </Text>
          )}
        </View>
        {note.snippet !== '' && (
          <Text variant="subhead" color="secondaryText" numberOfLines={2}>
            {note.snippet}
          </Text>
        )}
        {note.deadline && (
          <View style={[styles.line, styles.spacedLine]}>
            <DeadlineChip deadline={note.deadline} />
          </View>
        )}
        <View style={[styles.line, styles.spacedLine]}>
          <Text variant="caption" color="secondaryText" style={styles.title}>
            {details}
          </Text>
          {attachments.map(({icon}, index) => (
            <Icon key={index} icon={icon} color="secondaryText" size={15} />
          ))}
        </View>
      </View>
    </ListRow>
  );
}

export default observer(NoteCell);

const useStyles = createStyles(({colors}) => ({
  card: {paddingLeft: 18},
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 5,
    backgroundColor: colors.border,
  },
  content: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  spacedLine: {marginTop: 4},
  title: {flex: 1},
}));
