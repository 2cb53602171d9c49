import { useEffect, useRef, useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { LibraryGridSkeleton, LibraryTile } from '../../components/library/LibraryTile';
import { TopicChips } from '../../components/library/TopicChips';
import { useLibraryItems } from '../../hooks/useLibrary';
import { useLibrarySearch } from '../../hooks/useLibrarySearch';

function EmptyLibrary({ isFiltered, onClearFilters }) {
  if (!isFiltered) {
    return (
      <EmptyState
        icon="library-outline"
        title="The shelves are being stocked"
        message="Books and more will appear here soon."
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="Nothing on that shelf"
      message="Try another title, author or topic."
      action={{ label: 'Show everything', onPress: onClearFilters }}
    />
  );
}

export function LibraryScreen() {
  const [topic, setTopic] = useState(null);
  const { search, fieldProps, clearSearch } = useLibrarySearch();
  const pagedQuery = useLibraryItems({ search, topic });
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search, topic]);

  function clearFilters() {
    clearSearch();
    setTopic(null);
  }

  const header = (
    <>
      <ScreenHeader title="Library" />
      <CachedDataBanner />
      <SearchField {...fieldProps} />
      <TopicChips topic={topic} onChange={setTopic} />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        ref={listRef}
        pagedQuery={pagedQuery}
        numColumns={2}
        renderItem={({ item, index }) => <LibraryTile item={item} index={index} />}
        ItemSeparatorComponent={null}
        keyboardDismissMode="on-drag"
        skeleton={<LibraryGridSkeleton />}
        emptyState={
          <EmptyLibrary isFiltered={Boolean(search || topic)} onClearFilters={clearFilters} />
        }
      />
    </Screen>
  );
}
