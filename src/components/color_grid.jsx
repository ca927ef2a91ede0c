import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {PALETTE_KEYS, touchTarget, useTheme} from '../theme';
import Icon from './icon';
import Touchable from './touchable';

function getColorName(key) {
  return key === 'gray' ? 'Grey' : key[0].toUpperCase() + key.slice(1);
}

/** Chooses one of the palette's keys. */
export default function ColorGrid({value, onChange}) {
  const {palette} = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {PALETTE_KEYS.map(key => {
        const isSelected = key === value;
        const {solid} = palette[key];
        return (
          <Touchable
            key={key}
            role="radio"
            aria-label={getColorName(key)}
            aria-checked={isSelected}
            onPress={() => onChange(key)}
            style={styles.cell}>
            <View style={[styles.ring, isSelected && {borderColor: solid}]}>
              <View style={[styles.disc, {backgroundColor: solid}]}>
                {isSelected && (
                  <Icon
                    icon={Check}
                    color="onSolid"
                    size={20}
                    strokeWidth={3}
                  />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {...touchTarget, width: '16.66%', paddingVertical: 4},
  ring: {
    padding: 2,
    borderRadius: 23,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
  },
});
