import { useJournalReminder } from '../../hooks/useJournalReminder';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToday } from '../../hooks/useToday';
import { buildLocalInstant, getTimeOfDay } from '../../utils/formatDates';
import { DateTimeRow } from '../common/DateTimeRow';
import { ListCard } from '../common/ListCard';
import { SwitchRow } from '../common/SwitchRow';

export function JournalReminderSettings() {
  const today = useToday();
  const [reminder, setReminder] = useJournalReminder();
  const { requestPermission } = useNotificationPermission();

  async function setIsEnabled(isEnabled) {
    setReminder({ ...reminder, isEnabled });
    if (isEnabled && (await requestPermission()) !== 'granted') {
      setReminder({ ...reminder, isEnabled: false });
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon="moon-outline"
        title="Evening reminder"
        subtitle="The day’s prompt, unless you’ve already written"
        value={reminder.isEnabled}
        onChange={setIsEnabled}
      />
      {reminder.isEnabled && (
        <DateTimeRow
          icon="time-outline"
          title="Time"
          mode="time"
          value={buildLocalInstant(today, reminder.time)}
          onChange={(instant) => setReminder({ ...reminder, time: getTimeOfDay(instant) })}
        />
      )}
    </ListCard>
  );
}
