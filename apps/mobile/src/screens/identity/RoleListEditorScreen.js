import { listRoleHabits } from '@daystone/domain/roles';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ListEditor } from '../../components/identity/ListEditor';
import { useAccountState } from '../../hooks/useAccount';
import { selectActiveHabits } from '../../store/selectors';
import { formatCount } from '../../utils/formatNumbers';

export function RoleListEditorScreen({ navigation }) {
  const habits = useAccountState(selectActiveHabits);

  function getSubtitle(role) {
    const habitCount = listRoleHabits(habits, role.id).length;
    return habitCount === 0 ? 'No habit linked yet' : formatCount(habitCount, 'habit');
  }

  return (
    <ListEditor
      section="roles"
      header={<ScreenHeader title="Roles" isModal />}
      getSubtitle={getSubtitle}
      onEditItem={({ id }) => navigation.navigate('RoleEditor', { roleId: id })}
      finishLabel="Done"
      onFinish={navigation.goBack}
    />
  );
}
