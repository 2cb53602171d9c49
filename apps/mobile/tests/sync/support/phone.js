import { getAdapter } from 'axios';
import { openAccount } from '../../../src/store/account';
import { createFaultyStorage } from './faultyStorage';

const sendRequest = getAdapter('fetch');

/**
 * Opens the app's account for `member` on a new phone and completes its first sync. The phone then
 * stays offline except during `phone.synchronize()`.
 */
export async function openPhone({ apiUrl }, member) {
  const storage = createFaultyStorage();
  const snackbar = { show: jest.fn() };

  async function httpAdapter(config) {
    phone.requests.push(JSON.parse(config.data ?? 'null'));
    const response = await sendRequest({ ...config, baseURL: phone.apiUrl });
    if (phone.isDroppingResponses) throw new Error('Injected response loss');
    return response;
  }

  const phone = {
    apiUrl,
    storage,
    snackbar,
    requests: [],
    isDroppingResponses: false,

    getState: () => phone.account.store.getState(),
    synchronize: () => phone.account.synchronize(),

    /** Discards everything in memory and loads the account from storage again. */
    async relaunch() {
      phone.account?.close();
      storage.failAfter(Infinity);
      const credentials = { userId: member.user.id, token: member.token };
      phone.account = await openAccount({ apiUrl, httpAdapter, storage, snackbar }, credentials);
      await phone.account.loadHistory();
    },

    /** Lets the server apply a request whose response never arrives. */
    async synchronizeWithLostResponse() {
      phone.isDroppingResponses = true;
      await Promise.allSettled([phone.synchronize()]);
      phone.isDroppingResponses = false;
    },
  };

  await phone.relaunch();
  await phone.synchronize();
  return phone;
}
