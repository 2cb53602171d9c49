import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@daystone/domain/limits';
import { useState } from 'react';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { CodeField } from './CodeField';
import { getEmailCodeErrorMessage } from './emailCodeErrors';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

/** Asks for the code sent to `email` and calls `verifyCode({ email, code })` on its last digit. */
export function CodeStep({ overline, submitLabel, email, sendCode, verifyCode }) {
  const [code, setCode] = useState('');

  /** A refused code is cleared for retyping. After any other failure it stays, ready for a retry. */
  function clearRefusedCode(error) {
    if (error.status === 400) setCode('');
    throw error;
  }

  const { submit, isSubmitting, error } = useSubmit((completeCode) =>
    verifyCode({ email, code: completeCode }).catch(clearRefusedCode),
  );

  function changeCode(nextCode) {
    if (isSubmitting) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submit(nextCode);
  }

  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const isRetyping = code !== '' && !isComplete;
  const errorMessage = isRetyping ? null : getEmailCodeErrorMessage(error);
  const submitButton = (
    <Button
      label={submitLabel}
      isLoading={isSubmitting}
      isDisabled={!isComplete}
      onPress={() => submit(code)}
    />
  );

  return (
    <Screen header={<ScreenHeader />} footer={submitButton}>
      <StepHeading overline={overline} title="Check your inbox">
        Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MINUTES} minutes, and may land in your junk folder.
      </StepHeading>
      <CodeField code={code} isInvalid={Boolean(errorMessage)} onChange={changeCode} />
      <FieldError message={errorMessage} />
      <ResendCodeButton email={email} sendCode={sendCode} />
    </Screen>
  );
}
