import { SUBSCRIPTION_PRODUCTS } from '@daystone/domain/subscriptions';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchSubscription } from '../api/subscription';
import { purchaseProduct, restorePurchases } from '../store/purchases';
import { selectUser } from '../store/selectors';
import { useAccount, useAccountState } from './useAccount';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

async function fetchPlans(billing) {
  const products = await billing.getProducts();
  const plans = SUBSCRIPTION_PRODUCTS.flatMap(({ productId, period }) => {
    const product = products.find((candidate) => candidate.productId === productId);
    return product ? [{ ...product, period }] : [];
  });
  // A store omits unknown product ids instead of failing.
  if (plans.length === 0) throw new Error(`Store ${billing.store} returned no products`);
  return plans;
}

/** Queries the store's products with their `period`. Prices are dropped when the screen closes. */
export function usePlansQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => fetchPlans(billing), gcTime: 0 });
}

/** Returns the store, product and renewal state of the active subscription, once they are known. */
export function useSubscription() {
  const { api } = useAccount();
  const { subscriptionExpiresAt } = useAccountState(selectUser);
  const { data } = useQuery({
    queryKey: ['subscription', subscriptionExpiresAt],
    queryFn: () => fetchSubscription(api),
    enabled: subscriptionExpiresAt !== null,
  });
  return data?.subscription;
}

/**
 * Runs one purchase or restore at a time. `status` is null, 'purchasing' or 'restoring', and
 * afterwards 'purchased', 'cancelled', 'pending', 'restored', 'nothingToRestore' or 'failed'.
 */
export function useCheckout() {
  const account = useAccount();
  const { billing, haptics } = useServices();
  const [status, setStatus] = useState(null);
  const { submit, isSubmitting, error } = useSubmit((operation) => operation());

  async function runPurchase(productId) {
    setStatus('purchasing');
    const outcome = await purchaseProduct({ account, billing }, productId);
    if (outcome === 'purchased') haptics.playSuccess();
    setStatus(outcome);
  }

  async function runRestore() {
    setStatus('restoring');
    const isRestored = await restorePurchases({ account, billing });
    setStatus(isRestored ? 'restored' : 'nothingToRestore');
  }

  return {
    status: error ? 'failed' : status,
    error,
    isBusy: isSubmitting,
    startPurchase: (productId) => submit(() => runPurchase(productId)),
    startRestore: () => submit(runRestore),
  };
}
