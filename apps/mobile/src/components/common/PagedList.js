import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles/layout';
import { QueryFallback } from './QueryFallback';
import { ScreenList } from './ScreenList';
import { SkeletonList } from './Skeleton';
import { TextButton } from './TextButton';

function NextPageStatus({ query, onRetry }) {
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <SkeletonList rowCount={1} />}
      {query.isFetchNextPageError && !query.isFetching && (
        <TextButton label="Couldn’t load more. Retry" icon="refresh" isCompact onPress={onRetry} />
      )}
    </View>
  );
}

/** A ScreenList for the result of usePagedQuery, with its loading, error and offline states. */
export function PagedList({
  pagedQuery: { query, items, loadNextPage, reloadFirstPage },
  emptyState,
  skeleton,
  messagesByCode,
  ...listProps
}) {
  const isOnline = useIsOnline();
  return (
    <ScreenList
      data={items ?? []}
      keyExtractor={({ id }) => id}
      onEndReached={loadNextPage}
      // An offline refetch is paused, so its promise would keep the spinner running.
      onRefresh={() => isOnline && reloadFirstPage()}
      ListEmptyComponent={
        items ? (
          emptyState
        ) : (
          <QueryFallback query={query} skeleton={skeleton} messagesByCode={messagesByCode} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} onRetry={loadNextPage} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
