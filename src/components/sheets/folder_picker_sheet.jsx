import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pin from 'lucide-react-native/icons/pin';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {filterFoldersByName} from '../../utils/folder_names';
import {formatNumber} from '../../utils/pluralize';
import Button from '../button';
import Card from '../card';
import OptionCell from '../cells/option_cell';
import FolderForm from '../folders/folder_form';
import FolderSwatch from '../folders/folder_swatch';
import {useStore} from '../hooks/use_store';
import Icon from '../icon';
import SearchField from '../search_field';
import Text from '../text';
import Sheet from './sheet';

const FILTER_FOLDER_COUNT = 8;

/** Closes with the chosen folder, which can be a new one. */
function FolderPickerSheet({title, currentFolderId, canChooseCurrent, close}) {
  const {list} = useStore().folders;
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  useEffect(() => {
    list.load();
  }, [list]);

  async function handleCreated(folderId) {
    await list.load();
    close(list.getFolder(folderId));
  }

  if (isCreating) {
    return (
      <Sheet title="New folder">
        <FolderForm initialName={query} onSaved={handleCreated} />
      </Sheet>
    );
  }

  const folders = filterFoldersByName(list.rows, query);
  return (
    <Sheet
      title={title}
      header={
        list.rows.length >= FILTER_FOLDER_COUNT && (
          <SearchField
            label="Find a folder"
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button
          title="New folder"
          icon={FolderPlus}
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      }>
      <Card isDivided>
        {folders.map(folder => {
          const isCurrent = folder.id === currentFolderId;
          return (
            <OptionCell
              key={folder.id}
              leading={<FolderSwatch color={folder.color} size={28} />}
              title={folder.name}
              trailing={
                <>
                  {folder.pinned && (
                    <Icon icon={Pin} color="secondaryText" size={15} />
                  )}
                  <Text variant="subhead" color="secondaryText">
                    {isCurrent ? 'Current' : formatNumber(folder.noteCount)}
                  </Text>
                </>
              }
              disabled={isCurrent && !canChooseCurrent}
              onPress={() => close(folder)}
            />
          );
        })}
      </Card>
      {folders.length === 0 && (
        <Text variant="subhead" color="secondaryText" style={styles.emptyText}>
          {query
            ? 'No folder has that name.'
            : 'No folders yet. Without one, this note goes to “Notes”.'}
        </Text>
      )}
    </Sheet>
  );
}

export default observer(FolderPickerSheet);

const styles = StyleSheet.create({
  emptyText: {paddingHorizontal: 4, paddingBottom: 8},
});
