import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import {createStyles, GUTTER, radius} from '../../theme';
import {formatTime} from '../../utils/dates';
import {formatFireAt} from '../../utils/recurrence';
import {getQuickChoices} from '../../utils/reminder_input';
import {useStore} from '../hooks/use_store';
import Text from '../text';
import Touchable from '../touchable';

/** Shortcuts to common times. The one that equals the date `value` is selected. */
function QuickChoices({deadline, value, onChange}) {
  const styles = useStyles();
  const {is24Hour} = useStore().clock;
  const choices = getQuickChoices(Date.now(), deadline);
  const selectedChoice = choices.find(
    ({date}) => formatFireAt(date) === formatFireAt(value),
  );

  function renderChoice(choice) {
    const isSelected = choice === selectedChoice;
    return (
      <Touchable
        key={choice.title}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(choice.date)}
        style={[styles.choice, isSelected && styles.selectedChoice]}>
        <Text
          variant="caption"
          weight="semibold"
          color={isSelected ? 'accentText' : 'text'}>
          {choice.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatTime(choice.date, is24Hour)}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollView
      role="radiogroup"
      aria-label="Quick choices"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.choices}>
      {choices.map(renderChoice)}
    </ScrollView>
  );
}

export default observer(QuickChoices);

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
