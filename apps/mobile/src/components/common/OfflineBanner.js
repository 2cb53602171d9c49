import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Renders only while the phone is offline. */
export function OfflineBanner({ message = 'Offline. Changes are saved on this phone.' }) {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" accessible style={styles.banner}>
      <Icon name="cloud-offline-outline" color="background" size={18} />
      <Text variant="small" color="background" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...roundCorners(radii.control),
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
}));
