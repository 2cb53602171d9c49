import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { respondWithError } from '../support/httpAdapter';
import { buildChapterRecord, buildUserRecord } from '../support/records';
import { advanceTime, getCurrentRoute, pressButton, renderApp } from '../support/renderApp';
import { createSyncRoute } from '../support/syncRoute';

const SESSION = { token: 'token-1', user: buildUserRecord().data };
const NEW_USER_RECORD = buildUserRecord({ displayName: null });
const APPLE_CREDENTIAL = { identityToken: 'jwt', authorizationCode: 'grant', givenName: null };

const SUCCESSFUL_ROUTES = {
  'POST /auth/apple/nonce': () => ({ nonce: 'nonce-1' }),
  'POST /auth/apple': () => SESSION,
  'POST /auth/email/code': () => {},
  'POST /auth/email/verify': () => SESSION,
  'POST /sync': createSyncRoute([buildUserRecord(), buildChapterRecord()]),
};

function renderWelcome(routes, services) {
  return renderApp({ isSignedIn: false, routes: { ...SUCCESSFUL_ROUTES, ...routes }, services });
}

async function submitEmail(text = 'member@example.com') {
  await pressButton('Continue with e-mail');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
  await pressButton('Send code');
}

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime(0);
}

describe('Welcome', () => {
  test('has no Apple button where Apple sign-in is unavailable', async () => {
    await renderWelcome({}, { appleAuth: { isAvailable: async () => false } });

    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  test('says when the server ended the session', async () => {
    await renderApp({ routes: { 'POST /sync': respondWithError(401, 'SESSION_INVALID') } });

    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  });

  test('opens the terms without a session', async () => {
    await renderWelcome();

    await userEvent.press(screen.getByRole('link', { name: 'Terms' }));

    expect(screen.getByRole('heading', { name: 'The community' })).toBeOnTheScreen();
  });
});

describe('Apple sign-in', () => {
  test('passes the server’s nonce to Apple', async () => {
    const { appleAuth } = await renderWelcome();

    await pressButton('Continue with Apple');

    expect(appleAuth.signIn).toHaveBeenCalledWith('nonce-1');
  });

  test('shows no error when it is cancelled', async () => {
    const { appleAuth } = await renderWelcome();
    appleAuth.signIn.mockResolvedValue(null);

    await pressButton('Continue with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('stays busy until the first sync has finished', async () => {
    const { appleAuth } = await renderWelcome({ 'POST /sync': () => new Promise(() => {}) });
    appleAuth.signIn.mockResolvedValue(APPLE_CREDENTIAL);

    await pressButton('Continue with Apple');

    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeBusy();
  });

  test('shows a refusal on Welcome', async () => {
    const refuse = respondWithError(401, 'APPLE_TOKEN_INVALID');
    const { appleAuth } = await renderWelcome({ 'POST /auth/apple': refuse });
    appleAuth.signIn.mockResolvedValue(APPLE_CREDENTIAL);

    await pressButton('Continue with Apple');

    expect(screen.getByRole('alert')).toHaveTextContent(/Apple couldn’t sign you in/);
  });

  test('prefills the name that Apple supplied to a failed first attempt', async () => {
    const { appleAuth } = await renderWelcome({
      'POST /auth/apple': jest
        .fn(() => ({ ...SESSION, user: NEW_USER_RECORD.data }))
        .mockImplementationOnce(respondWithError(503, 'APPLE_UNAVAILABLE')),
      'POST /sync': createSyncRoute([NEW_USER_RECORD]),
    });
    appleAuth.signIn
      .mockResolvedValueOnce({ ...APPLE_CREDENTIAL, givenName: 'Alex' })
      .mockResolvedValueOnce(APPLE_CREDENTIAL);

    await pressButton('Continue with Apple');
    await pressButton('Continue with Apple');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
  });
});

describe('e-mail sign-in', () => {
  test('refuses a malformed address', async () => {
    await renderWelcome();

    await submitEmail('member@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/);
  });

  test('shows a failure to send beside the address', async () => {
    await renderWelcome({ 'POST /auth/email/code': respondWithError(503, 'MAIL_UNAVAILABLE') });

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t send the e-mail/);
  });

  test('continues to the code when one is already on its way', async () => {
    await renderWelcome({ 'POST /auth/email/code': respondWithError(429, 'CODE_RECENTLY_SENT') });

    await submitEmail();

    expect(getCurrentRoute().name).toBe('SignInCode');
  });

  test('submits a pasted code with the normalized address', async () => {
    const verify = jest.fn(() => SESSION);
    await renderWelcome({ 'POST /auth/email/verify': verify });
    await submitEmail(' Member@Example.com ');

    await enterCode('042 917');

    expect(verify).toHaveBeenCalledWith({ body: { email: 'member@example.com', code: '042917' } });
  });

  test('clears an incorrect code', async () => {
    await renderWelcome({ 'POST /auth/email/verify': respondWithError(400, 'CODE_INCORRECT') });
    await submitEmail();

    await enterCode('042917');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('retries the same code after a server failure', async () => {
    const fail = respondWithError(500, 'INTERNAL_ERROR');
    await renderWelcome({
      'POST /auth/email/verify': jest.fn(() => SESSION).mockImplementationOnce(fail),
    });
    await submitEmail();
    await enterCode('042917');

    await pressButton('Sign in');

    expect(getCurrentRoute().name).toBe('Dashboard');
  });

  test('the resend countdown includes time spent in the background', async () => {
    await renderWelcome();
    await submitEmail();

    jest.setSystemTime(Date.now() + 20_000);
    await advanceTime(1000);

    expect(screen.getByText('Code sent. You can resend in 9 seconds.')).toBeOnTheScreen();
  });

  test('resends once per countdown', async () => {
    const sendCode = jest.fn();
    await renderWelcome({ 'POST /auth/email/code': sendCode });
    await submitEmail();

    await advanceTime(30_000);
    await pressButton('Send a new code');
    await advanceTime(30_000);
    await pressButton('Send a new code');

    expect(sendCode).toHaveBeenCalledTimes(3);
  });
});
