import { memo } from 'react';
import { View } from 'react-native';
import { radii, roundCorners } from '../../../styles/layout';
import { createThemedStyles } from '../../../styles/theme';

/** `status` is a result of getHabitDayStatus, or 'future'. The cell fills its parent's width. */
export const HeatMapCell = memo(function HeatMapCell({ status, isToday = false }) {
  const styles = useStyles();
  return <View style={[styles.cell, isToday && styles.today, styles[status]]} />;
});

// Each status has its own shape or size, so that colour is not the only signal.
const useStyles = createThemedStyles((colors) => ({
  cell: { ...roundCorners('30%'), aspectRatio: 1 },
  today: { borderWidth: 2, borderColor: colors.text },
  kept: { backgroundColor: colors.accent },
  extra: { borderRadius: radii.pill, borderWidth: 3, borderColor: colors.accentStrong },
  missed: { backgroundColor: colors.border, transform: [{ scale: 0.8 }] },
  unscheduled: {
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    transform: [{ scale: 0.3 }],
  },
}));
