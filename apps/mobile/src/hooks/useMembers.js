import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getMember, listBlockedMembers, setMemberBlocked } from '../api/members';
import { POSTS_KEY, removeCachedPosts } from './postCache';
import { useAccount } from './useAccount';
import { useCommunityMutation } from './useCommunityMutation';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const MEMBERS_KEY = ['members'];

export function useMember(userId) {
  const { api } = useAccount();
  return useQuery({ queryKey: [...MEMBERS_KEY, userId], queryFn: () => getMember(api, userId) });
}

export function useBlockedMembers() {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...MEMBERS_KEY, 'blocked'],
    fetchPage: (cursor) => listBlockedMembers(api, cursor),
  });
}

/** Both functions take a member's `{ id, displayName }`. Blocking asks for confirmation. */
export function useMemberBlocking() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { dialogs, snackbar } = useServices();
  const { mutate, isPending } = useCommunityMutation({
    mutationFn: ({ member, isBlocked }) => setMemberBlocked(api, { userId: member.id, isBlocked }),
    onSuccess(response, { member, isBlocked }) {
      snackbar.show({ text: `${member.displayName} is ${isBlocked ? 'blocked' : 'unblocked'}.` });
      if (isBlocked) removeCachedPosts(queryClient, ({ author }) => author?.id === member.id);
      queryClient.invalidateQueries({ queryKey: POSTS_KEY });
      queryClient.invalidateQueries({ queryKey: ['meetups'] });
      return queryClient.invalidateQueries({ queryKey: MEMBERS_KEY });
    },
  });

  async function blockMember(member) {
    const isConfirmed = await dialogs.confirm({
      title: `Block ${member.displayName}?`,
      message:
        'You won’t see each other’s posts or comments. He won’t be told, and you can unblock him from your profile.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ member, isBlocked: true });
  }

  return {
    blockMember,
    unblockMember: (member) => mutate({ member, isBlocked: false }),
    isPending,
  };
}
