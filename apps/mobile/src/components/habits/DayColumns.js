import { CHECK_WINDOW_DAYS, listCheckWindowDates } from '@daystone/domain/schedule';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { Gradient } from '../common/Gradient';

export const DAY_COLUMN_WIDTH = 48;
export const PANEL_INSET = spacing.xs;
export const PANEL_PADDING = spacing.xs;
export const PANEL_WIDTH = (CHECK_WINDOW_DAYS + 1) * DAY_COLUMN_WIDTH + 2 * PANEL_PADDING;

/** The date columns of one grid row. With `hasPanel` they draw their own amber background. */
export function DayColumns({ hasPanel, renderDay }) {
  const days = listCheckWindowDates(useToday()).map(renderDay);

  if (!hasPanel) return <View style={styles.columns}>{days}</View>;
  return (
    <Gradient variant="accent" style={[styles.columns, styles.panel]}>
      {days}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  panel: { ...roundCorners(radii.control), alignSelf: 'flex-end', padding: PANEL_PADDING },
});
