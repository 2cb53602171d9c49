import {
  getChapterChartRange,
  getWeekChartRange,
  isPremiumPeriod,
} from '@daystone/domain/deepWorkSummary';
import { useState } from 'react';
import { selectSessionDays } from '../store/deepWorkSessions';
import { selectChapters } from '../store/selectors';
import { formatDateRange } from '../utils/formatDates';
import { useAccountState } from './useAccount';
import { useIsPremium } from './useIsPremium';
import { useToday } from './useToday';

const RECENT_WEEK_TITLES = ['This week', 'Last week'];

function describeWeek({ age, today, firstSessionDate = today }) {
  const range = getWeekChartRange(today, age);
  const title = RECENT_WEEK_TITLES[age] ?? `${age} weeks ago`;
  return { range, title, hasPrevious: firstSessionDate < range.startDate };
}

function describeChapter({ age, today, chapters }) {
  // A chapter that starts tomorrow has nothing to chart yet.
  const startedChapters = chapters.filter(
    ({ startDate }, index) => index === 0 || startDate <= today,
  );
  const chapter = startedChapters.at(-1 - age);
  return {
    range: getChapterChartRange(chapter, today),
    title: `Chapter ${chapter.number}`,
    hasPrevious: age < startedChapters.length - 1,
  };
}

/** Holds the 'week' or 'chapter' that the deep-work chart shows. `age` is 0 for the current one. */
export function useDeepWorkPeriod() {
  const today = useToday();
  const isPremium = useIsPremium();
  const chapters = useAccountState(selectChapters);
  const firstSessionDate = useAccountState((state) => selectSessionDays(state).at(-1)?.date);
  const [{ unit, age }, setPeriod] = useState({ unit: 'week', age: 0 });

  const { range, title, hasPrevious } =
    unit === 'week'
      ? describeWeek({ age, today, firstSessionDate })
      : describeChapter({ age, today, chapters });
  const isPastYear = range.endDate.slice(0, 4) < today.slice(0, 4);

  return {
    unit,
    range,
    title,
    dateText: formatDateRange(
      range.startDate,
      range.endDate,
      isPastYear ? 'shortWithYear' : 'short',
    ),
    hasPrevious,
    hasNext: age > 0,
    isLocked: !isPremium && isPremiumPeriod({ unit, age }),
    selectUnit: (nextUnit) => setPeriod({ unit: nextUnit, age: 0 }),
    selectPrevious: () => setPeriod({ unit, age: age + 1 }),
    selectNext: () => setPeriod({ unit, age: age - 1 }),
  };
}
