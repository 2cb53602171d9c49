import { View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Row } from '../common/Stack';

/** Separates the parts of a story, like a section break in a book. */
export function StoryOrnament() {
  const styles = useStyles();
  return (
    <Row gap="md" justify="center" style={styles.ornament}>
      <View style={styles.rule} />
      <View style={styles.dot} />
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ornament: { paddingVertical: spacing.md },
  rule: { width: 48, height: 1, backgroundColor: colors.track },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
