import { getHabitChecks } from '@daystone/domain/completion';
import { addDays } from '@daystone/domain/dates';
import { buildScheduleHistory, EVERY_DAY, isScheduledOn } from '@daystone/domain/schedule';
import { foldText, isBlank, normalizeLine } from '@daystone/domain/text';
import { DEFAULT_HABIT_XP } from '@daystone/domain/xp';
import { randomUUID } from 'expo-crypto';
import { buildFocusArea } from './focusAreas';
import { buildPatternLinkChange } from './identity';
import { selectActiveFocusAreas, selectHabits } from './selectors';

export function selectHabit(state, habitId) {
  return selectHabits(state).find(({ id }) => id === habitId);
}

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

function buildUpdatedHabit(state, { habitId, fields, today }) {
  const habit = { ...selectHabit(state, habitId), ...fields };
  const scheduleHistory = rebuildScheduleHistory(state, habit, today);
  return { ...habit, name: normalizeLine(habit.name), scheduleHistory };
}

/** Returns the id for a typed focus area `name`, and the change that creates it unless it exists. */
function resolveFocusArea(state, name) {
  const foldedName = foldText(normalizeLine(name));
  const existingArea = selectActiveFocusAreas(state).find(
    (area) => foldText(area.name) === foldedName,
  );
  if (existingArea) return { focusAreaId: existingArea.id, changes: [] };

  const data = buildFocusArea(state, { name });
  return { focusAreaId: data.id, changes: [{ type: 'focusArea', data }] };
}

export function createHabit(account, fields, today) {
  const habit = buildHabit(account.store.getState(), fields, today);
  return account.commitMutation([{ type: 'habit', data: habit }]);
}

export function updateHabit(account, { habitId, fields, today }) {
  const data = buildUpdatedHabit(account.store.getState(), { habitId, fields, today });
  return account.commitMutation([{ type: 'habit', data }]);
}

/**
 * Saves the editor's `draft` as the habit `habitId`, or as a new one. The same mutation creates the
 * focus area `draft.newFocusAreaName` and links the building pattern `patternId`, where given.
 */
export function saveHabitDraft(account, { habitId, draft, patternId, today }) {
  const state = account.store.getState();
  const { newFocusAreaName, ...draftFields } = draft;
  const { focusAreaId, changes: focusAreaChanges } = isBlank(newFocusAreaName)
    ? { focusAreaId: draft.focusAreaId, changes: [] }
    : resolveFocusArea(state, newFocusAreaName);

  const fields = { ...draftFields, focusAreaId };
  const habit = habitId
    ? buildUpdatedHabit(state, { habitId, fields, today })
    : buildHabit(state, fields, today);
  const linkChanges = patternId
    ? [buildPatternLinkChange(state, { patternId, habitId: habit.id })]
    : [];
  return account.commitMutation([
    ...focusAreaChanges,
    { type: 'habit', data: habit },
    ...linkChanges,
  ]);
}

/** Writes only the habits whose `sortOrder` differs from their index in `orderedHabits`. */
export async function reorderHabits(account, orderedHabits) {
  const changes = orderedHabits.flatMap((habit, sortOrder) =>
    habit.sortOrder === sortOrder ? [] : { type: 'habit', data: { ...habit, sortOrder } },
  );
  if (changes.length > 0) await account.commitMutation(changes);
}

export function deleteHabit(account, habitId) {
  return account.commitMutation([{ type: 'habit', deleted: true, data: { id: habitId } }]);
}

export function setHabitCheck(account, { habit, date, isChecked }) {
  const key = { habitId: habit.id, date };
  const data = isChecked ? { ...key, xpAwarded: habit.xp } : key;
  return account.commitMutation([{ type: 'habitCheck', deleted: !isChecked, data }]);
}
