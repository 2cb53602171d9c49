import { FREE_YEAR_CHAPTER_COUNT } from '@daystone/domain/premium';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useFreeYearProgress } from '../../hooks/useFreeYearProgress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useCheckout, useSubscription } from '../../hooks/useSubscription';
import { useToday } from '../../hooks/useToday';
import { selectPremiumSource } from '../../store/purchases';
import { selectUser } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { ColorSchemeContext } from '../../styles/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { StepProgress } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { CheckoutNotice } from './CheckoutNotice';
import { describeFreeYear, describePremiumPlan } from './membershipText';
import { STORE_DETAILS } from './storeDetails';

function PlanSummary({ title, detail }) {
  return (
    <Column gap="xs" style={styles.summary}>
      <Text variant="overline" color="accent">
        Premium
      </Text>
      <Text variant="heading" color="onHero">
        {title}
      </Text>
      <Text variant="small" color="onHeroMuted">
        {detail}
      </Text>
    </Column>
  );
}

function ManageButton({ store }) {
  const { links, snackbar } = useServices();
  const { name, manageUrl } = STORE_DETAILS[store];

  function openStore() {
    links
      .openExternalUrl(manageUrl)
      .catch(() => snackbar.show({ text: `Open Subscriptions in ${name} to manage your plan.` }));
  }

  return <Button label={`Manage in ${name}`} variant="onHero" isCompact onPress={openStore} />;
}

export function MembershipCard() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const today = useToday();
  const user = useAccountState(selectUser);
  const source = useAccountState(selectPremiumSource);
  const subscription = useSubscription();
  const checkout = useCheckout();
  const { chapterCount, label } = useFreeYearProgress();

  return (
    <Card variant="hero">
      {source && <PlanSummary {...describePremiumPlan({ user, source, subscription })} />}
      <Row justify="space-between" isWrapping>
        <Text variant="overline" color={source ? 'onHeroMuted' : 'accent'}>
          {source ? 'Free year' : 'Free plan'}
        </Text>
        <Text variant="smallStrong" color="onHero">
          {label}
        </Text>
      </Row>
      <StepProgress
        label={`${label} toward a free year`}
        filledCount={chapterCount}
        stepCount={FREE_YEAR_CHAPTER_COUNT}
        isOnHero
      />
      <Text variant="small" color="onHeroMuted">
        {describeFreeYear({ user, source, chapterCount, today })}
      </Text>
      {source === 'subscription' ? (
        <ManageButton store={subscription?.store ?? billing.store} />
      ) : (
        <Row isWrapping>
          {!source && (
            <Button
              label="Go Premium"
              isCompact
              onPress={() => navigation.navigate('Upgrade')}
              style={styles.action}
            />
          )}
          <Button
            label="Restore"
            variant="onHero"
            isCompact
            isLoading={checkout.isBusy}
            isDisabled={!isOnline}
            onPress={checkout.startRestore}
            style={styles.action}
          />
        </Row>
      )}
      {/* The hero is dark in both themes. */}
      <ColorSchemeContext value="dark">
        <CheckoutNotice checkout={checkout} />
      </ColorSchemeContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
