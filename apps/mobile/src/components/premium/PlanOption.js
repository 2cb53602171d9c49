import { View } from 'react-native';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PERIOD_NAMES } from './storeDetails';

const MONTHS_PER_YEAR = 12;

function formatMonthlyPrice({ price, currencyCode }) {
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return format.format(price / MONTHS_PER_YEAR);
}

export function PlanOption({ plan, isSelected, isDisabled, onPress }) {
  const styles = useStyles();
  const name = PERIOD_NAMES[plan.period];
  const price = `${plan.displayPrice} a ${plan.period}`;

  return (
    <Touchable
      role="radio"
      label={`${name}, ${price}`}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {isSelected ? (
        <Gradient variant="accent" style={styles.indicator}>
          <Icon name="checkmark" color="onAccent" size={18} />
        </Gradient>
      ) : (
        <View style={[styles.indicator, styles.emptyIndicator]} />
      )}
      <Row justify="space-between" isFlexible isWrapping>
        <Column>
          <Text variant="bodyMedium">{name}</Text>
          {plan.period === 'year' && (
            <Text variant="caption" color="textMuted">
              {formatMonthlyPrice(plan)} a month
            </Text>
          )}
        </Column>
        <Text variant="bodyStrong">{price}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    ...roundCorners(radii.card),
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentStrong },
  indicator: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyIndicator: { borderWidth: 2, borderColor: colors.controlOutline },
}));
