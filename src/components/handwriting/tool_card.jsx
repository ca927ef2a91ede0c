import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {
  createStyles,
  minimumTouchTarget,
  radius,
  touchTarget,
  useTheme,
} from '../../theme';
import {getInkColor, INKS} from '../../theme/ink';
import {STROKE_WIDTHS} from '../../utils/stroke_paths';
import Icon from '../icon';
import Touchable from '../touchable';

const TOOLS = [
  {name: 'Pen', icon: Pencil, isEraser: false},
  {name: 'Eraser', icon: Eraser, isEraser: true},
];

const WIDTHS = [
  {name: 'Thin', width: STROKE_WIDTHS.thin, sampleHeight: 2},
  {name: 'Medium', width: STROKE_WIDTHS.medium, sampleHeight: 4},
  {name: 'Thick', width: STROKE_WIDTHS.thick, sampleHeight: 8},
];

/** The width at which every ink still has a full touch target. */
const ROW_MINIMUM_WIDTH = INKS.length * minimumTouchTarget;

export const TOOL_CARD_MINIMUM_WIDTH = ROW_MINIMUM_WIDTH + 4;

function Option({name, isSelected, selectedStyle, onPress, children}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={touchTarget}>
      <View style={[styles.face, isSelected && selectedStyle]}>{children}</View>
    </Touchable>
  );
}

/** Edits `pen`, `{isEraser, color, width}`. Choosing a width or an ink selects the pen. */
export default function ToolCard({pen, onChange, style}) {
  const styles = useStyles();
  const theme = useTheme();
  const selectPen = changes => onChange({...pen, isEraser: false, ...changes});

  return (
    <View style={[styles.card, style]}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label="Tool" style={styles.tools}>
          {TOOLS.map(({name, icon, isEraser}) => (
            <Option
              key={name}
              name={name}
              isSelected={isEraser === pen.isEraser}
              selectedStyle={styles.selectedTool}
              onPress={() => onChange({...pen, isEraser})}>
              <Icon
                icon={icon}
                color={isEraser === pen.isEraser ? 'accentText' : 'text'}
              />
            </Option>
          ))}
        </View>
        <View style={styles.divider} />
        <View role="radiogroup" aria-label="Width" style={styles.widths}>
          {WIDTHS.map(({name, width, sampleHeight}) => (
            <Option
              key={name}
              name={name}
              isSelected={!pen.isEraser && width === pen.width}
              selectedStyle={styles.selectedWidth}
              onPress={() => selectPen({width})}>
              <View style={[styles.widthSample, {height: sampleHeight}]} />
            </Option>
          ))}
        </View>
      </View>
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {INKS.map(({name, color}) => {
          const inkColor = getInkColor(color, theme);
          return (
            <Option
              key={name}
              name={name}
              isSelected={!pen.isEraser && color === pen.color}
              selectedStyle={[styles.selectedInk, {borderColor: inkColor}]}
              onPress={() => selectPen({color})}>
              <View style={[styles.ink, {backgroundColor: inkColor}]} />
            </Option>
          );
        })}
      </View>
    </View>
  );
}

const group = {flexDirection: 'row', justifyContent: 'space-between'};

const useStyles = createStyles(({colors}) => ({
  card: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  row: {
    ...group,
    width: '94%',
    minWidth: ROW_MINIMUM_WIDTH,
    alignItems: 'center',
  },
  tools: {...group, width: '33%'},
  widths: {...group, width: '53%'},
  divider: {width: 1, height: 26, backgroundColor: colors.border},
  face: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
  },
  selectedTool: {backgroundColor: colors.accentTint},
  selectedWidth: {backgroundColor: colors.fill},
  selectedInk: {borderWidth: 2},
  widthSample: {width: 22, borderRadius: 4, backgroundColor: colors.text},
  ink: {width: 30, height: 30, borderRadius: 15},
}));
