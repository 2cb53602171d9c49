import { TEXT_LIMITS } from '@daystone/domain/limits';
import { validateText } from '@daystone/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave';
import { useLocalValue } from '../../hooks/useLocalValue';
import { radii, spacing } from '../../styles/layout';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

const LIMIT = TEXT_LIMITS.futureSelfMessage;
const DRAFT_SAVE_INTERVAL_MS = 3000;
const CONTROL_SIZE = 50;

function RoundButton({ label, icon, isDisabled = false, onPress }) {
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={() => onPress()}>
      <Gradient variant="accent" style={[styles.button, isDisabled && styles.disabled]}>
        <Icon name={icon} color="onAccent" size={22} />
      </Gradient>
    </Touchable>
  );
}

export function MessageComposer({ caption, canSend, isReplying, onSend, onStop }) {
  const [savedDraft, saveDraft] = useLocalValue('futureSelf/draft', '');
  const { scheduleSave, flush } = useAutosave(saveDraft, DRAFT_SAVE_INTERVAL_MS);
  const [text, setText] = useState(savedDraft);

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
      <Row align="flex-end">
        <TextField
          label="Message"
          isLabelHidden
          placeholder="Ask your future self"
          multiline
          value={text}
          limit={LIMIT}
          onChangeText={changeText}
          style={styles.field}
          boxStyle={styles.box}
          inputStyle={styles.input}
        />
        {isReplying ? (
          <RoundButton label="Stop" icon="stop" onPress={onStop} />
        ) : (
          <RoundButton
            label="Send"
            icon="arrow-up"
            isDisabled={!canSend || validateText(text, LIMIT) !== null}
            onPress={sendText}
          />
        )}
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  box: { borderRadius: CONTROL_SIZE / 2, paddingHorizontal: spacing.base },
  input: { minHeight: CONTROL_SIZE - 2, maxHeight: 114, paddingVertical: 13 },
  button: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
