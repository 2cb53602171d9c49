import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { PullToRefresh } from './PullToRefresh';

const GRADIENT_LOCATIONS = [0, 0.55];
const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.base;
const CURSOR_CLEARANCE = 56;

const ContentInsetContext = createContext(0);

/** Returns the bottom padding that a list inside a non-scrollable Screen needs. */
export function useContentInset() {
  return useContext(ContentInsetContext);
}

function ScrollableBody({ footer, safeBottom, onRefresh, scrollRef, contentStyle, children }) {
  const paddingBottom = useContentInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        bottomOffset={footerHeight + CURSOR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: safeBottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ footer, safeBottom, contentStyle, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeBottom}
      style={styles.fill}
    >
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/**
 * The frame of every screen. `header` and `footer` stay fixed, the footer above the keyboard.
 * Content scrolls inside the gutter, clear of the tab bar and `floatingButton`. With
 * `isScrollable={false}` the content fills the screen without padding, for a ScreenList or a canvas.
 */
export function Screen({ header, footer, floatingButton, isScrollable = true, ...bodyProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeBottom = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const contentInset =
    spacing.base + (footer ? 0 : safeBottom) + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const footerStyle = {
    paddingBottom: safeBottom + spacing.sm,
    backgroundColor: colors.background,
  };
  const Body = isScrollable ? ScrollableBody : FixedBody;

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      locations={GRADIENT_LOCATIONS}
      style={[styles.fill, { paddingTop: insets.top }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      <ContentInsetContext value={contentInset}>
        <Body
          {...bodyProps}
          safeBottom={safeBottom}
          footer={footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
        />
      </ContentInsetContext>
      {floatingButton && (
        <View style={[styles.floatingButton, { bottom: safeBottom + spacing.base }]}>
          {floatingButton}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.base,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
  footer: { paddingHorizontal: spacing.base, paddingTop: spacing.sm, gap: spacing.sm },
  floatingButton: { position: 'absolute', right: spacing.base },
});
