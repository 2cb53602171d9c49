import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card that draws a divider between its children. */
export function ListCard({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
});
