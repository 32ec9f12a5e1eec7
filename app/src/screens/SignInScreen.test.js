import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { useSession } from '../store/session';
import { answer, renderScreen, USER } from '../testing/render';
import { SignInScreen } from './SignInScreen';

test.each([
  ['password', 'Password', 'a password'],
  ['otp', 'Code from your email', '123456'],
])('signing in by %s keeps the tokens in secure storage', async (method, label, proof) => {
  answer({
    'GET /health': { demo: false },
    'POST /auth/discover': { method },
    'POST /auth/token': { accessToken: 'a', refreshToken: `for-${method}`, expiresIn: 900 },
    'GET /me': { ...USER, id: method },
  });
  await renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('User ID'), 'analyst');
  fireEvent.press(screen.getByLabelText('Next'));
  fireEvent.changeText(await screen.findByLabelText(label), proof);
  fireEvent.press(screen.getByLabelText('Sign in'));

  await waitFor(() => expect(useSession.getState().user.id).toBe(method));
  expect(await getItemAsync('fmd.tokens')).toContain(`for-${method}`);
});
