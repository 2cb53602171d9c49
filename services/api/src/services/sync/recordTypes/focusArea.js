import { MAX_FOCUS_AREAS, TEXT_LIMITS } from '@daystone/domain/limits';
import { normalizeLine } from '@daystone/domain/text';
import { upsertSyncedRow } from '../../../db/syncedRows.js';
import {
  booleanSchema,
  buildObjectSchema,
  buildTextSchema,
  uuidSchema,
} from '../../../schemas/common.js';
import { assertActiveLimit } from '../assertions.js';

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

export default {
  type: 'focusArea',
  table: 'focus_areas',
  keyFields: ['id'],
  dataSchema,
  save: saveFocusArea,
};
