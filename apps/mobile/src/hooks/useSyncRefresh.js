import { getErrorMessage } from '../api/errorMessages';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns a pull-to-refresh handler that synchronizes and reports a failure in a snackbar. */
export function useSyncRefresh() {
  const account = useAccount();
  const { snackbar } = useServices();
  return () =>
    account.synchronize().catch((error) => snackbar.show({ text: getErrorMessage(error) }));
}
