import { withTimeout } from 'es-toolkit';
import { selectClosingDraftCount } from '../store/chapters';
import { selectIdentityDraftCount } from '../store/identity';
import { selectLocalDraftCount } from '../store/journalDrafts';
import { formatCount } from '../utils/formatNumbers';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

const FINAL_SYNC_TIMEOUT_MS = 8000;

function buildConfirmation(state) {
  const unsyncedCount =
    state.pendingCount +
    selectLocalDraftCount(state) +
    selectIdentityDraftCount(state) +
    selectClosingDraftCount(state);
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'What you’ve saved stays in your account. Drafts on this phone are removed.',
      confirmLabel: 'Sign out',
    };
  }
  const remedy = state.pendingCount > 0 ? 'Get online first' : 'Finish your drafts first';
  return {
    title: `${formatCount(unsyncedCount, 'change')} not synced yet`,
    message: `Signing out now loses what hasn’t synced. ${remedy} to keep it.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Tries to sync, then signs out after a confirmation that warns of anything unsynced. */
export function useSignOut() {
  const account = useAccount();
  const { dialogs } = useServices();
  const signOut = useSession((session) => session.signOut);

  const { submit, isSubmitting } = useSubmit(async () => {
    if (account.store.getState().pendingCount > 0) {
      await Promise.allSettled([withTimeout(account.synchronize, FINAL_SYNC_TIMEOUT_MS)]);
    }
    const isConfirmed = await dialogs.confirm(buildConfirmation(account.store.getState()));
    if (isConfirmed) await signOut(account);
  });
  return { signOut: submit, isSigningOut: isSubmitting };
}
