import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

/** Offers to save or discard an unsaved version. Omit `onSave` while the version is invalid. */
export function DraftNotice({ message, onSave, onDiscard }) {
  const styles = useStyles();
  const { dialogs } = useServices();

  async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this version?',
      message: 'You’ll go back to the one that was last saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View style={styles.notice}>
      <Icon name="document-text-outline" color="accentText" />
      <Column isFlexible>
        <Text variant="small" aria-live="polite">
          {message}
        </Text>
        <Row gap="lg" isWrapping>
          {onSave && <TextButton label="Save this version" isCompact onPress={onSave} />}
          <TextButton label="Discard it" isCompact onPress={confirmDiscard} />
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    ...roundCorners(radii.control),
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.accentSurface,
  },
}));
