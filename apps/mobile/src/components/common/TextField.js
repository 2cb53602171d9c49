import { countCodePoints } from '@daystone/domain/text';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { radii, roundCorners, sizes, spacing } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, textStyles } from '../../styles/typography';
import { formatNumber } from '../../utils/formatNumbers';
import { getTextError } from '../../utils/textErrors';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const COUNTER_THRESHOLD = 0.75;

/**
 * `limit` is an entry of TEXT_LIMITS: a counter appears near it and an error past it, and the text is
 * never truncated. `isProse` makes a multiline serif field for the user's own words.
 */
export function TextField({
  label,
  isLabelHidden = false,
  value,
  limit,
  isCounterAlwaysVisible = false,
  error,
  hint,
  icon,
  trailing,
  isProse = false,
  multiline = isProse,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value);
  const isTooLong = Boolean(limit) && length > limit.max;
  const isCounterVisible =
    Boolean(limit) && (isCounterAlwaysVisible || length >= limit.max * COUNTER_THRESHOLD);
  const errorMessage = isTooLong ? getTextError(value, limit) : error;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="sm" style={style}>
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          boxStyle,
        ]}
      >
        <Row>
          {icon && <Icon name={icon} color="textMuted" />}
          <TextInput
            aria-label={label}
            value={value}
            multiline={multiline}
            onFocus={handleFocus}
            onBlur={handleBlur}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accentStrong}
            style={[
              styles.input,
              multiline && styles.multiline,
              isProse && textStyles.prose,
              inputStyle,
            ]}
            {...inputProps}
          />
          {trailing}
        </Row>
        {isCounterVisible && (
          <Text
            variant="caption"
            color={isTooLong ? 'error' : 'textMuted'}
            align="right"
            isTabular
            style={styles.counter}
          >
            {formatNumber(length)}/{formatNumber(limit.max)}
          </Text>
        )}
      </View>
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    ...roundCorners(radii.control),
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    paddingHorizontal: 14,
  },
  focused: { borderColor: colors.accentStrong },
  invalid: { borderColor: colors.error },
  // A line height misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingVertical: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
  multiline: { ...textStyles.body, minHeight: 132, textAlignVertical: 'top' },
  counter: { paddingBottom: spacing.sm },
}));
