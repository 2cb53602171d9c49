import { spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function EditorNotice({ icon, title, message, children }) {
  return (
    <Card style={useStyles().card}>
      <Row gap="md" accessible aria-live="polite">
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, borderWidth: 1, borderColor: colors.accent },
}));
