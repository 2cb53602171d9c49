import {
  MAX_SESSION_MINUTES,
  MIN_SESSION_MINUTES,
  validateSessionMinutes,
} from '@daystone/domain/deepWork';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

export const MINUTES_ERROR = `Enter whole minutes, from ${MIN_SESSION_MINUTES} to ${MAX_SESSION_MINUTES}.`;

/** Returns the minutes that `text` holds, or null unless they are a valid session length. */
export function parseMinutes(text) {
  const minutes = Number(text);
  return Number.isInteger(minutes) && !validateSessionMinutes(minutes) ? minutes : null;
}

export function MinutesField(fieldProps) {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      trailing={<Text color="textMuted">minutes</Text>}
      {...fieldProps}
    />
  );
}
