import { useAccountState } from '../../../hooks/useAccount';
import { selectIdentity } from '../../../store/identity';
import { Chip, ChipGroup } from '../../common/Chip';
import { FieldCard } from './FieldCard';

export function RoleField({ roleId, onChange }) {
  const { roles } = useAccountState(selectIdentity);

  if (roles.length === 0) {
    return (
      <FieldCard
        title="Counts toward"
        caption="Name your roles in Identity, and this habit can be evidence for one of them."
      />
    );
  }
  return (
    <FieldCard title="Counts toward" caption="The role that each tick is evidence for">
      <ChipGroup>
        <Chip
          label="None"
          accessibilityLabel="No role"
          variant="muted"
          isSelected={!roles.some(({ id }) => id === roleId)}
          onPress={() => onChange(null)}
        />
        {roles.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            variant="muted"
            isSelected={id === roleId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
    </FieldCard>
  );
}
