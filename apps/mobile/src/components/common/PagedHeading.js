import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** A card's heading (the children) with page buttons. `previous` and `next` hold IconButton props. */
export function PagedHeading({ previous, next, color, children }) {
  return (
    <Row style={styles.row}>
      <Column isFlexible>{children}</Column>
      <IconButton icon="chevron-back" color={color} {...previous} />
      <IconButton icon="chevron-forward" color={color} {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginTop: -spacing.xs, marginRight: -spacing.md },
});
