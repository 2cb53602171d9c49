import { hasActiveReminder } from '@daystone/domain/habitReminders';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TextButton } from '../../components/common/TextButton';
import { HabitActions } from '../../components/habits/detail/HabitActions';
import { HabitHeading } from '../../components/habits/detail/HabitHeading';
import { HabitStats } from '../../components/habits/detail/HabitStats';
import { HistoryCard } from '../../components/habits/detail/HistoryCard';
import { IdentityLink } from '../../components/habits/detail/IdentityLink';
import { RecentChecks } from '../../components/habits/detail/RecentChecks';
import { SuspensionCard } from '../../components/habits/detail/SuspensionCard';
import { WeekdayCard } from '../../components/habits/detail/WeekdayCard';
import { HabitNotFound } from '../../components/habits/HabitNotFound';
import { ReminderPermissionNotice } from '../../components/habits/ReminderPermissionNotice';
import { useAccountState } from '../../hooks/useAccount';
import { selectHabit } from '../../store/habits';

export function HabitDetailScreen({ navigation, route }) {
  const { habitId } = route.params;
  const habit = useAccountState((state) => selectHabit(state, habitId));
  if (!habit) return <HabitNotFound />;

  const editButton = (
    <TextButton
      label="Edit"
      accessibilityLabel="Edit habit"
      onPress={() => navigation.navigate('HabitEditor', { habitId })}
    />
  );

  // A reminder tap changes `habitId` on the open screen; the key resets its scrolling and paging.
  return (
    <Screen key={habitId} header={<ScreenHeader action={editButton} />}>
      <HabitHeading habit={habit} />
      {(habit.paused || habit.archived) && <SuspensionCard habit={habit} />}
      <HabitStats habit={habit} />
      {!habit.archived && <RecentChecks habit={habit} />}
      {hasActiveReminder(habit) && <ReminderPermissionNotice />}
      <HistoryCard habit={habit} />
      <WeekdayCard habit={habit} />
      <ListCard>
        <IdentityLink habit={habit} />
      </ListCard>
      <HabitActions habit={habit} />
    </Screen>
  );
}
