import { changeEmail, sendEmailChangeCode, updateProfile } from '../api/me';
import { useAccount } from './useAccount';

/** Changes to the user's own record. They need a connection. */
export function useProfileActions() {
  const { api, synchronize } = useAccount();

  /** The change is already saved, so a failed pull is left to the scheduler's retry. */
  function pullUser() {
    return Promise.allSettled([synchronize()]);
  }

  return {
    updateProfile: (fields) => updateProfile(api, fields).then(pullUser),
    sendEmailChangeCode: (email) => sendEmailChangeCode(api, email),
    changeEmail: ({ email, code }) => changeEmail(api, { email, code }).then(pullUser),
  };
}
