import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A row of a ListCard whose `text` may run to several lines. */
export function DescriptionRow({ icon, title, text }) {
  return (
    <Row gap="md" align="flex-start" accessible style={styles.row}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="small" color="textMuted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
