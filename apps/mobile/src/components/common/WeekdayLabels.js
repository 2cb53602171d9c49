import { ISO_WEEKDAY_ORDER } from '@daystone/domain/schedule';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatWeekday } from '../../utils/formatDates';
import { Row } from './Stack';
import { Text } from './Text';

/** The initials of Monday to Sunday as column headings. Other props go to the Row. */
export function WeekdayLabels({ labelStyle, ...rowProps }) {
  return (
    <Row aria-hidden {...rowProps}>
      {ISO_WEEKDAY_ORDER.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={labelStyle}
        >
          {formatWeekday(weekday, 'weekdayNarrow')}
        </Text>
      ))}
    </Row>
  );
}
