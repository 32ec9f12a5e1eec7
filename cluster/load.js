// A feed, watchers and editors that behave as real ones do: each retries on any server.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectTo } from '../server/testing/stream.js';
import { caller, eventually } from './pair.js';

export const BUSY = Array.from({ length: 50 }, (_, n) => `BUSY${n}`);

/** Repeats `step` until the function that it gives is called. That throws if a step did. */
function repeat(pauseMs, step) {
  let running = true;
  const ended = (async () => {
    while (running) {
      await step();
      await sleep(pauseMs);
    }
  })();
  ended.catch(() => {});
  return () => {
    running = false;
    return ended;
  };
}

/** `prices` holds the last acknowledged price of each symbol. */
export function createFeed(pair, key) {
  const call = caller(key);
  const prices = new Map();
  let round = 0;
  let sentAt = 0;

  async function send(server, lasts) {
    sentAt = Math.max(sentAt + 1, Date.now());
    const asOf = new Date(sentAt).toISOString();
    const ticks = Object.entries(lasts).map(([ric, last]) => ({ ric, last, asOf }));
    const { rejected } = await eventually(() =>
      call(server ?? pair.any(), 'POST', '/ingest/ticks', { ticks }),
    );
    if (rejected.length > 0) throw new Error(rejected[0].reason);
    for (const { ric, last } of ticks) prices.set(ric, last);
  }

  return {
    call,
    prices,
    send,
    /** Each round has new prices, on the other side of 101 from the round before. */
    start: () =>
      repeat(40, () => {
        round += 1;
        const last = `${round % 2 ? 100 : 102}.${round}1`;
        return send(null, Object.fromEntries(BUSY.map((ric) => [ric, last])));
      }),
  };
}

/** `watcher.stream` is its socket of the moment. */
export function startWatcher(pair, token, rics) {
  const watcher = { stream: null };
  let stopped = false;
  const end = repeat(100, async () => {
    try {
      const stream = await connectTo(pair.any().url);
      watcher.stream = stream;
      stream.send({ type: 'auth', token });
      stream.send({ type: 'watch', rics });
      if (stopped) stream.ws.terminate();
      await stream.closed;
    } catch {
      // That server is down, and the next try goes to another.
    }
  });
  watcher.stop = () => {
    stopped = true;
    watcher.stream?.ws.terminate();
    return end();
  };
  return watcher;
}

/** Renames one list over and over. A lost or repeated edit would make its next one a conflict. */
export function createEditor(pair, token) {
  const call = caller(token);
  const editor = { call, version: 0 };

  async function edit() {
    const { version } = editor;
    const list = { name: `Edit ${version + 1}`, items: [], version };
    const headers = { 'idempotency-key': randomUUID() };
    const answer = await eventually(() =>
      call(pair.any(), 'PUT', '/watchlists/banks', list, headers).catch((error) => {
        if (error.status === 409) return error;
        throw error;
      }),
    );
    if (answer instanceof Error) throw answer;
    editor.version += 1;
  }

  return Object.assign(editor, { start: () => repeat(40, edit) });
}
