import { FloatingButton } from '../../components/common/FloatingButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { HabitSections } from '../../components/habits/HabitSections';
import { HabitsEmptyState } from '../../components/habits/HabitsEmptyState';
import { HabitsHeader } from '../../components/habits/HabitsHeader';
import { useAccountState } from '../../hooks/useAccount';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectActiveHabits, selectHabits } from '../../store/selectors';

export function HabitsScreen({ navigation }) {
  const habits = useAccountState(selectActiveHabits);
  const hasArchivedHabits = useAccountState(selectHabits).length > habits.length;
  const isEmpty = habits.length === 0;
  const openEditor = () => navigation.navigate('HabitEditor');

  return (
    <Screen
      onRefresh={useSyncRefresh()}
      floatingButton={!isEmpty && <FloatingButton label="Add habit" onPress={openEditor} />}
    >
      <HabitsHeader />
      <OfflineBanner />
      {isEmpty ? (
        <HabitsEmptyState hasArchivedHabits={hasArchivedHabits} onCreate={openEditor} />
      ) : (
        <HabitSections habits={habits} />
      )}
    </Screen>
  );
}
