import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Text } from '../../components/common/Text';
import { NotificationsOffNotice } from '../../components/habits/NotificationsOffNotice';
import { JournalReminderSettings } from '../../components/journal/JournalReminderSettings';
import { HabitReminderList } from '../../components/profile/HabitReminderList';

export function RemindersScreen() {
  return (
    <Screen header={<ScreenHeader title="Reminders" />}>
      <NotificationsOffNotice />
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
