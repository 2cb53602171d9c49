import { selectOnboardingDraft, updateOnboardingDraft } from '../store/onboarding';
import { useAccount, useAccountState } from './useAccount';

/** Returns the onboarding answers, which survive a relaunch, and a function that merges fields in. */
export function useOnboardingDraft() {
  const account = useAccount();
  const draft = useAccountState(selectOnboardingDraft);
  return [draft, (fields) => updateOnboardingDraft(account, fields)];
}
