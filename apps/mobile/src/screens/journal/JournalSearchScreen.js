import { useRef, useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenList } from '../../components/common/ScreenList';
import { SearchField } from '../../components/common/SearchField';
import { SkeletonList } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { EntryCard } from '../../components/journal/EntryCard';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalSearch } from '../../hooks/useJournalSearch';
import { selectIsHistoryLoaded } from '../../store/selectors';
import { formatCount } from '../../utils/formatNumbers';

function NoResults({ hasTerms, entryCount }) {
  if (!useAccountState(selectIsHistoryLoaded)) return <SkeletonList />;
  if (entryCount === 0) {
    const message = 'Write your first entry, and you can find it again here.';
    return <EmptyState icon="book-outline" title="Nothing to search yet" message={message} />;
  }
  if (hasTerms) {
    const message = 'Try fewer or shorter words.';
    return <EmptyState icon="search-outline" title="No entries match" message={message} />;
  }
  const message = `Look for a name, a place or a feeling in your ${formatCount(entryCount, 'entry', 'entries')}.`;
  return <EmptyState icon="search-outline" title="Find what you wrote" message={message} />;
}

export function JournalSearchScreen() {
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const { terms, matches, entryCount } = useJournalSearch(query);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <>
      <ScreenHeader title="Search" />
      <SearchField label="Search your journal" value={query} onChangeText={changeQuery} autoFocus />
    </>
  );
  const matchCount = (
    <Text variant="smallMedium" color="textMuted" aria-live="polite">
      {formatCount(matches.length, 'entry', 'entries')}
    </Text>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        ref={listRef}
        data={matches}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <EntryCard entry={item} searchTerms={terms} />}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={matches.length > 0 ? matchCount : null}
        ListEmptyComponent={<NoResults hasTerms={terms.length > 0} entryCount={entryCount} />}
      />
    </Screen>
  );
}
