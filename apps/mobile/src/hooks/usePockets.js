import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errorMessages';
import { getPocket, joinPocket, leavePocket, listPockets } from '../api/pockets';
import { findListedItem } from '../utils/findListedItem';
import { POSTS_KEY } from './postCache';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const MEMBERSHIP_MESSAGES = {
  POCKET_NOT_FOUND: 'This Pocket has closed.',
  SUSPENDED: 'You can’t join Pockets while you’re suspended from the community.',
};

/** Lists the user's Pockets and those near `origin`, which may be null. */
export function usePockets(origin) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['pockets', 'list', origin],
    fetchPage: (cursor) => listPockets(api, { ...origin, cursor }),
  });
}

/** Fetches nothing while `pocketId` is null. */
export function usePocket(pocketId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['pockets', 'detail', pocketId],
    queryFn: () => getPocket(api, pocketId),
    enabled: pocketId !== null,
    placeholderData: () => findListedItem(queryClient, ['pockets'], pocketId),
  });
}

/** Returns a mutation whose variable is whether the user should be a member. */
export function useMembershipMutation(pocketId) {
  const { api } = useAccount();
  const { haptics, snackbar } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (isMember) => (isMember ? joinPocket(api, pocketId) : leavePocket(api, pocketId)),
    onSuccess(pocket) {
      if (pocket.isMember) haptics.playSuccess();
      queryClient.setQueryData(['pockets', 'detail', pocket.id], pocket);
      queryClient.invalidateQueries({ queryKey: ['meetups', 'next'] });
      queryClient.invalidateQueries({ queryKey: POSTS_KEY });
    },
    onError: (error) => snackbar.show({ text: getErrorMessage(error, MEMBERSHIP_MESSAGES) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['pockets'] }),
  });
}
