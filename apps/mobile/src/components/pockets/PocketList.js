import { isPocketNearby } from '@daystone/domain/pockets';
import { useNavigation } from '@react-navigation/native';
import { useOrigin } from '../../hooks/useOrigin';
import { usePockets } from '../../hooks/usePockets';
import { PagedList } from '../common/PagedList';
import { SkeletonList } from '../common/Skeleton';
import { formatDistance } from '../meetups/meetupDisplay';
import { HomeCityPrompt } from './HomeCityPrompt';
import { JoinButton } from './JoinButton';
import { NoPocketsNearby } from './NoPocketsNearby';
import { OriginRow } from './OriginRow';
import { PocketCard } from './PocketCard';

function NearbyPocketCard({ pocket }) {
  const navigation = useNavigation();
  const { id, name, city, distanceKm, isMember } = pocket;
  // The key drops the button's pending state when the list recycles this card.
  const joinButton = (
    <JoinButton
      key={id}
      pocket={pocket}
      label="Join"
      accessibilityLabel={`Join ${name}`}
      isCompact
    />
  );

  return (
    <PocketCard
      pocket={pocket}
      locationText={distanceKm === null ? city : formatDistance(distanceKm)}
      statusText={isMember ? 'Joined' : null}
      action={!isMember && joinButton}
      onPress={() => navigation.navigate('Pocket', { pocketId: id })}
    />
  );
}

/** The user's Pockets and those nearby, nearest first. Place it in a non-scrollable Screen. */
export function PocketList() {
  const { origin, isLocating } = useOrigin({ shouldRequestPosition: true });
  const pagedQuery = usePockets(origin);
  const hasNoneNearby =
    origin !== null && pagedQuery.items?.every((pocket) => !isPocketNearby(pocket));
  const header = (
    <>
      <OriginRow />
      <HomeCityPrompt />
      {hasNoneNearby && <NoPocketsNearby />}
    </>
  );

  return (
    <PagedList
      pagedQuery={pagedQuery}
      renderItem={({ item }) => <NearbyPocketCard pocket={item} />}
      ListHeaderComponent={header}
      emptyState={!origin && isLocating ? <SkeletonList /> : null}
    />
  );
}
