import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getAdminOverview } from '../api/adminOverview';
import { listAllLibraryItems } from '../api/library';
import { listAllMeetups } from '../api/meetups';
import { listAllPockets } from '../api/pockets';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';

/** Meetups and posts show their Pocket's name, and Pockets count their meetups. */
const MANAGED_QUERY_ROOTS = ['library', 'pockets', 'meetups', 'posts'];

/** Refetches whenever its screen regains focus. */
export function useAdminOverview() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['adminOverview'],
    queryFn: () => getAdminOverview(api),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

export function useAdminLibraryItems(search) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['library', 'admin', search],
    fetchPage: (cursor) => listAllLibraryItems(api, { search, cursor }),
  });
}

export function useAdminPockets() {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['pockets', 'admin'],
    fetchPage: (cursor) => listAllPockets(api, { cursor }),
  });
}

/** `period` is 'upcoming' or 'past'. */
export function useAdminMeetups(period) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: ['meetups', 'admin', period],
    fetchPage: (cursor) => listAllMeetups(api, { period, cursor }),
  });
}

/** Returns a mutation that calls `sendRequest(api, variables)` and then refreshes shared data. */
export function useAdminMutation(sendRequest) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSettled() {
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => MANAGED_QUERY_ROOTS.includes(queryKey[0]),
      });
    },
  });
}
