const PAGE = 500;
const ATTEMPTS = 3;

/**
 * Reads the events that `store.write` has announced, in commit order, and gives each to the
 * handlers of its topic in turn. `onGap` hears of events that were pruned before they were read.
 */
export async function createEventReader({ store, handlersOf, report, onGap }) {
  const newest = await store.db
    .selectFrom('events')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .executeTakeFirst();
  const latest = new Map();
  let seen = newest.seq ?? 0;
  let owed = null;
  let prunable = 0;

  /**
   * Says whether the event is done with. A handler mostly fails because the database went away,
   * and its state would stay wrong for good, so it gets the event again once a read succeeds.
   */
  async function handle({ seq, topic, message }) {
    const { handlers, attempt } = owed ?? { handlers: handlersOf(topic), attempt: 1 };
    const content = JSON.parse(message);
    const failed = [];
    latest.set(topic, seq);
    for (const handler of handlers) {
      try {
        await handler(content);
      } catch (error) {
        if (attempt < ATTEMPTS) failed.push(handler);
        else report(error, topic);
      }
    }
    owed = failed.length > 0 ? { handlers: failed, attempt: attempt + 1 } : null;
    return !owed;
  }

  async function read() {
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
        if (event.seq !== seen + 1) onGap();
        if (!(await handle(event))) break;
        seen = event.seq;
      }
    } while (events.length === PAGE || (owed && events.length > 0));
  }

  return {
    read,
    hasSeen: (seq) => seq <= seen,
    /** The number of the last event of these topics that has reached this server. */
    latestOf: (topics) => Math.max(0, ...topics.map((topic) => latest.get(topic) ?? 0)),
    /** Drops what had been read by the call before, but for its last row, which numbers the next. */
    async prune() {
      await store.write((trx) => trx.deleteFrom('events').where('seq', '<', prunable).execute());
      prunable = seen;
    },
  };
}
