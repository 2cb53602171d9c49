import { getErrorMessage } from '../../api/errorMessages';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { SessionEndNotice } from '../../components/auth/SessionEndNotice';
import { Button } from '../../components/common/Button';
import { DarkTheme } from '../../components/common/DarkTheme';
import { FieldError } from '../../components/common/FieldError';
import { useAppleSignIn } from '../../hooks/useAppleSignIn';

const APPLE_FAILURE_MESSAGE = 'Apple couldn’t sign you in. Try again, or continue with e-mail.';

const MESSAGES_BY_CODE = {
  APPLE_ACCOUNT_MISMATCH: 'That address is linked to another Apple Account. Continue with e-mail.',
  APPLE_TOKEN_INVALID: APPLE_FAILURE_MESSAGE,
  APPLE_UNAVAILABLE: 'Apple sign-in isn’t available just now. Continue with e-mail.',
  ERR_REQUEST_FAILED: APPLE_FAILURE_MESSAGE,
  ERR_REQUEST_UNKNOWN: APPLE_FAILURE_MESSAGE,
};

export function WelcomeScreen({ navigation }) {
  const { isAvailable, submit, isSubmitting, error } = useAppleSignIn();

  return (
    <DarkTheme>
      <BrandScreen
        title="Daystone"
        message={'Build the man you mean to be,\nninety days at a time.'}
        isContentHidden={isAvailable === null}
      >
        <SessionEndNotice />
        <FieldError message={error && getErrorMessage(error, MESSAGES_BY_CODE)} />
        {isAvailable && (
          <Button
            label="Continue with Apple"
            icon="logo-apple"
            variant="white"
            isLoading={isSubmitting}
            onPress={submit}
          />
        )}
        <Button
          label="Continue with e-mail"
          icon="mail-outline"
          isDisabled={isSubmitting}
          onPress={() => navigation.navigate('SignInEmail')}
        />
        <LegalLinks />
      </BrandScreen>
    </DarkTheme>
  );
}
