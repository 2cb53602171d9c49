import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { palettes } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Logo } from '../common/Logo';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const colors = palettes.dark;

function Glow() {
  return (
    <Svg width="100%" height="100%" aria-hidden style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="brandGlow" cx="50%" cy="30%" fx="50%" fy="30%" r="62%">
          <Stop offset={0} stopColor={colors.heroGradient[1]} />
          <Stop offset={0.45} stopColor={colors.ink} />
          <Stop offset={1} stopColor={colors.background} />
        </RadialGradient>
      </Defs>
      <Rect x="-30%" width="160%" height="100%" fill="url(#brandGlow)" />
    </Svg>
  );
}

/**
 * The logo and `title` on a glow, with `children` at the foot. It needs the dark theme. Set
 * `isContentHidden` while the children are still unknown, so that the logo does not jump.
 */
export function BrandScreen({ title, message, isContentHidden = false, children }) {
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm };

  return (
    <View style={styles.screen}>
      <Glow />
      <ScrollView
        alwaysBounceVertical={false}
        style={isContentHidden && styles.hidden}
        contentContainerStyle={[styles.content, insetStyle]}
      >
        <Column gap="sm" align="center" style={styles.brand}>
          <Logo size={128} />
          <Text
            role="heading"
            variant="display"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="prose" color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        <Column gap="md">{children}</Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  hidden: { opacity: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.base },
  brand: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.base },
  title: { marginTop: spacing.sm, fontSize: 44, lineHeight: 52 },
});
