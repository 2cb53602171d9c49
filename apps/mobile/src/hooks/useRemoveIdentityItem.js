import { getItemText } from '@daystone/domain/identityLists';
import { getListFullMessage } from '../components/identity/listContent';
import { removeItem, restoreItem, selectIdentity } from '../store/identity';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns a function that removes an item from the identity list `section` and offers Undo. */
export function useRemoveIdentityItem(section) {
  const account = useAccount();
  const { snackbar } = useServices();

  function undoRemoval(item, index) {
    const isRestored = restoreItem(account, { section, item, index });
    if (!isRestored) snackbar.show({ text: getListFullMessage(section) });
  }

  return async function removeWithUndo(item) {
    const items = selectIdentity(account.store.getState())[section];
    const index = items.findIndex(({ id }) => id === item.id);
    if (!(await removeItem(account, { section, itemId: item.id }))) return;
    snackbar.show({
      text: `Deleted “${getItemText(item)}”.`,
      action: { label: 'Undo', onPress: () => undoRemoval(item, index) },
    });
  };
}
