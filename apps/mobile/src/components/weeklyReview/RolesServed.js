import { summarizeRoles } from '@daystone/domain/roles';
import { getWeekRange } from '@daystone/domain/weeklyReview';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useHabitHistory } from '../../hooks/useHabitHistory';
import { selectIdentity } from '../../store/identity';
import { formatCount, formatPercent } from '../../utils/formatNumbers';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

export function RolesServed({ weekStart }) {
  const navigation = useNavigation();
  const { roles } = useAccountState(selectIdentity);
  const summaries = summarizeRoles({ roles, ...useHabitHistory(), ...getWeekRange(weekStart) });
  const linkedSummaries = summaries.filter(({ habits }) => habits.length > 0);

  return (
    <ListCard>
      {linkedSummaries.length === 0 && (
        <ListRow
          icon="compass-outline"
          title="Link a habit to a role"
          subtitle="Then you’ll see who you showed up as."
          onPress={() => navigation.popTo('Tabs', { screen: 'Identity' })}
        />
      )}
      {linkedSummaries.map(({ role, checkCount, completionRate }) => (
        <ListRow
          key={role.id}
          title={role.name}
          subtitle={
            checkCount > 0
              ? `Showed up ${formatCount(checkCount, 'time')}`
              : 'No ticks in this week'
          }
          trailing={<Badge label={formatPercent(completionRate)} isMuted={checkCount === 0} />}
          onPress={() => navigation.navigate('RoleDetail', { roleId: role.id })}
        />
      ))}
    </ListCard>
  );
}
