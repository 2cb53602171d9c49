import { addDays, listDates } from '@daystone/domain/dates';
import { getJournalDay } from '@daystone/domain/journal';
import { NOTIFICATION_LIMITS } from '@daystone/domain/limits';
import { useEffect } from 'react';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalReminder } from '../../hooks/useJournalReminder';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { selectIsWritten, selectPrompts } from '../../store/journal';
import { selectChapters } from '../../store/selectors';
import { buildLocalInstant } from '../../utils/formatDates';

function buildNotification(date, { time, chapters, prompts }) {
  const { dayNumber, promptIndex } = getJournalDay(chapters, date);
  return {
    title: `Your journal · Day ${dayNumber}`,
    body: prompts[promptIndex] ?? 'A few lines are enough.',
    date: buildLocalInstant(date, time),
    target: { screen: 'JournalEditor', params: { date } },
  };
}

function listNotifications({ firstDate, ...content }) {
  return listDates(firstDate, addDays(firstDate, NOTIFICATION_LIMITS.journal - 1))
    .filter((date) => date >= content.chapters[0].startDate)
    .map((date) => buildNotification(date, content))
    .filter(({ date }) => date > Date.now());
}

/** Keeps the evening reminders of the coming days scheduled, without today's once it is written. */
export function JournalReminderScheduler() {
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const [{ isEnabled, time }] = useJournalReminder();
  const today = useToday();
  const chapters = useAccountState(selectChapters);
  const prompts = useAccountState(selectPrompts);
  const isTodayWritten = useAccountState((state) => selectIsWritten(state, today));
  const firstDate = isTodayWritten ? addDays(today, 1) : today;

  useEffect(() => {
    if (permission === null) return;
    const items = isEnabled ? listNotifications({ firstDate, time, chapters, prompts }) : [];
    notifications.replaceScheduled('journal', items);
  }, [notifications, permission, isEnabled, firstDate, time, chapters, prompts]);

  return null;
}
