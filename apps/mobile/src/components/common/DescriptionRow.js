import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** An icon tile beside a title and its `text`, padded for a ListCard unless `isCompact`. */
export function DescriptionRow({ icon, title, text, isCompact = false }) {
  return (
    <Row gap="md" align="flex-start" accessible style={!isCompact && styles.row}>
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

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
