// Each feed has at most one draft: `{ id, body, photo, errorCode }`. `id` becomes the post's id, which
// makes a retry safe. `errorCode` is that of the last failed attempt, or null.

import { isBlank } from '@daystone/domain/text';
import { randomUUID } from 'expo-crypto';

function getDraftName(pocketId) {
  return `postDraft/${pocketId ?? 'main'}`;
}

export function selectPostDraft(state, pocketId) {
  return state.localValues[getDraftName(pocketId)] ?? null;
}

export function removePostDraft(account, pocketId) {
  return account.setLocalValue(getDraftName(pocketId), null);
}

/** Starts the draft if there is none, and removes it when it has neither text nor a photo. */
export function updatePostDraft(account, pocketId, fields) {
  const storedDraft = selectPostDraft(account.store.getState(), pocketId);
  const emptyDraft = { id: randomUUID(), body: '', photo: null, errorCode: null };
  const draft = { ...emptyDraft, ...storedDraft, ...fields };
  if (isBlank(draft.body) && !draft.photo) return removePostDraft(account, pocketId);
  return account.setLocalValue(getDraftName(pocketId), draft);
}
