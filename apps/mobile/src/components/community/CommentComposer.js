import { TEXT_LIMITS } from '@daystone/domain/limits';
import { isBlank, validateText } from '@daystone/domain/text';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getCommunityErrorMessage } from '../../api/communityErrors';
import { useCreateComment } from '../../hooks/useComments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { sizes } from '../../styles/layout';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Stack';
import { TextField } from '../common/TextField';

/** Sending the same text again reuses its id, so a retry never comments twice. */
function buildComment(body = '') {
  return { id: randomUUID(), body };
}

export function CommentComposer({ postId, inputRef, isDisabled, onSent }) {
  const isOnline = useIsOnline();
  const createComment = useCreateComment(postId);
  const [comment, setComment] = useState(buildComment);
  useDiscardGuard(!isBlank(comment.body));

  const { submit, isSubmitting, error } = useSubmit(async () => {
    await createComment(comment);
    // Text that was typed during the request stays in the field.
    setComment((current) => (current.id === comment.id ? buildComment() : current));
    onSent();
  });

  return (
    <>
      <FieldError message={getCommunityErrorMessage(error)} />
      <Row align="flex-end">
        <TextField
          ref={inputRef}
          label="Add a comment"
          isLabelHidden
          placeholder="Add a comment"
          multiline
          value={comment.body}
          limit={TEXT_LIMITS.commentBody}
          onChangeText={(body) => setComment(buildComment(body))}
          style={styles.field}
          inputStyle={styles.input}
          numberOfLines={comment.body === '' ? 1 : undefined}
        />
        <Button
          label="Send"
          isLoading={isSubmitting}
          isDisabled={
            isDisabled || !isOnline || validateText(comment.body, TEXT_LIMITS.commentBody) !== null
          }
          onPress={submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: sizes.button - 2, maxHeight: 116, paddingVertical: 14 },
});
