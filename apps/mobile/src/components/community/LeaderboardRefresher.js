import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { refreshLeaderboards } from '../../hooks/useLeaderboard';
import { selectRecord } from '../../store/selectors';

/** Refreshes leaderboards when sync brings a newer user record, as it does with each check. */
export function LeaderboardRefresher() {
  const { store, userId } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    const selectUpdatedAt = (state) => selectRecord(state, 'user', { id: userId })?.updatedAt;
    return store.subscribe((state, previousState) => {
      if (selectUpdatedAt(state) !== selectUpdatedAt(previousState))
        refreshLeaderboards(queryClient);
    });
  }, [store, userId, queryClient]);

  return null;
}
