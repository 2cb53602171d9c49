import { MAX_ACTIVE_HABITS } from '@daystone/domain/limits';
import { useAccountState } from '../../hooks/useAccount';
import { selectActiveHabits } from '../../store/selectors';
import { Text } from '../common/Text';

const MIN_VISIBLE_COUNT = MAX_ACTIVE_HABITS - 5;

/** Renders only when the number of active habits is near MAX_ACTIVE_HABITS. */
export function HabitLimitNote() {
  const habitCount = useAccountState(selectActiveHabits).length;
  const remainingCount = MAX_ACTIVE_HABITS - habitCount;

  if (habitCount < MIN_VISIBLE_COUNT) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      You have {habitCount} of {MAX_ACTIVE_HABITS} habits.{' '}
      {remainingCount > 0
        ? `There’s room for ${remainingCount} more.`
        : 'Archive one to add another.'}
    </Text>
  );
}
