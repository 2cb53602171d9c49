import { countCodePoints, validateText } from '@daystone/domain/text';
import { formatCount } from './formatNumbers';

/** Returns the message to show beside a field, or null when `text` satisfies `limit`. */
export function getTextError(text, limit, requiredMessage = 'Fill this in to continue.') {
  const errorCode = validateText(text, limit);
  if (errorCode === 'REQUIRED') return requiredMessage;
  if (errorCode === 'TOO_LONG')
    return `Too long by ${formatCount(countCodePoints(text) - limit.max, 'character')}.`;
  return null;
}
