import dayjs from 'dayjs';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {createStyles, radius, touchTarget} from '../theme';
import {formatTime} from '../utils/dates';
import {useStore} from './hooks/use_store';
import Text from './text';
import Touchable from './touchable';

/** Shows the date or the time of `value`, for a picker that opens on a press. */
function DateButton({mode, label, value, ...props}) {
  const styles = useStyles();
  const {is24Hour} = useStore().clock;
  const text =
    mode === 'time'
      ? formatTime(value, is24Hour)
      : dayjs(value).format('D MMM YYYY');
  return (
    <Touchable aria-label={`${label}: ${text}`} style={touchTarget} {...props}>
      <View style={styles.face}>
        <Text variant="subhead" weight="medium">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export default observer(DateButton);

const useStyles = createStyles(({colors}) => ({
  face: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.chip,
    backgroundColor: colors.fill,
  },
}));
