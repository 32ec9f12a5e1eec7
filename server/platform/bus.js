import { MINUTE, SECOND } from '@fmd/core/time.js';
import { createEventReader } from './events.js';
import { endsWithin } from './patience.js';

const POLL_MS = 500;
const EVENTS_KEPT_MS = 30 * MINUTE;
// Prices must flow while the database is slow or away.
const CATCH_UP_MS = SECOND;
const NUDGE = 'bus.announced';

/**
 * Carries two kinds of message to `subscribe`rs on every server.
 *
 * - `publish` is for ticks and the like: at once, and never stored.
 * - An event announced in `store.write` is read back from the database, in commit order. So it
 *   also arrives from a CLI command, and after a lost link.
 *
 * `link` joins several servers: see nats-link.js.
 */
export async function createBus({ store, clock, log, link }) {
  const handlers = new Map();
  const handlersOf = (topic) => handlers.get(topic) ?? [];
  const report = (error, topic) => log.error({ err: error, topic }, 'A bus handler failed');
  let onGap;
  const outrun = new Promise((resolve) => (onGap = resolve));
  const events = await createEventReader({ store, handlersOf, report, onGap });
  const held = [];
  let awaited = 0;
  let reading = Promise.resolve();
  let queued = false;
  let stops = [];

  function deliver(topic, message) {
    for (const handler of handlersOf(topic)) {
      try {
        handler(message)?.catch?.((error) => report(error, topic));
      } catch (error) {
        report(error, topic);
      }
    }
  }

  /** Resolves once this server has handled every event committed so far. Not for a handler. */
  function settle() {
    if (!queued && stops.length > 0) {
      queued = true;
      reading = reading
        .then(() => {
          queued = false;
          return events.read();
        })
        .catch((error) => log.warn({ err: error }, 'Events could not be read'));
    }
    return reading;
  }

  const catchUp = () => endsWithin(CATCH_UP_MS, settle());

  /** Delivers other servers' messages in their order, each behind the event that it follows. */
  async function receive(packet) {
    if (packet.topic === NUDGE) return settle();
    if (held.push(packet) > 1) return;
    while (held.length > 0) {
      const { topic, message, after } = held[0];
      if (after > awaited && !events.hasSeen(after)) {
        awaited = after;
        await catchUp();
      }
      deliver(topic, message);
      held.shift();
    }
  }

  return {
    settle,
    /** Waits a moment for what was just committed through another server. */
    catchUp,
    /** Waits a moment for what has been published to be safe from this server's death. */
    flush: () => link?.flush(),
    /** Resolves if this server was away for so long that events it never read are gone. */
    outrun,
    isLinked: () => link?.isConnected() ?? true,
    subscribe(topic, handler) {
      if (!handlers.has(topic)) handlers.set(topic, new Set());
      handlers.get(topic).add(handler);
      return () => handlers.get(topic).delete(handler);
    },
    /** `after` names event topics that the message must not overtake, as a tick its split. */
    publish(topic, message, { after = [] } = {}) {
      // Sent first, so that other servers work on it while this one does.
      link?.send({ topic, message, after: events.latestOf(after) });
      deliver(topic, message);
    },
    start() {
      stops = [
        clock.every(POLL_MS, settle),
        clock.every(EVENTS_KEPT_MS, events.prune),
        store.onAnnounced(() => {
          link?.send({ topic: NUDGE });
          settle();
        }),
      ];
      link?.receive(receive);
    },
    async stop() {
      for (const stop of stops.splice(0)) stop();
      link?.stopReceiving();
      await reading;
    },
  };
}
