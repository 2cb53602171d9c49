import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsOnline } from '../../hooks/useIsOnline';
import { QueryProvider } from './QueryProvider';

/**
 * Provides `account` and keeps it in sync. Offline, edits and retries send nothing, so autosaves keep
 * replacing each other. Launch and foreground always run one pass, which also loads the history.
 */
export function AccountProvider({ account, children }) {
  const isOnline = useIsOnline();

  useEffect(() => void account.synchronize(), [account]);

  useEffect(() => {
    if (!isOnline) return undefined;
    account.startSync();
    return account.stopSync;
  }, [account, isOnline]);

  useAppStateChange((appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') account.synchronize();
  });

  return (
    <AccountContext value={account}>
      <QueryProvider>{children}</QueryProvider>
    </AccountContext>
  );
}
