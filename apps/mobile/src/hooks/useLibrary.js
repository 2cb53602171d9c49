import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { getLibraryItem, listLibraryItems } from '../api/library';
import { findListedItem } from '../utils/findListedItem';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useIsPremium } from './useIsPremium';
import { usePagedQuery } from './usePagedQuery';

/** The server locks items by plan, so a change of plan must lead to other cache entries. */
function useLibraryKey() {
  return ['library', { isPremium: useIsPremium() }];
}

/** `filter` is `{ search, topic }`. */
export function useLibraryItems(filter) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...useLibraryKey(), 'list', filter],
    fetchPage: (cursor) => listLibraryItems(api, { ...filter, cursor }),
    // Offline, the previous results would stay under a filter that they do not match.
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
  });
}

export function useLibraryItem(itemId) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const libraryKey = useLibraryKey();
  return useQuery({
    queryKey: [...libraryKey, 'detail', itemId],
    queryFn: () => getLibraryItem(api, itemId),
    placeholderData: () => findListedItem(queryClient, libraryKey, itemId),
  });
}
