import { SECOND } from '@fmd/core/time.js';

const DRAIN_MS = 10 * SECOND;

/** On close, lets the requests in hand finish, and waits for nothing else. */
export function drainOnClose(app) {
  let deadline;
  app.addHook('preClose', async () => {
    deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
  });
  // Else a connection that was busy at the close would be kept alive, and the process with it.
  app.addHook('onSend', (_request, reply, payload, done) => {
    if (deadline) reply.header('connection', 'close');
    done(null, payload);
  });
  app.addHook('onClose', async () => clearTimeout(deadline));
}
