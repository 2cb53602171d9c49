import { useAccount, useAccountState } from './useAccount';

/** Like useState for a JSON value that is stored for this user on this phone and never synced. */
export function useLocalValue(name, defaultValue = null) {
  const account = useAccount();
  const value = useAccountState((state) => state.localValues[name]);
  return [value ?? defaultValue, (nextValue) => account.setLocalValue(name, nextValue)];
}
