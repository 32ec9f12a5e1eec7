import { createPrefixIndex } from './prefix-index.js';

const LIMITS = { instruments: 20, companies: 8, news: 8 };

export const indexInstruments = (instruments) =>
  createPrefixIndex(instruments, ({ ric, name }) => ({ symbol: ric, name }));

export function createSearch({ store, bus }, { market, news }) {
  // Each index is built by the first search after its records change.
  let findInstruments;
  let findCompanies;
  bus.subscribe('instruments.changed', () => void (findInstruments = null));
  bus.subscribe('companies.changed', () => void (findCompanies = null));

  function instruments(text) {
    findInstruments ??= indexInstruments(market.instruments.all());
    const exact = market.instruments.get(text);
    const found = findInstruments(text, LIMITS.instruments);
    return exact ? [exact, ...found.filter(({ ric }) => ric !== exact.ric)] : found;
  }

  async function companies(text) {
    findCompanies ??= store.db
      .selectFrom('companies')
      .select(['id', 'cik', 'name', 'sector', 'country'])
      .execute()
      .then(
        (rows) => createPrefixIndex(rows, ({ name }) => ({ name })),
        (error) => {
          findCompanies = null;
          throw error;
        },
      );
    return (await findCompanies)(text, LIMITS.companies);
  }

  const schema = {
    summary: 'Search instruments, companies and news',
    tags: ['search'],
    querystring: {
      type: 'object',
      properties: { q: { type: 'string', maxLength: 200 } },
      required: ['q'],
    },
  };

  return {
    routes(app) {
      app.get('/search', { schema }, async ({ query, user }) => {
        const text = query.q.trim();
        return {
          instruments: instruments(text),
          companies: await companies(text),
          news: await news.search(user, text, LIMITS.news),
        };
      });
    },
  };
}
