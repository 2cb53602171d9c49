import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { PermissionNotice } from './PermissionNotice';

/** Renders only while the notification permission is denied. */
export function NotificationsOffNotice() {
  const { links } = useServices();
  const { permission } = useNotificationPermission();

  if (permission !== 'denied') return null;
  return (
    <PermissionNotice
      title="Notifications are off"
      message="Reminders can’t reach you until you allow notifications for Daystone."
      action={{ label: 'Open Settings', onPress: links.openSystemSettings }}
    />
  );
}
