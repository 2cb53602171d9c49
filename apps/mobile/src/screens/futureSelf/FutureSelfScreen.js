import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Chat } from '../../components/futureSelf/Chat';
import { ChatMenu } from '../../components/futureSelf/ChatMenu';
import { ConsentRequest } from '../../components/futureSelf/ConsentRequest';
import { ConversationSkeleton } from '../../components/futureSelf/ConversationSkeleton';
import { useFutureSelfConsent, useFutureSelfStatus } from '../../hooks/useFutureSelf';
import { useIsPremium } from '../../hooks/useIsPremium';
import { UpgradeScreen } from '../premium/UpgradeScreen';

const MESSAGES_BY_CODE = {
  FUTURE_SELF_NOT_CONFIGURED:
    'Future Self isn’t switched on at the moment. Please try again later.',
};

function PremiumContent() {
  const statusQuery = useFutureSelfStatus();
  const status = statusQuery.data;
  const consent = useFutureSelfConsent(status);
  const header = <ScreenHeader title="Future Self" action={<ChatMenu consent={consent} />} />;

  if (!status) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={statusQuery}
          skeleton={<ConversationSkeleton />}
          messagesByCode={MESSAGES_BY_CODE}
        />
      </Screen>
    );
  }
  if (!consent.hasConsented) {
    return <ConsentRequest header={header} status={status} onAgree={consent.giveConsent} />;
  }
  return <Chat header={header} messagesLeft={status.messagesLeft} />;
}

export function FutureSelfScreen() {
  return useIsPremium() ? <PremiumContent /> : <UpgradeScreen />;
}
