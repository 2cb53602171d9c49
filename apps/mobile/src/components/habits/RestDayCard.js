import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

export function RestDayCard({ isEveryHabitPaused }) {
  return (
    <Card variant="hero" style={styles.card}>
      <Column gap="xs" isFlexible>
        <Text role="heading" variant="heading" color="onHero">
          {isEveryHabitPaused ? 'Taking a break' : 'A rest day'}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {isEveryHabitPaused
            ? 'Every habit is paused. Your streaks will be here when you resume.'
            : 'Nothing is due today, and your streaks are safe.'}
        </Text>
      </Column>
      <Logo size={64} color="onHero" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
