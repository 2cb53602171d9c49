import { normalizeLine } from '@daystone/domain/text';
import { upsertSyncedRow } from '../../../db/syncedRows.js';
import { BadRequestError } from '../../../errors.js';
import { identitySectionSchema } from '../../../schemas/identity.js';

function assertUniqueIds({ section, value }) {
  if (new Set(value.map(({ id }) => id)).size < value.length) {
    throw new BadRequestError('INVALID_MUTATION', `Section ${section} has duplicate item ids`);
  }
}

/** Free text is stored as typed, because the app saves it in mid-sentence. */
function normalizeValue({ section, value }) {
  if (typeof value === 'string') return value;
  const textField = section === 'roles' ? 'name' : 'text';
  return value.map((item) => ({ ...item, [textField]: normalizeLine(item[textField]) }));
}

async function saveIdentitySection(trx, change) {
  if (Array.isArray(change.data.value)) assertUniqueIds(change.data);
  const fields = { value: JSON.stringify(normalizeValue(change.data)) };
  await upsertSyncedRow(trx, { ...change, fields });
}

export default {
  type: 'identitySection',
  table: 'identity_sections',
  keyFields: ['section'],
  dataSchema: identitySectionSchema,
  save: saveIdentitySection,
};
