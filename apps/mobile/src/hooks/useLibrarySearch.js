import { LIBRARY_TEXT_LIMITS } from '@daystone/domain/library';
import { normalizeLine } from '@daystone/domain/text';
import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the props of a SearchField, and its text as `search` once typing has paused. */
export function useLibrarySearch() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(normalizeLine(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const fieldProps = {
    label: 'Search titles and authors',
    value: text,
    maxLength: LIBRARY_TEXT_LIMITS.search.max,
    onChangeText: setText,
  };
  return { search, fieldProps, clearSearch: () => setText('') };
}
