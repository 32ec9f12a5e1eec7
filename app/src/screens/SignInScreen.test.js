import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useSession } from '../store/session';
import { answer, renderScreen, USER } from '../testing/render';
import { SignInScreen } from './SignInScreen';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const SSO = { method: 'sso', ssoUrl: 'https://markets.example.com/auth/sso/start/1' };
const WRONG = { status: 401, data: { reason: 'credentials', message: 'That code is not right.' } };

/** Enters a User ID that `discovery` describes. Gives the bodies sent to /auth/token. */
async function identify(discovery) {
  const proofs = [];
  answer({
    'GET /health': { demo: false },
    'POST /auth/discover': discovery,
    'POST /auth/token': ({ data }) => {
      proofs.push(JSON.parse(data));
      if (proofs.at(-1).code === 'BBBB') throw WRONG;
      return { accessToken: 'a', refreshToken: `for-${discovery.method}`, expiresIn: 900 };
    },
    'GET /me': { ...USER, id: 'signed in' },
  });
  await renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('User ID'), ' analyst ');
  fireEvent.press(screen.getByLabelText('Next'));
  await screen.findByText('Signing in as analyst');
  return proofs;
}

const signedIn = () => waitFor(() => expect(useSession.getState().user.id).toBe('signed in'));
const asked = (name) => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);
const returnWith = (query) =>
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `fmd://sso?${query()}`,
  }));

beforeEach(() => jest.useFakeTimers());

test('signing in by password keeps the tokens in secure storage', async () => {
  await identify({ method: 'password' });
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByLabelText('Sign in'));
  await signedIn();
  expect(await getItemAsync('fmd.tokens')).toContain('for-password');
});

test('a full code is sent by itself, and a wrong one is cleared', async () => {
  const proofs = await identify({ method: 'otp', resendIn: 30 });
  const field = () => screen.getByLabelText('Code from your email');
  fireEvent.changeText(field(), 'BBBB');
  await screen.findByText('That code is not right.');
  expect(field().props.value).toBe('');
  fireEvent.changeText(field(), ' 7K2M.');
  await signedIn();
  expect(proofs.map(({ code }) => code)).toEqual(['BBBB', '7K2M']);
});

test('a new code can be asked for once the wait is over', async () => {
  await identify({ method: 'otp', resendIn: 30 });
  expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await act(async () => jest.advanceTimersByTime(31_000));
  fireEvent.press(screen.getByText('Send a new code'));
  expect(await screen.findByText(/We mailed you a new code/)).toBeTruthy();
});

test("check 1: single sign-on opens the organisation's page, and sends on its code", async () => {
  returnWith(() => `code=issued&state=${asked('state')}`);
  const proofs = await identify(SSO);
  await signedIn();
  const { createHash } = require('node:crypto');
  const [{ code, codeVerifier }] = proofs;
  expect([code, asked('redirect_uri')]).toEqual(['issued', 'fmd://sso']);
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    asked('code_challenge'),
  );
});

test('a cancelled or forged return is said, and signs no one in', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  const proofs = await identify(SSO);
  await screen.findByText('Sign-in was cancelled.');

  returnWith(() => 'code=theirs&state=other&error_description=Call+this+number');
  fireEvent.press(screen.getByLabelText('Continue'));
  await screen.findByText('That sign-in could not be verified. Try again.');
  expect([proofs, asked('prompt')]).toEqual([[], null]);
});

test('after signing on as someone else, the page is made to ask again', async () => {
  returnWith(() => `error=access_denied&error_description=Someone+else.&state=${asked('state')}`);
  await identify(SSO);
  await screen.findByText('Someone else.');
  fireEvent.press(screen.getByLabelText('Continue'));
  await waitFor(() => expect(asked('prompt')).toBe('login'));
});
