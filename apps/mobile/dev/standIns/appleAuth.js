import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const SUBJECT_KEY = 'dev/appleSubject';

/** Acts as one Apple account per installation. Only the dev API accepts its unsigned tokens. */
export const appleAuth = {
  isAvailable: async () => true,

  async signIn(nonce) {
    const storedSubject = await AsyncStorage.getItem(SUBJECT_KEY);
    const subject = storedSubject ?? randomUUID();
    await AsyncStorage.setItem(SUBJECT_KEY, subject);
    return {
      identityToken: `dev:${subject}:${nonce}`,
      authorizationCode: randomUUID(),
      // Apple supplies the name only on the first authorization.
      givenName: storedSubject ? null : 'Alex',
    };
  },
};
