import { invalid } from '@fmd/core/errors.js';
import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { Tinypool } from 'tinypool';
import { readFeedBytes } from './formats/bytes.js';

const TIMEOUT_MS = 8 * SECOND;
const BACK_OFF_MS = [2 * SECOND, 4 * SECOND, 8 * SECOND];
// Feeds are parsed in threads, as a large one would hold up prices and the other sources.
const PARSERS = {
  filename: new URL('./formats/worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * MINUTE,
};

function retryAfterMs(header, now) {
  const wait = /^\d+$/.test(header) ? header * SECOND : Date.parse(header) - now;
  return Math.min(wait || 0, DAY);
}

function describeFailure({ cause, message }) {
  return cause?.code ? `Failed: ${cause.message || cause.code}.` : (cause?.message ?? message);
}

/** Fetches and stores a source's feed once, and gives what its row should now say. */
async function collect({ clock, save, parsers }, state, signal) {
  // Only a server that polls pays for loading this.
  const { fetchFeed } = await import('./download.js');
  const { source, sourceType, market, premium, etag, lastModified } = state;
  const { ok, status, headers, body, url } = await fetchFeed(state.url, {
    signal,
    headers: {
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
  });
  if (status === 304) return { status: 'OK, unchanged' };
  if (!ok) {
    const wait = retryAfterMs(headers.get('retry-after'), clock.now());
    throw Object.assign(invalid(`HTTP ${status}.`), { wait });
  }
  const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
  const { stories, read, rejected, hasEmbargo } = await parsers.run({
    bytes: await readFeedBytes(body ?? []),
    source: { source, sourceType, market, premium: Boolean(premium) },
    options: { charset, base: url, now: clock.now() },
  });
  const stored = await save(stories);
  // An unchanged feed must be read again when its embargo lifts.
  const validator = (name) => (hasEmbargo ? null : headers.get(name));
  return {
    status: `OK, read ${read}, stored ${stored}, skipped ${rejected.length}`,
    etag: validator('etag'),
    lastModified: validator('last-modified'),
  };
}

/** Polls one source on a timer of its own, and gives the function that stops it. */
function follow(parts, state) {
  const { store, clock } = parts;
  let cancel;
  let request;
  let running;
  let stopped = false;

  async function poll() {
    request = new AbortController();
    const endTimeout = clock.after(TIMEOUT_MS, () => request.abort(invalid('No answer in 8 s.')));
    let wait = state.everySeconds * SECOND;
    let health;
    try {
      const result = await collect(parts, state, request.signal);
      health = { ...result, failures: 0, succeededAt: clock.now() };
    } catch (error) {
      health = { status: describeFailure(error), failures: state.failures + 1 };
      wait = Math.max(BACK_OFF_MS[state.failures] ?? Math.max(wait, TIMEOUT_MS), error.wait ?? 0);
    }
    endTimeout();
    request.abort();
    if (stopped) return;
    health.dueAt = clock.now() + wait;
    Object.assign(state, health);
    schedule();
    await store.write((trx) =>
      trx.updateTable('newsSources').set(health).where('source', '=', state.source).execute(),
    );
  }

  function schedule() {
    cancel = clock.after(Math.max(0, state.dueAt - clock.now()), () => (running = poll()));
  }

  schedule();
  return () => {
    stopped = true;
    cancel();
    request?.abort();
    return running?.catch(() => {});
  };
}

/** Polls each listed source, and gives the function that stops them all. */
export async function startPolling({ store, clock, bus }, save) {
  const parts = { store, clock, save, parsers: new Tinypool(PARSERS) };
  const pollers = new Map();
  const sources = store.db.selectFrom('newsSources').selectAll();

  function restart(source, row) {
    // Not awaited: a poll that is saving waits for the bus, which may be waiting for this call.
    pollers.get(source)?.();
    if (row) pollers.set(source, follow(parts, row));
    else pollers.delete(source);
  }

  for (const row of await sources.execute()) restart(row.source, row);
  const unsubscribe = bus.subscribe('source.changed', async ({ source }) =>
    restart(source, await sources.where('source', '=', source).executeTakeFirst()),
  );
  return async () => {
    unsubscribe();
    await Promise.all([...pollers.values()].map((stop) => stop()));
    await parts.parsers.destroy();
  };
}
