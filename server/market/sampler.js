import { SECOND } from '@fmd/core/time.js';
import { higher, lower } from './quote-state.js';
import { packRows, toRow } from './samples.js';

/**
 * Samples the live book once per instrument and second of tick time. `onBatch` is given each
 * second's samples as a batch: `openedAt` is when the first arrived, `seq` when it was sealed, and
 * `newest` the time of its last tick.
 */
export function createSampler({ clock, sequence }, onBatch) {
  const seconds = new Map();

  /** The state is copied only here, when the sample ends, and not at each tick. */
  function finish(entry) {
    const { sample } = entry;
    if (!sample) return;
    sample.second.rows.push(toRow(entry.ric, sample.first, sample.low, sample.high, entry.state));
    entry.sample = null;
  }

  function begin(entry, start) {
    finish(entry);
    if (!seconds.has(start)) {
      seconds.set(start, { start, openedAt: clock.now(), newest: start, entries: [], rows: [] });
    }
    const second = seconds.get(start);
    second.entries.push(entry);
    entry.sample = { second, first: null, low: null, high: null };
  }

  return {
    finish,

    /** Call before a tick dated `asOf` changes the entry's state. */
    open(entry, asOf) {
      // The state may already hold a bid or ask that is newer than this tick.
      const at = Math.max(asOf, entry.state.tickAt);
      const start = Math.floor(at / SECOND) * SECOND;
      if (entry.sample?.second.start !== start) begin(entry, start);
      const { second } = entry.sample;
      if (at > second.newest) second.newest = at;
    },

    trade({ sample }, price) {
      sample.first ??= price;
      sample.low = lower(sample.low, price);
      sample.high = higher(sample.high, price);
    },

    /** Ends the seconds that began at or before `latest`. */
    seal(latest = Infinity) {
      for (const second of seconds.values()) {
        if (second.start > latest) continue;
        seconds.delete(second.start);
        for (const entry of second.entries) if (entry.sample?.second === second) finish(entry);
        const { openedAt, newest, rows } = second;
        onBatch({ seq: sequence.next(), openedAt, newest, samples: packRows(rows) });
      }
    },
  };
}
