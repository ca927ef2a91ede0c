import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import {ellipsizeText} from '../../utils/text';
import HeaderButton from '../header/header_button';
import SearchField from '../search_field';
import SegmentedControl from '../segmented_control';

// Longer names would squeeze the other segment.
const SCOPE_NAME_CHARACTER_LIMIT = 14;

function getScopeOptions({id, name}) {
  return [
    {value: null, title: 'All notes'},
    {value: id, title: `In ${ellipsizeText(name, SCOPE_NAME_CHARACTER_LIMIT)}`},
  ];
}

/** The query field and, when the search started in `folder`, the scope control. */
function SearchBar({session, folder, onCancel}) {
  return (
    <View style={styles.bar}>
      <View style={styles.fieldRow}>
        <SearchField
          autoFocus
          label="Search notes"
          value={session.query}
          onChangeText={session.setQuery}
          onSubmitEditing={() => session.runSearch()}
          style={styles.field}
        />
        <HeaderButton title="Cancel" onPress={onCancel} />
      </View>
      {folder && (
        <SegmentedControl
          label="Where to search"
          options={getScopeOptions(folder)}
          value={session.folderId}
          onChange={session.setFolderId}
        />
      )}
    </View>
  );
}

export default observer(SearchBar);

const styles = StyleSheet.create({
  bar: {gap: 6, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4},
  // The margin aligns the button's title, not its padding, with the gutter.
  fieldRow: {flexDirection: 'row', gap: 2, marginEnd: -10},
  field: {flex: 1},
});
