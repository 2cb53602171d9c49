import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** What to show while a TanStack `query` has no data: offline, its error, or `skeleton`. */
export function QueryFallback({ query, skeleton, messagesByCode }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You’re offline"
        message="This will load as soon as you’re connected again."
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        messagesByCode={messagesByCode}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton ?? <SkeletonList />;
}
