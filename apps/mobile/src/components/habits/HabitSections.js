import { groupHabitsByDay } from '@daystone/domain/habitGroups';
import { hasActiveReminder } from '@daystone/domain/habitReminders';
import { useToday } from '../../hooks/useToday';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { HabitGrid } from './HabitGrid';
import { HabitLimitNote } from './HabitLimitNote';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { RestDayCard } from './RestDayCard';
import { SuspendedHabitRow } from './SuspendedHabitRow';
import { UnscheduledHabitRow } from './UnscheduledHabitRow';

function HabitSection({ title, habits, RowComponent }) {
  if (habits.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {habits.map((habit) => (
          <RowComponent key={habit.id} habit={habit} />
        ))}
      </ListCard>
    </>
  );
}

export function HabitSections({ habits }) {
  const { scheduledHabits, unscheduledHabits, pausedHabits } = groupHabitsByDay(habits, useToday());

  return (
    <>
      {scheduledHabits.length === 0 ? (
        <RestDayCard isEveryHabitPaused={unscheduledHabits.length === 0} />
      ) : (
        <>
          <HabitGrid habits={scheduledHabits} />
          <Text variant="caption" color="textMuted" align="center">
            Forgot to tick? The last two days stay open.
          </Text>
        </>
      )}
      <HabitSection
        title="Not today"
        habits={unscheduledHabits}
        RowComponent={UnscheduledHabitRow}
      />
      <HabitSection title="Paused" habits={pausedHabits} RowComponent={SuspendedHabitRow} />
      {habits.some(hasActiveReminder) && <ReminderPermissionNotice />}
      <HabitLimitNote />
    </>
  );
}
