import { getChapterRange } from '@daystone/domain/chapters';
import { summarizeRange } from '@daystone/domain/completion';
import { calculateBestStreak } from '@daystone/domain/streaks';
import { useAccountState } from '../../../hooks/useAccount';
import { useHabitChecks, useStreak } from '../../../hooks/useHabitChecks';
import { useToday } from '../../../hooks/useToday';
import { selectActiveChapter } from '../../../store/selectors';
import { formatNumber, formatPercent } from '../../../utils/formatNumbers';
import { Card } from '../../common/Card';
import { StatRow } from '../../common/StatRow';

export function HabitStats({ habit }) {
  const today = useToday();
  const chapter = useAccountState(selectActiveChapter);
  const checkedDates = useHabitChecks(habit.id);
  const streak = useStreak(habit);
  const bestStreak = calculateBestStreak({ habit, checkedDates, today });
  const { completionRate } = summarizeRange({
    habits: [habit],
    checksByHabit: { [habit.id]: checkedDates },
    ...getChapterRange(chapter, today),
    today,
  });

  return (
    <Card>
      <StatRow
        stats={[
          { value: formatNumber(streak), label: 'day streak' },
          { value: formatNumber(bestStreak), label: 'best streak' },
          { value: formatPercent(completionRate), label: 'this chapter' },
        ]}
      />
    </Card>
  );
}
