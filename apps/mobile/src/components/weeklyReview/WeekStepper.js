import { addDays, DAYS_PER_WEEK, getWeekEnd } from '@daystone/domain/dates';
import { formatDateRange } from '../../utils/formatDates';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function WeekStepper({ weekStart, firstWeekStart, lastWeekStart, onChange }) {
  return (
    <Row>
      <IconButton
        label="Previous week"
        icon="chevron-back"
        variant="surface"
        isDisabled={weekStart <= firstWeekStart}
        onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      />
      <Column isFlexible>
        {weekStart === lastWeekStart && (
          <Text variant="overline" color="accentText" align="center">
            This week
          </Text>
        )}
        <Text variant="bodyStrong" align="center" aria-live="polite">
          {formatDateRange(weekStart, getWeekEnd(weekStart), 'shortWithYear')}
        </Text>
      </Column>
      <IconButton
        label="Next week"
        icon="chevron-forward"
        variant="surface"
        isDisabled={weekStart >= lastWeekStart}
        onPress={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
      />
    </Row>
  );
}
