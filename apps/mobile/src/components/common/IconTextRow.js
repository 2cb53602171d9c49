import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** An icon tile beside a title and its explanation, which screen readers announce as one element. */
export function IconTextRow({ icon, title, text, isCompact = false, style }) {
  return (
    <Row gap="md" align="flex-start" accessible style={style}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant={isCompact ? 'caption' : 'small'} color="textMuted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
