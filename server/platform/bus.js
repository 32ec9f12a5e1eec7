import { MINUTE } from '@fmd/core/time.js';

const POLL_MS = 500;
const PAGE = 500;
const NUDGE = 'bus.announced';

/**
 * Carries two kinds of message to `subscribe`rs on every server.
 *
 * - `publish` is for ticks and the like: at once, and never stored.
 * - An event announced in `store.write` is read back from the database, in commit order. So it
 *   also arrives from a CLI command, and after a lost link.
 *
 * `link` joins several servers: `{ send(topic, message), receive(handler), isConnected() }`.
 */
export async function createBus({ store, clock, log, link }) {
  const handlers = new Map();
  const newest = await store.db
    .selectFrom('events')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .executeTakeFirst();
  let seen = newest.seq ?? 0;
  let reading = Promise.resolve();
  let queued = false;
  let stops = [];

  const report = (error, topic) => log.error({ err: error, topic }, 'A bus handler failed');

  function deliver(topic, message) {
    for (const handler of handlers.get(topic) ?? []) {
      try {
        handler(message)?.catch?.((error) => report(error, topic));
      } catch (error) {
        report(error, topic);
      }
    }
  }

  async function deliverInTurn({ topic, message }) {
    const content = JSON.parse(message);
    for (const handler of handlers.get(topic) ?? []) {
      try {
        await handler(content);
      } catch (error) {
        report(error, topic);
      }
    }
  }

  async function readEvents() {
    queued = false;
    let events;
    do {
      events = await store.db
        .selectFrom('events')
        .selectAll()
        .where('seq', '>', seen)
        .orderBy('seq')
        .limit(PAGE)
        .execute();
      for (const event of events) {
        await deliverInTurn(event);
        seen = event.seq;
      }
    } while (events.length === PAGE);
  }

  /** Resolves once this server has handled every event committed so far. Not for a handler. */
  function settle() {
    if (!queued && stops.length > 0) {
      queued = true;
      reading = reading
        .then(readEvents)
        .catch((error) => log.warn({ err: error }, 'Events could not be read'));
    }
    return reading;
  }

  // The newest row is always kept, so that SQLite never reuses a sequence number.
  let prunable = 0;
  async function prune() {
    await store.write((trx) => trx.deleteFrom('events').where('seq', '<', prunable).execute());
    prunable = seen;
  }

  return {
    settle,
    isLinked: () => link?.isConnected() ?? true,
    subscribe(topic, handler) {
      if (!handlers.has(topic)) handlers.set(topic, new Set());
      handlers.get(topic).add(handler);
      return () => handlers.get(topic).delete(handler);
    },
    publish(topic, message) {
      deliver(topic, message);
      link?.send(topic, message);
    },
    start() {
      link?.receive((topic, message) => (topic === NUDGE ? settle() : deliver(topic, message)));
      stops = [
        clock.every(POLL_MS, settle),
        clock.every(30 * MINUTE, prune),
        store.onAnnounced(() => {
          link?.send(NUDGE, {});
          settle();
        }),
      ];
    },
    async stop() {
      for (const stop of stops.splice(0)) stop();
      await reading;
    },
  };
}
