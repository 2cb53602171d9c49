import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

/** Explains why reminders cannot arrive. `action` holds the TextButton props of the remedy. */
export function PermissionNotice({ title, message, action }) {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start" style={styles.notice}>
      <Icon name="notifications-off-outline" color="accentText" />
      <Column isFlexible align="flex-start">
        <Column accessible aria-live="polite">
          <Text variant="smallStrong">{title}</Text>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
        <TextButton isCompact {...action} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    ...roundCorners(radii.card),
    paddingHorizontal: spacing.base,
    paddingTop: spacing.base,
    paddingBottom: spacing.xs,
    backgroundColor: colors.accentSurface,
  },
}));
