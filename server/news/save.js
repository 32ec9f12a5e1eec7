import { setImmediate } from 'node:timers/promises';
import { DAY, HOUR } from '@fmd/core/time.js';
import { inChunks, upsert } from '../market/batch.js';
import { readMeta, writeMeta } from '../platform/database/meta.js';
import { hash } from './story.js';
import { fold, searchWords } from './text.js';
import { classify } from './topics.js';

const SUBSTANTIAL_BODY = 200;
const DISTINCTIVE_HEADLINE_WORDS = 6;
const BOILERPLATE_HEADLINES = 3;
const INDEXED_WORDS = 1000;
const PER_TRANSACTION = 25;

function tagsOf(row) {
  const open = searchWords(row.headline);
  const body = searchWords(row.body ?? '').slice(0, INDEXED_WORDS);
  return new Set([
    'all',
    `source:${row.source}`,
    `sourceType:${row.sourceType}`,
    `market:${row.market}`,
    ...JSON.parse(row.rics).map((ric) => `ric:${ric}`),
    ...JSON.parse(row.topics).map((topic) => `topic:${topic}`),
    ...open.map((word) => `word:${word}`),
    ...body.map((word) => `${row.premium ? 'premium' : 'word'}:${word}`),
  ]);
}

async function writeRow(trx, row) {
  const { seq, position } = row;
  await upsert(trx, 'stories', ['seq'], [row]);
  await trx.deleteFrom('storyTags').where('seq', '=', seq).execute();
  if (row.withdrawn) return;
  const tags = [...tagsOf(row)].map((tag) => ({ tag, position, seq }));
  await trx.insertInto('storyTags').values(tags).execute();
}

const findNear = (trx, column, value, published, span) =>
  trx
    .selectFrom('stories')
    .selectAll()
    .where(column, '=', value)
    .where('published', '>=', published - span)
    .where('published', '<=', published + span)
    .orderBy('seq', 'desc')
    .limit(100)
    .execute();

/** The stored story that a new id repeats (`same`), or that another source ran first (`twin`). */
async function findRelatives(trx, content, published) {
  const { bodyHash, headlineHash, headline, source } = content;
  const equal = bodyHash ? await findNear(trx, 'bodyHash', bodyHash, published, DAY / 2) : [];
  if (equal.length > 0) {
    return { same: equal.find((row) => row.source === source), twin: equal[0] };
  }
  if (headline.split(' ').length < DISTINCTIVE_HEADLINE_WORDS) return {};
  const titled = await findNear(trx, 'headlineHash', headlineHash, published, 2 * HOUR);
  // A source that uses a headline twice has two stories under it, so the headline proves nothing.
  return titled.some((row) => row.source === source) ? {} : { twin: titled[0] };
}

async function saveOne(trx, { key, digest, published, content }, counter, now) {
  const known = await trx
    .selectFrom('storyKeys')
    .innerJoin('stories', 'stories.seq', 'storyKeys.seq')
    .selectAll('stories')
    .select('digest')
    .where('key', '=', key)
    .executeTakeFirst();
  const { digest: lastDigest, ...stored } = known ?? {};
  if (lastDigest === digest) return false;

  const dated = Math.min(published ?? now, now);
  const { same, twin } = known ? { same: stored } : await findRelatives(trx, content, dated);
  if (content.modified && content.modified < same?.modified) return false;
  // Only a later version undoes a withdrawal: a feed that still lists the story does not.
  if (same?.withdrawn && !(content.modified > (same.modified ?? same.received))) return false;

  const revision = ++counter.revision;
  let row;
  if (same) {
    const edited = same.headline !== content.headline || same.body !== content.body;
    row = { ...same, ...content, revision, updated: edited ? 1 : same.updated };
  } else {
    const archive = now - dated > DAY;
    counter.position = Math.max(counter.position, now);
    row = {
      ...content,
      seq: revision,
      revision,
      id: key,
      groupId: twin?.groupId ?? key,
      position: archive ? dated : counter.position,
      published: dated,
      received: now,
      archive: Number(archive),
      updated: 0,
    };
  }
  await writeRow(trx, row);
  await upsert(trx, 'storyKeys', ['key'], [{ key, seq: row.seq, digest }]);

  // The other copies name this one, so pollers must be sent them again.
  if (same || twin) {
    const copies = trx.selectFrom('stories').select('seq').where('groupId', '=', row.groupId);
    for (const { seq } of await copies.where('seq', '!=', row.seq).execute()) {
      const change = { revision: ++counter.revision };
      await trx.updateTable('stories').set(change).where('seq', '=', seq).execute();
    }
  }
  return true;
}

function prepare(story, tag, isBoilerplate) {
  const { key, published, source, sourceType, modified, withdrawn } = story;
  const { headline, body, url } = withdrawn ? { headline: '', body: null, url: null } : story;
  const { topics, market } = classify(story);
  const substantial = body?.length >= SUBSTANTIAL_BODY && !isBoilerplate(body);
  const content = {
    source,
    sourceType,
    market,
    headline,
    body,
    url,
    modified,
    premium: Number(story.premium),
    withdrawn: Number(withdrawn),
    rics: JSON.stringify(tag(story)),
    topics: JSON.stringify(topics),
    headlineHash: hash(fold(headline)),
    bodyHash: substantial ? hash(body) : null,
  };
  return { key, published, content, digest: hash({ ...story, published: null }) };
}

/** Stores stories from `readStory`, and gives how many were new or changed. */
export async function saveStories({ store, clock }, stories, tag) {
  // A paywall notice under many headlines does not make them one story.
  const headlines = new Map();
  for (const { body, headline } of stories) {
    headlines.set(body, (headlines.get(body) ?? new Set()).add(headline));
  }
  const isBoilerplate = (body) => headlines.get(body).size >= BOILERPLATE_HEADLINES;

  let changed = 0;
  for (const chunk of inChunks(stories, PER_TRANSACTION)) {
    const prepared = chunk.map((story) => prepare(story, tag, isBoilerplate));
    await store.write(async (trx, announce) => {
      const counter = (await readMeta(trx, 'news')) ?? { revision: 0, position: 0 };
      const before = changed;
      for (const story of prepared) {
        if (await saveOne(trx, story, counter, clock.now())) changed += 1;
      }
      if (changed === before) return;
      await writeMeta(trx, 'news', counter);
      await announce('news.stored');
      await announce('stream.all', { message: { type: 'news', cursor: counter.revision } });
    });
    await setImmediate();
  }
  return changed;
}

/** Moves an instrument's stories to its new symbol. */
export async function followSymbol(trx, ric, newRic) {
  const rows = await trx
    .selectFrom('storyTags')
    .innerJoin('stories', 'stories.seq', 'storyTags.seq')
    .selectAll('stories')
    .where('tag', '=', `ric:${ric}`)
    .execute();
  for (const row of rows) {
    const rics = new Set(JSON.parse(row.rics).map((code) => (code === ric ? newRic : code)));
    await writeRow(trx, { ...row, rics: JSON.stringify([...rics]) });
  }
}
