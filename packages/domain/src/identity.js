export const IKIGAI_FIELDS = ['love', 'goodAt', 'paidFor', 'worldNeeds', 'centre'];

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
      IKIGAI_FIELDS.map((field) => [field, values[`ikigai.${field}`] ?? '']),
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
