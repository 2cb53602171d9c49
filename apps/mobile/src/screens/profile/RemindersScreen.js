import { hasActiveReminder } from '@daystone/domain/habitReminders';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Text } from '../../components/common/Text';
import { NotificationsOffNotice } from '../../components/habits/NotificationsOffNotice';
import { ReminderPermissionNotice } from '../../components/habits/ReminderPermissionNotice';
import { JournalReminderSettings } from '../../components/journal/JournalReminderSettings';
import { HabitReminderList } from '../../components/profile/HabitReminderList';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalReminder } from '../../hooks/useJournalReminder';
import { selectHabits } from '../../store/selectors';

export function RemindersScreen() {
  const habits = useAccountState(selectHabits);
  const [journalReminder] = useJournalReminder();
  const hasReminder = journalReminder.isEnabled || habits.some(hasActiveReminder);

  return (
    <Screen header={<ScreenHeader title="Reminders" />}>
      {hasReminder ? <ReminderPermissionNotice /> : <NotificationsOffNotice />}
      <SectionHeader title="Journal" />
      <JournalReminderSettings />
      <SectionHeader title="Habits" />
      <HabitReminderList />
      <Text variant="caption" color="textMuted" align="center">
        You’re never reminded of what you’ve already done.
      </Text>
    </Screen>
  );
}
