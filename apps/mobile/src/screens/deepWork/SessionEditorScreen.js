import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Chip, ChipGroup } from '../../components/common/Chip';
import { DateTimeRow } from '../../components/common/DateTimeRow';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { MinutesField } from '../../components/deepWork/MinutesField';
import { NoFocusAreas } from '../../components/deepWork/NoFocusAreas';
import { SessionPreview } from '../../components/deepWork/SessionPreview';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSelectableFocusAreas } from '../../hooks/useFocusArea';
import { useServices } from '../../hooks/useServices';
import { useSessionForm } from '../../hooks/useSessionForm';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { deleteSession, saveSession, selectSession } from '../../store/deepWorkSessions';
import { buildLocalInstant } from '../../utils/formatDates';
import { formatDuration } from '../../utils/formatNumbers';

function SessionFields({ form }) {
  const today = useToday();
  const focusAreas = useSelectableFocusAreas(form.focusAreaId);

  return (
    <>
      <MinutesField
        label="Length"
        value={form.minutesText}
        onChangeText={form.setMinutesText}
        error={form.error}
      />
      <ListCard>
        <DateTimeRow
          title="Date"
          icon="calendar-outline"
          mode="date"
          value={form.start}
          maximumDate={buildLocalInstant(today, '23:59')}
          onChange={form.setStart}
        />
        <DateTimeRow
          title="Start time"
          icon="time-outline"
          mode="time"
          value={form.start}
          onChange={form.setStart}
        />
      </ListCard>
      <Column gap="xs">
        <Text variant="smallStrong">Focus area</Text>
        <ChipGroup>
          {focusAreas.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              dotColor={color}
              isSelected={id === form.focusAreaId}
              onPress={() => form.setFocusAreaId(id)}
            />
          ))}
        </ChipGroup>
      </Column>
    </>
  );
}

function DeleteSessionButton({ session, onDeleted }) {
  const account = useAccount();
  const { dialogs } = useServices();

  const { submit: submitDeletion } = useSubmit(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this session?',
      message: `Its ${formatDuration(session.minutes)} will come off your totals.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteSession(account, session.id))) onDeleted();
  });

  return (
    <TextButton
      label="Delete session"
      icon="trash-outline"
      color="error"
      onPress={submitDeletion}
    />
  );
}

export function SessionEditorScreen({ navigation, route }) {
  const account = useAccount();
  const [storedSession] = useState(() =>
    selectSession(account.store.getState(), route.params?.sessionId),
  );
  const form = useSessionForm(storedSession);
  const liftGuard = useDiscardGuard(form.isChanged);

  function closeEditor() {
    liftGuard();
    navigation.goBack();
  }

  const { submit: submitSession, isSubmitting } = useSubmit(async () => {
    const session = form.validateSession();
    if (session && (await saveSession(account, session))) closeEditor();
  });

  const header = <ScreenHeader title={storedSession ? 'Edit session' : 'Add a session'} isModal />;
  if (!form.focusAreaId) {
    return (
      <Screen header={header}>
        <NoFocusAreas />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submitSession} />}
    >
      <SessionPreview focusAreaId={form.focusAreaId} times={form.times} />
      <SessionFields form={form} />
      {storedSession && <DeleteSessionButton session={storedSession} onDeleted={closeEditor} />}
    </Screen>
  );
}
