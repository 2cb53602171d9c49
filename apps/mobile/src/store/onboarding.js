import { differenceBy } from 'es-toolkit';
import { completeOnboarding } from '../api/onboarding';
import { StorageError } from '../sync/userStorage';
import { getTimeZone } from '../utils/timeZone';
import { buildHabit } from './habits';
import { selectHabits } from './selectors';

const DRAFT_NAME = 'onboardingDraft';
const EMPTY_DRAFT = { displayName: '', homeArea: null, intention: '', starterHabits: [] };

export function selectOnboardingDraft(state) {
  return state.localValues[DRAFT_NAME] ?? EMPTY_DRAFT;
}

export function updateOnboardingDraft(account, fields) {
  const draft = selectOnboardingDraft(account.store.getState());
  return account.setLocalValue(DRAFT_NAME, { ...draft, ...fields });
}

/** Before onboarding, stored habits can only come from an earlier attempt at finishing it. */
function listStarterHabitChanges(state, starterHabits, today) {
  const storedHabits = selectHabits(state);
  const additions = differenceBy(starterHabits, storedHabits, ({ name }) => name)
    .map((fields) => buildHabit(state, fields, today))
    .map((habit, index) => ({ ...habit, sortOrder: habit.sortOrder + index }));
  const removals = differenceBy(storedHabits, starterHabits, ({ name }) => name);
  return [
    ...additions.map((data) => ({ type: 'habit', data })),
    ...removals.map(({ id }) => ({ type: 'habit', deleted: true, data: { id } })),
  ];
}

/** Starts Chapter 1 from the draft. After a failure at any step it is safe to call again. */
export async function finishOnboarding(account, today) {
  const state = account.store.getState();
  const { displayName, homeArea, intention, starterHabits } = selectOnboardingDraft(state);

  // Habits are synced first: if the response below is lost, any later sync ends onboarding.
  const changes = listStarterHabitChanges(state, starterHabits, today);
  if (changes.length > 0 && !(await account.commitMutation(changes))) {
    throw new StorageError(`Failed to store ${changes.length} starter habit changes`);
  }
  await account.synchronize();

  const profile = { displayName, intention, timeZone: getTimeZone(), ...homeArea };
  await completeOnboarding(account.api, profile);
  await account.synchronize();
  await account.setLocalValue(DRAFT_NAME, null);
}
