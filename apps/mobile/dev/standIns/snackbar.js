import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Row } from '../../src/components/common/Stack';
import { Text } from '../../src/components/common/Text';
import { TextButton } from '../../src/components/common/TextButton';
import { palettes } from '../../src/styles/colors';
import { radii, sizes, spacing } from '../../src/styles/layout';

const DURATION_MS = 5000;

const useSnackbarStore = create(() => ({ message: null }));

function hideSnackbar() {
  useSnackbarStore.setState({ message: null });
}

export const snackbar = { show: (message) => useSnackbarStore.setState({ message }) };

export function SnackbarHost() {
  const message = useSnackbarStore((state) => state.message);
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.md;

  useEffect(() => {
    const timer = setTimeout(hideSnackbar, DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;

  function runAction() {
    hideSnackbar();
    message.action.onPress();
  }

  return (
    <Row role="status" style={[styles.snackbar, { bottom }]}>
      <Text variant="small" color="onHero" style={styles.text}>
        {message.text}
      </Text>
      {message.action && (
        <TextButton label={message.action.label} color="accent" isCompact onPress={runAction} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.base,
    right: spacing.base,
    paddingHorizontal: spacing.base,
    borderRadius: radii.control,
    backgroundColor: palettes.dark.surfaceMuted,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
});
