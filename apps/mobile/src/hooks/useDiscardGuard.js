import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from './useServices';

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function that lifts the guard;
 * call it after saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isLiftedRef = useRef(false);

  function confirmDiscard() {
    return dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you’ve entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLiftedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function liftGuard() {
    isLiftedRef.current = true;
  };
}
