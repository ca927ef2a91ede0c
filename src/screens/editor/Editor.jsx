import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import {observer} from 'mobx-react-lite';
import {useEffect, useLayoutEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BODY_GUTTER} from '../../components/editor/body_style';
import EditorStatus from '../../components/editor/editor_status';
import NoteBody from '../../components/editor/note_body';
import NoteChips from '../../components/editor/note_chips';
import {useEditingMode} from '../../components/editor/use_editing_mode';
import EmptyState, {FailureState} from '../../components/empty_state';
import DrawingPreview from '../../components/handwriting/drawing_preview';
import EditorActions from '../../components/header/editor_actions';
import FolderChip from '../../components/header/folder_chip';
import {useDraft} from '../../components/hooks/use_draft';
import EditorToolbar from '../../components/keyboard/editor_toolbar';
import PhotoStrip from '../../components/photos/photo_strip';
import {contentColumn, createStyles, useTheme} from '../../theme';

// The status line and the toolbar, which sit on the keyboard, and one text line.
const CARET_CLEARANCE = 116;

const NoteEditor = observer(function NoteEditor({draft, start}) {
  const styles = useStyles();
  const {colors, palette} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const editingMode = useEditingMode(draft, start === 'text');
  const {isEditing, startEditing, showDraftSheet} = editingMode;
  const backgroundColor = palette[draft.color]?.tint ?? colors.background;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerStyle: {backgroundColor},
      contentStyle: {backgroundColor},
      headerTitle: () => (
        <FolderChip draft={draft} showDraftSheet={showDraftSheet} />
      ),
      headerRight: () => <EditorActions draft={draft} isEditing={isEditing} />,
    });
  }, [navigation, backgroundColor, draft, isEditing, showDraftSheet]);

  // A back swipe shows the list before this screen unmounts and saves.
  useEffect(
    () =>
      navigation.addListener('transitionStart', event => {
        if (event.data.closing) {
          draft.save();
        }
      }),
    [navigation, draft],
  );

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        disableScrollOnKeyboardHide
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}>
        <View style={styles.content}>
          <NoteChips draft={draft} showDraftSheet={showDraftSheet} />
          <NoteBody draft={draft} editingMode={editingMode} />
          <DrawingPreview draft={draft} />
          <PhotoStrip draft={draft} shouldOpenCamera={start === 'camera'} />
          <Pressable
            role="button"
            aria-label="Write at the end"
            onPress={() => startEditing()}
            style={styles.filler}
          />
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        <View style={{backgroundColor}}>
          <EditorStatus draft={draft} />
          <View style={[styles.toolbar, {paddingBottom: insets.bottom}]}>
            <EditorToolbar draft={draft} showDraftSheet={showDraftSheet} />
          </View>
        </View>
      </KeyboardStickyView>
    </>
  );
});

/** `route.params.start` is how a new note begins: 'text', 'drawing' or 'camera'. */
function EditorScreen({navigation, route}) {
  const {noteId, start} = route.params;
  const draft = useDraft(noteId);

  switch (draft.loadState) {
    case 'ready':
      return <NoteEditor key={noteId} draft={draft} start={start} />;
    case 'failed':
      return (
        <FailureState
          title="Couldn’t open this note"
          onRetry={() => draft.load()}
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon={FileX}
          title="This note is gone"
          text="It has been deleted."
          action={{title: 'Go back', onPress: () => navigation.goBack()}}
        />
      );
    default:
      return null;
  }
}

export default observer(EditorScreen);

const useStyles = createStyles(({colors}) => ({
  scroll: {flex: 1},
  scrollContent: {flexGrow: 1},
  content: {...contentColumn, flexGrow: 1, paddingHorizontal: BODY_GUTTER},
  filler: {flexGrow: 1, minHeight: 64},
  toolbar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
