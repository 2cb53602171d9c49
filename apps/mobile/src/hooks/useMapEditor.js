import { useNavigation } from '@react-navigation/native';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSheet } from './useSheet';

function getSheetProps({ subject, isVisible, close }) {
  return { ...subject, isVisible, onClose: close };
}

/** Returns the props of the map's two sheets, and the `editor` that its menus act through. */
export function useMapEditor(roots) {
  const account = useAccount();
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const menu = useSheet();
  const namePrompt = useSheet();

  return {
    menuProps: { actions: [], ...getSheetProps(menu) },
    namePromptProps: getSheetProps(namePrompt),
    editor: {
      roots,
      navigation,
      snackbar,
      showMenu: menu.open,
      showNamePrompt: namePrompt.open,
      commitChanges: account.commitMutation,
    },
  };
}
