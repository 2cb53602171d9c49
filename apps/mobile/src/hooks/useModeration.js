import { useQueryClient } from '@tanstack/react-query';
import {
  listReviewCases,
  listSuspendedMembers,
  resolveReviewCase,
  setMemberSuspended,
} from '../api/moderation';
import { POSTS_KEY } from './postCache';
import { useAccount } from './useAccount';
import { useCommunityMutation } from './useCommunityMutation';
import { refreshLeaderboards } from './useLeaderboard';
import { usePagedQuery } from './usePagedQuery';

const MODERATION_KEY = ['moderation'];

function useModerationList(name, listItems) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...MODERATION_KEY, name],
    fetchPage: (cursor) => listItems(api, cursor),
    staleTime: 0,
  });
}

/** Refreshes after a failure too, since another staff member may have acted first. */
function useModerationMutation(sendRequest) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useCommunityMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: POSTS_KEY });
      refreshLeaderboards(queryClient);
      return queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
    },
  });
}

export function useReviewCases() {
  return useModerationList('reviewCases', listReviewCases);
}

export function useSuspendedMembers() {
  return useModerationList('suspensions', listSuspendedMembers);
}

export function useResolveReviewCase() {
  return useModerationMutation(resolveReviewCase);
}

export function useSetMemberSuspended() {
  return useModerationMutation(setMemberSuspended);
}
