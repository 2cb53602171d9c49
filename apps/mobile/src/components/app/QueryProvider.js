import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@daystone/domain/dates';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { limitPages } from '../../utils/pagedData';

const STALE_TIME_MS = 30_000;
const CACHE_LIFETIME_MS = 7 * DAY_MS;

// At up to four bytes a character, this stays under Android's 2 MB limit for one value.
const MAX_CACHE_LENGTH = 450_000;

const MAX_STORED_PAGE_COUNT = 2;

/** Raise it when the shape of a cached response changes, to discard the stored cache. */
const CACHE_VERSION = '1';

const PERSIST_OPTIONS = {
  maxAge: CACHE_LIFETIME_MS,
  buster: CACHE_VERSION,
  dehydrateOptions: {
    serializeData: (data) => (data?.pages ? limitPages(data, MAX_STORED_PAGE_COUNT) : data),
    // A restored mutation has no function to run, and would block the later ones of its scope.
    shouldDehydrateMutation: () => false,
  },
};

function shouldRetry(failureCount, error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return failureCount < 1 && !isClientError;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry },
      // An offline mutation fails at once instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });
}

function createPersister(userStorage) {
  return createAsyncStoragePersister({
    key: 'queryCache',
    retry: removeOldestQuery,
    storage: {
      getItem: userStorage.readValue,
      async setItem(key, json) {
        if (json.length > MAX_CACHE_LENGTH)
          throw new RangeError(`Query cache length ${json.length} exceeds ${MAX_CACHE_LENGTH}`);
        await userStorage.writeEntries([[key, json]]);
      },
      removeItem: userStorage.removeKey,
    },
  });
}

/** Caches shared data for the signed-in user, on the phone too, so that it shows offline. */
export function QueryProvider({ children }) {
  const { userStorage } = useAccount();
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(userStorage));

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{ ...PERSIST_OPTIONS, persister }}
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
