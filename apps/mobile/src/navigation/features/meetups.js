import { MeetupAttendeesScreen } from '../../screens/meetups/MeetupAttendeesScreen';
import { MeetupScreen } from '../../screens/meetups/MeetupScreen';
import { MeetupsScreen } from '../../screens/meetups/MeetupsScreen';
import { PocketScreen } from '../../screens/pockets/PocketScreen';

export const meetupsFeature = {
  screens: [
    { name: 'Pocket', component: PocketScreen },
    { name: 'Meetups', component: MeetupsScreen },
    { name: 'Meetup', component: MeetupScreen },
    { name: 'MeetupAttendees', component: MeetupAttendeesScreen },
  ],
};
