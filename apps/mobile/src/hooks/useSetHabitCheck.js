import { summarizeDay } from '@daystone/domain/completion';
import { calculateLevel } from '@daystone/domain/xp';
import { setHabitCheck } from '../store/habits';
import { selectHabits, selectXpTotal } from '../store/selectors';
import { formatNumber } from '../utils/formatNumbers';
import { useAccount } from './useAccount';
import { useCelebrate } from './useCelebrate';
import { useServices } from './useServices';
import { useToday } from './useToday';

function isDayComplete(state, date) {
  const { checksByHabit } = state;
  return summarizeDay({ habits: selectHabits(state), checksByHabit, date }).completionRate === 1;
}

function findCelebration(previousState, state, today) {
  const xpTotal = selectXpTotal(state);
  const level = calculateLevel(xpTotal);
  if (level > calculateLevel(selectXpTotal(previousState))) {
    return {
      icon: 'trophy',
      title: `Level ${level}`,
      message: `${formatNumber(xpTotal)} XP, one tick at a time.`,
    };
  }
  if (isDayComplete(state, today) && !isDayComplete(previousState, today)) {
    return {
      icon: 'checkmark-done',
      title: 'Day complete',
      message: 'You kept every habit today.',
    };
  }
  return null;
}

/** Returns a function that sets a check, with its haptic and any celebration that it earns. */
export function useSetHabitCheck() {
  const account = useAccount();
  const today = useToday();
  const celebrate = useCelebrate();
  const { haptics } = useServices();

  return async ({ habit, date, isChecked }) => {
    if (isChecked) haptics.playImpact();
    else haptics.playSelection();

    const previousState = account.store.getState();
    const write = setHabitCheck(account, { habit, date, isChecked });
    const celebration = findCelebration(previousState, account.store.getState(), today);
    if ((await write) && celebration) celebrate(celebration);
  };
}
