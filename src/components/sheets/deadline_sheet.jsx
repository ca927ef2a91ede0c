import dayjs from 'dayjs';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {createStyles, radius} from '../../theme';
import {getDeadlineLabel, toDeadline} from '../../utils/deadline';
import Button from '../button';
import Card from '../card';
import {useServices, useStore} from '../hooks/use_store';
import Text from '../text';
import Touchable from '../touchable';
import Sheet from './sheet';

const QUICK_CHOICES = [
  {title: 'Today', dayCount: 0},
  {title: 'Tomorrow', dayCount: 1},
  {title: 'Next week', dayCount: 7},
];

function DeadlineSheet({draft, close}) {
  const styles = useStyles();
  const {DatePicker} = useServices();
  const {now} = useStore().clock;
  const {deadline} = draft;

  function chooseDeadline(value) {
    draft.setProperties({deadline: value});
    close();
  }

  function renderChoice({title, dayCount}) {
    const day = dayjs(now).add(dayCount, 'day');
    const isSelected = toDeadline(day) === deadline;
    return (
      <Touchable
        key={title}
        role="radio"
        aria-checked={isSelected}
        onPress={() => chooseDeadline(toDeadline(day))}
        style={[styles.choice, isSelected && styles.selectedChoice]}>
        <Text
          variant="subhead"
          weight="semibold"
          color={isSelected ? 'accentText' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {day.format('ddd D MMM')}
        </Text>
      </Touchable>
    );
  }

  // A calendar always highlights a day, and reports only a change from it.
  const footerButtons = deadline
    ? [
        {
          title: 'Clear',
          variant: 'secondary',
          onPress: () => chooseDeadline(null),
        },
        {title: 'Done', onPress: () => close()},
      ]
    : [
        {title: 'Cancel', variant: 'secondary', onPress: () => close()},
        {
          title: 'Set for today',
          onPress: () => chooseDeadline(toDeadline(now)),
        },
      ];

  return (
    <Sheet
      title="Deadline"
      detail={deadline && getDeadlineLabel(deadline, now)}
      footer={
        <View style={styles.row}>
          {footerButtons.map(button => (
            <Button key={button.title} {...button} style={styles.button} />
          ))}
        </View>
      }>
      <View role="radiogroup" aria-label="Quick choices" style={styles.row}>
        {QUICK_CHOICES.map(renderChoice)}
      </View>
      <Card>
        <DatePicker
          mode="calendar"
          label="Pick a date"
          value={dayjs(deadline ?? now)
            .hour(12)
            .toDate()}
          onChange={date => draft.setProperties({deadline: toDeadline(date)})}
        />
      </Card>
    </Sheet>
  );
}

export default observer(DeadlineSheet);

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  choice: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radius.swatch,
    backgroundColor: colors.surface,
  },
  selectedChoice: {backgroundColor: colors.accentTint},
  button: {flexGrow: 1, flexBasis: 120, paddingHorizontal: 12},
}));
