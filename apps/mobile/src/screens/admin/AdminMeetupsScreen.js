import { useState } from 'react';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { MeetupCard } from '../../components/meetups/MeetupCard';
import { formatAttendance } from '../../components/meetups/meetupDisplay';
import { useAdminMeetups } from '../../hooks/useAdmin';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];
const EMPTY_STATES = {
  upcoming: { title: 'Nothing planned', message: 'A walk and a coffee is enough to start with.' },
  past: { title: 'No past meet-ups', message: 'They move here once they’ve started.' },
};

export function AdminMeetupsScreen({ navigation }) {
  const [period, setPeriod] = useState('upcoming');

  function renderMeetup({ item: meetup }) {
    return (
      <MeetupCard
        meetup={meetup}
        note={formatAttendance(meetup)}
        onPress={() => navigation.navigate('AdminMeetup', { meetupId: meetup.id })}
      />
    );
  }

  return (
    <AdminListScreen
      title="All meet-ups"
      filter={<SegmentedControl options={PERIODS} value={period} onChange={setPeriod} />}
      addLabel="New meet-up"
      onAdd={() => navigation.navigate('MeetupEditor')}
      pagedQuery={useAdminMeetups(period)}
      renderItem={renderMeetup}
      emptyState={<EmptyState icon="calendar-outline" {...EMPTY_STATES[period]} />}
    />
  );
}
