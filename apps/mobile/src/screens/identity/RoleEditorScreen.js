import { DeletedItemState } from '../../components/identity/DeletedItemState';
import { ItemEditor } from '../../components/identity/ItemEditor';
import { RoleHabitPicker } from '../../components/identity/RoleHabitPicker';
import { useAccountState } from '../../hooks/useAccount';
import { selectIdentity } from '../../store/identity';

export function RoleEditorScreen({ navigation, route }) {
  const role = useAccountState(selectIdentity).roles.find(({ id }) => id === route.params.roleId);
  if (!role) return <DeletedItemState noun="role" />;

  function closeRoleScreens() {
    const isAboveDetail = navigation.getState().routes.at(-2).name === 'RoleDetail';
    navigation.pop(isAboveDetail ? 2 : 1);
  }

  return (
    <ItemEditor
      section="roles"
      item={role}
      title="Edit role"
      fieldProps={{ label: 'Name' }}
      onDone={navigation.goBack}
      onDelete={closeRoleScreens}
    >
      <RoleHabitPicker role={role} />
    </ItemEditor>
  );
}
