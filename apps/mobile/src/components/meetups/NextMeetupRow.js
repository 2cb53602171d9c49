import { getLocalDate } from '@daystone/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useNextMeetup } from '../../hooks/useMeetups';
import { useToday } from '../../hooks/useToday';
import { ListRow } from '../common/ListRow';
import { formatAvailability, formatStart, isAttending, joinDetails } from './meetupDisplay';

export function NextMeetupRow() {
  const navigation = useNavigation();
  const today = useToday();
  const meetup = useNextMeetup().data?.meetup;

  // A cached meetup can be days old while the phone is offline.
  if (!meetup || getLocalDate(meetup.startsAt) < today) {
    return (
      <ListRow
        icon="calendar-outline"
        title="Find a meet-up"
        subtitle="See what’s on near you"
        onPress={() => navigation.navigate('Meetups')}
      />
    );
  }

  const statusText = isAttending(meetup) ? 'You’re going' : formatAvailability(meetup);
  return (
    <ListRow
      icon="calendar-outline"
      title={meetup.title}
      subtitle={joinDetails(formatStart(meetup), statusText)}
      subtitleColor={meetup.status === 'cancelled' ? 'error' : 'textMuted'}
      onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
    />
  );
}
