import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function SuggestionFrame({ icon, title, message, onDismiss, children }) {
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
        <IconButton
          label="Dismiss"
          icon="close"
          color="textMuted"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  dismissButton: { margin: -spacing.md },
});
