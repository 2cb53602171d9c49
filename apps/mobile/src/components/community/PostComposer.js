import { TEXT_LIMITS } from '@daystone/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { COMMUNITY_MESSAGES } from '../../api/communityErrors';
import { useAccountState } from '../../hooks/useAccount';
import { useAutosave } from '../../hooks/useAutosave';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePostDraft } from '../../hooks/usePostDraft';
import { useTextValidation } from '../../hooks/useTextValidation';
import { selectUser } from '../../store/selectors';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Column, Row } from '../common/Stack';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';
import { DraftPhoto } from './DraftPhoto';
import { PostStarters } from './PostStarters';

const AUTOSAVE_INTERVAL_MS = 1000;

export function PostComposer({ pocketId, pocketName = 'your Pocket', onShowGuidelines }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { displayName } = useAccountState(selectUser);
  const postDraft = usePostDraft(pocketId);
  const { draft, errorMessage, isPublishing } = postDraft;
  const { pickPhoto, isPicking, hasFailed } = usePhotoPicker(postDraft.setPhoto);
  const autosave = useAutosave(postDraft.setBody, AUTOSAVE_INTERVAL_MS);
  const [body, setBody] = useState(draft?.body ?? '');
  const validation = useTextValidation(body, TEXT_LIMITS.postBody, 'Write a few words first.');

  function changeBody(text) {
    setBody(text);
    autosave.scheduleSave(text);
  }

  function choosePhoto() {
    // On a small phone the keyboard would cover the chosen photo.
    Keyboard.dismiss();
    pickPhoto();
  }

  function publishPost() {
    if (!validation.validateText()) return;
    autosave.flush();
    postDraft.publishDraft(() => navigation.goBack());
  }

  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Row>
        <Button
          label="Photo"
          accessibilityLabel={draft?.photo ? 'Change photo' : 'Add photo'}
          icon="image-outline"
          variant="secondary"
          isLoading={isPicking}
          isDisabled={isPublishing}
          onPress={choosePhoto}
        />
        <Button
          label={errorMessage ? 'Retry' : 'Post'}
          isLoading={isPublishing}
          isDisabled={!isOnline || isPicking}
          onPress={publishPost}
          style={styles.postButton}
        />
      </Row>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="New post" isModal />} footer={footer}>
      <OfflineBanner message="Offline. Your draft is kept on this phone." />
      <Column gap="xs">
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={pocketId ? `Only to ${pocketName}` : 'To all members'}
          trailing={
            <TextButton
              label="Guidelines"
              isCompact
              isDisabled={isPublishing}
              onPress={onShowGuidelines}
            />
          }
        />
        <TextField
          label="Your post"
          isLabelHidden
          placeholder="Share a win, a setback or a question."
          isProse
          autoFocus
          editable={!isPublishing}
          value={body}
          limit={TEXT_LIMITS.postBody}
          error={validation.errorMessage}
          onChangeText={changeBody}
        />
      </Column>
      {hasFailed && <FieldError message={COMMUNITY_MESSAGES.IMAGE_INVALID} />}
      {draft?.photo && (
        <DraftPhoto
          photo={draft.photo}
          isDisabled={isPublishing}
          onRemove={() => postDraft.setPhoto(null)}
        />
      )}
      {body === '' && <PostStarters onSelect={changeBody} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  postButton: { flex: 1 },
});
