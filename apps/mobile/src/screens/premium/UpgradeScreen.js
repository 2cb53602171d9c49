import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { DarkTheme } from '../../components/common/DarkTheme';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { CheckoutNotice } from '../../components/premium/CheckoutNotice';
import { MembershipCard } from '../../components/premium/MembershipCard';
import { PlanPicker } from '../../components/premium/PlanPicker';
import { PremiumOverview } from '../../components/premium/PremiumOverview';
import { LegalLinks, RenewalTerms } from '../../components/premium/RenewalTerms';
import { useFreeYearProgress } from '../../hooks/useFreeYearProgress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useCheckout, usePlansQuery } from '../../hooks/useSubscription';

function Offer() {
  const isOnline = useIsOnline();
  const plansQuery = usePlansQuery();
  const checkout = useCheckout();
  const freeYear = useFreeYearProgress();
  const [selectedProductId, setSelectedProductId] = useState(null);
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ productId }) => productId === selectedProductId) ?? plans[0];

  const restoreButton = (
    <TextButton
      label={checkout.status === 'restoring' ? 'Restoring…' : 'Restore'}
      isDisabled={checkout.isBusy || !isOnline}
      onPress={checkout.startRestore}
    />
  );
  const footer = (
    <>
      <OfflineBanner message="Offline. Connect to subscribe or restore." />
      <CheckoutNotice checkout={checkout} />
      <Button
        label="Subscribe"
        isLoading={checkout.status === 'purchasing'}
        isDisabled={!plan || !isOnline || checkout.status === 'restoring'}
        onPress={() => checkout.startPurchase(plan?.productId)}
      />
      <LegalLinks />
    </>
  );

  return (
    <Screen header={<ScreenHeader isModal action={restoreButton} />} footer={footer}>
      <PremiumOverview title={'Talk to the man\nyou’re becoming'} />
      <PlanPicker
        query={plansQuery}
        selectedProductId={plan?.productId}
        isDisabled={checkout.isBusy}
        onSelect={setSelectedProductId}
      />
      {!freeYear.isGranted && (
        <Text variant="small" align="center">
          Or earn a year free: {freeYear.label} done.
        </Text>
      )}
      {plan && <RenewalTerms plan={plan} />}
    </Screen>
  );
}

function Confirmation() {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader isModal />}
      footer={<Button label="Continue" onPress={navigation.goBack} />}
      contentStyle={styles.confirmation}
    >
      <PremiumOverview title="It’s all yours" />
      <MembershipCard />
    </Screen>
  );
}

export function UpgradeScreen() {
  return <DarkTheme>{useIsPremium() ? <Confirmation /> : <Offer />}</DarkTheme>;
}

const styles = StyleSheet.create({
  confirmation: { justifyContent: 'center' },
});
