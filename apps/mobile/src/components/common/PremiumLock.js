import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState';

/** Stands in for premium content and leads to the upgrade screen. */
export function PremiumLock({ title, message }) {
  const navigation = useNavigation();
  const action = { label: 'See Premium', onPress: () => navigation.navigate('Upgrade') };
  return <EmptyState icon="lock-closed-outline" title={title} message={message} action={action} />;
}
