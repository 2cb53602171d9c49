import { DetailScreen } from '../common/DetailScreen';
import { MeetupDetails } from './MeetupDetails';

const NOT_FOUND_STATE = {
  icon: 'calendar-clear-outline',
  title: 'This meet-up has been removed',
  message: 'It’s no longer in the calendar.',
};

/** The layout that the member's and the staff's screen of a meetup share. */
export function MeetupLayout({ query, action, footer }) {
  return (
    <DetailScreen
      title="Meet-up"
      query={query}
      action={action}
      footer={footer}
      notFoundState={NOT_FOUND_STATE}
    >
      <MeetupDetails meetup={query.data} />
    </DetailScreen>
  );
}
