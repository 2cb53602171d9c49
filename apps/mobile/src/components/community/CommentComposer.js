import { TEXT_LIMITS } from '@daystone/domain/limits';
import { isBlank, validateText } from '@daystone/domain/text';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { getCommunityErrorMessage } from '../../api/communityErrors';
import { useCreateComment } from '../../hooks/useComments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { FieldError } from '../common/FieldError';
import { MessageField } from '../common/MessageField';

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
      <MessageField
        ref={inputRef}
        label="Add a comment"
        placeholder="Add a comment"
        value={comment.body}
        limit={TEXT_LIMITS.commentBody}
        onChangeText={(body) => setComment(buildComment(body))}
        action={{
          label: 'Send',
          icon: 'arrow-up',
          isLoading: isSubmitting,
          isDisabled:
            isDisabled || !isOnline || validateText(comment.body, TEXT_LIMITS.commentBody) !== null,
          onPress: submit,
        }}
      />
    </>
  );
}
