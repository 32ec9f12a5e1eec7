import { inChunks, upsert } from '../market/batch.js';
import { counterFloor, readMeta, writeMeta } from '../platform/database/meta.js';
import { tagsOf } from './filters.js';
import { recencyOf, wordsOf } from './text-index.js';

async function removeFromIndexes(trx, row) {
  await trx.deleteFrom('storyWords').where('recency', '=', recencyOf(row)).execute();
  for (const tags of inChunks(tagsOf(row))) {
    const entries = trx.deleteFrom('storyTags').where('tag', 'in', tags);
    await entries.where('position', '=', row.position).where('seq', '=', row.seq).execute();
  }
}

// Together, as SQLite starts a new segment of its text index with every statement.
async function addToIndexes(trx, rows) {
  for (const words of inChunks(rows.map(wordsOf))) {
    await trx.insertInto('storyWords').values(words).execute();
  }
  const entries = rows.flatMap((row) =>
    tagsOf(row).map((tag) => ({ tag, position: row.position, seq: row.seq })),
  );
  for (const chunk of inChunks(entries, 200)) {
    await trx.insertInto('storyTags').values(chunk).execute();
  }
}

/**
 * Runs `change(edition)` inside a transaction. If it changed any story, the indexes follow, and
 * alerts and the stream are told.
 */
export async function inEdition(trx, announce, change) {
  const counter = (await readMeta(trx, 'news')) ?? { revision: 0, position: 0 };
  counter.revision = Math.max(counter.revision, await counterFloor(trx));
  const written = new Map();
  await change({
    nextRevision: () => ++counter.revision,
    /** Never less than an earlier arrival's, even if the clock steps back. */
    positionAt: (now) => (counter.position = Math.max(counter.position, now)),
    async write(row, former) {
      if (former) await removeFromIndexes(trx, former);
      await upsert(trx, 'stories', ['seq'], [row]);
      written.set(row.seq, row);
    },
  });
  if (written.size === 0) return;
  await addToIndexes(trx, [...written.values()]);
  await writeMeta(trx, 'news', counter);
  await announce('news.stored');
  await announce('stream.all', { message: { type: 'news', cursor: counter.revision } });
}
