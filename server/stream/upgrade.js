import { once } from 'node:events';
import { Refusal } from '@fmd/core/errors.js';
import { CLOSE } from '@fmd/core/stream/wire.js';
import { SECOND } from '@fmd/core/time.js';
import { WebSocketServer } from 'ws';
import { takeUpgrade } from '../http/upgrades.js';

// These pace the network and not the market, so they follow the system's time.
const PING_MS = 30 * SECOND;
const CLOSE_WAIT_MS = 2 * SECOND;

/**
 * Serves WebSockets at `path`; call it from a subject's `routes(app)`. The handshake is a route
 * like any other, with its `access` and its rate limit.
 *
 * `onSocket(ws, rawRequest, feed)` gets each socket. A peer that stops answering pings is dropped,
 * and every socket is closed with 1001 when the server stops.
 */
export function acceptSockets(app, { path, access, summary, maxPayload, onSocket }) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload, closeTimeout: CLOSE_WAIT_MS });
  const unanswered = new WeakSet();

  // Shared by all sockets, so that none keeps its handshake in memory.
  const noteError = (error) => app.log.debug({ code: error.code, path }, 'A socket failed');
  function notePong() {
    unanswered.delete(this);
  }

  const schema = { summary: `WebSocket: ${summary}`, tags: ['Streams'] };
  app.get(path, { config: { access }, schema }, ({ raw, feed }, reply) => {
    const head = takeUpgrade(reply);
    if (!head) throw new Refusal(426, 'websocket_only', `${path} takes WebSockets only.`);
    sockets.handleUpgrade(raw, raw.socket, head, (ws) => {
      // ws closes the socket itself after a protocol error, but throws if nobody listens.
      ws.on('error', noteError).on('pong', notePong);
      onSocket(ws, raw, feed);
    });
  });

  const pinging = setInterval(() => {
    for (const ws of sockets.clients) {
      if (unanswered.has(ws)) {
        ws.terminate();
        continue;
      }
      unanswered.add(ws);
      ws.ping();
    }
  }, PING_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(pinging);
    const closed = once(sockets, 'close');
    sockets.close();
    for (const ws of sockets.clients) ws.close(CLOSE.goingAway, 'The server is stopping.');
    await closed;
  });
}
