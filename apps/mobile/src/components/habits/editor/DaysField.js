import { ISO_WEEKDAY_ORDER } from '@daystone/domain/schedule';
import { xor } from 'es-toolkit';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../../styles/layout';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { formatWeekday } from '../../../utils/formatDates';
import { FieldError } from '../../common/FieldError';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { findNamedSchedule, NAMED_SCHEDULES } from '../habitDisplay';
import { FieldCard } from './FieldCard';

const PRESET_OPTIONS = NAMED_SCHEDULES.map(({ name, days }) => ({ label: name, value: days }));

function WeekdayToggle({ weekday, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={formatWeekday(weekday)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isSelected && styles.selected]}>
        <Text
          variant="smallStrong"
          color={isSelected ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatWeekday(weekday, 'weekdayNarrow')}
        </Text>
      </View>
    </Touchable>
  );
}

export function DaysField({ days, caption, error, onChange }) {
  const styles = useStyles();

  return (
    <FieldCard title="Days" caption={caption}>
      <SegmentedControl
        options={PRESET_OPTIONS}
        value={findNamedSchedule(days)?.days}
        onChange={onChange}
      />
      <View style={styles.weekdays}>
        {ISO_WEEKDAY_ORDER.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={days.includes(weekday)}
            onPress={() => onChange(xor(days, [weekday]).sort())}
          />
        ))}
      </View>
      <FieldError message={error} />
    </FieldCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin keeps seven targets 44 wide on a 360-wide screen.
  weekdays: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  target: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 38,
    height: 38,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
