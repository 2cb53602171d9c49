import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../../hooks/useAccount';
import { selectIdentity } from '../../../store/identity';
import { ListRow } from '../../common/ListRow';

/** The role that `habit` counts toward and the patterns that it builds, or an invitation to link one. */
export function IdentityLink({ habit }) {
  const navigation = useNavigation();
  const { roles, building } = useAccountState(selectIdentity);
  const role = roles.find(({ id }) => id === habit.roleId);
  const patternTexts = building
    .filter(({ habitId }) => habitId === habit.id)
    .map(({ text }) => text);
  const patternCaption = patternTexts.length > 0 ? `Building: ${patternTexts.join('; ')}` : null;

  function chooseRole() {
    if (roles.length === 0) navigation.popTo('Tabs', { screen: 'Identity' });
    else navigation.navigate('HabitEditor', { habitId: habit.id });
  }

  if (!role) {
    return (
      <ListRow
        icon="compass-outline"
        title="Count it toward a role"
        subtitle={patternCaption ?? 'Make each tick evidence'}
        onPress={chooseRole}
      />
    );
  }
  return (
    <ListRow
      icon="compass-outline"
      title={`Counts toward ${role.name}`}
      subtitle={patternCaption}
      onPress={() => navigation.navigate('RoleDetail', { roleId: role.id })}
    />
  );
}
