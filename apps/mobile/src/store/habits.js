import { getHabitChecks } from '@daystone/domain/completion';
import { addDays } from '@daystone/domain/dates';
import { buildScheduleHistory, EVERY_DAY, isScheduledOn } from '@daystone/domain/schedule';
import { normalizeLine } from '@daystone/domain/text';
import { DEFAULT_HABIT_XP } from '@daystone/domain/xp';
import { randomUUID } from 'expo-crypto';
import { selectHabits } from './selectors';

/** Returns a complete habit that sorts after the existing ones. It is not saved yet. */
export function buildHabit(state, fields, today) {
  const habit = {
    id: randomUUID(),
    days: EVERY_DAY,
    focusAreaId: null,
    roleId: null,
    icon: null,
    reminderTime: null,
    paused: false,
    archived: false,
    sortOrder: (selectHabits(state).at(-1)?.sortOrder ?? -1) + 1,
    xp: DEFAULT_HABIT_XP,
    ...fields,
    name: normalizeLine(fields.name),
  };
  return { ...habit, scheduleHistory: buildScheduleHistory(habit, today) };
}

/** A schedule change applies from today, unless that would take today's check out of the streak. */
function rebuildScheduleHistory(state, habit, today) {
  const scheduleHistory = buildScheduleHistory(habit, today);
  const isCheckedToday = getHabitChecks(state.checksByHabit, habit.id).has(today);
  if (isCheckedToday && !isScheduledOn({ scheduleHistory }, today)) {
    return buildScheduleHistory(habit, addDays(today, 1));
  }
  return scheduleHistory;
}

export function createHabit(account, fields, today) {
  const habit = buildHabit(account.store.getState(), fields, today);
  return account.commitMutation([{ type: 'habit', data: habit }]);
}

export function updateHabit(account, { habitId, fields, today }) {
  const state = account.store.getState();
  const habit = { ...selectHabits(state).find(({ id }) => id === habitId), ...fields };
  const scheduleHistory = rebuildScheduleHistory(state, habit, today);
  const data = { ...habit, name: normalizeLine(habit.name), scheduleHistory };
  return account.commitMutation([{ type: 'habit', data }]);
}

export function setHabitCheck(account, { habit, date, isChecked }) {
  const key = { habitId: habit.id, date };
  const data = isChecked ? { ...key, xpAwarded: habit.xp } : key;
  return account.commitMutation([{ type: 'habitCheck', deleted: !isChecked, data }]);
}
