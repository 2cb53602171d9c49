import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/layout';
import { Logo } from '../common/Logo';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { PremiumBenefits } from './PremiumBenefits';

// On a shorter window the logo and the large title would push the prices out of view.
const MIN_FULL_SIZE_HEIGHT = 740;

export function PremiumOverview({ title }) {
  const isFullSize = useWindowDimensions().height >= MIN_FULL_SIZE_HEIGHT;
  return (
    <Column gap={isFullSize ? 'lg' : 'base'} style={isFullSize ? styles.fullSize : styles.compact}>
      <Column gap="xs" align="center">
        {isFullSize && <Logo size={76} />}
        <Text variant="overline" color="accentText">
          Daystone Premium
        </Text>
        <Text role="heading" variant={isFullSize ? 'display' : 'heading'} align="center">
          {title}
        </Text>
      </Column>
      <PremiumBenefits gap={isFullSize ? 'md' : 'sm'} style={styles.benefits} />
    </Column>
  );
}

const styles = StyleSheet.create({
  fullSize: { paddingBottom: spacing.md },
  compact: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
  benefits: { paddingHorizontal: spacing.sm },
});
