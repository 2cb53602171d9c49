import { withTimeout } from 'es-toolkit';
import { formatCount } from '../utils/formatNumbers';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

const FINAL_SYNC_TIMEOUT_MS = 8000;

function buildConfirmation(pendingCount) {
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message: 'What you’ve saved stays in your account. Drafts on this phone are removed.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'change')} not synced yet`,
    message: 'Signing out now loses what hasn’t synced. Get online first to keep it.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Tries to sync, then signs out after a confirmation that warns of any pending mutations. */
export function useSignOut() {
  const account = useAccount();
  const { dialogs } = useServices();
  const signOut = useSession((session) => session.signOut);

  const { submit, isSubmitting } = useSubmit(async () => {
    if (account.store.getState().pendingCount > 0) {
      await Promise.allSettled([withTimeout(account.synchronize, FINAL_SYNC_TIMEOUT_MS)]);
    }
    const confirmation = buildConfirmation(account.store.getState().pendingCount);
    if (await dialogs.confirm(confirmation)) await signOut();
  });
  return { signOut: submit, isSigningOut: isSubmitting };
}
