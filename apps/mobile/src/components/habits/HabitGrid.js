import { StyleSheet } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { PANEL_INSET, PANEL_PADDING, PANEL_WIDTH } from './gridLayout';
import { HabitGridHeader } from './HabitGridHeader';
import { HabitGridRow } from './HabitGridRow';

/**
 * `habits` against the dates that accept a check. The amber panel is only a backdrop: a name and its
 * checkboxes share one row, so they stay aligned however the name wraps.
 */
export function HabitGrid({ habits }) {
  return (
    <Card style={styles.card}>
      <Gradient variant="accent" style={styles.panel} />
      <HabitGridHeader />
      {habits.map((habit) => (
        <HabitGridRow key={habit.id} habit={habit} />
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
