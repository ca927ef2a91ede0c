import dayjs from 'dayjs';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {formatFireAt} from '../../utils/recurrence';
import {MAX_REMINDERS_PER_NOTE} from '../../utils/reminder_input';
import {getStartHint} from '../../utils/reminder_labels';
import Button from '../button';
import Card from '../card';
import FormMessage from '../form_message';
import {useSingleFlight} from '../hooks/use_single_flight';
import {useStore} from '../hooks/use_store';
import Sheet from '../sheets/sheet';
import ReminderBanners from './reminder_banners';
import ReminderCell from './reminder_cell';
import ReminderForm from './reminder_form';
import {useNoteReminders} from './use_note_reminders';

function createInitialInput() {
  const nextHour = dayjs().add(1, 'hour').startOf('hour');
  return {date: nextHour.toDate(), repeat: 'none'};
}

function ReminderSheet({draft}) {
  const {clock} = useStore();
  const reminders = useNoteReminders(draft);
  const [input, setInput] = useState(createInitialInput);
  const [error, setError] = useState(null);
  const newReminder = {fireAt: formatFireAt(input.date), repeat: input.repeat};
  const hasReminders = reminders.length > 0;

  function handleInputChange(value) {
    setError(null);
    setInput(value);
  }

  function handleDelete(reminderId) {
    setError(null);
    draft.reminders.remove(reminderId);
  }

  const handleAdd = useSingleFlight(async () => {
    setError(await draft.reminders.add(newReminder));
  });

  return (
    <Sheet
      title="Reminders"
      detail={
        hasReminders
          ? `${reminders.length} of ${MAX_REMINDERS_PER_NOTE}`
          : 'None yet'
      }
      footer={
        <>
          <FormMessage
            error={error}
            hint={getStartHint(newReminder, Date.now(), clock)}
          />
          <Button title="Add reminder" onPress={handleAdd} />
        </>
      }>
      <ReminderBanners reminders={reminders} />
      {hasReminders && (
        <Card isDivided>
          {reminders.map(reminder => (
            <ReminderCell
              key={reminder.id}
              reminder={reminder}
              onDelete={() => handleDelete(reminder.id)}
            />
          ))}
        </Card>
      )}
      <ReminderForm
        deadline={draft.deadline}
        input={input}
        onChange={handleInputChange}
      />
    </Sheet>
  );
}

export default observer(ReminderSheet);
