import { readBatch } from '../market/batch.js';
import { startPolling } from './polling.js';
import { createReader } from './read.js';
import { addRoutes } from './routes.js';
import { followSymbol, saveStories } from './save.js';
import { readStory } from './story.js';
import { loadTagger } from './tagger.js';

export function createNews(platform, { market, sync }) {
  const { store, bus, duties } = platform;
  const reader = createReader(store);

  let tagger = null;
  bus.subscribe('instruments.changed', () => {
    tagger = null;
  });

  async function save(stories) {
    await bus.settle();
    const tag = tagger ?? (tagger = await loadTagger(store.db));
    return saveStories(platform, stories, tag);
  }

  async function ingest(batch) {
    const { records, answer } = readBatch(batch, readStory);
    await save(records);
    return answer;
  }

  market.onAction(async (trx, _announce, { type, ric, newRic }) => {
    if (type === 'symbol_change') await followSymbol(trx, ric, newRic);
  });

  return {
    ingest,
    search: reader.search,
    recent: reader.recent,
    after: reader.after,
    latestSeq: reader.latestSeq,
    routes: (app) => addRoutes(app, { reader, ingest, sync }),
    start: () => duties.hold('news.polling', () => startPolling(platform, save)),
  };
}
