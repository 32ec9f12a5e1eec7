import { invalid, notFound, validate } from '@fmd/core/errors.js';
import { sourceSchema } from '@fmd/core/news.js';

export const listSources = (db) =>
  db.selectFrom('newsSources').selectAll().orderBy('source').execute();

/** Lists a feed to poll, in place of any that has the same name. */
export async function addSource(store, { url, everySeconds = 60, ...fields }) {
  const { source, sourceType, market = null, premium = false } = validate(sourceSchema, fields);
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw invalid('The address must start with http:// or https://.');
  }
  if (!(Number.isInteger(everySeconds) && everySeconds >= 1 && everySeconds <= 86_400)) {
    throw invalid('The interval is a whole number of seconds, from 1 to 86400.');
  }
  await store.write(async (trx, announce) => {
    await trx.deleteFrom('newsSources').where('source', '=', source).execute();
    await trx
      .insertInto('newsSources')
      .values({ source, url, sourceType, market, premium: Number(premium), everySeconds })
      .execute();
    await announce('source.changed', { source });
  });
}

export const removeSource = (store, source) =>
  store.write(async (trx, announce) => {
    const removal = trx.deleteFrom('newsSources').where('source', '=', source);
    if (!(await removal.executeTakeFirst()).numDeletedRows) {
      throw notFound(`There is no source named ${source}.`);
    }
    await announce('source.changed', { source });
  });
