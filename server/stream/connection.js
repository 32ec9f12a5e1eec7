import { Refusal } from '@fmd/core/errors.js';
import { CLOSE } from '@fmd/core/stream/wire.js';
import { SECOND, toInstant } from '@fmd/core/time.js';
import { requireSubscription } from '../accounts/entitlements.js';
import { signedOut } from '../accounts/sessions.js';
import { readMessage } from './messages.js';
import { toBytes } from './outlet.js';
import { createWatching } from './watching.js';

export const AUTH_WAIT_MS = 10 * SECOND;
export const MESSAGE_LIMIT = { count: 600, window: 10 * SECOND };

const CODES = { 400: CLOSE.malformed, 401: CLOSE.token, 403: CLOSE.subscription, 429: CLOSE.limit };

/** One client of /stream, from its first message to its close. */
export function serveConnection(ws, socket, { clock, log, audience, authenticate, fanoutFor }) {
  const watching = createWatching(ws, socket);
  const send = (bytes) => watching.outlet.send(bytes);
  const client = { user: null, sessionId: null, send, changeUser, refuse };
  let cancelExpiry = clock.after(AUTH_WAIT_MS, () => refuse(signedOut()));
  let turn = Promise.resolve();
  let allowance = { until: 0 };
  const isOpen = () => ws.readyState === ws.OPEN;

  function release() {
    cancelExpiry();
    watching.leaveAll();
    audience.remove(client);
  }

  function refuse(error) {
    release();
    if (error instanceof Refusal) return ws.close(CODES[error.status], error.message);
    log.error({ err: error }, 'A stream message failed');
    ws.close(CLOSE.failed);
  }

  function changeUser(user) {
    client.user = user;
    send(toBytes({ type: 'user', user }));
    try {
      requireSubscription(user);
      watching.moveTo(fanoutFor(user));
    } catch (error) {
      refuse(error);
    }
  }

  async function signIn(token) {
    const { user, sessionId, expiresAt } = await authenticate(token);
    if (!isOpen()) return;
    if (client.user && client.user.id !== user.id) throw signedOut();
    requireSubscription(user);
    Object.assign(client, { user, sessionId });
    audience.add(client);
    cancelExpiry();
    cancelExpiry = clock.after(expiresAt - clock.now(), () => refuse(signedOut()));
    send(toBytes({ type: 'ready', serverTime: toInstant(clock.now()) }));
    watching.moveTo(fanoutFor(user));
  }

  function handle(data) {
    if (!isOpen()) return;
    const message = readMessage(data);
    if (message.type === 'auth') return signIn(message.token);
    if (!client.user) throw signedOut();
    watching.watch(message.rics);
  }

  ws.on('message', (data) => {
    if (!isOpen()) return;
    const now = clock.now();
    if (now >= allowance.until) {
      allowance = { left: MESSAGE_LIMIT.count, until: now + MESSAGE_LIMIT.window };
    }
    if (allowance.left-- === 0) {
      return refuse(new Refusal(429, 'rate_limited', 'Too many messages.'));
    }
    // In turn, so that a watch sent right behind its auth waits for it.
    turn = turn.then(() => handle(data)).catch(refuse);
  });
  ws.on('close', release);
}
