import { MAX_FOCUS_AREAS, TEXT_LIMITS } from '@daystone/domain/limits';
import { normalizeLine } from '@daystone/domain/text';
import { countSyncedRows, updateSyncedRow, upsertSyncedRow } from '../../../db/syncedRows.js';
import { ConflictError } from '../../../errors.js';
import {
  booleanSchema,
  buildObjectSchema,
  buildTextSchema,
  uuidSchema,
} from '../../../schemas/common.js';
import { allowIgnoredFields } from '../../../schemas/sync.js';
import { assertActiveLimit } from '../assertions.js';

const REFERRING_TABLES = ['habits', 'deep_work_sessions'];

const dataSchema = buildObjectSchema(
  {
    id: uuidSchema,
    name: buildTextSchema(TEXT_LIMITS.focusAreaName),
    color: { type: 'string', pattern: '^#[0-9A-Fa-f]{6}$' },
  },
  { archived: { ...booleanSchema, default: false } },
);

async function saveFocusArea(trx, change) {
  const { name, color, archived } = change.data;
  await assertActiveLimit(trx, change, { limit: MAX_FOCUS_AREAS, code: 'FOCUS_AREA_LIMIT' });
  await upsertSyncedRow(trx, { ...change, fields: { name: normalizeLine(name), color, archived } });
}

async function removeFocusArea(trx, change) {
  const { user, key } = change;
  const criteria = { focusAreaId: key.id };
  for (const table of REFERRING_TABLES) {
    const rowCount = await countSyncedRows(trx, { table, userId: user.id, criteria });
    if (rowCount > 0) {
      const message = `Focus area ${key.id} has ${rowCount} rows in ${table}`;
      throw new ConflictError('FOCUS_AREA_IN_USE', message);
    }
  }
  await updateSyncedRow(trx, { ...change, fields: { deleted: true } });
}

export default {
  type: 'focusArea',
  table: 'focus_areas',
  keyFields: ['id'],
  ...allowIgnoredFields(dataSchema),
  save: saveFocusArea,
  remove: removeFocusArea,
};
