import { act, waitFor } from '@testing-library/react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import { askPushPermission, usePushPermission } from '../store/pushPermission';
import { closeSync, openSync } from '../store/sync';
import { answer, renderScreen } from '../testing/render';
import { useAlertDelivery } from './useAlertDelivery';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const RULE = { id: 'r1', version: 1, kind: 'news', channels: ['push'], enabled: true };
const MUTED = { id: 'notifyPush', version: 1, value: false };

let owners = 0;

function Delivery() {
  useAlertDelivery();
  return null;
}

async function signInWith(records, authorizationStatus = NOT_DETERMINED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  answer({ 'GET /sync': { records } });
  await renderScreen(Delivery);
  await act(() => openSync(`owner${(owners += 1)}`));
}

beforeEach(() => {
  usePushPermission.setState({ permission: null });
  notifee.requestPermission.mockClear();
});
afterEach(() => act(closeSync));

test('a new phone asks for permission when a push rule was made on another device', async () => {
  await signInWith({ rules: [RULE] });
  await waitFor(() => expect(usePushPermission.getState().permission).toBe('granted'));
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ['no rule', {}],
  ['a rule that only mails', { rules: [{ ...RULE, channels: ['email'] }] }],
  ['a rule that is off', { rules: [{ ...RULE, enabled: false }] }],
  ['push switched off', { rules: [RULE], settings: [MUTED] }],
  ['an earlier refusal', { rules: [RULE] }, DENIED],
])('with %s it does not ask', async (_, ...account) => {
  await signInWith(...account);
  expect(usePushPermission.getState().permission).toMatch(/undetermined|denied/);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('a rule that arrives while the question is open does not ask again', async () => {
  let reply;
  notifee.requestPermission.mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
  const asking = askPushPermission();
  await signInWith({ rules: [RULE] });
  await act(async () => reply({ authorizationStatus: AUTHORIZED }));
  expect(await asking).toBe('granted');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});
