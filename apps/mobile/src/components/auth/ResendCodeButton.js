import { SIGN_IN_CODE_RESEND_SECONDS } from '@daystone/domain/limits';
import { StyleSheet } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { useSubmit } from '../../hooks/useSubmit';
import { sizes } from '../../styles/layout';
import { formatCount } from '../../utils/formatNumbers';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { getEmailCodeErrorMessage, ignoreRecentlySentError } from './emailCodeErrors';

export function ResendCodeButton({ email, sendCode }) {
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_CODE_RESEND_SECONDS);
  const { submit, isSubmitting, error } = useSubmit(async () => {
    await sendCode(email).catch(ignoreRecentlySentError);
    restartCountdown();
  });

  if (remainingSeconds > 0) {
    return (
      <Row gap="xs" style={styles.countdown}>
        <Icon name="time-outline" color="textMuted" size={18} />
        <Text variant="small" color="textMuted" isTabular style={styles.countdownText}>
          Code sent. You can resend in {formatCount(remainingSeconds, 'second')}.
        </Text>
      </Row>
    );
  }
  return (
    <Column align="flex-start">
      <TextButton
        label="Send a new code"
        icon="refresh"
        isCompact
        isDisabled={isSubmitting}
        onPress={submit}
      />
      <FieldError message={getEmailCodeErrorMessage(error)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget },
  countdownText: { flexShrink: 1 },
});
