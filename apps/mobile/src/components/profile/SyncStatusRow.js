import { useAccountState } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { formatCount } from '../../utils/formatNumbers';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';

function describeStatus({ pendingCount, isOnline, hasSyncError }) {
  if (pendingCount > 0) {
    const subtitle = `${formatCount(pendingCount, 'change')} waiting on this phone`;
    return { icon: 'cloud-upload-outline', subtitle };
  }
  if (!isOnline)
    return { icon: 'cloud-offline-outline', subtitle: 'Offline, with nothing waiting' };
  if (hasSyncError)
    return { icon: 'cloud-offline-outline', subtitle: 'The last sync didn’t finish' };
  return { icon: 'cloud-done-outline', subtitle: 'Everything is synced' };
}

export function SyncStatusRow() {
  const pendingCount = useAccountState((state) => state.pendingCount);
  const hasSyncError = useAccountState((state) => state.syncError !== null);
  const isOnline = useIsOnline();
  const { submit, isSubmitting } = useSubmit(useSyncRefresh());

  const syncButton = isOnline && hasSyncError && (
    <TextButton label="Sync now" isCompact isDisabled={isSubmitting} onPress={submit} />
  );
  const status = describeStatus({ pendingCount, isOnline, hasSyncError });
  return <ListRow title="Sync" {...status} trailing={syncButton} />;
}
