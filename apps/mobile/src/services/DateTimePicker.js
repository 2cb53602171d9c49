import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Chip } from '../components/common/Chip';
import { useTheme } from '../styles/theme';

/**
 * The platform's control for a `mode` of 'date' or 'time'. `value` is a Date and `valueText` its
 * formatted form. iOS draws its own compact control; Android opens a dialog from a chip.
 */
export function DateTimePicker({ label, valueText, onChange, ...pickerProps }) {
  const { colors, scheme } = useTheme();
  const onValueChange = (event, date) => onChange(date);

  if (Platform.OS === 'android') {
    return (
      <Chip
        label={valueText}
        accessibilityLabel={`${label}, ${valueText}`}
        variant="muted"
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onValueChange })}
      />
    );
  }
  return (
    <NativePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.accentText}
      onValueChange={onValueChange}
    />
  );
}
