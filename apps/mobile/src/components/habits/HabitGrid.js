import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { PANEL_INSET, PANEL_PADDING, PANEL_WIDTH } from './DayColumns';
import { HabitGridHeader } from './HabitGridHeader';
import { HabitGridRow } from './HabitGridRow';

// Above this scale, ordinary words are wider than the name column.
const MAX_INLINE_FONT_SCALE = 1.4;

/**
 * `habits` against the dates that accept a check. The amber panel is only a backdrop: a name and its
 * checkboxes share one row, so they stay aligned however the name wraps. With large text, each name
 * is stacked above its checkboxes instead.
 */
export function HabitGrid({ habits }) {
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  return (
    <Card style={styles.card}>
      {!isStacked && <Gradient variant="accent" style={styles.panel} />}
      <HabitGridHeader isStacked={isStacked} />
      {habits.map((habit) => (
        <HabitGridRow key={habit.id} habit={habit} isStacked={isStacked} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: PANEL_INSET + PANEL_PADDING, paddingLeft: spacing.base, gap: 0 },
  panel: {
    ...roundCorners(radii.card - PANEL_INSET),
    position: 'absolute',
    top: PANEL_INSET,
    right: PANEL_INSET,
    bottom: PANEL_INSET,
    width: PANEL_WIDTH,
  },
});
