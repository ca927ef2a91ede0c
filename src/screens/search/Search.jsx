import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useReload} from '../../components/hooks/use_reload';
import {useServices, useStore} from '../../components/hooks/use_store';
import LoadingIndicator from '../../components/search/loading_indicator';
import SearchBar from '../../components/search/search_bar';
import SearchResults from '../../components/search/search_results';
import SearchSession from '../../stores/models/SearchSession';
import {contentColumn} from '../../theme';

function SearchScreen({navigation, route}) {
  const services = useServices();
  const {folders} = useStore();
  const folderId = route.params?.folderId ?? null;
  const folder = folders.list.getFolder(folderId);
  const session = useMemo(
    () => SearchSession.create({folderId}, services),
    [folderId, services],
  );

  useReload(session.refreshResult);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView edges={['top']} style={styles.column}>
        <SearchBar
          session={session}
          folder={folder}
          onCancel={() => navigation.isFocused() && navigation.goBack()}
        />
        <View style={styles.fill}>
          <SearchResults session={session} folder={folder} />
          {session.isLoading && <LoadingIndicator />}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export default observer(SearchScreen);

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {...contentColumn, flex: 1},
});
