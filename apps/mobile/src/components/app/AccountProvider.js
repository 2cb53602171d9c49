import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { QueryProvider } from './QueryProvider';

/** Provides `account` and syncs it on launch, foreground and reconnect. */
export function AccountProvider({ account, children }) {
  useEffect(() => {
    account.startSync();
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (isOnline) account.requestSync();
    });
    return () => {
      unsubscribe();
      account.stopSync();
    };
  }, [account]);

  useAppStateChange((appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') account.requestSync();
  });

  return (
    <AccountContext value={account}>
      <QueryProvider>{children}</QueryProvider>
    </AccountContext>
  );
}
