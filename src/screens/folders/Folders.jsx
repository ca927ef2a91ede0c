import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Settings from 'lucide-react-native/icons/settings';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import ActionBar from '../../components/action_bar';
import CaptureBar from '../../components/capture_bar';
import FolderCell from '../../components/cells/folder_cell';
import {useFolderActions} from '../../components/folders/use_folder_actions';
import HeaderActions from '../../components/header/header_actions';
import HeaderButton from '../../components/header/header_button';
import LargeTitle from '../../components/header/large_title';
import SortMenu from '../../components/header/sort_menu';
import {useSelectionHeader} from '../../components/header/use_selection_header';
import {useReload} from '../../components/hooks/use_reload';
import {useScreenOpener} from '../../components/hooks/use_screen_opener';
import {useStore} from '../../components/hooks/use_store';
import IconButton from '../../components/icon_button';
import {FolderIllustration} from '../../components/illustrations';
import {
  createDeleteAction,
  createPinAction,
} from '../../components/lists/row_actions';
import RowListView from '../../components/lists/row_list_view';
import {SearchButton} from '../../components/search_field';
import {FOLDER_SORTS} from '../../utils/sort_orders';

const FolderHeaderActions = observer(function FolderHeaderActions() {
  const {folders, settings} = useStore();
  const {createFolder} = useFolderActions();
  return (
    <HeaderActions>
      <IconButton icon={FolderPlus} label="New folder" onPress={createFolder} />
      {folders.list.rows.length > 0 && (
        <>
          <SortMenu
            options={FOLDER_SORTS}
            sort={settings.folderSort}
            onChange={folders.setSort}
          />
          <HeaderButton
            title="Select"
            onPress={() => folders.list.selection.start()}
          />
        </>
      )}
    </HeaderActions>
  );
});

const FolderActionBar = observer(function FolderActionBar() {
  const {folders} = useStore();
  const {deleteFolders} = useFolderActions();
  const {selectedFolders, selection} = folders.list;
  const isEmpty = selectedFolders.length === 0;
  const isAllPinned = !isEmpty && selectedFolders.every(row => row.pinned);

  async function stopSelectionAfter(action) {
    if (await action) {
      selection.stop();
    }
  }

  const actions = [
    createPinAction(isAllPinned, pinned =>
      stopSelectionAfter(folders.setPinned([...selection.ids], pinned)),
    ),
    createDeleteAction(() =>
      stopSelectionAfter(deleteFolders(selectedFolders)),
    ),
  ];
  return <ActionBar actions={actions} disabled={isEmpty} />;
});

function FoldersScreen() {
  const {folders, settings} = useStore();
  const {createFolder} = useFolderActions();
  const openScreen = useScreenOpener();
  const {list} = folders;
  const {selection} = list;

  useReload(list.load);
  useSelectionHeader({
    list,
    itemCount: list.rows.length,
    options: useMemo(
      () => ({
        headerLeft: () => (
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => openScreen('Settings')}
          />
        ),
        headerRight: () => <FolderHeaderActions />,
      }),
      [openScreen],
    ),
  });

  const header = (
    <>
      <LargeTitle title={selection.isActive ? selection.title : 'Folders'} />
      {list.rows.length > 0 && (
        <SearchButton
          disabled={selection.isActive}
          onPress={() => openScreen('Search')}
          style={styles.search}
        />
      )}
    </>
  );

  return (
    <>
      <RowListView
        list={list}
        sort={settings.folderSort}
        Cell={FolderCell}
        header={header}
        emptyState={{
          illustration: <FolderIllustration />,
          title: 'No folders yet',
          text: 'Make one for work, home or anything else. Or just start writing below.',
          action: {
            title: 'Create folder',
            icon: FolderPlus,
            onPress: createFolder,
          },
        }}
      />
      {selection.isActive ? (
        <FolderActionBar />
      ) : (
        <CaptureBar title="Jot something down" />
      )}
    </>
  );
}

export default observer(FoldersScreen);

const styles = StyleSheet.create({search: {marginTop: 2, marginBottom: 6}});
