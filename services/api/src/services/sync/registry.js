// Each file in recordTypes/ default-exports the definition of one synced record type:
// - type, table (snake_case), keyFields
// - dataSchema: validates incoming `data`
// - dataFields: optional; the columns sent to the app, by default the properties of dataSchema
// - save(trx, change), remove(trx, change): absent when the app may not perform that operation.
//   They reject a change by throwing an ApiError, and must do so before their first write.
// - onSuperseded(trx, change): optional; called for a change that lost by last-write-wins
// - pageCost: optional; the share of a response page that one record uses, 1 by default
//
// `change` is `{ table, user, key, data, storedRow, updatedAt, localDate, timeZone, deviceId }`.

import { join } from 'node:path';
import { importDirectory } from '../../importDirectory.js';
import { buildKeySchema } from '../../schemas/sync.js';
import { compileJsonValidator } from '../../schemas/validators.js';

function compileRecordType(definition) {
  return {
    pageCost: 1,
    dataFields: Object.keys(definition.dataSchema.properties),
    ...definition,
    // A UUID is never reused, whereas a natural key such as a date can be written again.
    isDeletionFinal: definition.keyFields.includes('id'),
    validateData: compileJsonValidator(definition.dataSchema),
    validateKey: compileJsonValidator(buildKeySchema(definition)),
  };
}

const modules = await importDirectory(join(import.meta.dirname, 'recordTypes'));

export const RECORD_TYPES = modules.map((module) => compileRecordType(module.default));

export function findRecordType(type) {
  return RECORD_TYPES.find((recordType) => recordType.type === type);
}
