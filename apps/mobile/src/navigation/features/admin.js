import { AdminLibraryScreen } from '../../screens/admin/AdminLibraryScreen';
import { AdminMeetupScreen } from '../../screens/admin/AdminMeetupScreen';
import { AdminMeetupsScreen } from '../../screens/admin/AdminMeetupsScreen';
import { AdminPocketsScreen } from '../../screens/admin/AdminPocketsScreen';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { LibraryItemEditorScreen } from '../../screens/admin/LibraryItemEditorScreen';
import { MeetupEditorScreen } from '../../screens/admin/MeetupEditorScreen';
import { PocketEditorScreen } from '../../screens/admin/PocketEditorScreen';

export const adminFeature = {
  screens: [
    { name: 'Admin', component: AdminScreen },
    { name: 'AdminLibrary', component: AdminLibraryScreen },
    { name: 'AdminPockets', component: AdminPocketsScreen },
    { name: 'AdminMeetups', component: AdminMeetupsScreen },
    { name: 'AdminMeetup', component: AdminMeetupScreen },
    { name: 'LibraryItemEditor', component: LibraryItemEditorScreen, isModal: true },
    { name: 'PocketEditor', component: PocketEditorScreen, isModal: true },
    { name: 'MeetupEditor', component: MeetupEditorScreen, isModal: true },
  ],
};
