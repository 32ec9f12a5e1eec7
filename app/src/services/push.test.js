import * as TaskManager from 'expo-task-manager';
import notifee, { EventType } from 'react-native-notify-kit';
import { setTokens } from '../api/tokens';
import { useSession } from '../store/session';
import { answer, USER } from '../testing/render';
import { PushGateway } from './push';

const [[, backgroundCheck]] = TaskManager.defineTask.mock.calls;
const [[systemEvent]] = notifee.onBackgroundEvent.mock.calls;

function tap(id, owner = USER.id) {
  const target = JSON.stringify({ id, seq: 1, owner, payload: { ric: 'AAA' } });
  return systemEvent({ type: EventType.PRESS, detail: { notification: { data: { target } } } });
}

test('a tap made while signed out opens once after sign-in, and is never replayed (case 34)', async () => {
  const opened = jest.fn();
  useSession.setState({ status: 'signed_out', user: null });
  await tap('f1');
  useSession.setState({ status: 'active', user: USER });
  PushGateway.onOpen(opened)();
  const stop = PushGateway.onOpen(opened);
  await tap('f1');
  await tap('f2', 'someone else');
  stop();
  expect(opened.mock.calls.map(([{ id }]) => id)).toEqual(['f1']);
});

test('the background check shows a missed fire once, saying when it fired', async () => {
  await setTokens({ accessToken: 'a', refreshToken: 'r', expiresAt: '2999-01-01T00:00:00Z' });
  useSession.setState({ status: 'active', user: USER });
  const payload = { title: 'AAA above 105', body: 'At 106', ric: 'AAA' };
  let fires = [{ id: 'f3', seq: 3, firedAt: '2020-01-15T12:00:00Z', payload }];
  answer({
    'GET /devices/current/fires': () => ({ owner: USER.id, fires, hasMore: false }),
    'POST /devices/current/delivered': () => (fires = []),
  });
  await Promise.all([backgroundCheck(), PushGateway.collect()]);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.displayNotification.mock.calls[0][0].body).toMatch(/^Fired 1\d Jan .* At 106$/);
});
