import { summarizeDay } from '@daystone/domain/completion';
import { isScheduledOn } from '@daystone/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectActiveHabits } from '../../store/selectors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { TodayHabitRow } from './TodayHabitRow';

function NoHabitsCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="leaf-outline"
        title="Start small"
        subtitle="Pick one thing you could keep on your worst day."
      />
      <Button
        label="Add your first habit"
        icon="add"
        onPress={() => navigation.navigate('HabitEditor')}
      />
    </Card>
  );
}

function RestDayCard() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="cafe-outline"
        title="Rest day"
        subtitle="Nothing is due, and your streaks are safe."
        onPress={() => navigation.navigate('Habits')}
      />
    </ListCard>
  );
}

export function TodayHabits() {
  const today = useToday();
  const activeHabits = useAccountState(selectActiveHabits);
  const habits = activeHabits.filter((habit) => isScheduledOn(habit, today));
  const keptCount = useAccountState(
    ({ checksByHabit }) => summarizeDay({ habits, checksByHabit, date: today }).keptCount,
  );

  if (habits.length === 0) {
    return (
      <>
        <SectionHeader title="Today’s habits" />
        {activeHabits.length === 0 ? <NoHabitsCard /> : <RestDayCard />}
      </>
    );
  }

  const isComplete = keptCount === habits.length;
  return (
    <>
      <SectionHeader title="Today’s habits">
        <Text variant="smallStrong" color={isComplete ? 'success' : 'accentText'} isTabular>
          {keptCount} of {habits.length}
        </Text>
      </SectionHeader>
      <ListCard>
        {habits.map((habit) => (
          <TodayHabitRow key={habit.id} habit={habit} />
        ))}
        {isComplete && (
          <ListRow
            icon="sunny-outline"
            title="All done for today"
            subtitle="You did what you said you would."
            subtitleColor="success"
          />
        )}
      </ListCard>
    </>
  );
}
