import { HELPLINE_URL } from '@daystone/domain/futureSelf';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useClearConversation, useIsReplying } from '../../hooks/useFutureSelf';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

/** `consent` is a useFutureSelfConsent result. */
export function ChatMenu({ consent }) {
  const { dialogs } = useServices();
  const openWebPage = useOpenWebPage();
  const isOnline = useIsOnline();
  const isReplying = useIsReplying();
  const clearConversation = useClearConversation();
  const [isVisible, setIsVisible] = useState(false);

  async function confirmClear() {
    const isConfirmed = await dialogs.confirm({
      title: 'Clear this conversation?',
      message: 'Every message and reply will be deleted for good. Your journal stays as it is.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) clearConversation();
  }

  const actions = [
    {
      title: 'Talk to a real person',
      subtitle: 'Free, confidential helplines near you',
      icon: 'heart-outline',
      onPress: () => openWebPage(HELPLINE_URL),
    },
    consent.hasConsented && {
      title: 'Stop sharing',
      subtitle: 'Nothing more is sent until you agree again',
      icon: 'lock-closed-outline',
      onPress: consent.withdrawConsent,
    },
    {
      title: 'Clear history',
      icon: 'trash-outline',
      isDestructive: true,
      // A reply in progress is stored when it ends, so it would outlive the cleared history.
      isDisabled: !isOnline || isReplying,
      onPress: confirmClear,
    },
  ];

  return (
    <>
      <IconButton
        label="Conversation options"
        icon="ellipsis-horizontal"
        color="accentText"
        onPress={() => setIsVisible(true)}
        style={styles.button}
      />
      <ActionSheet
        title="Future Self"
        actions={actions}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
});
