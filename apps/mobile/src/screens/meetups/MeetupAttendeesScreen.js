import { Avatar } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useAttendees } from '../../hooks/useMeetups';

function AttendeeRow({ attendee: { id, displayName } }) {
  const isCurrentUser = id === useAccount().userId;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} userId={id} />}
        title={displayName}
        trailing={isCurrentUser && <Badge label="You" />}
      />
    </ListCard>
  );
}

export function MeetupAttendeesScreen({ route }) {
  const pagedQuery = useAttendees(route.params.meetupId);
  const header = (
    <>
      <ScreenHeader title="Who’s going" />
      <CachedDataBanner />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        pagedQuery={pagedQuery}
        renderItem={({ item }) => <AttendeeRow attendee={item} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No names to show"
            message="Members appear here when they tap Going."
          />
        }
      />
    </Screen>
  );
}
