import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import { Row } from './Stack';
import { Text } from './Text';

/** Children are trailing content, such as a compact TextButton. */
export function SectionHeader({ title, children }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
