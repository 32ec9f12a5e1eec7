import { setImmediate } from 'node:timers/promises';
import { inChunks, readBatch } from '../market/batch.js';
import { startPolling } from './polling.js';
import { createReader } from './read.js';
import { addRoutes } from './routes.js';
import { followSymbol, saveStories } from './save.js';
import { readStory } from './story.js';

/** Checks a wire's batch in slices, so that a large one does not hold up prices. */
async function readStories(batch) {
  const records = [];
  const rejected = [];
  for (const slice of inChunks(batch, 100)) {
    const start = records.length + rejected.length;
    const part = readBatch(slice, readStory);
    records.push(...part.records);
    rejected.push(...part.answer.rejected.map((one) => ({ ...one, index: start + one.index })));
    await setImmediate();
  }
  return { records, answer: { accepted: records.length, rejected } };
}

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
    const { records, answer } = await readStories(batch);
    await save(records);
    return answer;
  }

  const renameListeners = [];
  market.onAction(async (trx, announce, action) => {
    if (action.type !== 'symbol_change') return;
    const moved = await followSymbol(trx, announce, action);
    for (const listener of renameListeners) await listener(trx, moved);
  });

  return {
    ingest,
    /** `listener(trx, stories)` hears which stories a symbol change revised, in its transaction. */
    onRenamed: (listener) => void renameListeners.push(listener),
    search: reader.search,
    latest: reader.latest,
    latestSeq: reader.latestSeq,
    changedAfter: reader.changedAfter,
    latestRevision: reader.latestRevision,
    routes: (app) => addRoutes(app, { reader, ingest, sync }),
    start: () => duties.hold('news.polling', () => startPolling(platform, save)),
  };
}
