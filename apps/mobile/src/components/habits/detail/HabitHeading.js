import { useAccountState } from '../../../hooks/useAccount';
import { selectFocusAreas } from '../../../store/selectors';
import { formatTimeOfDay } from '../../../utils/formatDates';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatSchedule } from '../habitDisplay';

export function HabitHeading({ habit }) {
  const focusArea = useAccountState(selectFocusAreas).find(({ id }) => id === habit.focusAreaId);
  const details = [
    formatSchedule(habit.days),
    `${habit.xp} XP`,
    habit.reminderTime && `Reminder at ${formatTimeOfDay(habit.reminderTime)}`,
  ];

  return (
    <Column>
      {focusArea && (
        <Text variant="overline" color="accentText">
          {focusArea.name}
        </Text>
      )}
      <Text role="heading" variant="title">
        {habit.name}
      </Text>
      <Text variant="small" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
