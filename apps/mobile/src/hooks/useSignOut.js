import { withTimeout } from 'es-toolkit';
import { formatCount } from '../utils/formatNumbers';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

const FINAL_SYNC_TIMEOUT_MS = 8000;

/** Signs out after trying to sync, and asks first when pending mutations would be lost. */
export function useSignOut() {
  const account = useAccount();
  const { dialogs } = useServices();
  const signOut = useSession((session) => session.signOut);

  async function confirmSignOut() {
    if (account.store.getState().pendingCount === 0) return true;
    await Promise.allSettled([withTimeout(account.synchronize, FINAL_SYNC_TIMEOUT_MS)]);

    const { pendingCount } = account.store.getState();
    if (pendingCount === 0) return true;
    return dialogs.confirm({
      title: `${formatCount(pendingCount, 'change')} not synced yet`,
      message: 'Signing out now loses what hasn’t synced. Get online first to keep it.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  const { submit, isSubmitting } = useSubmit(async () => {
    if (await confirmSignOut()) await signOut();
  });
  return { signOut: submit, isSigningOut: isSubmitting };
}
