import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { queryClient } from '../api/queryClient';
import { navigationRef } from '../layout/Navigator';
import { signIn } from '../store/session';
import { answer, USER } from '../testing/render';

test('a link opens when it starts a new window over code that was still running', async () => {
  jest.useFakeTimers();
  global.WebSocket = function WebSocket() {
    this.close = () => {};
  };
  queryClient.setDefaultOptions({ queries: { retry: false, gcTime: Infinity } });
  answer({
    'POST /auth/token': { accessToken: 'a', refreshToken: 'r', expiresIn: 900 },
    'GET /me': USER,
    'GET /sync': { records: {} },
    'GET /instruments': { instruments: [] },
  });
  await signIn({ userId: USER.userId, password: 'secret' });
  render(<App />);
  await screen.findByText('No watchlists yet');
  screen.unmount();

  Linking.getInitialURL.mockResolvedValueOnce('fmd://instrument/X%2FY');
  render(<App />);
  await screen.findByText(/is not available|No watchlists yet/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Instrument',
    params: { ric: 'X/Y' },
  });
});
