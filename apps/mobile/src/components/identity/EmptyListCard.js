import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { LIST_CONTENT } from './listContent';

const EXAMPLE_COUNT = 3;

/** Explains the empty identity list `section` and gives examples. */
export function EmptyListCard({ section, onAdd }) {
  const { explanation, suggestions, placeholder } = LIST_CONTENT[section];
  const examples = suggestions.slice(0, EXAMPLE_COUNT).map((text) => `“${text}”`);
  return (
    <Card>
      <Text>{explanation}</Text>
      <Text variant="small" color="textMuted">
        For example: {examples.join(', ')}.
      </Text>
      <Button label={placeholder} icon="add" variant="muted" isCompact onPress={onAdd} />
    </Card>
  );
}
