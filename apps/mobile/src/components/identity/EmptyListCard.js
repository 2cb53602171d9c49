import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { LIST_CONTENT } from './listContent';

const EXAMPLE_COUNT = 3;

/** Explains the empty identity list `section` and gives examples. */
export function EmptyListCard({ section, onAdd }) {
  const { icon, explanation, suggestions, placeholder } = LIST_CONTENT[section];
  const examples = suggestions.slice(0, EXAMPLE_COUNT).map((text) => `“${text}”`);
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column gap="xs" isFlexible>
          <Text variant="bodyMedium">{explanation}</Text>
          <Text variant="small" color="textMuted">
            For example: {examples.join(', ')}.
          </Text>
        </Column>
      </Row>
      <Button label={placeholder} icon="add" variant="muted" isCompact onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
