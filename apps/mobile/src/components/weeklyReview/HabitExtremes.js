import { findHabitExtremes } from '@daystone/domain/weeklyReview';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { formatCount } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

function HabitWeekCard({ title, color, habitWeek: { habit, keptCount, dueCount } }) {
  const result = `Kept ${keptCount} of ${formatCount(dueCount, 'day')}`;
  return (
    <Card accessible aria-label={`${title}: ${habit.name}. ${result}`} style={styles.card}>
      <Text variant="overline" color={color}>
        {title}
      </Text>
      <Text variant="bodyStrong" style={styles.name}>
        {habit.name}
      </Text>
      <Text variant="caption" color="textMuted">
        {result}
      </Text>
    </Card>
  );
}

export function HabitExtremes({ habitWeeks }) {
  const { strongest, weakest } = findHabitExtremes(habitWeeks);
  if (!strongest) return null;
  return (
    <Row gap="md" align="stretch">
      <HabitWeekCard title="Strongest" color="success" habitWeek={strongest} />
      {weakest && <HabitWeekCard title="Weakest" color="accentText" habitWeek={weakest} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs },
  name: { flexGrow: 1 },
});
