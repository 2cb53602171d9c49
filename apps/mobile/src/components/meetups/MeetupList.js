import { useNavigation } from '@react-navigation/native';
import { useMeetups } from '../../hooks/useMeetups';
import { useOrigin } from '../../hooks/useOrigin';
import { PagedList } from '../common/PagedList';
import { FeaturedMeetupCard, MeetupCard } from './MeetupCard';
import { formatVenueDistance } from './meetupDisplay';

/** Lists the upcoming meetups that match `filter`; see useMeetups. */
export function MeetupList({ filter, header, emptyState }) {
  const navigation = useNavigation();
  const { origin } = useOrigin();
  const pagedQuery = useMeetups(filter);

  function renderMeetup({ item: meetup, index }) {
    const isFeatured = index === 0 && meetup.status !== 'cancelled';
    const CardComponent = isFeatured ? FeaturedMeetupCard : MeetupCard;
    return (
      <CardComponent
        meetup={meetup}
        note={formatVenueDistance(meetup, origin)}
        onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
      />
    );
  }

  return (
    <PagedList
      pagedQuery={pagedQuery}
      renderItem={renderMeetup}
      ListHeaderComponent={header}
      emptyState={emptyState}
    />
  );
}
