import { HELPLINE_URL } from '@daystone/domain/futureSelf';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useClearHistoryAction } from '../../hooks/useClearHistoryAction';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { spacing } from '../../styles/layout';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

/** `consent` is a useFutureSelfConsent result. */
export function ChatMenu({ consent }) {
  const openWebPage = useOpenWebPage();
  const clearHistoryAction = useClearHistoryAction();
  const [isVisible, setIsVisible] = useState(false);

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
    { title: 'Clear history', ...clearHistoryAction },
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
