import { Text as NativeText } from 'react-native';
import { useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, textStyles } from '../../styles/typography';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of textStyles and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
