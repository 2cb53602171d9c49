import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { Skeleton, SkeletonList } from '../../components/common/Skeleton';
import { TabHeader } from '../../components/common/TabHeader';
import { TextButton } from '../../components/common/TextButton';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { useSubmit } from '../../hooks/useSubmit';
import { radii } from '../../styles/layout';

/** Shown until the first download of the user's records to this phone has completed. */
export function InitialSyncScreen() {
  const syncError = useAccountState((state) => state.syncError);
  const retry = useSubmit(useAccount().synchronize);
  const { signOut } = useSignOut();

  if (syncError) {
    return (
      <Screen footer={<TextButton label="Sign out" onPress={signOut} />}>
        <ErrorState error={syncError} isRetrying={retry.isSubmitting} onRetry={retry.submit} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader subtitle="Bringing your story to this phone" title="One moment" />
      <Skeleton height={240} radius={radii.hero} />
      <SkeletonList />
    </Screen>
  );
}
