import { getLocalDate } from '@daystone/domain/dates';
import { radii, sizes, spacing } from '../../src/styles/layout';
import { useTheme } from '../../src/styles/theme';
import { fonts } from '../../src/styles/typography';
import { buildLocalInstant, getTimeOfDay } from '../../src/utils/formatDates';

export function DateTimePicker({ label, mode, value, minimumDate, maximumDate, onChange }) {
  const { colors, scheme } = useTheme();
  const parts = { date: getLocalDate(value), time: getTimeOfDay(value) };

  function handleChange({ target }) {
    if (!target.value) return;
    const { date, time } = { ...parts, [mode]: target.value };
    onChange(buildLocalInstant(date, time));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      min={minimumDate && getLocalDate(minimumDate)}
      max={maximumDate && getLocalDate(maximumDate)}
      onChange={handleChange}
      style={{
        ...inputStyle,
        colorScheme: scheme,
        color: colors.text,
        background: colors.surfaceMuted,
      }}
    />
  );
}

const inputStyle = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.md}px`,
  border: 0,
  borderRadius: radii.control,
  font: `15px ${fonts.sansMedium}`,
};
