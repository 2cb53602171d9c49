import { isUncategorised, UNCATEGORISED } from '@daystone/domain/partnerMap';
import { normalizeLine } from '@daystone/domain/text';
import { updateSyncedRow, upsertSyncedRow } from '../../../db/syncedRows.js';
import { BadRequestError } from '../../../errors.js';
import { mapCategorySchema } from '../../../schemas/partnerMap.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { assertMapItemLimit, reparentChildren, resolveParentId } from '../../partnerMap.js';

async function saveCategory(trx, change) {
  const { data } = change;
  if (isUncategorised(data)) {
    const { x, y, collapsed } = data;
    await upsertSyncedRow(trx, { ...change, fields: { ...UNCATEGORISED, x, y, collapsed } });
    return;
  }
  if (data.parentId === UNCATEGORISED.id) {
    throw new BadRequestError(
      'INVALID_MUTATION',
      `Map category ${data.parentId} cannot be a parent`,
    );
  }

  await assertMapItemLimit(trx, change);
  const parentId = await resolveParentId(trx, change);
  await upsertSyncedRow(trx, {
    ...change,
    fields: { ...data, name: normalizeLine(data.name), parentId },
  });
}

async function removeCategory(trx, change) {
  const { key, storedRow } = change;
  if (isUncategorised(key)) {
    throw new BadRequestError('INVALID_MUTATION', `Map category ${key.id} cannot be deleted`);
  }
  if (!storedRow) return;

  await reparentChildren(trx, change);
  await updateSyncedRow(trx, { ...change, fields: { deleted: true, name: '' } });
}

export default {
  type: 'mapCategory',
  table: 'map_categories',
  keyFields: ['id'],
  ...allowIgnoredFields(mapCategorySchema),
  save: saveCategory,
  remove: removeCategory,
};
