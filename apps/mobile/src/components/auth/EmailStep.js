import { isEmailAddress, normalizeEmail } from '@daystone/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextField } from '../common/TextField';
import { getEmailCodeErrorMessage, ignoreRecentlySentError } from './emailCodeErrors';
import { StepHeading } from './StepHeading';

function getAddressError(email, currentEmail) {
  if (!isEmailAddress(email)) return 'Enter an address like name@example.com.';
  if (email === currentEmail) return 'That’s already your address.';
  return null;
}

/** Asks for an address, awaits `sendCode(email)` and then calls `onSent(email)`. */
export function EmailStep({ overline, title, explanation, currentEmail, sendCode, onSent }) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [submittedEmail, setSubmittedEmail] = useState(null);
  const email = normalizeEmail(text);
  const addressError = getAddressError(email, currentEmail);

  const { submit, isSubmitting, error } = useSubmit(async () => {
    setSubmittedEmail(email);
    if (addressError) return;
    await sendCode(email).catch(ignoreRecentlySentError);
    if (navigation.isFocused()) onSent(email);
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label="Send code" isLoading={isSubmitting} onPress={submit} />}
    >
      <StepHeading overline={overline} title={title}>
        {explanation}
      </StepHeading>
      <TextField
        label="E-mail address"
        icon="mail-outline"
        placeholder="name@example.com"
        hint="Other members never see it."
        value={text}
        error={email === submittedEmail && (addressError ?? getEmailCodeErrorMessage(error))}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
      />
    </Screen>
  );
}
