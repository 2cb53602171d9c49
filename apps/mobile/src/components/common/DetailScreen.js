import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii } from '../../styles/layout';
import { EmptyState } from './EmptyState';
import { CachedDataBanner } from './CachedDataBanner';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton, SkeletonGroup } from './Skeleton';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={240} radius={radii.hero} />
    <Skeleton height={124} radius={radii.card} />
    <Skeleton height={120} radius={radii.card} />
  </SkeletonGroup>
);

/** Returns the data of `query`, unless the server has since reported the resource as deleted. */
export function getExistingResource(query) {
  return query.error?.status === 404 ? undefined : query.data;
}

function MissingResource({ query, notFoundState }) {
  const navigation = useNavigation();
  if (query.error?.status !== 404) return <QueryFallback query={query} skeleton={SKELETON} />;
  return (
    <EmptyState {...notFoundState} action={{ label: 'Go back', onPress: navigation.goBack }} />
  );
}

/**
 * The screen of the one server resource that `query` reads. Until that exists it shows the loading,
 * error or offline state instead of its children, or the EmptyState props `notFoundState`.
 */
export function DetailScreen({ title, action, query, notFoundState, footer, children }) {
  const isOnline = useIsOnline();
  const header = (
    <>
      <ScreenHeader title={title} action={action} />
      <CachedDataBanner />
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={() => isOnline && query.refetch()}>
      {getExistingResource(query) ? (
        children
      ) : (
        <MissingResource query={query} notFoundState={notFoundState} />
      )}
    </Screen>
  );
}
