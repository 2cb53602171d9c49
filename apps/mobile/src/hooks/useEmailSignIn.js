import { sendSignInCode, signInWithEmail } from '../api/auth';
import { createApiClient } from '../api/client';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useEmailSignIn() {
  const api = createApiClient(useServices());
  const signIn = useSession((session) => session.signIn);

  return {
    sendCode: (email) => sendSignInCode(api, email),
    verifyCode: async ({ email, code }) => signIn(await signInWithEmail(api, { email, code })),
  };
}
