import { formatWeekday } from '../../utils/formatDates';
import { selectNoun } from '../../utils/formatNumbers';
import { WeekdayChart } from '../habits/WeekdayChart';
import { InsightCard, InsufficientDataCard } from './InsightCard';

function describePattern({ kind, weakWeekdays }) {
  if (kind === 'perfect') return 'You haven’t missed on any day of the week.';
  if (kind === 'even') return 'Your week is even, with no day far behind the rest.';
  const names = weakWeekdays.map((weekday) => formatWeekday(weekday)).join(' and ');
  return `${names} ${selectNoun(weakWeekdays.length, 'is', 'are')} where your habits tend to slip.`;
}

export function WeekdayPatternCard({ pattern }) {
  if (!pattern) return <InsufficientDataCard name="weekdayPattern" />;
  return (
    <InsightCard name="weekdayPattern" reading={describePattern(pattern)}>
      <WeekdayChart summaries={pattern.summaries} weakWeekdays={pattern.weakWeekdays} />
    </InsightCard>
  );
}
