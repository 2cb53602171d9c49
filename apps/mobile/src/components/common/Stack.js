import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/layout';

/** Lays children out vertically. `gap` is a key of spacing; `isFlexible` fills the free space. */
export function Column({ gap, align, isFlexible, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

/** Lays children out horizontally, centred on the cross axis by default. */
export function Row({ gap = 'sm', align = 'center', justify, isWrapping, style, ...columnProps }) {
  const rowStyle = [styles.row, { justifyContent: justify }, isWrapping && styles.wrapping, style];
  return <Column gap={gap} align={align} style={rowStyle} {...columnProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
