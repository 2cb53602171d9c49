import { HabitReminderScheduler } from '../../components/habits/HabitReminderScheduler';
import { ArchivedHabitsScreen } from '../../screens/habits/ArchivedHabitsScreen';
import { HabitDetailScreen } from '../../screens/habits/HabitDetailScreen';
import { HabitEditorScreen } from '../../screens/habits/HabitEditorScreen';
import { HabitsScreen } from '../../screens/habits/HabitsScreen';
import { ReorderHabitsScreen } from '../../screens/habits/ReorderHabitsScreen';

export const habitsFeature = {
  tab: { name: 'Habits', icon: 'checkmark-circle', component: HabitsScreen },
  screens: [
    { name: 'HabitDetail', component: HabitDetailScreen },
    { name: 'HabitEditor', component: HabitEditorScreen, isModal: true },
    { name: 'ReorderHabits', component: ReorderHabitsScreen },
    { name: 'ArchivedHabits', component: ArchivedHabitsScreen },
  ],
  rootComponents: [HabitReminderScheduler],
};
