import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { partition, takeWhile, uniqBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { getErrorMessage } from '../api/errorMessages';
import { clearExchanges, fetchExchanges, fetchFutureSelfStatus } from '../api/futureSelf';
import {
  clearUnansweredMessages,
  getReplyStore,
  removeUnansweredMessage,
  selectUnansweredMessages,
  sendMessage,
  stopReply,
} from '../store/futureSelf';
import { limitPages, prependPageItem } from '../utils/pagedData';
import { getTimeZone } from '../utils/timeZone';
import { useAccount, useAccountState } from './useAccount';
import { useLocalValue } from './useLocalValue';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { useToday } from './useToday';

const STATUS_KEY = ['futureSelf', 'status'];
const EXCHANGES_KEY = ['futureSelf', 'exchanges'];
const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Places each message by its time. The exchanges keep their order, whatever the phone's clock says. */
function mergeMessages(exchanges, messages) {
  const items = [...exchanges];
  for (const message of messages) {
    const newerItems = takeWhile(items, ({ createdAt }) => createdAt > message.createdAt);
    items.splice(newerItems.length, 0, message);
  }
  return items;
}

export function useFutureSelfStatus() {
  const { api } = useAccount();
  const today = useToday();
  const query = useQuery({
    queryKey: STATUS_KEY,
    queryFn: () => fetchFutureSelfStatus(api, getTimeZone()),
  });
  const { refetch } = query;

  // The quota resets at midnight. A date in the key would leave nothing cached to show offline.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, today]);
  return query;
}

/** Consent covers the recipients in `status`, and is asked again when they change. */
export function useFutureSelfConsent(status) {
  const account = useAccount();
  const [consent, setConsent] = useLocalValue('futureSelf/consent');
  const { providerName, isSearchEnabled } = status ?? {};

  function withdrawConsent() {
    // A message that is waiting for a sync or a reconnect would still be sent.
    stopReply(account);
    setConsent(null);
  }

  return {
    hasConsented:
      consent !== null &&
      consent.providerName === providerName &&
      consent.isSearchEnabled === isSearchEnabled,
    giveConsent: () => setConsent({ providerName, isSearchEnabled }),
    withdrawConsent,
  };
}

export function useIsReplying() {
  return useStore(getReplyStore(useAccount()), (state) => state.activeExchange !== null);
}

/** Returns a usePagedQuery result whose `items` also hold unanswered messages, newest first. */
export function useConversation() {
  const account = useAccount();
  const queryClient = useQueryClient();
  const activeExchange = useStore(getReplyStore(account), (state) => state.activeExchange);
  const keptMessages = useAccountState(selectUnansweredMessages);
  const history = usePagedQuery({
    queryKey: EXCHANGES_KEY,
    fetchPage: (cursor) => fetchExchanges(account.api, cursor),
    staleTime: 0,
  });

  // A refetch reads every cached page, so the older ones are dropped on leaving.
  useEffect(
    () => () => void queryClient.setQueryData(EXCHANGES_KEY, (data) => limitPages(data, 1)),
    [queryClient],
  );

  // The server finishes a reply whose connection was lost.
  const [answeredMessages, unansweredMessages] = partition(keptMessages, (message) =>
    history.items?.some(({ id }) => id === message.id),
  );
  const answeredId = answeredMessages[0]?.id;
  useEffect(() => {
    if (answeredId) removeUnansweredMessage(account, answeredId);
  }, [account, answeredId]);

  if (!history.items) return history;
  const settledItems = mergeMessages(history.items, unansweredMessages);
  const items = activeExchange ? [activeExchange, ...settledItems] : settledItems;
  return { ...history, items: uniqBy(items, ({ id }) => id) };
}

export function useMessageActions() {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { apiUrl } = useServices();

  async function onExchange(exchange) {
    await queryClient.cancelQueries({ queryKey: EXCHANGES_KEY });
    queryClient.setQueryData(EXCHANGES_KEY, (history = EMPTY_HISTORY) =>
      prependPageItem(history, exchange),
    );
    AccessibilityInfo.announceForAccessibility(exchange.reply);
  }

  async function submitMessage(message) {
    await sendMessage({ account, apiUrl, onExchange }, message);
    queryClient.invalidateQueries({ queryKey: STATUS_KEY });
  }

  return {
    sendQuestion: (question) => submitMessage({ id: randomUUID(), question: question.trim() }),
    retryMessage: submitMessage,
    discardMessage: ({ id }) => removeUnansweredMessage(account, id),
    stopReply: () => stopReply(account),
  };
}

export function useClearConversation() {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { snackbar } = useServices();

  return useMutation({
    mutationFn: () => clearExchanges(account.api),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: EXCHANGES_KEY });
      queryClient.setQueryData(EXCHANGES_KEY, EMPTY_HISTORY);
      await clearUnansweredMessages(account);
    },
    onError: (error) => snackbar.show({ text: getErrorMessage(error) }),
  }).mutate;
}
