import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import validateNotification from 'react-native-notify-kit/src/validators/validateNotification';
import { setTokens } from '../api/tokens';
import { signOut, useSession } from '../store/session';
import { answer, USER } from '../testing/render';
import { notifier } from './notifier';
import { PushGateway } from './push';

const [[, backgroundCheck]] = TaskManager.defineTask.mock.calls;
const [[systemEvent]] = notifee.onBackgroundEvent.mock.calls;
const shown = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);
let lastSeq = 0;

const tapped = (id, owner = USER.id) => ({
  notification: { data: { target: JSON.stringify({ id, owner, payload: { ric: 'AAA' } }) } },
});
const tap = (...given) => systemEvent({ type: EventType.PRESS, detail: tapped(...given) });

/** A server that holds these fires until they are confirmed. Gives the confirmations. */
function serveFires(payloads, { lostConfirmations = 0 } = {}) {
  const confirmations = [];
  let fires = payloads.map((payload) => ({
    id: `fire${++lastSeq}`,
    seq: lastSeq,
    firedAt: '2020-01-15T12:00:00Z',
    payload: { title: 'AAA above 105', body: 'At 106', ric: 'AAA', ...payload },
  }));
  let toLose = lostConfirmations;
  answer({
    'POST /devices': {},
    'POST /auth/sign-out': {},
    'GET /devices/current/fires': () => ({ owner: USER.id, fires, hasMore: false }),
    'POST /devices/current/delivered': ({ data }) => {
      if (toLose-- > 0) throw new Error('No signal');
      const confirmation = JSON.parse(data);
      confirmations.push(confirmation);
      fires = fires.filter(({ seq }) => seq > confirmation.seq);
    },
  });
  return confirmations;
}

beforeEach(async () => {
  notifee.displayNotification.mockClear();
  await setTokens({ accessToken: 'a', refreshToken: 'r', expiresAt: '2999-01-01T00:00:00Z' });
  useSession.setState({ status: 'active', user: USER });
});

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

test('the notification that started the app is passed on as a tap (case 34)', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(tapped('cold'));
  const target = await new Promise((onTap) => notifier.listen({ onTap }));
  expect(JSON.parse(target).id).toBe('cold');
});

test('the background check shows a missed fire once, saying when it fired', async () => {
  serveFires([{}]);
  const [result] = await Promise.all([backgroundCheck(), PushGateway.collect()]);
  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(shown().map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Fired 1\d Jan .* At 106$/),
  ]);
});

test('a fire whose confirmation was lost is not shown again', async () => {
  const confirmations = serveFires([{}], { lostConfirmations: 1 });
  expect(await backgroundCheck()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  await backgroundCheck();
  expect(shown()).toHaveLength(1);
  expect(confirmations).toEqual([{ seq: lastSeq, shown: true }]);
});

test('after a long absence the older fires come as one notification', async () => {
  serveFires([...'ABCDEFG'].map((title) => ({ title })));
  await backgroundCheck();
  expect(shown().map(({ title }) => title)).toEqual(['3 earlier alerts', 'D', 'E', 'F', 'G']);
});

test("a headline stays text, in a notification that passes the library's own checks", async () => {
  notifee.createChannel.mockResolvedValueOnce('alerts');
  serveFires([{ title: 'A&B <b>up</b>' }]);
  await backgroundCheck();
  const asText = { android: 'A&amp;B &lt;b&gt;up&lt;/b&gt;', ios: 'A&B <b>up</b>' };
  expect(validateNotification(shown()[0]).title).toBe(asText[Platform.OS]);
});

test.each([
  [
    'denied permission',
    () =>
      notifee.getNotificationSettings.mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus.DENIED,
      }),
  ],
  ['a blocked channel', () => notifee.isChannelBlocked.mockResolvedValueOnce(true)],
])('with %s a fire goes to the app instead, and is not reported as shown', async (_, block) => {
  const heard = jest.fn();
  const stop = PushGateway.onMessage(heard);
  const confirmations = serveFires([{}]);
  block();
  await PushGateway.collect();
  stop();
  expect(shown()).toEqual([]);
  expect(heard).toHaveBeenCalledWith(expect.objectContaining({ seq: lastSeq }), false);
  expect(confirmations).toEqual([{ seq: lastSeq, shown: false }]);
});

test('registering starts the background check, and signing out stops it', async () => {
  serveFires([]);
  await PushGateway.register({ platform: Platform.OS });
  const [[task]] = BackgroundTask.registerTaskAsync.mock.calls;
  await signOut();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(task);
});
