import { AccountProvider } from '../components/app/AccountProvider';
import { useAccountState } from '../hooks/useAccount';
import { useSession } from '../hooks/useSession';
import { InitialSyncScreen } from '../screens/auth/InitialSyncScreen';
import { selectActiveChapter, selectChapters } from '../store/selectors';
import { ONBOARDING_SCREENS, SIGNED_OUT_SCREENS } from './authScreens';
import { MemberNavigator } from './MemberNavigator';
import { StackContainer } from './StackContainer';

function SignedInNavigator() {
  const isInitialSyncComplete = useAccountState((state) => state.syncState.isInitialSyncComplete);
  const isOnboarded = useAccountState((state) => selectChapters(state).length > 0);
  const hasActiveChapter = useAccountState((state) => selectActiveChapter(state) !== undefined);

  if (!isInitialSyncComplete) return <InitialSyncScreen />;
  if (!isOnboarded) return <StackContainer screens={ONBOARDING_SCREENS} />;
  // A closed chapter can arrive one page of records before its successor.
  if (!hasActiveChapter) return <InitialSyncScreen />;
  return <MemberNavigator />;
}

export function RootNavigator() {
  const account = useSession((session) => session.account);

  if (!account) return <StackContainer screens={SIGNED_OUT_SCREENS} />;
  return (
    <AccountProvider key={account.token} account={account}>
      <SignedInNavigator />
    </AccountProvider>
  );
}
