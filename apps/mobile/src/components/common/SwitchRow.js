import { Switch } from 'react-native';
import { useTheme } from '../../styles/theme';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessible
      aria-label={rowProps.title}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.controlOutline, true: colors.accentStrong }}
      thumbColor={colors.white}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
