import { MeetupAttendeesScreen } from '../../screens/meetups/MeetupAttendeesScreen';
import { MeetupScreen } from '../../screens/meetups/MeetupScreen';
import { MeetupsScreen } from '../../screens/meetups/MeetupsScreen';

export const meetupsFeature = {
  screens: [
    { name: 'Meetups', component: MeetupsScreen },
    { name: 'Meetup', component: MeetupScreen },
    { name: 'MeetupAttendees', component: MeetupAttendeesScreen },
  ],
};
