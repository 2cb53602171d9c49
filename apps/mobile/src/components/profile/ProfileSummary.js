import { calculateLevel } from '@daystone/domain/xp';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { selectUser, selectXpTotal } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { formatNumber } from '../../utils/formatNumbers';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function ProfileSummary() {
  const { displayName, city } = useAccountState(selectUser);
  const xpTotal = useAccountState(selectXpTotal);
  const details = [city, `Level ${calculateLevel(xpTotal)}`, `${formatNumber(xpTotal)} XP`];

  return (
    <Row gap="base" style={styles.summary}>
      <Avatar name={displayName} size={64} />
      <Column isFlexible>
        <Text variant="heading">{displayName}</Text>
        <Text variant="small" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs },
});
