import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { POSTS_KEY } from '../../hooks/postCache';
import { useAccount } from '../../hooks/useAccount';
import { refreshLeaderboards } from '../../hooks/useLeaderboard';
import { selectRecord } from '../../store/selectors';

/**
 * Refreshes leaderboards when sync brings a newer user record, as it does with each check, and posts
 * when that record has another name.
 */
export function CommunityRefresher() {
  const { store, userId } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    return store.subscribe((state, previousState) => {
      const user = selectRecord(state, 'user', { id: userId });
      const previousUser = selectRecord(previousState, 'user', { id: userId });
      if (user?.updatedAt !== previousUser?.updatedAt) refreshLeaderboards(queryClient);
      if (user?.data.displayName !== previousUser?.data.displayName)
        queryClient.invalidateQueries({ queryKey: POSTS_KEY });
    });
  }, [store, userId, queryClient]);

  return null;
}
