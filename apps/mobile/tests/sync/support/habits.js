import { getLocalDate } from '@daystone/domain/dates';
import { createHabit, setHabitCheck } from '../../../src/store/habits';
import { selectHabits } from '../../../src/store/selectors';

export function getToday() {
  return getLocalDate(Date.now());
}

/** Queues a new habit and returns it. */
export async function addHabit(phone, name = 'Read') {
  await createHabit(phone.account, { name }, getToday());
  return selectHabits(phone.getState()).at(-1);
}

export function checkHabit(phone, habit, date = getToday()) {
  return setHabitCheck(phone.account, { habit, date, isChecked: true });
}

export function uncheckHabit(phone, habit, date = getToday()) {
  return setHabitCheck(phone.account, { habit, date, isChecked: false });
}

export async function fetchXpTotal(phone) {
  return (await phone.account.api.get('/me')).xpTotal;
}
