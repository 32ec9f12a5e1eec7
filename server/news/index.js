import { readBatch } from '../market/batch.js';
import { startPolling } from './polling.js';
import { createReader } from './read.js';
import { addRoutes } from './routes.js';
import { followSymbol, saveStories } from './save.js';
import { readStory } from './story.js';

export function createNews(platform, { market, sync }) {
  const { store, bus, duties } = platform;
  const reader = createReader(store);

  // Loaded with the first story, as its dictionary would slow every start.
  let tagger = null;
  async function loadOnce() {
    tagger ??= import('./tagging/tagger.js').then(({ loadTagger }) => loadTagger(store.db));
    return tagger.catch((error) => {
      tagger = null;
      throw error;
    });
  }
  bus.subscribe('instruments.changed', async ({ rics }) => {
    const loaded = await tagger;
    for (const ric of rics) loaded?.set(ric, market.instruments.get(ric));
  });

  async function save(stories) {
    await bus.settle();
    return saveStories(platform, stories, (await loadOnce()).tag);
  }

  async function ingest(batch) {
    const { records, answer } = readBatch(batch, readStory);
    await save(records);
    return answer;
  }

  market.onAction(async (trx, announce, action) => {
    if (action.type === 'symbol_change') await followSymbol(trx, announce, action);
  });

  return {
    ingest,
    search: reader.search,
    after: reader.after,
    latestSeq: reader.latestSeq,
    routes: (app) => addRoutes(app, { reader, ingest, sync }),
    start: () => duties.hold('news.polling', () => startPolling(platform, save)),
  };
}
