import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useRoleSummaries } from '../../hooks/useRoleSummaries';
import { selectIdentity } from '../../store/identity';
import { sizes, spacing } from '../../styles/layout';
import { formatNumber, formatPercent } from '../../utils/formatNumbers';
import { ListCard } from '../common/ListCard';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { EmptyListCard } from './EmptyListCard';

function formatCheckCount(checkCount) {
  if (checkCount === 0) return 'No ticks yet this chapter';
  if (checkCount === 1) return 'Showed up once this chapter';
  return `Showed up ${formatNumber(checkCount)} times this chapter`;
}

function RoleTitle({ role, children }) {
  return (
    <Row justify="space-between" isWrapping style={styles.title}>
      <Text variant="bodyStrong" style={styles.name}>
        {role.name}
      </Text>
      {children}
    </Row>
  );
}

function RoleRow({ summary: { role, habits, checkCount, completionRate } }) {
  const navigation = useNavigation();

  if (habits.length === 0) {
    return (
      <Touchable
        label={`${role.name}, link a habit`}
        onPress={() => navigation.navigate('RoleEditor', { roleId: role.id })}
        style={styles.row}
      >
        <RoleTitle role={role}>
          <Text variant="smallStrong" color="accentText">
            Link a habit
          </Text>
        </RoleTitle>
      </Touchable>
    );
  }

  const checkText = formatCheckCount(checkCount);
  const rateText = completionRate !== null && `${formatPercent(completionRate)} kept`;
  return (
    <Touchable
      label={[role.name, checkText, rateText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RoleDetail', { roleId: role.id })}
      style={styles.row}
    >
      <RoleTitle role={role}>
        <Text variant="caption" color="textMuted">
          {checkText}
        </Text>
      </RoleTitle>
      <Row aria-hidden>
        <Column isFlexible>
          <ProgressBar label={role.name} fraction={completionRate ?? 0} />
        </Column>
        <Text variant="captionStrong" align="right" isTabular style={styles.rate}>
          {formatPercent(completionRate)}
        </Text>
      </Row>
    </Touchable>
  );
}

export function RoleList({ onEdit }) {
  const { roles } = useAccountState(selectIdentity);
  const summaries = useRoleSummaries(roles);
  if (roles.length === 0) return <EmptyListCard section="roles" onAdd={onEdit} />;

  return (
    <ListCard>
      {summaries.map((summary) => (
        <RoleRow key={summary.role.id} summary={summary} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { rowGap: 0 },
  name: { flexShrink: 1 },
  rate: { minWidth: 36 },
});
