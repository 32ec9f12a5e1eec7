import { IncomingMessage, ServerResponse } from 'node:http';

const heads = new WeakMap();

/**
 * Upgrades to WebSocket alone. Node would take any `Upgrade` header as one and never read the body,
 * and Java's HTTP client, for one, offers h2c with every plain request.
 */
export class WebSocketOrPlainRequest extends IncomingMessage {
  set upgrade(offered) {
    this.offersUpgrade = offered;
  }

  get upgrade() {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === 'websocket';
  }
}

function destroy() {
  this.destroy();
}

/** Sends handshakes through the routes, so that they meet the same guards as other requests. */
export function routeUpgrades(app) {
  app.server.on('upgrade', (request, socket, head) => {
    socket.on('error', destroy);
    const response = new ServerResponse(request);
    response.shouldKeepAlive = false;
    try {
      response.assignSocket(socket);
    } catch {
      // It was sent behind a request that is still being answered on this connection.
      return socket.destroy();
    }
    response.once('finish', () => socket.destroySoon());
    heads.set(request, head);
    app.routing(request, response);
  });
}

/** If the request is a handshake, takes its socket from HTTP and gives the bytes read past it. */
export function takeUpgrade(reply) {
  const { raw } = reply.request;
  const head = heads.get(raw);
  if (!head) return undefined;
  heads.delete(raw);
  reply.hijack();
  reply.raw.detachSocket(raw.socket);
  return head;
}
