import { addDays } from '@daystone/domain/dates';
import { listHabitsMissedYesterday } from '@daystone/domain/suggestions';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { selectActiveHabits, selectChecksByHabit } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { HabitCheckbox } from '../habits/HabitCheckbox';
import { SuggestionFrame } from './SuggestionFrame';

export function YesterdayCard({ today, onDismiss }) {
  const habits = useAccountState(selectActiveHabits);
  const checksByHabit = useAccountState(selectChecksByHabit);
  const missedIds = listHabitsMissedYesterday({ habits, checksByHabit, today }).map(({ id }) => id);
  // A row that is checked here stays, so that the rows below it do not move under the finger.
  const [initialIds] = useState(missedIds);
  const listedHabits = habits.filter(({ id }) => missedIds.includes(id) || initialIds.includes(id));

  return (
    <SuggestionFrame
      icon="time-outline"
      title="Anything from yesterday?"
      message="If you did it, you can still tick it."
      onDismiss={onDismiss}
    >
      <Column style={styles.rows}>
        {listedHabits.map((habit) => (
          <Row key={habit.id}>
            <HabitCheckbox
              habit={habit}
              date={addDays(today, -1)}
              label={`${habit.name}, yesterday`}
            />
            <Text style={styles.name}>{habit.name}</Text>
          </Row>
        ))}
      </Column>
    </SuggestionFrame>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  name: { flex: 1 },
});
