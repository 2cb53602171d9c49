import { difference } from 'es-toolkit';
import {
  insertNewMutationIds,
  listMutationResults,
  updateMutationResult,
} from '../../db/mutationResults.js';
import { ApiError } from '../../errors.js';
import { applyMutation } from './applyMutation.js';

async function resolveMutation(trx, { user, deviceId, mutation }) {
  try {
    const status = await applyMutation(trx, { user, deviceId, mutation });
    return { id: mutation.id, status, code: null };
  } catch (error) {
    // Any other error may be transient. It fails the request, and the app sends the batch again.
    if (!(error instanceof ApiError)) throw error;
    return { id: mutation.id, status: 'rejected', code: error.code };
  }
}

/** Returns one result per mutation. A known mutation id gets its stored result and applies nothing. */
export async function pushMutations(trx, { user, deviceId, mutations }) {
  const ids = mutations.map(({ id }) => id);
  const userId = user.id;
  const knownIds = difference(ids, await insertNewMutationIds(trx, { userId, ids }));
  const storedResults = await listMutationResults(trx, { userId, ids: knownIds });
  const resultsById = new Map(storedResults.map((result) => [result.id, result]));

  for (const mutation of mutations) {
    if (resultsById.has(mutation.id)) continue;
    const result = await resolveMutation(trx, { user, deviceId, mutation });
    resultsById.set(mutation.id, result);
    if (result.status !== 'applied') await updateMutationResult(trx, { userId, ...result });
  }

  return ids.map((id) => {
    const { status, code } = resultsById.get(id);
    return code ? { id, status, code } : { id, status };
  });
}
