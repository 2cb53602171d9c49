import { TextInput } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, textStyles } from '../../styles/typography';

/** It grows instead of scrolling, so that the screen's scroll view can keep the cursor in sight. */
export function EntryInput(inputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label="Journal entry"
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentStrong}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...textStyles.prose,
    flexGrow: 1,
    minHeight: textStyles.prose.lineHeight * 4,
    padding: 0,
    textAlignVertical: 'top',
    color: colors.text,
  },
}));
