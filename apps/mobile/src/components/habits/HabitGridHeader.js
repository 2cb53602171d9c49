import { calculateLevel } from '@daystone/domain/xp';
import { useAccountState } from '../../hooks/useAccount';
import { useCountUp } from '../../hooks/useCountUp';
import { useToday } from '../../hooks/useToday';
import { selectXpTotal } from '../../store/selectors';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDate } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { DAY_COLUMN_WIDTH, DayColumns, PANEL_INSET, PANEL_PADDING } from './DayColumns';

const DAY_TEXT_PROPS = {
  color: 'onAccent',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

function XpTotal() {
  const xpTotal = useCountUp(useAccountState(selectXpTotal));
  return (
    <Text
      variant="caption"
      color="textMuted"
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      Level {calculateLevel(xpTotal)} · {formatNumber(xpTotal)} XP
    </Text>
  );
}

function DayHeading({ date }) {
  const styles = useStyles();
  const isToday = date === useToday();
  return (
    <Column align="center" aria-hidden style={[styles.day, isToday && styles.today]}>
      <Text variant="caption" {...DAY_TEXT_PROPS}>
        {isToday ? 'Today' : formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong" {...DAY_TEXT_PROPS}>
        {formatDate(date, 'day')}
      </Text>
    </Column>
  );
}

export function HabitGridHeader({ isStacked }) {
  const styles = useStyles();
  const today = useToday();

  return (
    <Row style={[styles.header, isStacked && styles.stackedHeader]}>
      <Column gap="xs" isFlexible style={styles.summary}>
        <Text variant="overline" color="accentText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDate(today, 'month')}
        </Text>
        <XpTotal />
      </Column>
      <DayColumns
        hasPanel={isStacked}
        renderDay={(date) => <DayHeading key={date} date={date} />}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 0, paddingBottom: spacing.xs },
  stackedHeader: { paddingBottom: spacing.sm },
  summary: { marginRight: spacing.md },
  day: {
    ...roundCorners(radii.card - PANEL_INSET - PANEL_PADDING),
    width: DAY_COLUMN_WIDTH,
    paddingVertical: 6,
  },
  today: { backgroundColor: colors.white },
}));
