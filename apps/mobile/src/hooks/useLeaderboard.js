import { getPeriodRange } from '@daystone/domain/leaderboard';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getLeaderboard, setLeaderboardVisibility } from '../api/leaderboard';
import { useAccount } from './useAccount';
import { useToday } from './useToday';

const LEADERBOARDS_KEY = ['leaderboards'];

export async function refreshLeaderboards(queryClient) {
  // Invalidation alone would reuse a first request that started before the change.
  await queryClient.cancelQueries({ queryKey: LEADERBOARDS_KEY });
  await queryClient.invalidateQueries({ queryKey: LEADERBOARDS_KEY });
}

/** Reads the 'week' or 'quarter' that contains the phone's local date. */
export function useLeaderboard(period) {
  const { api } = useAccount();
  const { startDate } = getPeriodRange(period, useToday());
  return useQuery({
    queryKey: [...LEADERBOARDS_KEY, period, startDate],
    queryFn: () => getLeaderboard(api, { period, date: startDate }),
  });
}

export function useSetLeaderboardVisibility() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (visibility) => setLeaderboardVisibility(api, visibility),
    onSuccess: () => refreshLeaderboards(queryClient),
  });
}
