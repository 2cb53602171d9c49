import { MAX_FOCUS_AREAS, TEXT_LIMITS } from '@daystone/domain/limits';
import { useState } from 'react';
import { useAccountState } from '../../../hooks/useAccount';
import { selectActiveFocusAreas, selectFocusAreas } from '../../../store/selectors';
import { Chip, ChipGroup } from '../../common/Chip';
import { TextField } from '../../common/TextField';
import { FieldCard } from './FieldCard';

/** `onChange` receives `{ focusAreaId, newFocusAreaName }`, of which at most one is set. */
export function FocusAreaField({ focusAreaId, newFocusAreaName, inputRef, onChange }) {
  const [isCreating, setIsCreating] = useState(false);
  const isAtLimit = useAccountState(selectActiveFocusAreas).length >= MAX_FOCUS_AREAS;
  const areas = useAccountState(selectFocusAreas).filter(
    ({ id, archived }) => !archived || id === focusAreaId,
  );
  const caption = isAtLimit
    ? `You have all ${MAX_FOCUS_AREAS}. Archive one in Deep Work to add another.`
    : 'Shared with your deep work';

  function selectArea(id) {
    setIsCreating(false);
    onChange({ focusAreaId: id, newFocusAreaName: '' });
  }

  function setNewName(name) {
    setIsCreating(true);
    onChange({ focusAreaId: null, newFocusAreaName: name });
  }

  return (
    <FieldCard title="Focus area" caption={caption}>
      <ChipGroup>
        <Chip
          label="None"
          accessibilityLabel="No focus area"
          variant="muted"
          isSelected={focusAreaId === null && !isCreating}
          onPress={() => selectArea(null)}
        />
        {areas.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dotColor={color}
            variant="muted"
            isSelected={id === focusAreaId}
            onPress={() => selectArea(id)}
          />
        ))}
        <Chip
          label="New"
          accessibilityLabel="New focus area"
          icon="add"
          variant="muted"
          isSelected={isCreating}
          isDisabled={isAtLimit}
          onPress={() => setNewName(newFocusAreaName)}
        />
      </ChipGroup>
      {isCreating && (
        <TextField
          ref={inputRef}
          label="Focus area name"
          placeholder="Health"
          value={newFocusAreaName}
          limit={TEXT_LIMITS.focusAreaName}
          onChangeText={setNewName}
          returnKeyType="done"
          autoFocus
        />
      )}
    </FieldCard>
  );
}
