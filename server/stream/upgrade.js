import { once } from 'node:events';
import { CLOSE } from '@fmd/core/stream/wire.js';
import { SECOND } from '@fmd/core/time.js';
import { WebSocketServer } from 'ws';

// These pace the network and not the market, so they follow the system's time.
const PING_MS = 30 * SECOND;
const CLOSE_WAIT_MS = 2 * SECOND;

const upgrades = new WeakMap();

function refuse(socket, status) {
  socket.end(`HTTP/1.1 ${status} Refused\r\nConnection: close\r\n\r\n`, () => socket.destroy());
}

function upgradesOf(server) {
  if (!upgrades.has(server)) {
    const paths = new Map();
    upgrades.set(server, paths);
    server.on('upgrade', (request, socket, head) => {
      socket.on('error', () => socket.destroy());
      const upgrade = paths.get(request.url.split('?', 1)[0]);
      if (upgrade) upgrade(request, socket, head);
      else refuse(socket, 404);
    });
  }
  return upgrades.get(server);
}

/**
 * Serves WebSockets at `path`; call it from a subject's `routes(app)`.
 *
 * `admit(request)`, if given, runs before the handshake and may throw a Refusal. Its result goes to
 * `onSocket(ws, request, admitted)`. A peer that stops answering pings is dropped, and every socket
 * is closed with 1001 when the server stops.
 */
export function acceptSockets(app, { path, maxPayload, admit, onSocket }) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload, closeTimeout: CLOSE_WAIT_MS });
  const unanswered = new WeakSet();

  upgradesOf(app.server).set(path, async (request, socket, head) => {
    let admitted;
    try {
      admitted = await admit?.(request);
    } catch (error) {
      if (!error.status) app.log.error({ err: error, path }, 'A socket could not be admitted');
      return refuse(socket, error.status ?? 500);
    }
    sockets.handleUpgrade(request, socket, head, (ws) => {
      // ws closes the socket itself after a protocol error, but throws if nobody listens.
      ws.on('error', (error) => app.log.debug({ code: error.code, path }, 'A socket failed'));
      ws.on('pong', () => unanswered.delete(ws));
      onSocket(ws, request, admitted);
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
