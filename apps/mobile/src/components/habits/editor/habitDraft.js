import { TEXT_LIMITS } from '@daystone/domain/limits';
import { EVERY_DAY } from '@daystone/domain/schedule';
import { isBlank } from '@daystone/domain/text';
import { mapValues } from 'es-toolkit';
import { getTextError } from '../../../utils/textErrors';

const EMPTY_DRAFT = {
  name: '',
  days: EVERY_DAY,
  icon: null,
  reminderTime: null,
  roleId: null,
  focusAreaId: null,
  newFocusAreaName: '',
};

/** Returns the editable fields of `source`, which is a habit or the initial values of a new one. */
export function buildHabitDraft(source = {}) {
  return mapValues(EMPTY_DRAFT, (defaultValue, field) => source[field] ?? defaultValue);
}

/** Returns a message, or null, for each field that can be invalid. */
export function validateHabitDraft({ name, days, newFocusAreaName }) {
  return {
    name: getTextError(name, TEXT_LIMITS.habitName, 'Give this habit a name.'),
    days: days.length === 0 ? 'Choose at least one day.' : null,
    newFocusAreaName: isBlank(newFocusAreaName)
      ? null
      : getTextError(newFocusAreaName, TEXT_LIMITS.focusAreaName),
  };
}
