import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentColumn, GUTTER} from '../theme';
import LargeTitle from './header/large_title';

/** A scrolling screen under a large title. */
export default function ScrollPage({title, children}) {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      <LargeTitle title={title} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...contentColumn, flexGrow: 1, paddingHorizontal: GUTTER},
});
