import { AppLock } from '../../components/appLock/AppLock';
import { AppearanceScreen } from '../../screens/profile/AppearanceScreen';
import { ChangeEmailCodeScreen } from '../../screens/profile/ChangeEmailCodeScreen';
import { ChangeEmailScreen } from '../../screens/profile/ChangeEmailScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { EditHomeAreaScreen } from '../../screens/profile/EditHomeAreaScreen';
import { EditNameScreen } from '../../screens/profile/EditNameScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { ExportDataScreen } from '../../screens/profile/ExportDataScreen';
import { HelpScreen } from '../../screens/profile/HelpScreen';
import { PrivacySettingsScreen } from '../../screens/profile/PrivacySettingsScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { RemindersScreen } from '../../screens/profile/RemindersScreen';
import { LEGAL_SCREENS } from '../authScreens';

export const profileFeature = {
  screens: [
    { name: 'Profile', component: ProfileScreen },
    { name: 'EditProfile', component: EditProfileScreen },
    { name: 'EditName', component: EditNameScreen, isModal: true },
    { name: 'EditHomeArea', component: EditHomeAreaScreen, isModal: true },
    { name: 'ChangeEmail', component: ChangeEmailScreen },
    { name: 'ChangeEmailCode', component: ChangeEmailCodeScreen },
    { name: 'Reminders', component: RemindersScreen },
    { name: 'Appearance', component: AppearanceScreen },
    { name: 'PrivacySettings', component: PrivacySettingsScreen },
    { name: 'ExportData', component: ExportDataScreen },
    { name: 'Help', component: HelpScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
    ...LEGAL_SCREENS,
  ],
  rootComponents: [AppLock],
};
