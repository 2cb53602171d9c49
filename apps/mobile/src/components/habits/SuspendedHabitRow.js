import { useNavigation } from '@react-navigation/native';
import { useHabitActions } from '../../hooks/useHabitActions';
import { useHabitChecks } from '../../hooks/useHabitChecks';
import { formatCount } from '../../utils/formatNumbers';
import { ListRow } from '../common/ListRow';
import { Column, Row } from '../common/Stack';
import { TextButton } from '../common/TextButton';
import { formatSchedule, getHabitIcon } from './habitDisplay';

/** A paused or archived habit with the button that brings it back. */
export function SuspendedHabitRow({ habit }) {
  const navigation = useNavigation();
  const checkCount = useHabitChecks(habit.id).size;
  const { resumeHabit, restoreHabit } = useHabitActions(habit);
  const actionLabel = habit.archived ? 'Restore' : 'Resume';

  return (
    <Row gap="md">
      <Column isFlexible>
        <ListRow
          icon={getHabitIcon(habit)}
          title={habit.name}
          subtitle={`${formatSchedule(habit.days)} · ${formatCount(checkCount, 'tick')}`}
          trailing={null}
          onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        />
      </Column>
      <TextButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${habit.name}`}
        isCompact
        onPress={habit.archived ? restoreHabit : resumeHabit}
      />
    </Row>
  );
}
