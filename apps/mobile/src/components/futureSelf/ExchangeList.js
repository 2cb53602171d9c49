import { getLocalDate } from '@daystone/domain/dates';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useMessageActions } from '../../hooks/useFutureSelf';
import { useSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/layout';
import { formatRelativeDate } from '../../utils/formatDates';
import { TextButton } from '../common/TextButton';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ExchangeItem } from './ExchangeItem';
import { ReportReplySheet } from './ReportReplySheet';

/** Labels the first exchange of each day. */
function getDateLabel(exchange, previousExchange, today) {
  const date = getLocalDate(exchange.createdAt);
  const isSameDay = previousExchange && getLocalDate(previousExchange.createdAt) === date;
  return isSameDay ? null : formatRelativeDate(date, today);
}

function EarlierPageStatus({ query, onRetry }) {
  if (query.isFetchingNextPage)
    return <ConversationSkeleton exchangeCount={1} style={styles.skeleton} />;
  if (!query.isFetchNextPageError) return null;
  return <TextButton label="Couldn’t load earlier messages. Retry" isCompact onPress={onRetry} />;
}

/**
 * An inverted list stays at the newest text as a reply grows and as the keyboard opens. FlashList 2.0
 * cannot be inverted, so this is a FlatList.
 */
export function ExchangeList({ conversation: { query, items, loadNextPage }, canRetry }) {
  const today = useToday();
  const { retryMessage, discardMessage } = useMessageActions();
  const listRef = useRef(null);
  const reportSheet = useSheet();
  const newestId = items[0].id;

  useEffect(() => listRef.current.scrollToOffset({ offset: 0, animated: false }), [newestId]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        aria-label="Conversation"
        data={items}
        renderItem={({ item, index }) => (
          <ExchangeItem
            exchange={item}
            dateLabel={getDateLabel(item, items[index + 1], today)}
            canRetry={canRetry}
            onRetry={retryMessage}
            onDiscard={discardMessage}
            onReport={reportSheet.open}
          />
        )}
        onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
        ListFooterComponent={<EarlierPageStatus query={query} onRetry={loadNextPage} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      <ReportReplySheet
        exchangeId={reportSheet.subject}
        isVisible={reportSheet.isVisible}
        onClose={reportSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  skeleton: { padding: spacing.base },
});
