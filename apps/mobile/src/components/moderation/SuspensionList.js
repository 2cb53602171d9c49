import { getLocalDate } from '@daystone/domain/dates';
import { useSetMemberSuspended, useSuspendedMembers } from '../../hooks/useModeration';
import { formatDate } from '../../utils/formatDates';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { MemberActionRow } from '../community/MemberActionRow';

function SuspensionRow({ member }) {
  const { mutate, isPending } = useSetMemberSuspended();
  return (
    <MemberActionRow
      member={member}
      subtitle={`Since ${formatDate(getLocalDate(member.suspendedAt), 'shortWithYear')}`}
      label="Lift"
      accessibilityLabel={`Lift the suspension of ${member.displayName}`}
      icon="lock-open-outline"
      isLoading={isPending}
      onPress={() => mutate({ userId: member.id, isSuspended: false })}
    />
  );
}

export function SuspensionList() {
  return (
    <PagedList
      pagedQuery={useSuspendedMembers()}
      renderItem={({ item }) => <SuspensionRow member={item} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title="Nobody is suspended"
          message="Authors you suspend from a report are listed here until you lift it."
        />
      }
    />
  );
}
