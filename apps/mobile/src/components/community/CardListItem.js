import { View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Divider } from '../common/Divider';

/** One item of a virtualized list whose items together look like a single ListCard. */
export function CardListItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingHorizontal: spacing.base, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
