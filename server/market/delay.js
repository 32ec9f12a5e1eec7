import { SECOND } from '@fmd/core/time.js';
import { blankState, higher, lower } from './quote-state.js';

const FIELDS = Object.keys(blankState());

/**
 * Feeds the delayed `book` with one sample per instrument and second: the live state at that
 * second's end, with its lowest and highest price. A finished second waits as one JSON string,
 * which costs the garbage collector far less than its objects would.
 */
export function createDelayLine({ clock, nextSeq }, book) {
  const filling = new Map();
  const waiting = [];
  const unsaved = [];
  const renamed = new Map();

  function enqueue(batch) {
    waiting.splice(waiting.findLastIndex(({ due }) => due <= batch.due) + 1, 0, batch);
  }

  function seal() {
    for (const samples of filling.values()) {
      let newest = 0;
      const rows = [];
      for (const [ric, { at, low, high, state }] of samples) {
        newest = Math.max(newest, at);
        rows.push([ric, low, high, FIELDS.map((field) => state[field])]);
      }
      const batch = { due: newest + book.delay, seq: nextSeq(), samples: JSON.stringify(rows) };
      enqueue(batch);
      if (batch.due > clock.now()) unsaved.push(batch);
    }
    filling.clear();
  }

  function release() {
    while (waiting[0]?.due <= clock.now()) {
      const batch = waiting.shift();
      for (const [ric, low, high, values] of JSON.parse(batch.samples)) {
        const rename = renamed.get(ric);
        const entry = book.open(rename?.seq > batch.seq ? rename.newRic : ric);
        if (values[FIELDS.indexOf('asOf')] < entry.state.asOf && !entry.state.imported) continue;
        FIELDS.forEach((field, place) => (entry.state[field] = values[place]));
        book.commit(entry);
        if (low !== null) book.announcePrice(entry, low, high);
      }
    }
  }

  return {
    unsaved,
    enqueue,
    seal,
    release,

    /** Notes the live state after a change dated `asOf`, which traded at `price` or is null. */
    record({ ric, state }, asOf, price) {
      // The state may already hold a bid or ask that is newer than this change.
      const at = Math.max(asOf, state.tickAt);
      const second = Math.floor(at / SECOND);
      if (!filling.has(second)) filling.set(second, new Map());
      const samples = filling.get(second);
      let sample = samples.get(ric);
      if (!sample) samples.set(ric, (sample = { at, low: null, high: null, state: null }));
      sample.at = Math.max(sample.at, at);
      sample.state = { ...state };
      if (price === null) return;
      sample.low = lower(sample.low, price);
      sample.high = higher(sample.high, price);
    },

    rename(ric, newRic) {
      seal();
      renamed.set(ric, { newRic, seq: nextSeq() });
    },
  };
}
