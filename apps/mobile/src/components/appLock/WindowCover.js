import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../styles/theme';

/**
 * Shows `children` above everything, native modal screens and sheets included. iOS cannot present a
 * Modal while another is up, so there the children attach to the window itself.
 */
export function WindowCover({ children }) {
  const { colors } = useTheme();
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <>
      {/* Hides the content during the frames that the modal's window takes to appear. */}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
      <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
        {children}
      </Modal>
    </>
  );
}
