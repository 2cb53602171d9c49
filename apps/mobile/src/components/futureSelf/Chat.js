import { useConversation, useIsReplying, useMessageActions } from '../../hooks/useFutureSelf';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/formatNumbers';
import { OfflineBanner } from '../common/OfflineBanner';
import { QueryFallback } from '../common/QueryFallback';
import { Screen } from '../common/Screen';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ExchangeList } from './ExchangeList';
import { MessageComposer } from './MessageComposer';
import { StarterQuestions } from './StarterQuestions';

function getCaption(messagesLeft) {
  if (messagesLeft === 0) return 'That’s all for today. Your messages reset at midnight.';
  return `AI, and it can be wrong · ${formatCount(messagesLeft, 'message')} left today`;
}

export function Chat({ header, messagesLeft }) {
  const isOnline = useIsOnline();
  const conversation = useConversation();
  const isReplying = useIsReplying();
  const { sendQuestion, stopReply } = useMessageActions();
  const canSend = isOnline && !isReplying && messagesLeft > 0;

  if (!conversation.items) {
    return (
      <Screen header={header}>
        <QueryFallback query={conversation.query} skeleton={<ConversationSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          {header}
          <OfflineBanner message="Offline. Connect to send a message." />
        </>
      }
      footer={
        <MessageComposer
          caption={getCaption(messagesLeft)}
          canSend={canSend}
          isReplying={isReplying}
          onSend={sendQuestion}
          onStop={stopReply}
        />
      }
    >
      {conversation.items.length > 0 ? (
        <ExchangeList conversation={conversation} canRetry={canSend} />
      ) : (
        <StarterQuestions isDisabled={!canSend} onSelect={sendQuestion} />
      )}
    </Screen>
  );
}
