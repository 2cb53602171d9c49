import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useToday } from '../../../hooks/useToday';
import { buildLocalInstant, getTimeOfDay } from '../../../utils/formatDates';
import { DateTimeRow } from '../../common/DateTimeRow';
import { ListCard } from '../../common/ListCard';
import { SwitchRow } from '../../common/SwitchRow';
import { ReminderPermissionNotice } from '../ReminderPermissionNotice';

const DEFAULT_REMINDER_TIME = '08:00';

/** `reminderTime` is a local 'HH:MM', or null without a reminder. */
export function ReminderField({ reminderTime, onChange }) {
  const today = useToday();
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = reminderTime !== null;

  function setIsEnabled(shouldEnable) {
    onChange(shouldEnable ? DEFAULT_REMINDER_TIME : null);
    if (shouldEnable && permission === 'undetermined') requestPermission();
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title="Reminder"
          subtitle="Only if it’s due and not ticked"
          value={isEnabled}
          onChange={setIsEnabled}
        />
        {isEnabled && (
          <DateTimeRow
            icon="time-outline"
            title="Time"
            mode="time"
            value={buildLocalInstant(today, reminderTime)}
            onChange={(instant) => onChange(getTimeOfDay(instant))}
          />
        )}
      </ListCard>
      {isEnabled && <ReminderPermissionNotice />}
    </>
  );
}
