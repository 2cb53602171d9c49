import { useEffect } from 'react';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import {
  selectIsRenewalUnknown,
  selectPremiumSource,
  verifyOutstandingPurchases,
} from '../../store/purchases';

const STORE_CHECK_DURATION_MS = 5000;

/** The server asks the store after it has answered a request, so a second sync brings the result. */
function useRenewalSync() {
  const account = useAccount();
  const isRenewalUnknown = useAccountState(selectIsRenewalUnknown);

  useEffect(() => {
    if (!isRenewalUnknown) return undefined;
    account.requestSync();
    const timer = setTimeout(account.requestSync, STORE_CHECK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [account, isRenewalUnknown]);
}

/** Verifies outstanding purchases on launch, foreground, reconnect, store update and expiry. */
export function PurchaseVerifier() {
  const account = useAccount();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const premiumSource = useAccountState(selectPremiumSource);
  useRenewalSync();

  useEffect(() => {
    if (isOnline) verifyOutstandingPurchases({ account, billing });
  }, [account, billing, isOnline, premiumSource]);

  useEffect(() => {
    const listener = billing.addPurchaseListener(() =>
      verifyOutstandingPurchases({ account, billing }),
    );
    return () => listener.remove();
  }, [account, billing]);

  useAppStateChange((appState) => {
    if (appState === 'active') verifyOutstandingPurchases({ account, billing });
  });

  return null;
}
