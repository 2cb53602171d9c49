import { MAX_ACTIVE_HABITS } from '@daystone/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { deleteHabit, updateHabit } from '../store/habits';
import { selectActiveHabits } from '../store/selectors';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** The actions that change the life cycle of `habit`, with their confirmations and feedback. */
export function useHabitActions(habit) {
  const account = useAccount();
  const navigation = useNavigation();
  const today = useToday();
  const { dialogs, snackbar } = useServices();

  async function saveFields(fields, feedback) {
    if (await updateHabit(account, { habitId: habit.id, fields, today })) snackbar.show(feedback);
  }

  function pauseHabit() {
    saveFields({ paused: true }, { text: 'Paused. Your streak will wait for you.' });
  }

  function resumeHabit() {
    saveFields({ paused: false }, { text: `“${habit.name}” is back on its schedule.` });
  }

  function restoreHabit() {
    if (selectActiveHabits(account.store.getState()).length >= MAX_ACTIVE_HABITS) {
      snackbar.show({ text: `You have ${MAX_ACTIVE_HABITS} habits. Archive one to make room.` });
      return;
    }
    saveFields({ archived: false }, { text: `“${habit.name}” is back in your habits.` });
  }

  function archiveHabit() {
    const action = { label: 'Undo', onPress: restoreHabit };
    navigation.goBack();
    saveFields({ archived: true }, { text: `“${habit.name}” is archived.`, action });
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${habit.name}”?`,
      message: 'It has no ticks, so your XP stays the same. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteHabit(account, habit.id);
  }

  return { pauseHabit, resumeHabit, archiveHabit, restoreHabit, confirmDeletion };
}
