import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCommunityErrorMessage } from '../api/communityErrors';
import { uploadImage } from '../api/media';
import { createPost } from '../api/posts';
import { removePostDraft, selectPostDraft, updatePostDraft } from '../store/postDrafts';
import { addCachedPost } from './postCache';
import { useAccount, useAccountState } from './useAccount';
import { useServices } from './useServices';

/** The stored draft of the main feed, or of the Pocket `pocketId`, with its actions. */
export function usePostDraft(pocketId = null) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { photoPicker, haptics } = useServices();
  const draft = useAccountState((state) => selectPostDraft(state, pocketId));
  const mutationKey = ['publishPost', pocketId];

  const readDraft = () => selectPostDraft(account.store.getState(), pocketId);
  const updateDraft = (fields) => updatePostDraft(account, pocketId, fields);

  async function setPhoto(photo) {
    const previousPhoto = readDraft()?.photo;
    await updateDraft({ photo, errorCode: null });
    if (previousPhoto) photoPicker.deletePhoto(previousPhoto);
  }

  async function discardDraft() {
    const photo = readDraft()?.photo;
    await removePostDraft(account, pocketId);
    if (photo) photoPicker.deletePhoto(photo);
  }

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn() {
      const { id, body, photo } = readDraft();
      // If the app is killed during the request, the next launch offers Retry with the same id.
      await updateDraft({ errorCode: 'INTERRUPTED' });
      const upload =
        photo && (await uploadImage(account.api, await photoPicker.buildFormPart(photo)));
      return createPost(account.api, { id, body, pocketId, imageKey: upload?.imageKey });
    },
    onSuccess(post) {
      haptics.playSuccess();
      addCachedPost(queryClient, post);
      return discardDraft();
    },
    // ID_IN_USE means that an attempt succeeded unnoticed and the draft was edited afterwards.
    onError: ({ code = 'UNKNOWN' }) =>
      updateDraft({ errorCode: code, ...(code === 'ID_IN_USE' && { id: randomUUID() }) }),
  });

  /** `onPublished` is not called after the component has unmounted. */
  function publishDraft(onPublished) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(null, { onSuccess: onPublished });
  }

  const isPublishing = useIsMutating({ mutationKey }) > 0;
  const errorCode = isPublishing ? null : draft?.errorCode;

  return {
    draft,
    errorMessage: getCommunityErrorMessage(errorCode && { code: errorCode }),
    isPublishing,
    setBody: (body) => updateDraft({ body, errorCode: null }),
    setPhoto,
    discardDraft,
    publishDraft,
  };
}
