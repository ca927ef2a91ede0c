import FolderX from 'lucide-react-native/icons/folder-x';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import CaptureBar from '../../components/capture_bar';
import NoteCell from '../../components/cells/note_cell';
import EmptyState from '../../components/empty_state';
import FolderSwatch from '../../components/folders/folder_swatch';
import BackButton from '../../components/header/back_button';
import HeaderActions from '../../components/header/header_actions';
import HeaderButton from '../../components/header/header_button';
import LargeTitle from '../../components/header/large_title';
import SortMenu from '../../components/header/sort_menu';
import {useSelectionHeader} from '../../components/header/use_selection_header';
import {useReload} from '../../components/hooks/use_reload';
import {useScreenOpener} from '../../components/hooks/use_screen_opener';
import {useStore} from '../../components/hooks/use_store';
import IconButton from '../../components/icon_button';
import {NoteIllustration} from '../../components/illustrations';
import RowListView from '../../components/lists/row_list_view';
import NoteActionBar from '../../components/notes/note_action_bar';
import {formatCount} from '../../utils/pluralize';
import {NOTE_SORTS} from '../../utils/sort_orders';

const NoteHeaderActions = observer(function NoteHeaderActions({list}) {
  const openScreen = useScreenOpener();
  const {folder} = list;
  if (!folder || folder.noteCount === 0) {
    return null;
  }
  return (
    <HeaderActions>
      <IconButton
        icon={Search}
        label="Search"
        onPress={() => openScreen('Search', {folderId: folder.id})}
      />
      <SortMenu
        options={NOTE_SORTS}
        sort={folder.noteSort}
        onChange={list.setSort}
      />
      <HeaderButton title="Select" onPress={() => list.selection.start()} />
    </HeaderActions>
  );
});

const NoteListTitle = observer(function NoteListTitle({list}) {
  const {folder, selection} = list;
  if (selection.isActive) {
    return <LargeTitle title={selection.title} />;
  }
  return (
    folder && (
      <LargeTitle
        leading={<FolderSwatch color={folder.color} size={32} />}
        title={folder.name}
        detail={formatCount(folder.noteCount, 'note')}
      />
    )
  );
});

function NotesScreen({navigation, route}) {
  const {notes} = useStore();
  const {folderId} = route.params;
  const list = useMemo(() => notes.createList(folderId), [notes, folderId]);
  const {folder, selection} = list;

  useReload(list.load);
  useSelectionHeader({
    list,
    itemCount: folder?.noteCount,
    options: useMemo(
      () => ({
        headerLeft: () => <BackButton title="Folders" />,
        headerRight: () => <NoteHeaderActions list={list} />,
      }),
      [list],
    ),
  });

  if (list.loadState === 'ready' && !folder) {
    return (
      <EmptyState
        icon={FolderX}
        title="This folder is gone"
        text="It has been deleted."
        action={{title: 'Show all folders', onPress: () => navigation.goBack()}}
      />
    );
  }

  return (
    <>
      <RowListView
        list={list}
        sort={folder?.noteSort}
        Cell={NoteCell}
        header={<NoteListTitle list={list} />}
        emptyState={{
          illustration: <NoteIllustration color={folder?.color} />,
          title: 'No notes in this folder',
          text: 'Type, draw or take a photo with the bar below.',
        }}
        onEndReached={() => list.loadNextPage()}
      />
      {selection.isActive ? (
        <NoteActionBar list={list} />
      ) : (
        folder && (
          <CaptureBar title={`New note in ${folder.name}`} folder={folder} />
        )
      )}
    </>
  );
}

export default observer(NotesScreen);
