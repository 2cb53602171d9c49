import { useEffect } from 'react';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { selectPremiumSource, verifyOutstandingPurchases } from '../../store/purchases';

/** Verifies outstanding purchases on launch, foreground, reconnect, store update and expiry. */
export function PurchaseVerifier() {
  const account = useAccount();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const premiumSource = useAccountState(selectPremiumSource);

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
