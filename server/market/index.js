import { hasEntitlement } from '@fmd/core/accounts.js';
import { HOUR, MINUTE, SECOND } from '@fmd/core/time.js';
import { createActions, loadSplits } from './actions.js';
import { createBars } from './bars.js';
import { createBook } from './book.js';
import { loadCalendars } from './calendars.js';
import { createCatchUp } from './catch-up.js';
import { quoteFromCloses } from './closes.js';
import { createDelayLine } from './delay.js';
import { createFeedWatch } from './feeds.js';
import { acceptFeeds } from './ingest-socket.js';
import { loadInstruments } from './instruments.js';
import { createIntraday } from './intraday.js';
import { createPersistence } from './persistence.js';
import { createPipeline } from './pipeline.js';
import { marketRoutes } from './routes.js';

export const DELAY = 15 * MINUTE;

/** Counts up from the time in microseconds, so that it keeps rising across a restart. */
function createSequence(clock) {
  let seq = 0;
  return () => (seq = Math.max(seq + 1, clock.now() * 1000));
}

export async function createMarket(platform) {
  const { config, store, bus, clock, duties } = platform;
  const basics = {
    ...platform,
    instruments: await loadInstruments(platform),
    splits: await loadSplits(store),
    calendars: loadCalendars(config.dataDir),
    feeds: createFeedWatch(clock),
    nextSeq: createSequence(clock),
  };
  const live = createBook(basics, 0);
  const delayed = createBook(basics, DELAY);
  const delayLine = createDelayLine(basics, delayed);
  const parts = { ...basics, live, delayed, delayLine, bars: createBars() };
  const persistence = createPersistence(parts);
  const catchUp = createCatchUp(parts);
  let stops = [];

  await persistence.restore();
  await quoteFromCloses(parts);
  bus.subscribe('bars.imported', ({ rics }) => quoteFromCloses(parts, rics));
  bus.subscribe('instruments.changed', ({ rics }) => {
    for (const book of [live, delayed]) rics.forEach(book.refresh);
  });

  function age() {
    delayLine.seal();
    delayLine.release();
    live.sweep();
    delayed.sweep();
  }

  const market = {
    instruments: basics.instruments,
    calendars: basics.calendars,
    live,
    delayed,
    bookFor: (user) => (hasEntitlement(user, 'realtime') ? live : delayed),
    ingestTicks: createPipeline(parts),
    save: persistence.save,
    catchUp,
    age,
    ...createIntraday({ ...parts, persistence }),
    ...createActions({ ...parts, persistence }),

    routes(app) {
      marketRoutes(app, platform, market);
      acceptFeeds(app, { bus, ingestTicks: market.ingestTicks });
    },

    async start() {
      age();
      // Every server saves what it has seen, so that no tick depends on one server staying up.
      stops = [clock.every(SECOND, age), clock.every(SECOND, persistence.save)];
      if (config.databaseUrl) stops.push(clock.every(5 * SECOND, catchUp));
      await duties.hold('market.prune', () => clock.every(HOUR, persistence.prune));
    },

    stop() {
      for (const stop of stops) stop();
      return persistence.save();
    },
  };
  return market;
}
