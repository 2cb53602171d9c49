import { getIkigaiSection } from '@daystone/domain/identity';
import { buildDemoIdentity, buildEarlierIdentity } from '../identities.js';
import { insertSyncedRows } from '../seederSupport.js';

export const name = 'identity';

/** The `sortOrder` of the demo habits that count toward each role. The last role has none. */
const HABIT_SORT_ORDERS_BY_ROLE = [[3], [0, 5, 6, 7, 10], [1, 2, 9], []];
const PATTERN_HABIT_SORT_ORDER = 3;

function buildSectionRows({ ikigai, ...otherSections }) {
  const ikigaiSections = Object.entries(ikigai).map(([field, text]) => [
    getIkigaiSection(field),
    text,
  ]);
  return [...Object.entries(otherSections), ...ikigaiSections].map(([section, value]) => ({
    section,
    value: JSON.stringify(value),
  }));
}

export async function seedMember(trx, { user, profile, chapters }) {
  const userId = user.id;
  const patternHabit = await trx('habits')
    .where({ userId, sortOrder: PATTERN_HABIT_SORT_ORDER })
    .first('id');
  const identity = buildDemoIdentity(profile, patternHabit?.id ?? null);
  const rows = buildSectionRows(identity);
  await insertSyncedRows(trx, { table: 'identity_sections', user, rows });

  for (const [index, role] of identity.roles.entries()) {
    await trx('habits')
      .where({ userId })
      .whereIn('sortOrder', HABIT_SORT_ORDERS_BY_ROLE[index])
      .update({ roleId: role.id });
  }

  const closedChapters = chapters.filter(({ status }) => status === 'closed').reverse();
  for (const [ageInChapters, { id }] of closedChapters.entries()) {
    const identitySnapshot = buildEarlierIdentity(identity, { ageInChapters, profile });
    await trx('chapters').where({ userId, id }).update({ identitySnapshot });
  }
}
