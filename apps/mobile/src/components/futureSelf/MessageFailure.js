import { DAILY_MESSAGE_LIMIT } from '@daystone/domain/futureSelf';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { FieldError } from '../common/FieldError';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';

const UNAVAILABLE_MESSAGE = 'Future Self is unavailable, try again';
const MESSAGES_BY_CODE = {
  DAILY_LIMIT_REACHED: `Not sent: you get ${DAILY_MESSAGE_LIMIT} messages a day.`,
  PREMIUM_REQUIRED: 'Future Self needs Premium.',
};

export function MessageFailure({ errorCode, isRetryDisabled, onRetry, onDiscard }) {
  const { dialogs } = useServices();

  async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this message?',
      message: 'It hasn’t been answered, and it won’t be kept.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Column align="flex-end" style={styles.container}>
      {errorCode === 'REPLY_STOPPED' ? (
        <Text variant="small" color="textMuted">
          You stopped this reply
        </Text>
      ) : (
        <FieldError message={MESSAGES_BY_CODE[errorCode] ?? UNAVAILABLE_MESSAGE} />
      )}
      <Row gap="base" justify="flex-end" isWrapping>
        <TextButton label="Remove" color="textMuted" isCompact onPress={confirmDiscard} />
        <TextButton
          label="Retry"
          icon="refresh"
          isCompact
          isDisabled={isRetryDisabled}
          onPress={onRetry}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.base, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
