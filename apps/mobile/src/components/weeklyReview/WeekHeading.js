import { addDays, DAYS_PER_WEEK, getWeekEnd } from '@daystone/domain/dates';
import { formatDateRange } from '../../utils/formatDates';
import { PagedHeading } from '../common/PagedHeading';
import { Text } from '../common/Text';

export function WeekHeading({ weekStart, firstWeekStart, lastWeekStart, onChange }) {
  return (
    <PagedHeading
      color="onHero"
      previous={{
        label: 'Previous week',
        isDisabled: weekStart <= firstWeekStart,
        onPress: () => onChange(addDays(weekStart, -DAYS_PER_WEEK)),
      }}
      next={{
        label: 'Next week',
        isDisabled: weekStart >= lastWeekStart,
        onPress: () => onChange(addDays(weekStart, DAYS_PER_WEEK)),
      }}
    >
      <Text variant="overline" color="accent">
        {weekStart === lastWeekStart ? 'This week' : 'Looking back'}
      </Text>
      <Text variant="smallStrong" color="onHero" aria-live="polite">
        {formatDateRange(weekStart, getWeekEnd(weekStart), 'shortWithYear')}
      </Text>
    </PagedHeading>
  );
}
