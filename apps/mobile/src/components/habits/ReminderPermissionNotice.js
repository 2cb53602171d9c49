import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { PermissionNotice } from './PermissionNotice';

/** Shown beside a reminder. One that was set on another phone has not asked for permission here. */
export function ReminderPermissionNotice() {
  const { permission, requestPermission } = useNotificationPermission();

  if (permission !== 'undetermined') return <NotificationsOffNotice />;
  return (
    <PermissionNotice
      title="Reminders need your permission"
      message="Allow notifications to get your reminders on this phone."
      action={{ label: 'Allow notifications', onPress: requestPermission }}
    />
  );
}
