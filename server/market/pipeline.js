import { DAY, toUtcDay } from '@fmd/core/time.js';
import { readBatch } from './batch.js';
import { blankState, isSuspect, isValued, rollTo, takeTick } from './quote-state.js';
import { createTickReader } from './ticks.js';

const CLOSE_LASTS = 7 * DAY;

/** Gives `ingestTicks(feedName, ticks)`: the one way into the books, the bars and the delay line. */
export function createPipeline(parts) {
  const { clock, bus, instruments, calendars, splits, feeds, live, delayLine, bars } = parts;
  const readTick = createTickReader(instruments);

  function apply(feed, tick) {
    const instrument = instruments.get(tick.ric);
    if (!instrument) return;
    const entry = live.open(tick.ric);
    if (tick.asOf < entry.state.asOf) return;
    // An imported close from long ago is no previous close, and no measure of a jump.
    if (entry.state.imported && tick.asOf - entry.state.asOf > CLOSE_LASTS)
      entry.state = blankState();

    const { state } = entry;
    const venue = calendars.venue(instrument.exchange);
    const span = venue.at(tick.asOf);
    const valued = isValued(instrument);
    const day = valued ? toUtcDay(tick.asOf) : span.day;
    // The closing trade is stamped with the very instant of the close.
    const regular = valued || span.state === 'open' || venue.at(tick.asOf - 1).state === 'open';
    if (day < state.day) return;
    if (day > state.day) rollTo(state, day, splits.of(tick.ric));
    state.feed = feed;

    let price = null;
    if (isSuspect(state, tick, instrument)) {
      state.suspect = true;
    } else {
      const volumeBefore = state.volume;
      price = takeTick(state, tick, instrument, regular);
      if (price !== null) bars.record(entry, volumeBefore, regular);
    }
    delayLine.record(entry, tick.asOf, price);
    live.commit(entry);
    if (price !== null) live.announcePrice(entry, price, price);
  }

  bus.subscribe('market.ticks', ({ feed, ticks }) => {
    feeds.heard(feed);
    const alreadyDue = clock.now() - parts.delayed.delay;
    for (const tick of ticks) apply(feed, tick);
    if (ticks.some(({ asOf }) => asOf <= alreadyDue)) {
      delayLine.seal();
      delayLine.release();
    }
  });

  return (feed, ticks) => {
    const now = clock.now();
    const { records, answer } = readBatch(ticks, (tick) => readTick(tick, now));
    bus.publish('market.ticks', { feed, ticks: records });
    return answer;
  };
}
