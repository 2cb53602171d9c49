import Constants from 'expo-constants';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { MembershipCard } from '../../components/premium/MembershipCard';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { ScreenLinkRow } from '../../components/profile/ScreenLinkRow';
import { SyncStatusRow } from '../../components/profile/SyncStatusRow';
import { useAccountState } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectUser } from '../../store/selectors';

export function ProfileScreen({ navigation }) {
  const isStaff = useAccountState((state) => selectUser(state).role === 'staff');
  const { signOut, isSigningOut } = useSignOut();
  const editButton = (
    <TextButton
      label="Edit"
      accessibilityLabel="Edit profile"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Profile" action={editButton} />}
      onRefresh={useSyncRefresh()}
    >
      <ProfileSummary />
      <MembershipCard />
      <ListCard>
        {isStaff && (
          <ScreenLinkRow screenName="Admin" icon="shield-checkmark-outline" title="Admin" />
        )}
        <ScreenLinkRow screenName="Milestones" icon="ribbon-outline" title="Milestones" />
        <ScreenLinkRow screenName="Reminders" icon="notifications-outline" title="Reminders" />
        <ScreenLinkRow screenName="Appearance" icon="contrast-outline" title="Appearance" />
      </ListCard>
      <ListCard>
        <ScreenLinkRow
          screenName="PrivacySettings"
          icon="lock-closed-outline"
          title="Privacy and app lock"
        />
        <ScreenLinkRow screenName="BlockedMembers" icon="ban-outline" title="Blocked members" />
        <ScreenLinkRow screenName="ExportData" icon="download-outline" title="Export my data" />
        <SyncStatusRow />
      </ListCard>
      <ListCard>
        <ScreenLinkRow screenName="Help" icon="help-buoy-outline" title="Help and contact" />
        <ScreenLinkRow screenName="Terms" icon="document-text-outline" title="Terms" />
        <ScreenLinkRow screenName="Privacy" icon="shield-outline" title="Privacy Policy" />
      </ListCard>
      <ListCard>
        <ListRow title="Sign out" trailing={null} isDisabled={isSigningOut} onPress={signOut} />
        <ScreenLinkRow
          screenName="DeleteAccount"
          title="Delete account"
          trailing={null}
          isDestructive
        />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        Daystone {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
