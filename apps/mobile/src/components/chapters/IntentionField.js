import { TEXT_LIMITS } from '@daystone/domain/limits';
import { StyleSheet } from 'react-native';
import { TextField } from '../common/TextField';

export const INTENTION_REQUIRED_MESSAGE = 'Write a few words to live this chapter by.';

/** Takes TextField's props, such as `value`, `error` and `onChangeText`. */
export function IntentionField(fieldProps) {
  return (
    <TextField
      label="Intention"
      isLabelHidden
      isProse
      isCounterAlwaysVisible
      placeholder="In my own words…"
      limit={TEXT_LIMITS.intention}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 108, fontSize: 22, lineHeight: 30 },
});
