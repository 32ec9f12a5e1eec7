import { CLOSE } from '@fmd/core/stream/wire.js';
import { acceptSockets } from '../stream/upgrade.js';
import { MAX_BATCH, MAX_BYTES } from './batch.js';

const refusal = (message) => ({ reason: 'invalid', message });

/** `/ingest/stream`: each message is the body of POST /ingest/ticks, and is answered in order. */
export function acceptFeeds(app, { bus, ingestTicks }) {
  const feedOf = new Map();

  function answer(feed, data) {
    let ticks;
    try {
      ({ ticks } = JSON.parse(data));
    } catch {
      return refusal('A message must be a JSON object.');
    }
    if (!Array.isArray(ticks) || ticks.length > MAX_BATCH) {
      return refusal(`ticks must be an array of at most ${MAX_BATCH}.`);
    }
    return ingestTicks(feed, ticks);
  }

  bus.subscribe('feed.revoked', ({ name }) => {
    for (const [ws, feed] of feedOf) {
      if (feed === name) ws.close(CLOSE.token, 'The feed key was revoked.');
    }
  });

  acceptSockets(app, {
    path: '/ingest/stream',
    maxPayload: MAX_BYTES,
    access: 'feed',
    summary: 'batches of ticks',
    onSocket(ws, _request, { name }) {
      feedOf.set(ws, name);
      ws.on('close', () => feedOf.delete(ws));
      ws.on('message', (data) => {
        // A feed that never reads its answers must not grow this server's memory.
        if (ws.bufferedAmount > MAX_BYTES) ws.terminate();
        if (ws.readyState !== ws.OPEN) return;
        try {
          ws.send(JSON.stringify(answer(name, data)));
        } catch (error) {
          app.log.error({ err: error, feed: name }, 'A batch of ticks failed');
          ws.terminate();
        }
      });
    },
  });
}
