import { useClearConversation, useIsReplying } from './useFutureSelf';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Returns ListRow props that delete the Future Self conversation after a confirmation. */
export function useClearHistoryAction() {
  const { dialogs, snackbar } = useServices();
  const isOnline = useIsOnline();
  const isReplying = useIsReplying();
  const clearConversation = useClearConversation();

  async function confirmClear() {
    const isConfirmed = await dialogs.confirm({
      title: 'Clear this conversation?',
      message: 'Every message and reply will be deleted for good. Your journal stays as it is.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    const onSuccess = () => snackbar.show({ text: 'Conversation cleared.' });
    if (isConfirmed) clearConversation(undefined, { onSuccess });
  }

  return {
    icon: 'trash-outline',
    isDestructive: true,
    // A reply in progress is stored when it ends, so it would outlive the cleared history.
    isDisabled: !isOnline || isReplying,
    onPress: confirmClear,
  };
}
