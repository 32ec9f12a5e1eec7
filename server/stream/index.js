import { HEARTBEAT_MS } from '@fmd/core/stream/wire.js';
import { toInstant } from '@fmd/core/time.js';
import { signedOut } from '../accounts/sessions.js';
import { createAudience } from './audience.js';
import { serveConnection } from './connection.js';
import { createFanout } from './fanout.js';
import { toBytes } from './outlet.js';
import { acceptSockets } from './upgrade.js';

const MAX_MESSAGE_BYTES = 32 * 1024;

export function createStream({ bus, clock, log }, { accounts, market }) {
  const audience = createAudience();
  const fanouts = new Map();
  let accountChanges = 0;
  let stopHeartbeat;

  function fanoutFor(user) {
    const book = market.bookFor(user);
    if (!fanouts.has(book)) fanouts.set(book, createFanout(book));
    return fanouts.get(book);
  }

  // A change that lands during the look-up would miss the socket, so the look-up is made again.
  async function authenticate(token) {
    const before = accountChanges;
    const session = await accounts.authenticate(token);
    return before === accountChanges ? session : authenticate(token);
  }

  function sendTo(clients, message) {
    const bytes = toBytes(message);
    for (const client of clients) client.send(bytes);
  }

  bus.subscribe('stream.user', ({ owner, message }) => sendTo(audience.of(owner), message));
  bus.subscribe('stream.all', ({ message }) => sendTo(audience.all, message));
  bus.subscribe('user.changed', ({ user }) => {
    accountChanges += 1;
    for (const client of audience.of(user.id)) client.changeUser(user);
  });
  bus.subscribe('session.ended', ({ sessionId, owner }) => {
    accountChanges += 1;
    for (const client of audience.of(owner)) {
      if (client.sessionId === sessionId) client.refuse(signedOut());
    }
  });

  const services = { clock, log, audience, authenticate, fanoutFor };

  return {
    clientCount: () => audience.all.size,
    routes: (app) =>
      acceptSockets(app, {
        path: '/stream',
        access: 'open',
        summary: 'live quotes and notices, after an auth message',
        maxPayload: MAX_MESSAGE_BYTES,
        onSocket: (ws, request) => serveConnection(ws, request.socket, services),
      }),
    start() {
      stopHeartbeat = clock.every(HEARTBEAT_MS, () =>
        sendTo(audience.all, { type: 'heartbeat', serverTime: toInstant(clock.now()) }),
      );
    },
    stop() {
      stopHeartbeat?.();
      for (const fanout of fanouts.values()) fanout.stop();
    },
  };
}
