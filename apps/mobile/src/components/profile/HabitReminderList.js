import { partition, sortBy } from 'es-toolkit';
import { useAccountState } from '../../hooks/useAccount';
import { selectActiveHabits } from '../../store/selectors';
import { formatTimeOfDay } from '../../utils/formatDates';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { formatSchedule, getHabitIcon } from '../habits/habitDisplay';
import { ScreenLinkRow } from './ScreenLinkRow';

function HabitReminderRow({ habit }) {
  const { id, name, days, paused, reminderTime } = habit;
  const scheduleText = paused ? 'Paused' : formatSchedule(days);
  const timeText = reminderTime ? formatTimeOfDay(reminderTime) : 'Off';
  const isReminding = Boolean(reminderTime) && !paused;
  return (
    <ScreenLinkRow
      screenName="HabitEditor"
      params={{ habitId: id }}
      label={`${name}, ${scheduleText}, reminder: ${timeText}`}
      icon={getHabitIcon(habit)}
      title={name}
      subtitle={scheduleText}
      trailing={
        <Badge
          label={timeText}
          icon={isReminding ? 'notifications' : 'notifications-off-outline'}
          isMuted={!isReminding}
        />
      }
    />
  );
}

/** Habits with a reminder in order of time, then those without. Each opens its editor. */
export function HabitReminderList() {
  const habits = useAccountState(selectActiveHabits);
  const [remindedHabits, otherHabits] = partition(habits, (habit) => habit.reminderTime !== null);

  return (
    <ListCard>
      {[...sortBy(remindedHabits, ['reminderTime']), ...otherHabits].map((habit) => (
        <HabitReminderRow key={habit.id} habit={habit} />
      ))}
      {habits.length === 0 && (
        <ScreenLinkRow
          screenName="HabitEditor"
          params={{}}
          icon="add"
          title="Add your first habit"
          subtitle="Each one can have its own reminder."
        />
      )}
    </ListCard>
  );
}
