import { normalizeLine } from '@daystone/domain/text';
import { updateSyncedRow, upsertSyncedRow } from '../../../db/syncedRows.js';
import { mapCircleSchema } from '../../../schemas/partnerMap.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { assertMapItemLimit, resolveCategoryId } from '../../partnerMap.js';

async function saveCircle(trx, change) {
  const { data } = change;
  await assertMapItemLimit(trx, change);
  const categoryId = await resolveCategoryId(trx, change);
  await upsertSyncedRow(trx, {
    ...change,
    fields: { ...data, label: normalizeLine(data.label), categoryId },
  });
}

/** A label can be another person's name, so the tombstone does not keep it. */
function removeCircle(trx, change) {
  return updateSyncedRow(trx, { ...change, fields: { deleted: true, label: '' } });
}

export default {
  type: 'mapCircle',
  table: 'map_circles',
  keyFields: ['id'],
  ...allowIgnoredFields(mapCircleSchema),
  save: saveCircle,
  remove: removeCircle,
};
