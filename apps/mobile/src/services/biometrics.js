import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  /** Resolves to whether the phone has a passcode or enrolled biometrics. */
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Resolves to whether the user passed the biometric or passcode check. */
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
