import { queryClient } from '../api/queryClient';
import { setTokens } from '../api/tokens';
import { answer, USER } from '../testing/render';
import { stream } from '../ws/stream';
import { useSession } from './session';

const DOWNGRADED = { ...USER, entitlements: [] };

let socket;
const settle = () => new Promise((resolve) => setTimeout(resolve));
async function say(message) {
  socket.onmessage({ data: JSON.stringify(message) });
  await settle();
}

beforeEach(async () => {
  global.WebSocket = function WebSocket() {
    this.close = () => {};
    socket = this;
  };
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
  await setTokens({ accessToken: 'a', refreshToken: 'r', expiresIn: 900 });
  useSession.setState({ status: 'active', user: USER });
  stream.open();
});
afterEach(() => stream.close());

test('entitlements lost while the phone slept are learnt on reconnecting', async () => {
  queryClient.setQueryData(['news'], 'a premium story');
  answer({ 'GET /me': DOWNGRADED });
  await say({ type: 'ready' });
  expect(useSession.getState().user).toEqual(DOWNGRADED);
  expect(queryClient.getQueryData(['news'])).toBeUndefined();
});

test('a slow reply about the account does not undo a change that the stream brought', async () => {
  let reply;
  answer({ 'GET /me': () => new Promise((resolve) => (reply = resolve)) });
  await say({ type: 'ready' });
  await say({ type: 'user', user: DOWNGRADED });
  reply(USER);
  await settle();
  expect(useSession.getState().user).toEqual(DOWNGRADED);
});
