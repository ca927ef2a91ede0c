import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {BAR_MAX_FONT_SCALE, contentColumn} from '../../theme';
import {formatEditedTime} from '../../utils/dates';
import {formatCount} from '../../utils/pluralize';
import {useAnnouncement} from '../hooks/use_announcement';
import {useStore} from '../hooks/use_store';
import Icon from '../icon';
import Text from '../text';
import {BODY_GUTTER} from './body_style';

const TEXT_PROPS = {
  variant: 'caption',
  color: 'secondaryText',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
};

const CharacterCounter = observer(function CharacterCounter({draft}) {
  return (
    <Text {...TEXT_PROPS}>
      {formatCount(draft.characterCount, 'character')}
    </Text>
  );
});

function EditorStatus({draft}) {
  const {clock} = useStore();
  useAnnouncement(draft.hasSaveFailed && 'Not saved');
  return (
    <View style={styles.status}>
      {draft.hasSaveFailed ? (
        <>
          <Icon icon={CircleAlert} color="danger" size={14} />
          <Text
            {...TEXT_PROPS}
            role="alert"
            color="danger"
            weight="semibold"
            style={styles.state}>
            Not saved
          </Text>
        </>
      ) : (
        <Text {...TEXT_PROPS} style={styles.state}>
          {draft.updatedAt
            ? formatEditedTime(draft.updatedAt, clock)
            : 'New note'}
        </Text>
      )}
      <CharacterCounter draft={draft} />
    </View>
  );
}

export default observer(EditorStatus);

const styles = StyleSheet.create({
  status: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: BODY_GUTTER,
    paddingVertical: 7,
  },
  state: {flex: 1},
});
