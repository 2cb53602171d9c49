import { parseSearchTerms } from '@daystone/domain/journalSearch';
import { foldText } from '@daystone/domain/text';
import { useEffect } from 'react';
import { selectEntries } from '../store/journal';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { useFocusedAccountState } from './useFocusedAccountState';

const FOLD_BATCH_SIZE = 100;

const getFoldedBody = memoizeByIdentity(({ body }) => foldText(body));

/** Folds `entries` in short batches, ahead of the first search. Returns a function that stops it. */
function foldInBackground(entries) {
  let timer;
  function foldBatch(startIndex) {
    const endIndex = startIndex + FOLD_BATCH_SIZE;
    for (const entry of entries.slice(startIndex, endIndex)) getFoldedBody(entry);
    if (endIndex < entries.length) timer = setTimeout(() => foldBatch(endIndex));
  }
  foldBatch(0);
  return () => clearTimeout(timer);
}

function searchEntries(entries, terms) {
  if (terms.length === 0) return [];
  return entries.filter((entry) => terms.every((term) => getFoldedBody(entry).includes(term)));
}

/**
 * `matches` are the entries that contain every word of `query`, newest first. Do not defer `query`:
 * FlashList drops its layouts while rendering, and throws on a layout event before the commit.
 */
export function useJournalSearch(query) {
  const entries = useFocusedAccountState(selectEntries);

  useEffect(() => foldInBackground(entries), [entries]);

  const terms = parseSearchTerms(query);
  return { terms, matches: searchEntries(entries, terms), entryCount: entries.length };
}
