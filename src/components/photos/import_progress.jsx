import {View} from 'react-native';
import {createStyles} from '../../theme';
import Text from '../text';

export default function ImportProgress({processedCount, importCount}) {
  const styles = useStyles();
  const currentNumber = Math.min(processedCount + 1, importCount);
  const label = `Adding photo ${currentNumber} of ${importCount}`;
  const width = `${(100 * processedCount) / importCount}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={importCount}
      aria-valuenow={processedCount}
      style={styles.row}>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, {width}]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
  track: {
    flex: 1,
    minWidth: 48,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.translucentFill,
  },
  bar: {
    minWidth: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
