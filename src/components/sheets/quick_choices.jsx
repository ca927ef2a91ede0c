import {createStyles, GUTTER, radius} from '../../theme';
import ScrollRow from '../scroll_row';
import Text from '../text';
import Touchable from '../touchable';

/** A sheet's shortcuts to common values. Each choice is `{title, detail, value}`. */
export default function QuickChoices({choices, value, onChange}) {
  const styles = useStyles();
  // Two choices can have the same value.
  const selectedChoice = choices.find(choice => choice.value === value);

  function renderChoice(choice) {
    const isSelected = choice === selectedChoice;
    return (
      <Touchable
        key={choice.title}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(choice.value)}
        style={[styles.choice, isSelected && styles.selectedChoice]}>
        <Text
          variant="caption"
          weight="semibold"
          color={isSelected ? 'accentText' : 'text'}>
          {choice.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {choice.detail}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollRow
      role="radiogroup"
      aria-label="Quick choices"
      style={styles.scroll}
      contentContainerStyle={styles.choices}>
      {choices.map(renderChoice)}
    </ScrollRow>
  );
}

const useStyles = createStyles(({colors}) => ({
  // Choices that do not fit scroll to the edge of the sheet.
  scroll: {marginHorizontal: -GUTTER},
  choices: {flexGrow: 1, gap: 6, paddingHorizontal: GUTTER},
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 8,
    borderRadius: radius.swatch,
    backgroundColor: colors.surface,
  },
  selectedChoice: {backgroundColor: colors.accentTint},
}));
