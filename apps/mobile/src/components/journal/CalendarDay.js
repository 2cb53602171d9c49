import { getJournalDayStatus } from '@daystone/domain/journal';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectIsWritten } from '../../store/journal';
import { selectChapters } from '../../store/selectors';
import { sizes } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDate } from '../../utils/formatDates';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DayMark } from './DayMark';

const APPEARANCES = {
  written: { description: 'written', color: 'onAccent', variant: 'smallStrong' },
  missed: { description: 'missed', color: 'error', variant: 'smallMedium' },
  today: { description: 'today', color: 'text', variant: 'smallStrong' },
  unavailable: { description: 'not available', color: 'textMuted', variant: 'small' },
};

/** The calendar's `dayComponent`. `date` is the library's `{ dateString, day }`. */
export function CalendarDay({ date, onPress }) {
  const { dateString, day } = date;
  const today = useToday();
  const [{ startDate: firstDate }] = useAccountState(selectChapters);
  const isWritten = useAccountState((state) => selectIsWritten(state, dateString));
  const status = getJournalDayStatus({ date: dateString, today, firstDate, isWritten });
  const { description, color, variant } = APPEARANCES[status];

  return (
    <Touchable
      label={`${formatDate(dateString, 'full')}, ${description}`}
      isDisabled={status === 'unavailable'}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <DayMark status={status} size={36} isToday={dateString === today}>
        <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {day}
        </Text>
      </DayMark>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
