import { Badge } from '../../components/common/Badge';
import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { CardListItem } from '../../components/community/CardListItem';
import { MemberAvatar } from '../../components/community/MemberAvatar';
import { MemberSheet } from '../../components/community/MemberSheet';
import { formatAttendance, formatStart, joinDetails } from '../../components/meetups/meetupDisplay';
import { useAccount } from '../../hooks/useAccount';
import { useAttendees, useMeetup } from '../../hooks/useMeetups';
import { useSheet } from '../../hooks/useSheet';

function MeetupHeading({ meetup }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {meetup.title}
      </Text>
      <Text variant="small" color="textMuted">
        {joinDetails(formatStart(meetup), formatAttendance(meetup))}
      </Text>
    </Column>
  );
}

export function MeetupAttendeesScreen({ route }) {
  const { userId } = useAccount();
  const meetup = useMeetup(route.params.meetupId).data;
  const pagedQuery = useAttendees(route.params.meetupId);
  const memberSheet = useSheet();
  const lastAttendee = pagedQuery.items?.at(-1);

  function renderAttendee({ item: attendee, index }) {
    return (
      <CardListItem isFirst={index === 0} isLast={attendee === lastAttendee}>
        <ListRow
          leading={<MemberAvatar member={attendee} />}
          title={attendee.displayName}
          trailing={attendee.id === userId && <Badge label="You" />}
          onPress={() => memberSheet.open(attendee.id)}
        />
      </CardListItem>
    );
  }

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
        renderItem={renderAttendee}
        ItemSeparatorComponent={null}
        ListHeaderComponent={meetup && <MeetupHeading meetup={meetup} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No names to show"
            message="Members appear here when they tap Going."
          />
        }
      />
      <MemberSheet sheet={memberSheet} />
    </Screen>
  );
}
