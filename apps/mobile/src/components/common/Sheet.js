import { useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** Android's Modal has no `onDismiss`. */
function useAndroidDismissal(isVisible, onDismissed) {
  const wasVisibleRef = useRef(isVisible);
  const handleDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !isVisible) handleDismissed();
    wasVisibleRef.current = isVisible;
  }, [isVisible]);
}

/**
 * A bottom sheet. `onClose` asks to hide it. iOS cannot present a dialog, a modal screen or another
 * sheet until this one has gone, so do that in `onDismissed`.
 */
export function Sheet({ title, isVisible, onClose, onDismissed, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  useAndroidDismissal(isVisible, onDismissed);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" color="textMuted" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.base },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.md },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.base, gap: spacing.md },
}));
