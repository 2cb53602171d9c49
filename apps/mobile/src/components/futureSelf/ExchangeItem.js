import { StyleSheet } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { Gradient } from '../common/Gradient';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { MessageFailure } from './MessageFailure';
import { ReplyBubble } from './ReplyBubble';

/** A question with its reply or, when `exchange` has none, the reason and a retry. */
export function ExchangeItem({ exchange, dateLabel, canRetry, onRetry, onDiscard, onReport }) {
  return (
    <Column gap="md" style={styles.container}>
      {dateLabel && (
        <Text variant="caption" color="textMuted" align="center" style={styles.date}>
          {dateLabel}
        </Text>
      )}
      <Gradient variant="accent" style={styles.question}>
        <Text color="onAccent" selectable aria-label={`You asked: ${exchange.question}`}>
          {exchange.question}
        </Text>
      </Gradient>
      {exchange.reply === undefined ? (
        <MessageFailure
          errorCode={exchange.errorCode}
          isRetryDisabled={!canRetry}
          onRetry={() => onRetry(exchange)}
          onDiscard={() => onDiscard(exchange)}
        />
      ) : (
        <ReplyBubble exchange={exchange} onReport={() => onReport(exchange.id)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  date: { paddingTop: spacing.xs },
  question: {
    ...roundCorners(radii.card),
    borderBottomRightRadius: 6,
    alignSelf: 'flex-end',
    maxWidth: '80%',
    marginRight: spacing.base,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
});
