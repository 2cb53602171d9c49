import { useNavigation } from '@react-navigation/native';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { updateHabit } from '../../store/habits';
import { selectIdentity } from '../../store/identity';
import { selectActiveHabits } from '../../store/selectors';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { formatSchedule, getHabitIcon } from '../habits/habitDisplay';
import { ChoiceRow } from './ChoiceRow';

/** Links habits to `role`. A habit has one role, so linking moves it from any other. */
export function RoleHabitPicker({ role }) {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const habits = useAccountState(selectActiveHabits);
  const { roles } = useAccountState(selectIdentity);

  function toggleLink(habit) {
    const roleId = habit.roleId === role.id ? null : role.id;
    updateHabit(account, { habitId: habit.id, fields: { roleId }, today });
  }

  function getSubtitle(habit) {
    const otherRole = roles.find(({ id }) => id === habit.roleId && id !== role.id);
    return otherRole ? `Counts toward ${otherRole.name}` : formatSchedule(habit.days);
  }

  return (
    <>
      <SectionHeader title="Habits that count toward it" />
      <ListCard>
        {habits.map((habit) => (
          <ChoiceRow
            key={habit.id}
            icon={getHabitIcon(habit)}
            title={habit.name}
            subtitle={getSubtitle(habit)}
            isChecked={habit.roleId === role.id}
            onPress={() => toggleLink(habit)}
          />
        ))}
        <ListRow
          icon="add"
          title="New habit for this role"
          onPress={() => navigation.navigate('HabitEditor', { initialValues: { roleId: role.id } })}
        />
      </ListCard>
    </>
  );
}
