import { isScheduledStatus } from '@daystone/domain/meetups';
import { getExistingResource } from '../../components/common/DetailScreen';
import { MeetupLayout } from '../../components/meetups/MeetupLayout';
import { RsvpButtons } from '../../components/meetups/RsvpButtons';
import { useMeetup } from '../../hooks/useMeetups';

export function MeetupScreen({ route }) {
  const query = useMeetup(route.params.meetupId);
  const meetup = getExistingResource(query);
  const footer = isScheduledStatus(meetup?.status) && <RsvpButtons meetup={meetup} />;
  return <MeetupLayout query={query} footer={footer} />;
}
