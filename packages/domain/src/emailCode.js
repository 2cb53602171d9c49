import { SIGN_IN_CODE_LENGTH } from './limits.js';

const COMPLETE_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

/**
 * Returns the digits of a typed or pasted code. A complete code is picked out of surrounding text,
 * and wins over digits that were typed before it was pasted.
 */
export function parseEmailCode(text) {
  return text.match(COMPLETE_CODE)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
