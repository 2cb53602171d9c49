import { MAX_FOCUS_AREAS, TEXT_LIMITS } from '@daystone/domain/limits';
import { foldText, normalizeLine } from '@daystone/domain/text';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { ColorPicker } from '../../components/deepWork/ColorPicker';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import {
  buildFocusArea,
  deleteFocusArea,
  saveFocusArea,
  selectIsFocusAreaDeletable,
} from '../../store/focusAreas';
import { selectActiveFocusAreas, selectFocusAreas } from '../../store/selectors';
import { getTextError } from '../../utils/textErrors';

function loadFocusArea(state, id) {
  return (
    selectFocusAreas(state).find((area) => area.id === id) ?? buildFocusArea(state, { name: '' })
  );
}

function getNameError({ id, name }, focusAreas) {
  const foldedName = foldText(normalizeLine(name));
  const duplicate = focusAreas.find((area) => area.id !== id && foldText(area.name) === foldedName);
  if (duplicate?.archived) return 'An archived area has this name. You can restore it instead.';
  if (duplicate) return 'You already have an area with this name.';
  return getTextError(name, TEXT_LIMITS.focusAreaName, 'Give this area a name.');
}

function ArchiveRow({ isArchived, onToggle }) {
  const isFull = useAccountState(selectActiveFocusAreas).length >= MAX_FOCUS_AREAS;

  if (!isArchived) {
    return (
      <ListRow
        title="Archive"
        subtitle="Takes it off the timer. Its history stays."
        icon="archive-outline"
        trailing={null}
        onPress={onToggle}
      />
    );
  }
  return (
    <ListRow
      title="Restore"
      subtitle={
        isFull
          ? `You have ${MAX_FOCUS_AREAS} areas. Archive one first.`
          : 'Puts it back on the timer.'
      }
      icon="arrow-undo-outline"
      trailing={null}
      isDisabled={isFull}
      onPress={onToggle}
    />
  );
}

export function FocusAreaEditorScreen({ navigation, route }) {
  const focusAreaId = route.params?.focusAreaId;
  const isNew = focusAreaId === undefined;
  const account = useAccount();
  const { dialogs } = useServices();
  const focusAreas = useAccountState(selectFocusAreas);
  const isDeletable = useAccountState((state) => selectIsFocusAreaDeletable(state, focusAreaId));
  const [initialArea] = useState(() => loadFocusArea(account.store.getState(), focusAreaId));
  const [area, setArea] = useState(initialArea);
  const [nameError, setNameError] = useState(null);
  const liftGuard = useDiscardGuard(!isEqual(area, initialArea));

  function closeEditor() {
    liftGuard();
    navigation.goBack();
  }

  function changeName(name) {
    setArea({ ...area, name });
    setNameError(null);
  }

  const { submit: submitArea, isSubmitting } = useSubmit(async (fields) => {
    // Two offline devices can create the same name, and either copy must stay editable.
    const error = isNew || area.name !== initialArea.name ? getNameError(area, focusAreas) : null;
    setNameError(error);
    if (!error && (await saveFocusArea(account, { ...area, ...fields }))) closeEditor();
  });

  const { submit: submitDeletion } = useSubmit(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${initialArea.name}”?`,
      message: 'No session or habit uses it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteFocusArea(account, focusAreaId))) closeEditor();
  });

  return (
    <Screen
      header={<ScreenHeader title={isNew ? 'New focus area' : 'Edit focus area'} isModal />}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submitArea} />}
    >
      <TextField
        label="Name"
        placeholder="Business, study, a craft…"
        value={area.name}
        onChangeText={changeName}
        limit={TEXT_LIMITS.focusAreaName}
        error={nameError}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <Column gap="sm">
        <Text variant="smallStrong">Colour in your charts</Text>
        <ColorPicker value={area.color} onChange={(color) => setArea({ ...area, color })} />
      </Column>
      {!isNew && (
        <ListCard>
          <ArchiveRow
            isArchived={area.archived}
            onToggle={() => submitArea({ archived: !area.archived })}
          />
          {isDeletable && (
            <ListRow
              title="Delete area"
              icon="trash-outline"
              isDestructive
              trailing={null}
              onPress={submitDeletion}
            />
          )}
        </ListCard>
      )}
    </Screen>
  );
}
