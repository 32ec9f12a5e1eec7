import { act, fireEvent, screen } from '@testing-library/react-native';
import { useSession } from '../store/session';
import { answer, renderScreen, USER } from '../testing/render';
import { NoAccessScreen } from './NoAccessScreen';

test('No-access asks only about the account, and opens by itself after a renewal', async () => {
  jest.useFakeTimers();
  let user = { ...USER, subscriptionStatus: 'suspended' };
  const calls = answer({ 'GET /me': () => user });
  await renderScreen(NoAccessScreen, { user });
  expect(screen.getByText(/is suspended/)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Check again'));
  await screen.findByText('Still no active subscription.');
  expect(useSession.getState().status).toBe('no_access');

  user = USER;
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(useSession.getState().status).toBe('active');
  expect(new Set(calls)).toEqual(new Set(['GET /me']));
});
