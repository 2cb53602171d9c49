import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useResolveReviewCase, useSetMemberSuspended } from '../../hooks/useModeration';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { TextButton } from '../common/TextButton';

const REMOVAL_WARNING = 'It’s deleted for everyone and can’t be restored.';
const SUSPENSION_HINT = 'If you want to suspend its author, do that first.';

export function ReviewCaseActions({ reviewCase }) {
  const { id: caseId, contentType, author, isHidden, isAuthorSuspended } = reviewCase;
  const { dialogs } = useServices();
  const isOnline = useIsOnline();
  const resolution = useResolveReviewCase();
  const suspension = useSetMemberSuspended();
  const isDisabled = !isOnline || resolution.isPending || suspension.isPending;
  const canSuspend = author !== null && !isAuthorSuspended;
  const pendingDecision = resolution.isPending ? resolution.variables.decision : null;

  async function removeContent() {
    const isConfirmed = await dialogs.confirm({
      title: `Remove this ${contentType}?`,
      message: canSuspend ? `${REMOVAL_WARNING} ${SUSPENSION_HINT}` : REMOVAL_WARNING,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) resolution.mutate({ caseId, decision: 'remove' });
  }

  async function suspendMember({ id, displayName }) {
    const isConfirmed = await dialogs.confirm({
      title: `Suspend ${displayName}?`,
      message:
        'His posts and comments are hidden, and he can’t take part until you lift it. His habits and journal are untouched.',
      confirmLabel: 'Suspend',
      isDestructive: true,
    });
    if (isConfirmed) suspension.mutate({ userId: id, isSuspended: true });
  }

  return (
    <>
      <Row>
        <Button
          label={isHidden ? 'Restore' : 'Keep'}
          icon="checkmark"
          variant="muted"
          isCompact
          isLoading={pendingDecision === 'restore'}
          isDisabled={isDisabled}
          onPress={() => resolution.mutate({ caseId, decision: 'restore' })}
          style={styles.button}
        />
        <Button
          label="Remove"
          icon="trash-outline"
          variant="destructive"
          isCompact
          isLoading={pendingDecision === 'remove'}
          isDisabled={isDisabled}
          onPress={removeContent}
          style={styles.button}
        />
      </Row>
      {canSuspend && (
        <TextButton
          label="Suspend the author"
          color="error"
          isCompact
          isDisabled={isDisabled}
          onPress={() => suspendMember(author)}
          style={styles.suspendButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  suspendButton: { marginVertical: -spacing.sm },
});
