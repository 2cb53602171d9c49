import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StatRow } from '../../components/common/StatRow';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { formatSchedule, getHabitIcon } from '../../components/habits/habitDisplay';
import { StreakBadge } from '../../components/habits/StreakBadge';
import { DeletedItemState } from '../../components/identity/DeletedItemState';
import { RoleTrendCard } from '../../components/identity/RoleTrendCard';
import { useAccountState } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useHabitChecks';
import { useRoleSummaries } from '../../hooks/useRoleSummaries';
import { selectIdentity } from '../../store/identity';
import { selectActiveChapter } from '../../store/selectors';
import { formatNumber, formatPercent, selectNoun } from '../../utils/formatNumbers';

function RoleHero({ summary: { role, checkCount, completionRate, xp } }) {
  const chapter = useAccountState(selectActiveChapter);
  const stats = [
    { value: formatNumber(checkCount), label: selectNoun(checkCount, 'tick') },
    { value: formatPercent(completionRate), label: 'habits kept' },
    { value: formatNumber(xp), label: 'XP earned' },
  ];
  return (
    <Card variant="hero">
      <Text variant="overline" color="accent" align="center">
        Your evidence in Chapter {chapter.number}
      </Text>
      <Text role="heading" variant="display" color="onHero" align="center">
        {role.name}
      </Text>
      <StatRow stats={stats} isOnHero />
    </Card>
  );
}

function RoleHabitRow({ habit }) {
  const navigation = useNavigation();
  const streak = useStreak(habit);
  const subtitle = habit.archived ? 'Archived' : formatSchedule(habit.days);
  return (
    <ListRow
      icon={getHabitIcon(habit)}
      title={habit.name}
      subtitle={subtitle}
      label={`${habit.name}, ${subtitle}, ${streak}-day streak`}
      trailing={<StreakBadge streak={streak} />}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}

function RoleDetail({ role }) {
  const navigation = useNavigation();
  const [summary] = useRoleSummaries([role]);
  const openEditor = () => navigation.navigate('RoleEditor', { roleId: role.id });

  return (
    <Screen
      header={
        <ScreenHeader title="Role" action={<TextButton label="Edit" onPress={openEditor} />} />
      }
    >
      <RoleHero summary={summary} />
      {summary.habits.length === 0 ? (
        <EmptyState
          icon="link-outline"
          title="Give this role a habit"
          message="Each time you tick it, it counts here as showing up."
          action={{ label: 'Link a habit', onPress: openEditor }}
        />
      ) : (
        <>
          <RoleTrendCard habits={summary.habits} />
          <SectionHeader title="Habits">
            <TextButton label="Link a habit" isCompact onPress={openEditor} />
          </SectionHeader>
          <ListCard>
            {summary.habits.map((habit) => (
              <RoleHabitRow key={habit.id} habit={habit} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

export function RoleDetailScreen({ route }) {
  const role = useAccountState(selectIdentity).roles.find(({ id }) => id === route.params.roleId);
  return role ? <RoleDetail role={role} /> : <DeletedItemState noun="role" />;
}
