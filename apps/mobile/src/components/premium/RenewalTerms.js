import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../styles/layout';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { STORE_DETAILS } from './storeDetails';

const LEGAL_ROUTES = ['Terms', 'Privacy'];

export function RenewalTerms({ plan }) {
  const storeName = STORE_DETAILS[useServices().billing.store].name;
  return (
    <Text variant="caption" color="textMuted" align="center">
      You pay {plan.displayPrice} now and every {plan.period}, unless you cancel in {storeName} at
      least a day before it renews.
    </Text>
  );
}

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <Row justify="center" isWrapping style={styles.row}>
      <Text variant="caption" color="textMuted">
        Renews until cancelled
      </Text>
      {LEGAL_ROUTES.map((route) => (
        <Touchable
          key={route}
          role="link"
          label={route}
          onPress={() => navigation.navigate(route)}
          style={styles.link}
        >
          <Text variant="caption" color="textMuted" style={styles.linkText}>
            {route}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm, rowGap: 0 },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkText: { textDecorationLine: 'underline' },
});
