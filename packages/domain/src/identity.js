import { TEXT_LIMITS } from './limits.js';
import { isBlank } from './text.js';

export const IKIGAI_CIRCLE_FIELDS = ['love', 'goodAt', 'paidFor', 'worldNeeds'];
export const IKIGAI_FIELDS = [...IKIGAI_CIRCLE_FIELDS, 'centre'];

/** The limit of one answer to "why does that matter?". */
export const WHY_ANSWER_LIMIT = { min: 1, max: 300 };

/** The sections as the user sees them, in the order of the guided path. */
export const GUIDE_SECTIONS = ['roles', 'why', 'ikigai', 'patterns'];

/** Returns the `section` of the record that stores the Ikigai `field`. */
export function getIkigaiSection(field) {
  return `ikigai.${field}`;
}

/** `section` is 'why' or an Ikigai section. */
export function getSectionTextLimit(section) {
  return section === 'why' ? TEXT_LIMITS.why : TEXT_LIMITS.ikigaiField;
}

/**
 * Combines `{ section, value }` records into one identity. `why` and the Ikigai fields are strings.
 * List items have stable ids, so links survive a rename:
 * - roles: `{ id, name }`, which `Habit.roleId` refers to
 * - breaking: `{ id, text, replacementId }`, where `replacementId` names a building pattern or is null
 * - building: `{ id, text, habitId }`, where `habitId` may be null
 * A link to an item that no longer exists counts as no link.
 */
export function buildIdentity(sections) {
  const values = Object.fromEntries(sections.map(({ section, value }) => [section, value]));
  return {
    roles: values.roles ?? [],
    why: values.why ?? '',
    ikigai: Object.fromEntries(
      IKIGAI_FIELDS.map((field) => [field, values[getIkigaiSection(field)] ?? '']),
    ),
    breaking: values.breaking ?? [],
    building: values.building ?? [],
  };
}

/** Returns `identity` with plain string lists, as the export and Future Self receive it. */
export function buildIdentityProfile(identity) {
  return {
    ...identity,
    roles: identity.roles.map(({ name }) => name),
    breaking: identity.breaking.map(({ text }) => text),
    building: identity.building.map(({ text }) => text),
  };
}

/**
 * `nextSection` is the first incomplete entry of GUIDE_SECTIONS, or null. The Ikigai is complete
 * once its centre is written, because each of its four questions can be skipped.
 */
export function getIdentityProgress(identity) {
  const isComplete = {
    roles: identity.roles.length > 0,
    why: !isBlank(identity.why),
    ikigai: !isBlank(identity.ikigai.centre),
    patterns: identity.breaking.length + identity.building.length > 0,
  };
  const completedSections = GUIDE_SECTIONS.filter((section) => isComplete[section]);
  return {
    completedSections,
    completedCount: completedSections.length,
    sectionCount: GUIDE_SECTIONS.length,
    nextSection: GUIDE_SECTIONS.find((section) => !isComplete[section]) ?? null,
  };
}

/** Returns the index of the first blank entry of `answers`, or their count when none is blank. */
export function findResumeIndex(answers) {
  const blankIndex = answers.findIndex(isBlank);
  return blankIndex === -1 ? answers.length : blankIndex;
}

export function listEmptyIkigaiFields(ikigai) {
  return IKIGAI_FIELDS.filter((field) => isBlank(ikigai[field]));
}
