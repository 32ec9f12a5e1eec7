import { notFound } from '@fmd/core/errors.js';
import { SOURCE_TYPES } from '@fmd/core/news.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { ingestRoute } from '../market/batch.js';

const name = { type: 'string', maxLength: 200, pattern: '^[^\\u0000-\\u001f]*$' };
const sequence = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

const FILTERS = {
  ric: name,
  source: name,
  topic: name,
  market: name,
  sourceType: { type: 'string', enum: SOURCE_TYPES },
};

const PAGE_SCHEMA = {
  summary: 'A page of stories, newest first, or with `since` the oldest unseen changes',
  tags: ['news'],
  querystring: {
    type: 'object',
    properties: {
      ...FILTERS,
      watchlist: name,
      since: sequence,
      before: sequence,
      limit: { type: 'integer', minimum: 1, maximum: 200, default: 50 },
    },
  },
};

export function addRoutes(app, { reader, ingest, sync }) {
  async function filterOf({ query, user }) {
    const { ric, source, topic, market, sourceType, watchlist } = query;
    let rics = ric && [ric];
    if (watchlist) {
      const list = await sync.watchlist(user.id, watchlist);
      if (!list) throw notFound('There is no such watchlist.');
      rics = ricsOf(list).filter((listed) => !ric || listed === ric);
    }
    return { rics, source, topic, market: market?.toLowerCase(), sourceType };
  }

  // A client may send a filter that it does not use as an empty value.
  async function dropEmpty({ query }) {
    for (const key of Object.keys(query)) if (query[key] === '') delete query[key];
  }

  app.get('/news', { schema: PAGE_SCHEMA, preValidation: dropEmpty }, async (request) =>
    reader.page(request.user, await filterOf(request), request.query),
  );

  const params = { type: 'object', properties: { id: name } };
  app.get('/news/:id', { schema: { summary: 'One story', tags: ['news'], params } }, (request) =>
    reader.story(request.user, request.params.id),
  );

  app.post(
    '/ingest/news',
    ingestRoute('stories', 'Publish, correct or withdraw stories'),
    (request) => ingest(request.body.stories),
  );
}
