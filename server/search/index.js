import { createCatalogue, findForgiving } from './catalogue.js';
import { wordsOf } from './prefix-index.js';

const LIMITS = { instruments: 20, companies: 8, news: 8 };

const SCHEMA = {
  summary: 'Search instruments, companies and news',
  tags: ['search'],
  querystring: {
    type: 'object',
    properties: { q: { type: 'string', default: '' } },
  },
};
const READ_CHARACTERS = 200;

export const instrumentCatalogue = (instruments) =>
  createCatalogue({
    load: (rics) => rics?.map(instruments.get).filter(Boolean) ?? instruments.all(),
    keyOf: ({ ric }) => ric,
    describe: ({ ric, name }) => ({ symbol: ric, name }),
  });

/** Puts the `exact` record, if there is one, ahead of those `found`. */
const leadWith = (exact, found, key, limit) =>
  exact ? [exact, ...found.filter((record) => record[key] !== exact[key])].slice(0, limit) : found;

export function createSearch({ store, bus }, { market, news }) {
  function loadCompanies(ids) {
    const rows = store.db
      .selectFrom('companies')
      .select(['id', 'cik', 'name', 'sector', 'country']);
    return (ids ? rows.where('id', 'in', ids) : rows).execute();
  }

  const instruments = instrumentCatalogue(market.instruments);
  const companies = createCatalogue({
    load: loadCompanies,
    keyOf: ({ id }) => id,
    describe: ({ name }) => ({ name }),
  });
  bus.subscribe('instruments.changed', ({ rics }) => instruments.noteChanges(rics));
  bus.subscribe('companies.changed', ({ ids }) => companies.noteChanges(ids));

  async function search(user, text) {
    const words = wordsOf(text);
    const indexes = [await instruments.current(), await companies.current()];
    const found = findForgiving(indexes[0], words, LIMITS.instruments, indexes);
    const named = findForgiving(indexes[1], words, LIMITS.companies, indexes);

    // A typed symbol also brings its company and its news.
    const spellsOut = ({ ric }) =>
      [ric, ric.split('.')[0]].some((symbol) => wordsOf(symbol).join('') === words.join(''));
    const exact =
      market.instruments.get(text) ??
      market.instruments.get(text.toUpperCase()) ??
      found.slice(0, 1).find(spellsOut);
    const [issuer] = exact?.companyId ? await loadCompanies([exact.companyId]) : [];
    return {
      instruments: leadWith(exact, found, 'ric', LIMITS.instruments),
      companies: leadWith(issuer, named, 'id', LIMITS.companies),
      news: await news.search(user, text, LIMITS.news, exact?.ric),
    };
  }

  return {
    routes(app) {
      app.get('/search', { schema: SCHEMA }, ({ query, user }) =>
        search(user, query.q.trim().slice(0, READ_CHARACTERS)),
      );
    },
  };
}
