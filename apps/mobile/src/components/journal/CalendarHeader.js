import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { selectChapters } from '../../store/selectors';
import { sizes, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDate } from '../../utils/formatDates';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WeekdayLabels } from '../common/WeekdayLabels';
import { MonthPicker } from './MonthPicker';
import { getMonthIndex, getMonthStart } from './months';

/** The calendar's `customHeader`. `month` is an XDate, and `addMonth(count)` moves from it. */
export function CalendarHeader({ month, addMonth }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [firstChapter] = useAccountState(selectChapters);
  const firstIndex = getMonthIndex(firstChapter.startDate);
  const lastIndex = getMonthIndex(useToday());
  const monthIndex = getMonthIndex(month.toString('yyyy-MM-dd'));
  const title = formatDate(getMonthStart(monthIndex), 'monthWithYear');

  function showMonth(nextIndex) {
    setIsPickerVisible(false);
    addMonth(nextIndex - monthIndex);
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          label="Previous month"
          icon="chevron-back"
          isDisabled={monthIndex <= firstIndex}
          onPress={() => addMonth(-1)}
        />
        <Touchable
          label={`${title}, choose a month`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.title}
        >
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <Icon name="chevron-down" color="textMuted" size={14} />
        </Touchable>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          isDisabled={monthIndex >= lastIndex}
          onPress={() => addMonth(1)}
        />
      </Row>
      <WeekdayLabels style={styles.weekdays} labelStyle={styles.weekday} />
      <Sheet
        title="Go to a month"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      >
        <MonthPicker
          firstIndex={firstIndex}
          lastIndex={lastIndex}
          selectedIndex={monthIndex}
          onSelect={showMonth}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  weekdays: { gap: 0, paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});
