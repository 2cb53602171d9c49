import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { MemberActionRow } from '../../components/community/MemberActionRow';
import { useBlockedMembers, useMemberBlocking } from '../../hooks/useMembers';

const EXPLANATION = (
  <Text variant="small" color="textMuted">
    You and these members don’t see each other’s posts or comments. They haven’t been told.
  </Text>
);

function BlockedMemberRow({ member }) {
  const { unblockMember, isPending } = useMemberBlocking();
  return (
    <MemberActionRow
      member={member}
      label="Unblock"
      accessibilityLabel={`Unblock ${member.displayName}`}
      isLoading={isPending}
      onPress={() => unblockMember(member)}
    />
  );
}

export function BlockedMembersScreen({ navigation }) {
  const blockedMembers = useBlockedMembers();
  const header = (
    <>
      <ScreenHeader title="Blocked members" />
      <OfflineBanner message="Offline. Connect to unblock someone." />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        pagedQuery={blockedMembers}
        renderItem={({ item }) => <BlockedMemberRow member={item} />}
        ListHeaderComponent={blockedMembers.items?.length > 0 ? EXPLANATION : null}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block a member from the menu on his post or comment."
            action={{
              label: 'Read the guidelines',
              variant: 'secondary',
              onPress: () => navigation.navigate('Guidelines'),
            }}
          />
        }
      />
    </Screen>
  );
}
