import { useState } from 'react';
import { getTextError } from '../utils/textErrors';

/** `errorMessage` stays null until the first `validateText()`, which returns whether `text` is valid. */
export function useTextValidation(text, limit, requiredMessage) {
  const [isValidated, setIsValidated] = useState(false);
  const errorMessage = getTextError(text, limit, requiredMessage);

  function validateText() {
    setIsValidated(true);
    return errorMessage === null;
  }

  return { errorMessage: isValidated ? errorMessage : null, validateText };
}
