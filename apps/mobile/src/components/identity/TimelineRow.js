import { View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Column, Row } from '../common/Stack';

/** One row of a vertical sequence. A line joins its `marker` to the next row's. */
export function TimelineRow({ marker, isLast, children }) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        {marker}
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column isFlexible style={[styles.content, !isLast && styles.spaced]}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: 2 },
  spaced: { paddingBottom: spacing.lg },
}));
