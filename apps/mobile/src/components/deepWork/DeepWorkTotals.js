import { sumDeepWorkMinutes } from '@daystone/domain/activity';
import { getWeekChartRange } from '@daystone/domain/deepWorkSummary';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectSessions } from '../../store/deepWorkSessions';
import { formatDuration } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { StatRow } from '../common/StatRow';

export function DeepWorkTotals() {
  const today = useToday();
  const sessions = useAccountState(selectSessions);
  const formatTotal = (range) => formatDuration(sumDeepWorkMinutes(sessions, range));
  const stats = [
    { label: 'today', value: formatTotal({ startDate: today, endDate: today }) },
    { label: 'this week', value: formatTotal(getWeekChartRange(today)) },
  ];

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
