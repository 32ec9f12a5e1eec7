import { invalid, validate } from '@fmd/core/errors.js';
import { companySchema, instrumentSchema } from '@fmd/core/instruments.js';
import { toInstant } from '@fmd/core/time.js';
import { ingestRoute, readBatch } from './batch.js';
import { saveCompanies, saveInstruments } from './reference.js';

const MAX_RICS = 500;
const MAX_SYMBOLS = 1000;

const ricsRoute = (summary) => ({
  schema: {
    summary,
    tags: ['market'],
    querystring: {
      type: 'object',
      required: ['rics'],
      properties: { rics: { type: 'string', description: 'Symbols, separated by commas' } },
    },
  },
});

const MATCH_ROUTE = {
  schema: {
    summary: 'The instruments that symbols from another product mean',
    tags: ['market'],
    body: {
      type: 'object',
      required: ['symbols'],
      properties: { symbols: { type: 'array', maxItems: MAX_SYMBOLS, items: { type: 'string' } } },
    },
  },
};

function ricsOf(request) {
  const rics = [...new Set(request.query.rics.split(',').filter(Boolean))];
  if (rics.length > MAX_RICS) throw invalid(`Ask for at most ${MAX_RICS} symbols at a time.`);
  return rics;
}

export function marketRoutes(app, { store, bus, clock }, market) {
  const { instruments } = market;

  /** What `find` gives for each symbol asked for, and an error for each that it does not. */
  function lookUp(request, find) {
    const found = [];
    const errors = [];
    for (const ric of ricsOf(request)) {
      const record = find(ric);
      if (record) found.push(record);
      else errors.push({ ric, reason: instruments.get(ric) ? 'no_price' : 'unknown' });
    }
    return { found, errors };
  }

  app.get('/quotes', ricsRoute('Quotes, delayed without the realtime entitlement'), (request) => {
    const { found, errors } = lookUp(request, market.bookFor(request.user).quote);
    return { quotes: found, errors, serverTime: toInstant(clock.now()) };
  });

  app.get('/instruments', ricsRoute('Instruments by symbol'), (request) => {
    const { found, errors } = lookUp(request, instruments.get);
    return { instruments: found, errors };
  });

  app.post('/instruments/match', MATCH_ROUTE, ({ body }) => ({
    matches: body.symbols.map((symbol) => ({ symbol, instrument: instruments.match(symbol) })),
  }));

  app.get('/sparklines', ricsRoute("The day's prices of each symbol"), async (request) => ({
    sparklines: await market.sparklines(ricsOf(request), market.bookFor(request.user)),
  }));

  for (const [field, schema, save] of [
    ['instruments', instrumentSchema, saveInstruments],
    ['companies', companySchema, saveCompanies],
  ]) {
    app.post(`/ingest/${field}`, ingestRoute(field, `Add or update ${field}`), async ({ body }) => {
      const { records, answer } = readBatch(body[field], (record) => validate(schema, record));
      await save(store, records);
      await bus.settle();
      return answer;
    });
  }

  app.post(
    '/ingest/ticks',
    ingestRoute('ticks', 'Prices; an empty batch is a heartbeat'),
    ({ feed, body }) => market.ingestTicks(feed.name, body.ticks),
  );

  app.post('/ingest/actions', ingestRoute('actions', 'Splits and symbol changes'), ({ body }) =>
    market.ingestActions(body.actions),
  );
}
