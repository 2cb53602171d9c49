import { RefreshControl } from 'react-native';
import { useSubmit } from '../../hooks/useSubmit';
import { useTheme } from '../../styles/theme';

/** Spins until the promise of `onRefresh` settles. Android passes the scroll view as a child. */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const { submit, isSubmitting } = useSubmit(() => onRefresh());
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isSubmitting}
      onRefresh={submit}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
