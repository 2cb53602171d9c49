import { countJournalEntries, sumDeepWorkMinutes } from '@daystone/domain/activity';
import { getWeekRange, summarizeWeek } from '@daystone/domain/weeklyReview';
import { useAccountState } from '../../hooks/useAccount';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { selectRecords } from '../../store/selectors';
import { formatDuration, formatNumber, formatPercent, selectNoun } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Column } from '../common/Stack';
import { StatRow } from '../common/StatRow';
import { Text } from '../common/Text';
import { formatPointChange } from './formatPointChange';

export function WeekHero({ weekStart, heading }) {
  const history = useHabitHistory();
  const entries = useAccountState((state) => selectRecords(state, 'journalEntry'));
  const sessions = useAccountState((state) => selectRecords(state, 'deepWorkSession'));

  const range = getWeekRange(weekStart);
  const { completionRate, pointChange, xp } = summarizeWeek({ ...history, weekStart });
  const comparedPeriod =
    history.today <= range.endDate ? 'the same days last week' : 'the week before';
  const entryCount = countJournalEntries(entries, range);
  const stats = [
    { value: formatNumber(xp), label: 'XP earned' },
    { value: formatNumber(entryCount), label: selectNoun(entryCount, 'entry', 'entries') },
    { value: formatDuration(sumDeepWorkMinutes(sessions, range)), label: 'deep work' },
  ];

  return (
    <Card variant="hero">
      {heading}
      <Column gap="xs">
        <Text variant="title" color="onHero">
          {completionRate === null
            ? 'Nothing to count yet'
            : `${formatPercent(completionRate)} of habits kept`}
        </Text>
        {pointChange !== null && (
          <Text variant="small" color={pointChange > 0 ? 'accent' : 'onHeroMuted'}>
            {formatPointChange(pointChange, comparedPeriod)}
          </Text>
        )}
      </Column>
      <ProgressBar label="Habits kept" fraction={completionRate ?? 0} isOnHero />
      <StatRow stats={stats} isOnHero />
    </Card>
  );
}
