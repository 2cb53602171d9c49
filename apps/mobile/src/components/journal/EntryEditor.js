import { isBlank } from '@daystone/domain/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useJournalDraft } from '../../hooks/useJournalDraft';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { spacing } from '../../styles/layout';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { EditorFooter } from './EditorFooter';
import { EditorHeading } from './EditorHeading';
import { EntryInput } from './EntryInput';
import { LookingBack } from './LookingBack';
import { NewerVersionNotice } from './NewerVersionNotice';
import { RecoveredTexts } from './RecoveredTexts';

const MODE_OPTIONS = [
  { value: 'prompt', label: 'Prompt' },
  { value: 'free', label: 'Free' },
];
const PLACEHOLDERS = { prompt: 'Start with one true sentence', free: 'What’s on your mind?' };
const DELETE_DIALOG = {
  title: 'Delete this entry?',
  message: 'It leaves your journal and this chapter’s story. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Edits the entry as it was when this component mounted. `onReload` asks for a new mount. */
export function EntryEditor({ date, journalDay, header, onReload }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { draft, saveStatus, changeDraft, commitDraft } = useJournalDraft(date);
  const { mode, body } = draft;
  const hasText = !isBlank(body);

  const deletion = useSubmit(async () => {
    if (!(await dialogs.confirm(DELETE_DIALOG))) return;
    if (await commitDraft({ body: '' })) navigation.goBack();
  });

  const footer = (
    <EditorFooter
      body={body}
      saveStatus={saveStatus}
      onRetry={() => commitDraft({ body })}
      onDelete={deletion.submit}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SegmentedControl
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => nextMode !== mode && changeDraft({ mode: nextMode })}
      />
      {saveStatus === 'saved' && <NewerVersionNotice draft={draft} onReload={onReload} />}
      <RecoveredTexts draft={draft} commitDraft={commitDraft} />
      <Column gap="base" style={styles.page}>
        <EditorHeading journalDay={journalDay} mode={mode} />
        <EntryInput
          value={body}
          placeholder={PLACEHOLDERS[mode]}
          autoFocus={!hasText}
          onChangeText={(nextBody) => changeDraft({ body: nextBody })}
        />
      </Column>
      {mode === 'prompt' && hasText && <LookingBack journalDay={journalDay} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
