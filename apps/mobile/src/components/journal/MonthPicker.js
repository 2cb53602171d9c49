import { groupBy, range } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';
import { Chip, ChipGroup } from '../common/Chip';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { getMonthStart, getYear } from './months';

/** Offers the months from `firstIndex` to `lastIndex` by year, latest year first. */
export function MonthPicker({ firstIndex, lastIndex, selectedIndex, onSelect }) {
  const years = Object.entries(groupBy(range(firstIndex, lastIndex + 1), getYear)).reverse();

  return years.map(([year, monthIndexes]) => (
    <Column key={year} gap="xs" style={styles.year}>
      <Text role="heading" variant="overline" color="accentText">
        {year}
      </Text>
      <ChipGroup>
        {monthIndexes.map((monthIndex) => (
          <Chip
            key={monthIndex}
            label={formatDate(getMonthStart(monthIndex), 'monthShort')}
            accessibilityLabel={formatDate(getMonthStart(monthIndex), 'monthWithYear')}
            isSelected={monthIndex === selectedIndex}
            onPress={() => onSelect(monthIndex)}
          />
        ))}
      </ChipGroup>
    </Column>
  ));
}

const styles = StyleSheet.create({
  year: { paddingHorizontal: spacing.xs },
});
