import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/layout';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** `postDraft` is the result of usePostDraft. */
export function DraftCard({ postDraft, onEdit }) {
  const { draft, errorMessage, isPublishing, publishDraft, discardDraft } = postDraft;
  const { dialogs } = useServices();
  const isOnline = useIsOnline();

  async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this draft?',
      message: 'It’s only on this phone, so it can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Row isFlexible isWrapping>
          <Badge label={errorMessage ? 'Draft, not posted' : 'Draft'} icon="create-outline" />
          {draft.photo && <Badge label="Photo" icon="image-outline" isMuted />}
        </Row>
        <IconButton
          label="Discard draft"
          icon="trash-outline"
          color="textMuted"
          isDisabled={isPublishing}
          onPress={confirmDiscard}
          style={styles.discardButton}
        />
      </Row>
      {draft.body !== '' && <Text numberOfLines={3}>{draft.body}</Text>}
      <FieldError message={errorMessage} />
      <Row>
        <Button
          label={errorMessage ? 'Edit' : 'Carry on writing'}
          variant="muted"
          isCompact
          isDisabled={isPublishing}
          onPress={onEdit}
          style={styles.button}
        />
        {(errorMessage || isPublishing) && (
          <Button
            label={isPublishing ? 'Posting' : 'Retry'}
            icon="refresh"
            isCompact
            isLoading={isPublishing}
            isDisabled={!isOnline}
            onPress={publishDraft}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  discardButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  button: { flex: 1 },
});
