import { listHabitStatuses, summarizeDates, summarizeDay } from '@daystone/domain/completion';
import { isWithinCheckWindow } from '@daystone/domain/schedule';
import { StyleSheet } from 'react-native';
import { useHabitHistory } from '../../../hooks/useHabitHistory';
import { spacing } from '../../../styles/layout';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { CheckMark } from '../../habits/CheckMark';
import { HabitCheckbox } from '../../habits/HabitCheckbox';
import { formatCheckLabel, getHabitIcon } from '../../habits/habitDisplay';

const STATUS_TEXTS = {
  kept: 'Kept',
  extra: 'Extra tick',
  open: 'Not ticked yet',
  missed: 'Not ticked',
};

function HabitStatusRow({ habit, status, date, today }) {
  const isChecked = status === 'kept' || status === 'extra';
  const isEditable = isWithinCheckWindow(date, today) && !habit.archived;
  const label = formatCheckLabel({ habit, date, today });

  return (
    <ListRow
      icon={getHabitIcon(habit)}
      title={habit.name}
      subtitle={STATUS_TEXTS[status]}
      subtitleColor={isChecked ? 'success' : 'textMuted'}
      trailing={
        isEditable ? (
          <HabitCheckbox habit={habit} date={date} label={label} style={styles.checkbox} />
        ) : (
          isChecked && <CheckMark isChecked />
        )
      }
    />
  );
}

export function DayHabits({ date }) {
  const history = useHabitHistory();
  const statuses = listHabitStatuses({ ...history, date });
  const { keptCount, dueCount } = summarizeDay({ ...history, date });
  const { xp } = summarizeDates({ ...history, dates: [date] });
  const totals = [dueCount > 0 && `${keptCount} of ${dueCount}`, xp > 0 && `${xp} XP`];

  return (
    <>
      <SectionHeader title="Habits">
        <Text variant="smallStrong" color="accentText">
          {totals.filter(Boolean).join(' · ')}
        </Text>
      </SectionHeader>
      <ListCard>
        {statuses.length === 0 && (
          <ListRow icon="cafe-outline" title="Rest day" subtitle="No habit was due." />
        )}
        {statuses.map(({ habit, status }) => (
          <HabitStatusRow
            key={habit.id}
            habit={habit}
            status={status}
            date={date}
            today={history.today}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
