import { getDateInTimeZone } from '@daystone/domain/dates';
import { MAX_CLOCK_SKEW_MS } from '@daystone/domain/limits';
import { pick } from 'es-toolkit';
import { findSyncedRow } from '../../db/syncedRows.js';
import { BadRequestError } from '../../errors.js';
import { anyDataSchema, buildMutationSchema } from '../../schemas/sync.js';
import { compileJsonValidator } from '../../schemas/validators.js';
import { findRecordType } from './registry.js';

const validateMutation = compileJsonValidator(buildMutationSchema(anyDataSchema));

function assertSchema(validate, value) {
  if (validate(value)) return;
  const [{ instancePath, message }] = validate.errors;
  throw new BadRequestError('INVALID_MUTATION', `${instancePath} ${message}`);
}

function assertValidChange({ type, deleted, data }) {
  const recordType = findRecordType(type);
  const operation = deleted ? 'remove' : 'save';
  if (!recordType?.[operation]) {
    throw new BadRequestError('UNSUPPORTED_CHANGE', `Cannot ${operation} a record of type ${type}`);
  }
  assertSchema(deleted ? recordType.validateKey : recordType.validateData, data);
}

function assertValidMutation(mutation) {
  assertSchema(validateMutation, mutation);
  if (Date.parse(mutation.updatedAt) - Date.now() > MAX_CLOCK_SKEW_MS) {
    const message = `updatedAt ${mutation.updatedAt} is over ${MAX_CLOCK_SKEW_MS} ms ahead`;
    throw new BadRequestError('CLOCK_AHEAD', message);
  }
  mutation.changes.forEach(assertValidChange);
}

function isSuperseded({ recordType, storedRow, deleted, updatedAt }) {
  if (!storedRow) return false;
  if (recordType.isDeletionFinal && storedRow.deleted) return true;
  if (recordType.isDeletionFinal && deleted) return false;
  return storedRow.updatedAt > updatedAt;
}

/** Returns whether the change was written. */
async function applyChange(trx, context, { type, deleted, data }) {
  const recordType = findRecordType(type);
  const { table, keyFields } = recordType;
  const key = pick(data, keyFields);
  const storedRow = await findSyncedRow(trx, { table, userId: context.user.id, key });
  const change = { ...context, table, key, data, storedRow };

  if (isSuperseded({ recordType, storedRow, deleted, updatedAt: context.updatedAt })) {
    await recordType.onSuperseded?.(trx, change);
    return false;
  }
  await (deleted ? recordType.remove(trx, change) : recordType.save(trx, change));
  return true;
}

async function applyChanges(trx, context, changes) {
  let status = 'superseded';
  for (const change of changes) {
    if (await applyChange(trx, context, change)) status = 'applied';
  }
  return status;
}

/** Works on a savepoint and a copy of the user, so a rejected change undoes the earlier ones. */
async function applyChangesAtomically(trx, context, changes) {
  const user = { ...context.user };
  const status = await trx.transaction((savepoint) =>
    applyChanges(savepoint, { ...context, user }, changes),
  );
  Object.assign(context.user, user);
  return status;
}

/**
 * Applies `mutation` for the locked `user` and returns 'applied' or 'superseded'. Throws an ApiError
 * and changes nothing when any of its changes is invalid.
 */
export async function applyMutation(trx, { user, deviceId, mutation }) {
  assertValidMutation(mutation);

  const { timeZone, changes } = mutation;
  const updatedAt = new Date(mutation.updatedAt);
  const localDate = getDateInTimeZone(updatedAt, timeZone);
  const context = { user, deviceId, updatedAt, timeZone, localDate };

  // A single change is rejected before it writes, so it needs no savepoint.
  if (changes.length === 1) return applyChanges(trx, context, changes);
  return applyChangesAtomically(trx, context, changes);
}
