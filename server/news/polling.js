import { invalid, Refusal } from '@fmd/core/errors.js';
import { DAY, SECOND } from '@fmd/core/time.js';

const TIMEOUT_MS = 8 * SECOND;
const BACK_OFF_MS = [2 * SECOND, 4 * SECOND, 8 * SECOND];

function retryAfterMs(header, now) {
  const wait = /^\d+$/.test(header) ? header * SECOND : Date.parse(header) - now;
  return Math.min(wait || 0, DAY);
}

/** Polls each listed source on its own timer, and gives the function that stops them all. */
export async function startPolling({ store, clock, bus }, save) {
  const pollers = new Map();

  function follow(state) {
    const { source, sourceType, market, premium, url } = state;
    let cancel;
    let request;
    let running;
    let stopped = false;

    async function download() {
      const { readFeed, readFeedBytes } = await import('./formats/index.js');
      const { ok, status, headers, body } = await fetch(url, {
        signal: request.signal,
        // A source must not be able to send the server to an address that nobody listed.
        redirect: 'manual',
        headers: {
          ...(state.etag && { 'if-none-match': state.etag }),
          ...(state.lastModified && { 'if-modified-since': state.lastModified }),
        },
      });
      if (status === 304) return { status: 'OK, unchanged' };
      if (!ok) {
        const moved = headers.has('location') ? ` Moved to ${headers.get('location')}` : '';
        const wait = retryAfterMs(headers.get('retry-after'), clock.now());
        throw Object.assign(invalid(`HTTP ${status}.${moved}`), { wait });
      }
      const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
      const { stories, read, rejected } = readFeed(
        await readFeedBytes(body ?? []),
        { source, sourceType, market, premium: Boolean(premium) },
        { charset, now: clock.now() },
      );
      const stored = await save(stories);
      // A skipped item may be under embargo, and has to be fetched again.
      const validator = (name) => (rejected.length === 0 ? headers.get(name) : null);
      return {
        status: `OK, read ${read}, stored ${stored}, skipped ${rejected.length}`,
        etag: validator('etag'),
        lastModified: validator('last-modified'),
      };
    }

    async function poll() {
      request = new AbortController();
      const endTimeout = clock.after(TIMEOUT_MS, () => request.abort(invalid('No answer in 8 s.')));
      let wait = state.everySeconds * SECOND;
      let health;
      try {
        health = { ...(await download()), failures: 0, succeededAt: clock.now() };
      } catch (error) {
        const cause = error.cause?.code ?? error.message;
        const status = error instanceof Refusal ? error.message : `Failed: ${cause}`;
        health = { status, failures: state.failures + 1 };
        wait = Math.max(BACK_OFF_MS[state.failures] ?? wait, error.wait ?? 0);
      }
      endTimeout();
      request.abort();
      if (stopped) return;
      health.dueAt = clock.now() + wait;
      Object.assign(state, health);
      schedule();
      await store.write((trx) =>
        trx.updateTable('newsSources').set(health).where('source', '=', source).execute(),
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

  async function refresh({ source }) {
    // Not awaited: a poll that is saving waits for the bus, which is waiting for this handler.
    pollers.get(source)?.();
    pollers.delete(source);
    const rows = store.db.selectFrom('newsSources').selectAll().where('source', '=', source);
    for (const row of await rows.execute()) pollers.set(source, follow(row));
  }

  for (const row of await store.db.selectFrom('newsSources').selectAll().execute()) {
    pollers.set(row.source, follow(row));
  }
  const unsubscribe = bus.subscribe('source.changed', refresh);
  return async () => {
    unsubscribe();
    await Promise.all([...pollers.values()].map((stop) => stop()));
  };
}
