import { change, pctChange } from '@fmd/core/quotes/arithmetic.js';
import { MINUTE, toInstant } from '@fmd/core/time.js';
import { blankState, isValued, rollTo } from './quote-state.js';

const STALE_AFTER = 15 * MINUTE;

function subscribe(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The quotes of the market as it stood `delay` ms ago. */
export function createBook({ clock, log, instruments, calendars, splits, feeds, nextSeq }, delay) {
  const entries = new Map();
  const unsaved = new Set();
  const changeListeners = new Set();
  const priceListeners = new Set();
  const price = {};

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

  function changed(entry) {
    entry.quote = null;
    entry.seq = nextSeq();
    notify(changeListeners, entry.ric, entry);
  }

  /** Brings up to date what time alone changes. Says whether anything did. */
  function age(entry, instrument) {
    const { state } = entry;
    const shown = clock.now() - Math.max(delay, instrument.delayMinutes * MINUTE);
    const venue = calendars.venue(instrument.exchange);
    const { day, state: marketState } = venue.at(shown);
    const dated = state.imported || isValued(instrument);
    const newDay = !dated && venue.known && day > state.day ? day : null;
    const trading = !dated && marketState === 'open';
    const stale = trading && shown - state.asOf > STALE_AFTER;
    const feedDown = trading && feeds.isDown(state.feed);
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

  function toQuote({ ric, state: held, newDay, marketState, stale, feedDown, seq }, instrument) {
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
      asOf: toInstant(state.asOf),
      delayed: delay > 0 || instrument.delayMinutes > 0,
      marketState,
      stale,
      suspect,
      feedDown,
      dated: state.imported || isValued(instrument),
      seq,
    };
  }

  return {
    delay,
    entries,
    unsaved,
    onChange: (listener) => subscribe(changeListeners, listener),
    onPrice: (listener) => subscribe(priceListeners, listener),

    quote(ric) {
      const entry = entries.get(ric);
      const instrument = entry && instruments.get(ric);
      if (!instrument) return null;
      const heard = entry.quote !== null;
      if (age(entry, instrument) && heard) changed(entry);
      return (entry.quote ??= toQuote(entry, instrument));
    },

    /** The entry of `ric`, made if new. Whoever changes its state then calls `commit`. */
    open(ric) {
      let entry = entries.get(ric);
      if (!entry) {
        const status = { newDay: null, marketState: null, stale: false, feedDown: false };
        entry = { ric, state: blankState(), bar: null, quote: null, seq: nextSeq(), ...status };
        entries.set(ric, entry);
      }
      return entry;
    },

    commit(entry) {
      unsaved.add(entry);
      changed(entry);
    },

    announcePrice({ ric, state }, tickLow, tickHigh) {
      price.ric = ric;
      price.last = state.last;
      price.tickLow = tickLow;
      price.tickHigh = tickHigh;
      price.previousClose = state.previousClose;
      price.asOf = state.asOf;
      price.tradingDay = state.day;
      notify(priceListeners, price);
    },

    /** Tells listeners of quotes that have gone stale, lost their feed or begun a session. */
    sweep() {
      for (const entry of entries.values()) {
        const instrument = instruments.get(entry.ric);
        const heard = entry.quote !== null;
        if (instrument && age(entry, instrument) && heard) changed(entry);
      }
    },

    /** For a change of the instrument itself, such as its delay or a split. */
    refresh(ric) {
      if (entries.has(ric)) changed(entries.get(ric));
    },

    rename(ric, newRic) {
      const entry = entries.get(ric);
      if (!entry) return;
      entries.delete(ric);
      entry.ric = newRic;
      entries.set(newRic, entry);
      changed(entry);
    },
  };
}
