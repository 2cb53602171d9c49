import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** Calls `onPhoto` with each picked photo, including one whose pick outlived the previous launch. */
export function usePhotoPicker(onPhoto) {
  const { photoPicker } = useServices();
  const { submit, isSubmitting, error } = useSubmit(async (loadPhoto) => {
    const photo = await loadPhoto();
    if (photo) await onPhoto(photo);
  });

  const recoverPhoto = useEffectEvent(() => submit(photoPicker.recoverPhoto));
  useEffect(() => {
    recoverPhoto();
  }, []);

  return {
    pickPhoto: () => submit(photoPicker.pickPhoto),
    isPicking: isSubmitting,
    hasFailed: error !== null,
  };
}
