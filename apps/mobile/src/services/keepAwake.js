import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, when there is no screen to keep on.
export const keepAwake = {
  activate: (tag) => Promise.allSettled([activateKeepAwakeAsync(tag)]),
  deactivate: (tag) => Promise.allSettled([deactivateKeepAwake(tag)]),
};
