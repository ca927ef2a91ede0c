import dayjs from 'dayjs';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {getDeadlineLabel, toDeadline} from '../../utils/deadline';
import Button from '../button';
import Card from '../card';
import {useServices, useStore} from '../hooks/use_store';
import QuickChoices from './quick_choices';
import Sheet from './sheet';

const QUICK_CHOICES = [
  {title: 'Today', dayCount: 0},
  {title: 'Tomorrow', dayCount: 1},
  {title: 'Next week', dayCount: 7},
];

function getDeadlineChoices(now) {
  return QUICK_CHOICES.map(({title, dayCount}) => {
    const day = dayjs(now).add(dayCount, 'day');
    return {title, detail: day.format('ddd D MMM'), value: toDeadline(day)};
  });
}

function DeadlineSheet({draft, close}) {
  const {DatePicker} = useServices();
  const {now} = useStore().clock;
  const {deadline} = draft;

  function chooseDeadline(value) {
    draft.setProperties({deadline: value});
    close();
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
      <QuickChoices
        choices={getDeadlineChoices(now)}
        value={deadline}
        onChange={chooseDeadline}
      />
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, flexBasis: 120, paddingHorizontal: 12},
});
