import { useServices } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { STORE_DETAILS } from '../premium/storeDetails';

/** Shown to every user, because a purchase can be billed before the server has verified it. */
export function StoreBillingRow() {
  const { billing, links, snackbar } = useServices();
  const subscription = useSubscription();
  const { name, manageUrl } = STORE_DETAILS[subscription?.store ?? billing.store];
  const showDirections = () => snackbar.show({ text: `Cancel under Subscriptions in ${name}.` });

  return (
    <ListRow
      role="link"
      icon="card-outline"
      title={subscription?.isAutoRenewing ? 'Cancel your subscription' : 'Paying for Premium?'}
      subtitle={`Billing continues until you cancel it in ${name}.`}
      isDestructive={subscription?.isAutoRenewing}
      trailing={<Icon name="open-outline" color="textMuted" size={18} />}
      onPress={() => links.openExternalUrl(manageUrl).catch(showDirections)}
    />
  );
}
