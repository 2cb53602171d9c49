import { TEXT_LIMITS } from '@daystone/domain/limits';
import { countCodePoints, isBlank } from '@daystone/domain/text';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave';
import { useLocalValue } from '../../hooks/useLocalValue';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, textStyles } from '../../styles/typography';
import { formatNumber } from '../../utils/formatNumbers';
import { getTextError } from '../../utils/textErrors';
import { FieldError } from '../common/FieldError';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const LIMIT = TEXT_LIMITS.futureSelfMessage;
const COUNTER_MIN_LENGTH = LIMIT.max * 0.75;
const DRAFT_SAVE_INTERVAL_MS = 3000;
const CONTROL_SIZE = 50;

function RoundButton({ label, icon, isDisabled = false, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={() => onPress()}>
      <Gradient variant="accent" style={[styles.button, isDisabled && styles.disabled]}>
        <Icon name={icon} color="onAccent" size={22} />
      </Gradient>
    </Touchable>
  );
}

/** `caption` gives way to a counter as the text nears its limit. */
export function MessageComposer({ caption, canSend, isReplying, onSend, onStop }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [savedDraft, saveDraft] = useLocalValue('futureSelf/draft', '');
  const { scheduleSave, flush } = useAutosave(saveDraft, DRAFT_SAVE_INTERVAL_MS);
  const [text, setText] = useState(savedDraft);
  const length = countCodePoints(text);
  const lengthError = isBlank(text) ? null : getTextError(text, LIMIT);

  function changeText(nextText) {
    setText(nextText);
    scheduleSave(nextText || null);
  }

  function sendText() {
    onSend(text);
    changeText('');
    flush();
  }

  return (
    <>
      <FieldError message={lengthError} />
      <Row align="flex-end">
        <TextInput
          aria-label="Message"
          placeholder="Ask your future self"
          value={text}
          onChangeText={changeText}
          multiline
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentStrong}
          style={[styles.input, Boolean(lengthError) && styles.invalid]}
        />
        {isReplying ? (
          <RoundButton label="Stop" icon="stop" onPress={onStop} />
        ) : (
          <RoundButton
            label="Send"
            icon="arrow-up"
            isDisabled={!canSend || isBlank(text) || Boolean(lengthError)}
            onPress={sendText}
          />
        )}
      </Row>
      <Text variant="caption" color="textMuted" align="center" isTabular>
        {length >= COUNTER_MIN_LENGTH
          ? `${formatNumber(length)}/${formatNumber(LIMIT.max)}`
          : caption}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: 138,
    paddingHorizontal: spacing.base,
    paddingVertical: 13,
    borderRadius: CONTROL_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  invalid: { borderColor: colors.error },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
}));
