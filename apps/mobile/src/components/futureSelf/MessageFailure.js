import { DAILY_MESSAGE_LIMIT } from '@daystone/domain/futureSelf';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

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
    <Card style={styles.bubble}>
      {errorCode === 'REPLY_STOPPED' ? (
        <Text variant="small" color="textMuted">
          You stopped this reply
        </Text>
      ) : (
        <FieldError message={MESSAGES_BY_CODE[errorCode] ?? UNAVAILABLE_MESSAGE} />
      )}
      <Row isWrapping>
        <Button
          label="Retry"
          icon="refresh"
          isCompact
          isDisabled={isRetryDisabled}
          onPress={onRetry}
          style={styles.action}
        />
        <Button
          label="Remove"
          variant="muted"
          isCompact
          onPress={confirmDiscard}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.md,
    marginLeft: spacing.base,
    marginRight: sizes.touchTarget,
    borderBottomLeftRadius: 6,
  },
  action: { flexGrow: 1, minWidth: '48%' },
});
