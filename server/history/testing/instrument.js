import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { upsert } from '../../market/batch.js';
import { temporaryFolder } from '../../testing/files.js';
import { addInstruments, sendTicks } from '../../testing/market.js';
import { startServer } from '../../testing/server.js';
import { importBars } from '../imports/bars.js';

/** A server with one instrument, and short ways to give it history and to read that back. */
export async function startWithInstrument(t, options = {}) {
  const { now = '2027-03-10T12:00:00Z', ric = 'ACME', ...fields } = options;
  const server = await startServer(t, { now });
  await addInstruments(server, { ric, ...fields });
  const user = await server.signIn();
  const file = join(temporaryFolder(), 'bars.csv');
  const skips = [];
  const notes = [];
  const report = {
    progress: (text) => notes.push(text),
    skip: (place, reason) => skips.push(`${place}: ${reason}`),
  };

  const get = (query, as = user, path = '/history') =>
    as.get(`${path}?ric=${encodeURIComponent(ric)}&${query}`);
  const bars = async (query = 'interval=1d', as = user) => (await get(query, as)).body.bars;
  const store = (table, keys, rows) =>
    server.store.write((trx) =>
      upsert(
        trx,
        table,
        keys,
        rows.map((row) => ({ ric, ...row })),
      ),
    );

  async function load(text, flags) {
    writeFileSync(file, text);
    const counts = await importBars(server, file, { ric, ...flags }, report);
    await server.bus.settle();
    return counts;
  }

  return {
    server,
    user,
    skips,
    notes,
    get,
    bars,
    load,
    /** Moves the clock on without running every second between. */
    async skip(ms) {
      await server.market.save();
      await server.clock.jumpTo(server.clock.now() + ms);
    },
    closes: async (query, as) => (await bars(query, as)).map(({ close }) => close),
    statistics: async (as) => (await get('', as, '/history/stats')).body,
    tick: (last, more) => sendTicks(server, { ric, last, ...more }),
    loadCloses: (closes, flags) =>
      load(['Date,Close', ...Object.entries(closes)].join('\n'), flags),
    /** As a feed would have left them. */
    storeCloses: (closes) =>
      store(
        'dailyBars',
        ['ric', 'time'],
        Object.entries(closes).map(([time, close]) => ({ time, close })),
      ),
    storeSplit: (day, sharesAfter, sharesBefore = '1') =>
      store('splits', ['ric', 'day'], [{ day, sharesBefore, sharesAfter }]),
  };
}
