import { TEXT_LIMITS } from '@daystone/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { useToday } from '../../../hooks/useToday';
import { saveHabitDraft } from '../../../store/habits';
import { Button } from '../../common/Button';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { TextField } from '../../common/TextField';
import { getHabitIcon } from '../habitDisplay';
import { HabitLimitNote } from '../HabitLimitNote';
import { DaysField } from './DaysField';
import { FocusAreaField } from './FocusAreaField';
import { buildHabitDraft, validateHabitDraft } from './habitDraft';
import { IconField } from './IconField';
import { ReminderField } from './ReminderField';
import { RoleField } from './RoleField';

/** Edits `habit`, or without one creates a habit from `initialValues` and links `patternId` to it. */
export function HabitForm({ habit, initialValues, patternId }) {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const scrollRef = useRef(null);
  const focusAreaInputRef = useRef(null);
  const [initialDraft] = useState(() => buildHabitDraft(habit ?? initialValues));
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const liftGuard = useDiscardGuard(!isEqual(draft, initialDraft));
  const errors = validateHabitDraft(draft);

  const { submit, isSubmitting } = useSubmit(async () => {
    const isSaved = await saveHabitDraft(account, { habitId: habit?.id, draft, patternId, today });
    if (!isSaved) return;
    liftGuard();
    navigation.goBack();
  });

  function updateDraft(fields) {
    setDraft((currentDraft) => ({ ...currentDraft, ...fields }));
  }

  function handleSave() {
    setHasTriedToSave(true);
    if (errors.name || errors.days) scrollRef.current.scrollTo({ y: 0 });
    else if (errors.newFocusAreaName) focusAreaInputRef.current.focus();
    else submit();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={habit ? 'Edit habit' : 'New habit'} isModal />}
      footer={<Button label="Save habit" isLoading={isSubmitting} onPress={handleSave} />}
    >
      {!habit && <HabitLimitNote />}
      <TextField
        label="Name"
        placeholder="Walk for 20 minutes"
        icon={getHabitIcon(draft)}
        value={draft.name}
        limit={TEXT_LIMITS.habitName}
        error={hasTriedToSave ? errors.name : null}
        onChangeText={(name) => updateDraft({ name })}
        returnKeyType="done"
        autoFocus={initialDraft.name === ''}
      />
      <DaysField
        days={draft.days}
        caption={habit ? 'Past days keep the schedule they had' : 'Days off never break a streak'}
        error={hasTriedToSave ? errors.days : null}
        onChange={(days) => updateDraft({ days })}
      />
      <ReminderField
        reminderTime={draft.reminderTime}
        onChange={(reminderTime) => updateDraft({ reminderTime })}
      />
      <RoleField roleId={draft.roleId} onChange={(roleId) => updateDraft({ roleId })} />
      <FocusAreaField
        focusAreaId={draft.focusAreaId}
        newFocusAreaName={draft.newFocusAreaName}
        inputRef={focusAreaInputRef}
        onChange={updateDraft}
      />
      <IconField icon={draft.icon} onChange={(icon) => updateDraft({ icon })} />
    </Screen>
  );
}
