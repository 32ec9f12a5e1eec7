import { change, pctChange } from '@fmd/core/quotes/arithmetic.js';
import { MINUTE, SECOND, toInstant } from '@fmd/core/time.js';
import { blankState, isValued, rollTo } from './quote-state.js';

const STALE_AFTER = 15 * MINUTE;

const blankEntry = (ric) => ({
  ric,
  state: blankState(),
  // Kept once read: among 100,000, finding it costs as much as building its quote.
  instrument: null,
  unsaved: false,
  // What is being built from the ticks.
  sample: null,
  bar: null,
  dayBar: null,
  // The previous close that imported bars give, for a day on which the feed gave none.
  fileClose: null,
  // The quote as last read, and what time alone had made of it then.
  quote: null,
  newDay: null,
  marketState: null,
  stale: false,
  feedDown: false,
});

/** `toInstant` at a fraction of its cost, for times that mostly share their second. */
function createSpeller() {
  let second = NaN;
  let start = '';
  return (ms) => {
    if (Math.floor(ms / SECOND) !== second) {
      second = Math.floor(ms / SECOND);
      start = toInstant(ms).slice(0, -4);
    }
    return `${start}${String(ms - second * SECOND).padStart(3, '0')}Z`;
  };
}

function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** What `onPrice` listeners are told: a trade, or a second's trades from `tickLow` to `tickHigh`. */
export const toPrice = ({ ric, state }, tickLow, tickHigh) => ({
  ric,
  last: state.last,
  tickLow,
  tickHigh,
  previousClose: state.previousClose,
  asOf: state.asOf,
  tradingDay: state.day,
});

/** The quotes of the market as it stood `delay` ms ago, unless the book `isHeldUp()`. */
export function createBook(parts, delay, isHeldUp = () => false) {
  const { clock, log, instruments, calendars, splits, feeds, sequence } = parts;
  const entries = new Map();
  const spell = createSpeller();
  const changeListeners = new Set();
  const priceListeners = new Set();

  // One listener's fault must not cost the rest of a batch its prices.
  function notify(listeners, first, second) {
    for (const listener of listeners) {
      try {
        listener(first, second);
      } catch (error) {
        log.error({ err: error }, 'A quote listener failed');
      }
    }
  }

  const instrumentOf = (entry) => (entry.instrument ??= instruments.get(entry.ric));

  function changed(entry) {
    entry.quote = null;
    notify(changeListeners, entry.ric, entry);
  }

  /** Where no calendar vouches for a day, a split does: its day is a trading day. */
  const splitDayAhead = ({ ric, state }, today) =>
    splits.of(ric).findLast(({ day }) => state.day < day && day <= today)?.day ?? null;

  /** Brings up to date what time alone changes. Says whether anything did. */
  function age(entry, instrument) {
    const { state } = entry;
    const now = clock.now();
    const sourceDelay = instrument.delayMinutes * MINUTE;
    const shown = now - Math.max(delay, sourceDelay);
    const venue = calendars.venue(instrument.exchange);
    const { day, state: marketState, certain } = venue.at(shown);
    const dated = state.imported || isValued(instrument);
    const later = !dated && day > state.day;
    const newDay = later ? (certain ? day : splitDayAhead(entry, day)) : null;
    const trading = !dated && marketState === 'open';
    const stale = trading && shown - state.asOf > STALE_AFTER;
    // A feed may rest after the close, while the delayed book is still in the session.
    const silent =
      trading && feeds.isDown(state.feed) && venue.at(now - sourceDelay).state === 'open';
    const feedDown = silent || (!dated && isHeldUp());
    const same =
      newDay === entry.newDay &&
      marketState === entry.marketState &&
      stale === entry.stale &&
      feedDown === entry.feedDown;
    entry.newDay = newDay;
    entry.marketState = marketState;
    entry.stale = stale;
    entry.feedDown = feedDown;
    return !same;
  }

  function toQuote({ ric, state: held, newDay, marketState, stale, feedDown }, instrument) {
    // Only a tick rolls the state itself, so the last ticks of a day may still arrive after its end.
    const state = newDay ? { ...held } : held;
    if (newDay) rollTo(state, newDay, splits.of(ric));
    const { last, bid, ask, open, high, low, previousClose, volume, suspect } = state;
    return {
      ric,
      last,
      bid,
      ask,
      change: change(last, previousClose),
      pctChange: pctChange(last, previousClose),
      open,
      high,
      low,
      previousClose,
      volume,
      yield: state.yield,
      asOf: spell(state.asOf),
      delayed: delay > 0 || instrument.delayMinutes > 0,
      marketState,
      stale,
      suspect,
      feedDown,
      dated: state.imported || isValued(instrument),
      seq: sequence.next(),
    };
  }

  function commit(entry) {
    entry.unsaved = true;
    changed(entry);
  }

  const announcePrice = (entry, low, high) => notify(priceListeners, toPrice(entry, low, high));

  return {
    delay,
    entries,
    commit,
    announcePrice,
    onChange: (listener) => subscribe(changeListeners, listener),
    onPrice: (listener) => subscribe(priceListeners, listener),

    quote(ric) {
      const entry = entries.get(ric);
      const instrument = entry && instrumentOf(entry);
      if (!instrument) return null;
      if (age(entry, instrument) && entry.quote) changed(entry);
      return (entry.quote ??= toQuote(entry, instrument));
    },

    /** The entry of `ric`, made if new. Whoever changes its state then calls `commit`. */
    open(ric) {
      let entry = entries.get(ric);
      if (!entry) entries.set(ric, (entry = blankEntry(ric)));
      return entry;
    },

    takeSample(entry, { state, first, low, high }) {
      entry.state = state;
      commit(entry);
      if (first !== null) announcePrice(entry, low, high);
    },

    /** The entries that have changed since the last call. */
    takeUnsaved() {
      const unsaved = [...entries.values()].filter((entry) => entry.unsaved);
      for (const entry of unsaved) entry.unsaved = false;
      return unsaved;
    },

    /** Tells listeners of quotes that have gone stale, lost their feed or begun a session. */
    sweep() {
      for (const entry of entries.values()) {
        const instrument = entry.quote && instrumentOf(entry);
        if (instrument && age(entry, instrument)) changed(entry);
      }
    },

    /** For a change of the instrument itself, such as its delay. */
    refresh(ric) {
      const entry = entries.get(ric);
      if (!entry) return;
      entry.instrument = null;
      changed(entry);
    },

    rename(entry, newRic) {
      entries.delete(entry.ric);
      entry.ric = newRic;
      entry.instrument = null;
      entries.set(newRic, entry);
    },
  };
}
