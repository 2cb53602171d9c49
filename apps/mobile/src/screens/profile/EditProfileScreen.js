import { getLocalDate } from '@daystone/domain/dates';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { ScreenLinkRow } from '../../components/profile/ScreenLinkRow';
import { useAccountState } from '../../hooks/useAccount';
import { selectUser } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';

export function EditProfileScreen() {
  const { displayName, city, email, hasAppleSignIn, createdAt } = useAccountState(selectUser);

  return (
    <Screen header={<ScreenHeader title="Edit profile" />}>
      <Column gap="md" align="center" style={styles.summary}>
        <Avatar name={displayName} size={96} />
        <Text variant="small" color="textMuted" align="center">
          Member since {formatDate(getLocalDate(createdAt), 'monthWithYear')}
        </Text>
      </Column>
      <SectionHeader title="About you" />
      <ListCard>
        <ScreenLinkRow
          screenName="EditName"
          icon="person-outline"
          title="Name"
          subtitle={displayName}
        />
        <ScreenLinkRow
          screenName="EditHomeArea"
          icon="location-outline"
          title="Home area"
          subtitle={city ?? 'Not set'}
        />
      </ListCard>
      <SectionHeader title="Signing in" />
      <ListCard>
        <ScreenLinkRow
          screenName="ChangeEmail"
          icon="mail-outline"
          title="E-mail address"
          subtitle={email ?? 'Add one to sign in on any phone'}
        />
        {hasAppleSignIn && <ListRow icon="logo-apple" title="Apple" subtitle="Connected" />}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
});
