// The client sends JSON text frames:
// - { type: 'auth', token }, first, unless the upgrade request had a bearer header
// - { type: 'message', text, id?, timeZone? }; repeating an `id` never causes a second reply
// - { type: 'stop' }
// The server answers a message with any number of { type: 'delta', text } and at most one
// { type: 'searching' }, and then with { type: 'done', sources } or { type: 'error', code }.

import { randomUUID } from 'node:crypto';
import { TEXT_LIMITS } from '@daystone/domain/limits';
import { sanitizeText, validateText } from '@daystone/domain/text';
import { attempt } from 'es-toolkit';
import { BadRequestError } from '../../errors.js';
import { clientFrameSchema } from '../../schemas/futureSelf.js';
import { compileJsonValidator } from '../../schemas/validators.js';

const isClientFrame = compileJsonValidator(clientFrameSchema);

function normalizeMessage({ type, id = randomUUID(), timeZone, ...frame }) {
  const text = sanitizeText(frame.text).trim();
  const limit = TEXT_LIMITS.futureSelfMessage;
  const violation = validateText(text, limit);
  if (violation) {
    const code = violation === 'TOO_LONG' ? 'MESSAGE_TOO_LONG' : 'MESSAGE_EMPTY';
    throw new BadRequestError(code, `text must have ${limit.min} to ${limit.max} characters`);
  }
  return { type, id: id.toLowerCase(), timeZone, text };
}

export function parseFrame(data) {
  const [, frame] = attempt(() => JSON.parse(data.toString()));
  if (!isClientFrame(frame)) {
    throw new BadRequestError('INVALID_FRAME', 'Frame is not an auth, message or stop object');
  }
  return frame.type === 'message' ? normalizeMessage(frame) : frame;
}
