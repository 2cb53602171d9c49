import { parseEmailCode } from '@daystone/domain/emailCode';
import { SIGN_IN_CODE_LENGTH } from '@daystone/domain/limits';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, roundCorners } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** One box per digit, drawn under a single input, so that paste and autofill work as usual. */
export function CodeField({ code, isInvalid, onChange }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.active,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChange(parseEmailCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    ...roundCorners(radii.control),
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  active: { borderWidth: 2, borderColor: colors.accentStrong },
  // iOS delivers no touches, and so shows no paste menu, to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
