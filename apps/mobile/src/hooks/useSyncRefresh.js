import { useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errorMessages';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns a pull-to-refresh handler that synchronizes, then refetches the shared data on screen. */
export function useSyncRefresh() {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { snackbar } = useServices();

  return async () => {
    try {
      await account.synchronize();
      queryClient.invalidateQueries();
    } catch (error) {
      snackbar.show({ text: getErrorMessage(error) });
    }
  };
}
