import { toUtcDay } from '@fmd/core/time.js';
import { readBatch } from './batch.js';
import { CLOSE_LASTS, blankState, isSuspect, isValued, rollTo, takeTick } from './quote-state.js';
import { checkImported, onSplitDay } from './share-base.js';
import { createTickReader } from './ticks.js';

const REFERENCE_EVENTS = { after: ['instruments.changed', 'market.action'] };

/** Gives `ingestTicks(feedName, ticks)`: the one way into the books, the bars and the journal. */
export function createPipeline(parts) {
  const { clock, bus, sequence, instruments, calendars, splits, feeds, live, delayed } = parts;
  const { journal, sampler, delayLine, bars } = parts;
  const readTick = createTickReader(instruments);

  /** `entered` orders ticks of equal time alike on every server; `seq` is this server's own. */
  function apply(tick, feed, entered, seq) {
    const { ric, asOf } = tick;
    const instrument = instruments.get(ric);
    if (!instrument) return;
    const entry = live.open(ric);
    const held = entry.state;
    if (asOf < held.asOf || (asOf === held.asOf && entered < held.entered)) return;
    const venue = calendars.venue(instrument.exchange);
    const span = venue.at(asOf);
    const valued = isValued(instrument);
    // Only a new valuation begins a fund's day, or it would read as flat until that came.
    const day = valued ? (!tick.last && held.day) || toUtcDay(asOf) : span.day;
    if (day < held.day) return;

    sampler.open(entry, asOf);
    if (held.imported) {
      if (asOf - held.asOf > CLOSE_LASTS) entry.state = blankState();
      else checkImported(held, tick, day, splits.of(ric));
    }
    const { state } = entry;
    if (day !== state.day) rollTo(state, day, splits.of(ric));
    const split = day === state.splitDay && splits.of(ric).find((one) => one.day === day);
    const figures = split ? onSplitDay(state, tick, split) : tick;
    state.feed = feed;
    if (entered > state.entered) state.entered = entered;
    if (isSuspect(state, figures, instrument)) {
      state.suspect = true;
      return live.commit(entry);
    }

    const trading = !valued && span.state === 'open';
    // The closing trade is stamped with the very instant of the close.
    const regular = trading || valued || venue.at(asOf - 1).state === 'open';
    const price = takeTick(state, figures, instrument, regular);
    live.commit(entry);
    if (price === null) return;
    sampler.trade(entry, price);
    bars.recordMinute(entry, price, seq);
    if (regular) bars.recordDay(entry, trading ? span.until : 0, seq);
    live.announcePrice(entry, price, price);
  }

  bus.subscribe('market.ticks', ({ feed, at, entered, ticks }) => {
    feeds.heard(feed, at);
    sequence.pass(entered);
    const seq = sequence.next();
    for (const tick of ticks) apply(tick, feed, entered, seq);
    const alreadyDue = clock.now() - delayed.delay;
    if (ticks.some(({ asOf }) => asOf <= alreadyDue)) {
      sampler.seal(alreadyDue);
      delayLine.releaseUnsaved();
    }
  });

  return (feed, ticks) => {
    const at = clock.now();
    const { records, answer } = readBatch(ticks, (tick) => readTick(tick, at));
    if (records.length > 0) journal.noteFeed();
    const message = { feed, at, entered: sequence.next(), ticks: records };
    bus.publish('market.ticks', message, REFERENCE_EVENTS);
    return answer;
  };
}
