import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/layout';
import { DescriptionRow } from '../common/DescriptionRow';
import { Logo } from '../common/Logo';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const BENEFITS = [
  {
    icon: 'sparkles-outline',
    title: 'Future Self',
    text: 'Knows your habits, journal and goals',
  },
  { icon: 'library-outline', title: 'The full library', text: 'Every book and resource' },
  { icon: 'analytics-outline', title: 'Deeper analytics', text: 'Whole chapters, side by side' },
];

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
      <Column gap={isFullSize ? 'md' : 'sm'} style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <DescriptionRow key={benefit.title} {...benefit} isCompact />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fullSize: { paddingBottom: spacing.md },
  compact: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
  benefits: { paddingHorizontal: spacing.sm },
});
