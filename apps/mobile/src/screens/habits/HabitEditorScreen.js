import { MAX_ACTIVE_HABITS } from '@daystone/domain/limits';
import { useState } from 'react';
import { HabitForm } from '../../components/habits/editor/HabitForm';
import { HabitLimitReached } from '../../components/habits/editor/HabitLimitReached';
import { HabitNotFound } from '../../components/habits/HabitNotFound';
import { useAccountState } from '../../hooks/useAccount';
import { selectHabit } from '../../store/habits';
import { selectActiveHabits } from '../../store/selectors';

export function HabitEditorScreen({ route }) {
  const { habitId, initialValues, patternId } = route.params ?? {};
  const habit = useAccountState((state) => selectHabit(state, habitId));
  // Fixed on opening, so that saving the last allowed habit does not replace the form.
  const [initialHabitCount] = useState(useAccountState(selectActiveHabits).length);

  if (habitId && !habit) return <HabitNotFound isModal />;
  if (!habitId && initialHabitCount >= MAX_ACTIVE_HABITS) return <HabitLimitReached />;
  return <HabitForm habit={habit} initialValues={initialValues} patternId={patternId} />;
}
