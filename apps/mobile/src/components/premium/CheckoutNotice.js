import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const MESSAGES_BY_CODE = {
  PURCHASE_FAILED: 'The purchase didn’t go through. Check your payment method and try again.',
  RESTORE_FAILED: 'Couldn’t check your purchases with the store. Please try again.',
  UNVERIFIED:
    'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore, or we’ll try again next time you open Daystone.',
  RECEIPT_INVALID: 'The store doesn’t recognise this purchase. Wait a moment, then tap Restore.',
  SUBSCRIPTION_INACTIVE: 'That subscription has ended. Subscribe again to get Premium back.',
  SUBSCRIPTION_NOT_OWNED:
    'This subscription belongs to another Daystone account. Sign in to that one to use it.',
};

const NOTICES_BY_STATUS = {
  pending: {
    icon: 'time-outline',
    text: 'Your payment is waiting for approval. Premium opens as soon as it goes through.',
  },
  restored: { icon: 'checkmark-circle-outline', text: 'Your subscription is restored.' },
  nothingToRestore: {
    icon: 'information-circle-outline',
    text: 'This store account has no subscription to restore.',
  },
};

/** Tells how the last operation of `checkout`, a useCheckout result, ended. */
export function CheckoutNotice({ checkout: { status, error } }) {
  if (error) return <FieldError message={getErrorMessage(error, MESSAGES_BY_CODE)} />;

  const notice = NOTICES_BY_STATUS[status];
  if (!notice) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite" accessible>
      <Icon name={notice.icon} color="accentText" size={18} />
      <Text variant="small" style={styles.text}>
        {notice.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
