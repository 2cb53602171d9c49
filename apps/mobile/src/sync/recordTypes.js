import { getWeekStart } from '@daystone/domain/dates';
import { decodeChecks, encodeChecks } from './checkEncoding';

const SINGLE_PARTITION = 'all';

function getMonth({ date }) {
  return date.slice(0, 7);
}

/**
 * - `getKey(data)`, `getPartition(data)`: a partition is one storage value and must stay under 2 MB.
 * - `hasNaturalKey`: the key fixes the partition and can be written again after a deletion, so its
 *   tombstone is kept for its `updatedAt`. Other types are keyed by UUID.
 * - `isHistoryDeferred`: launch loads only the recent partitions; the rest follow in the background.
 * - `keepsRejectedDraft`: a rejected change is kept as a local value, because it holds writing.
 */
const DEFAULTS = {
  getKey: ({ id }) => id,
  getPartition: () => SINGLE_PARTITION,
  encode: (records) => records,
  decode: (records) => records,
  hasNaturalKey: false,
  isHistoryDeferred: false,
  keepsRejectedDraft: false,
};

export const RECORD_TYPES = {
  user: DEFAULTS,
  chapter: { ...DEFAULTS, getPartition: ({ id }) => id },
  habit: DEFAULTS,
  habitCheck: {
    ...DEFAULTS,
    getKey: ({ habitId, date }) => `${habitId}/${date}`,
    getPartition: getMonth,
    encode: encodeChecks,
    decode: decodeChecks,
    hasNaturalKey: true,
  },
  focusArea: DEFAULTS,
  identitySection: {
    ...DEFAULTS,
    getKey: ({ section }) => section,
    hasNaturalKey: true,
    keepsRejectedDraft: true,
  },
  journalEntry: {
    ...DEFAULTS,
    getKey: ({ date }) => date,
    getPartition: ({ date }) => getWeekStart(date),
    hasNaturalKey: true,
    isHistoryDeferred: true,
    keepsRejectedDraft: true,
  },
  journalConflict: { ...DEFAULTS, getPartition: ({ id }) => id },
  deepWorkSession: { ...DEFAULTS, getPartition: getMonth, isHistoryDeferred: true },
  mapCategory: DEFAULTS,
  mapCircle: DEFAULTS,
};

export function getRecordId({ type, data }) {
  return `${type}/${RECORD_TYPES[type].getKey(data)}`;
}

/** Names the local value that holds the `data` of a rejected change, one per record and draft. */
export function getRejectedDraftName(change) {
  return ['rejectedDraft', getRecordId(change), change.data.draftId].filter(Boolean).join('/');
}
