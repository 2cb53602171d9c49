import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Unlike React Native's own mock, this calls `onDismiss` on iOS, as the native modal does. */
export default function ModalMock({ visible = true, onDismiss, children }) {
  const wasVisibleRef = useRef(visible);
  const handleDismiss = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) handleDismiss();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible ? <View>{children}</View> : null;
}
