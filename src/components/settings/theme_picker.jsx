import {useId} from 'react';
import {View} from 'react-native';
import Svg, {ClipPath, Defs, G, Path, Rect} from 'react-native-svg';
import {createStyles, THEMES} from '../../theme';
import Card from '../card';
import Text from '../text';
import Touchable from '../touchable';

const OPTIONS = [
  {value: 'system', title: 'System'},
  {value: 'light', title: 'Light'},
  {value: 'dark', title: 'Dark'},
];

const ROW_COLORS = ['blue', 'green', 'orange'];

function ListMiniature({theme: {colors, palette}}) {
  return (
    <>
      <Rect width={76} height={96} fill={colors.background} />
      {ROW_COLORS.map((color, index) => (
        <G key={color} transform={`translate(10 ${14 + index * 26})`}>
          <Rect width={16} height={16} rx={5} fill={palette[color].solid} />
          <Rect
            x={21}
            y={5}
            width={35}
            height={6}
            rx={3}
            fill={colors.secondaryText}
            opacity={0.5}
          />
        </G>
      ))}
    </>
  );
}

function ThemeMiniature({value}) {
  const clipId = useId();
  return (
    <Svg aria-hidden width={76} height={96}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d="M54 0h22v96H30z" />
        </ClipPath>
      </Defs>
      <ListMiniature theme={THEMES[value] ?? THEMES.light} />
      {value === 'system' && (
        <G clipPath={`url(#${clipId})`}>
          <ListMiniature theme={THEMES.dark} />
        </G>
      )}
    </Svg>
  );
}

export default function ThemePicker({value, onChange}) {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label="Theme" style={styles.card}>
      {OPTIONS.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.miniature}>
                <ThemeMiniature value={option.value} />
              </View>
            </View>
            <Text variant="subhead" weight={isSelected && 'semibold'}>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 12},
  option: {flex: 1, alignItems: 'center', gap: 4},
  ring: {
    padding: 2,
    borderRadius: 17,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  miniature: {
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
