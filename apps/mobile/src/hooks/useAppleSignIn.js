import { useEffect, useRef, useState } from 'react';
import { issueAppleNonce, signInWithApple } from '../api/auth';
import { createApiClient } from '../api/client';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

/** Returns the state of useSubmit and `isAvailable`, which is null until the phone has answered. */
export function useAppleSignIn() {
  const services = useServices();
  const { appleAuth } = services;
  const signIn = useSession((session) => session.signIn);
  const [isAvailable, setIsAvailable] = useState(null);
  // Apple supplies the name only on the first authorization, so a retry must reuse it.
  const givenNameRef = useRef(null);

  useEffect(() => {
    appleAuth.isAvailable().then(setIsAvailable);
  }, [appleAuth]);

  const submission = useSubmit(async () => {
    const api = createApiClient(services);
    const { nonce } = await issueAppleNonce(api);
    const credential = await appleAuth.signIn(nonce);
    if (!credential) return;

    const { identityToken, authorizationCode, givenName } = credential;
    if (givenName) givenNameRef.current = givenName;
    const session = await signInWithApple(api, { identityToken, authorizationCode });
    await signIn(session, { givenName: givenNameRef.current });
  });

  return { ...submission, isAvailable };
}
