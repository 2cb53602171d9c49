import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useHabitChecks, useStreak } from '../../hooks/useHabitChecks';
import { useToday } from '../../hooks/useToday';
import { selectIdentity } from '../../store/identity';
import { spacing } from '../../styles/layout';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { HabitCheckbox } from '../habits/HabitCheckbox';
import { StreakBadge } from '../habits/StreakBadge';

export const TodayHabitRow = memo(function TodayHabitRow({ habit }) {
  const navigation = useNavigation();
  const today = useToday();
  const xpAwarded = useHabitChecks(habit.id).get(today);
  const streak = useStreak(habit);
  const roleName = useAccountState(
    (state) => selectIdentity(state).roles.find(({ id }) => id === habit.roleId)?.name,
  );
  const isChecked = xpAwarded !== undefined;

  return (
    <Row gap="xs" align="stretch">
      <HabitCheckbox habit={habit} date={today} style={styles.checkbox} />
      <Touchable
        label={[habit.name, roleName, `${streak}-day streak`].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        style={styles.details}
      >
        <Column isFlexible>
          <Text variant="bodyMedium">{habit.name}</Text>
          {(roleName || isChecked) && (
            <Text variant="caption" color="textMuted">
              {roleName}
              {roleName && isChecked && ' · '}
              {isChecked && (
                <Text variant="caption" color="success">
                  +{xpAwarded} XP
                </Text>
              )}
            </Text>
          )}
        </Column>
        <StreakBadge streak={streak} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: { marginLeft: -spacing.base, paddingLeft: spacing.base, paddingRight: spacing.sm },
  details: {
    flex: 1,
    minHeight: 58,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
