import { invalid, notFound } from '@fmd/core/errors.js';
import { isDay } from '@fmd/core/instruments.js';
import { DAY } from '@fmd/core/time.js';
import { intradayOfDays, RANGES, readRange, withInstants } from './ranges.js';
import { openReader } from './reader.js';
import { readStatistics } from './statistics.js';

const MOST_INTRADAY_DAYS = 62;
const TEXT = { type: 'string', maxLength: 40 };

const route = (summary, properties) => ({
  schema: {
    summary,
    tags: ['history'],
    querystring: { type: 'object', required: ['ric'], properties: { ric: TEXT, ...properties } },
  },
});

/** A listing gives a file back as it was written, so the file's own splits wait to be asked for. */
function splitsAskedFor({ adjusted, interval }) {
  if (adjusted === undefined) return interval ? 'recorded' : 'all';
  return adjusted ? 'all' : 'none';
}

async function readInterval(reader, { interval, from, to }) {
  if (![from, to].every((day) => day === undefined || isDay(day))) {
    throw invalid('from and to must be days such as 2027-01-31.');
  }
  if (from > to) throw invalid('from must not be after to.');
  if (interval === '1d') return reader.daily(from ?? '0000', to ?? '9998');
  if (!(Date.parse(to) - Date.parse(from) < MOST_INTRADAY_DAYS * DAY)) {
    throw invalid(`Intraday bars need from and to, covering at most ${MOST_INTRADAY_DAYS} days.`);
  }
  return withInstants(await intradayOfDays(reader, from, to));
}

export function createHistory(platform, { market, companies }) {
  let backfill;

  async function open({ query, user }, splits = 'all') {
    const instrument = market.instruments.get(query.ric);
    if (!instrument) throw notFound(`There is no instrument ${query.ric}.`);
    await backfill?.(instrument);
    return { instrument, reader: await openReader(platform, market, instrument, user, splits) };
  }

  market.onAction(async (trx, announce, { type, ric, newRic }) => {
    if (type !== 'symbol_change') return;
    for (const table of ['importedBars', 'summedDays', 'importedSpans']) {
      await trx.updateTable(table).set({ ric: newRic }).where('ric', '=', ric).execute();
    }
  });

  return {
    /** `source(instrument)` is awaited before each reading, and may store bars that are missing. */
    backfillFrom(source) {
      backfill = source;
    },

    routes(app) {
      const bars = route('Bars for a chart range, or every bar between two days', {
        range: { type: 'string', enum: RANGES },
        interval: { type: 'string', enum: ['1d', '1m'] },
        from: TEXT,
        to: TEXT,
        adjusted: { type: 'boolean' },
      });
      app.get('/history', bars, async (request) => {
        const { range, interval } = request.query;
        if (!range === !interval) throw invalid('Give either range or interval.');
        const { reader } = await open(request, splitsAskedFor(request.query));
        const { delayed } = reader;
        if (interval) return { bars: await readInterval(reader, request.query), delayed };
        return { ...(await readRange(reader, range)), delayed };
      });

      app.get('/history/stats', route('52-week range, market value and P/E'), async (request) => {
        const { instrument, reader } = await open(request);
        return readStatistics(reader, instrument, companies);
      });
    },
  };
}
