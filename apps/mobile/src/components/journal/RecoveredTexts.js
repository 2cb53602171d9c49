import { mergeEntryBodies } from '@daystone/domain/journal';
import { StyleSheet } from 'react-native';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import {
  discardRecoveredText,
  selectConflicts,
  selectRejectedDrafts,
} from '../../store/journalDrafts';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { EditorNotice } from './EditorNotice';
import { ExpandableText } from './ExpandableText';

const CONFLICT_NOTICE = {
  icon: 'git-merge-outline',
  title: 'Written on two phones',
  message: 'This version isn’t in your entry yet.',
};
const REJECTION_NOTICE = {
  icon: 'document-text-outline',
  title: 'Kept on this phone',
  message: 'This couldn’t be synced when you wrote it.',
};
const DISCARD_DIALOG = {
  title: 'Discard this text?',
  message: 'Your entry stays as it is. The other text can’t be brought back.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

function RecoveredText({ recoveredText, onAdd }) {
  const account = useAccount();
  const { dialogs } = useServices();

  // The recovered text is removed only once its copy in the entry has been stored.
  const addition = useSubmit(async () => {
    if (await onAdd()) await discardRecoveredText(account, recoveredText);
  });
  const removal = useSubmit(async () => {
    if (await dialogs.confirm(DISCARD_DIALOG)) await discardRecoveredText(account, recoveredText);
  });

  return (
    <EditorNotice {...(recoveredText.isRejected ? REJECTION_NOTICE : CONFLICT_NOTICE)}>
      <ExpandableText text={recoveredText.body} />
      <Row isWrapping>
        <Button
          isCompact
          variant="muted"
          label="Discard"
          onPress={removal.submit}
          style={styles.button}
        />
        <Button isCompact label="Add to entry" onPress={addition.submit} style={styles.button} />
      </Row>
    </EditorNotice>
  );
}

/** Offers the recovered texts of the draft's date, except the draft's own, which is on screen. */
export function RecoveredTexts({ draft, commitDraft }) {
  const conflicts = useAccountState(selectConflicts);
  const rejectedDrafts = useAccountState(selectRejectedDrafts);

  return [...conflicts, ...rejectedDrafts]
    .filter(({ date, draftId }) => date === draft.date && draftId !== draft.draftId)
    .map((recoveredText) => (
      <RecoveredText
        key={recoveredText.id}
        recoveredText={recoveredText}
        onAdd={() => commitDraft({ body: mergeEntryBodies(draft.body, recoveredText.body) })}
      />
    ));
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
