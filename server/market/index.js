import { hasEntitlement } from '@fmd/core/accounts.js';
import { DAY, HOUR, MINUTE, SECOND } from '@fmd/core/time.js';
import { createActions } from './actions.js';
import { createBars } from './bars.js';
import { createBook } from './book.js';
import { loadCalendars, warnOfEndingCalendars } from './calendars.js';
import { createCatchUp } from './catch-up.js';
import { createCheckpoint } from './checkpoint.js';
import { quoteFromCloses } from './closes.js';
import { createDelayLine } from './delay.js';
import { createFeedWatch } from './feeds.js';
import { acceptFeeds } from './ingest-socket.js';
import { loadInstruments } from './instruments.js';
import { createIntraday } from './intraday.js';
import { createJournal } from './journal.js';
import { createPersistence } from './persistence.js';
import { createPipeline } from './pipeline.js';
import { createPriceReplay } from './replay-prices.js';
import { marketRoutes } from './routes.js';
import { createSampler } from './sampler.js';
import { createSequence, seqAt } from './sequence.js';
import { loadSplits } from './splits.js';
import { loadSymbolChanges } from './symbol-changes.js';

export const DELAY = 15 * MINUTE;

/** Each part is given those before it. */
async function assemble(platform) {
  const parts = { ...platform };
  parts.sequence = createSequence(platform.clock);
  parts.feeds = createFeedWatch(platform.clock);
  parts.calendars = loadCalendars(platform.config.dataDir);
  parts.instruments = await loadInstruments(parts);
  parts.splits = await loadSplits(parts);
  parts.symbolChanges = await loadSymbolChanges(parts);
  parts.live = createBook(parts, 0);
  parts.delayed = createBook(parts, DELAY, () => parts.delayLine.isHeldUp());
  parts.bars = createBars();
  parts.journal = createJournal(parts, DELAY);
  parts.delayLine = createDelayLine(parts);
  parts.sampler = createSampler(parts, (batch) => {
    parts.journal.add(batch);
    parts.delayLine.enqueue(batch);
  });
  parts.catchUp = createCatchUp(parts);
  parts.checkpoint = createCheckpoint(parts);
  parts.persistence = createPersistence(parts);
  return parts;
}

export async function createMarket(platform) {
  const { config, bus, clock, duties } = platform;
  const parts = await assemble(platform);
  const { instruments, calendars, live, delayed, delayLine, persistence } = parts;
  const { startDueSplits, ...actions } = createActions(parts);
  let stops = [];

  await parts.checkpoint.restore();
  await quoteFromCloses(parts);
  bus.subscribe('bars.imported', ({ rics }) => quoteFromCloses(parts, rics));
  bus.subscribe('instruments.changed', ({ rics }) => {
    for (const book of [live, delayed]) rics.forEach(book.refresh);
  });

  const market = {
    instruments,
    calendars,
    live,
    delayed,
    bookFor: (user) => (hasEntitlement(user, 'realtime') ? live : delayed),
    /** Today's symbol of what was called `ric` at the instant `ms`. */
    currentSymbol: (ric, ms) => parts.symbolChanges.follow(ric, seqAt(ms)),
    ingestTicks: createPipeline(parts),
    replayPrices: createPriceReplay(parts),
    save: persistence.save,
    catchUp: persistence.catchUp,
    ...createIntraday(parts),
    ...actions,

    routes(app) {
      marketRoutes(app, platform, market);
      acceptFeeds(app, { bus, ingestTicks: market.ingestTicks });
    },

    async start() {
      await startDueSplits();
      await delayLine.release();
      warnOfEndingCalendars(parts);
      // Apart, so that what needs no database goes on while the database is out of reach.
      stops = [
        clock.every(SECOND, startDueSplits),
        clock.every(SECOND / 2, persistence.saveEndedSeconds),
        clock.every(SECOND, persistence.saveEndedDays),
        clock.every(SECOND, delayLine.release),
        clock.every(SECOND, () => [live, delayed].forEach((book) => book.sweep())),
        clock.every(MINUTE, persistence.save),
        clock.every(DAY, () => warnOfEndingCalendars(parts)),
      ];
      if (config.databaseUrl) stops.push(clock.every(2 * SECOND, persistence.catchUp));
      await duties.hold('market.checkpoint', persistence.keep);
      await duties.hold('market.prune', () => clock.every(HOUR, persistence.pruneMinuteBars));
    },

    stop() {
      for (const stop of stops) stop();
      return persistence.close();
    },
  };
  return market;
}
