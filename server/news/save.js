import { setImmediate } from 'node:timers/promises';
import { DAY } from '@fmd/core/time.js';
import { inChunks, upsert } from '../market/batch.js';
import { seqAt } from '../market/sequence.js';
import { inEdition } from './edition.js';
import { tagsFor } from './filters.js';
import { boilerplateOf, findRelatives, fingerprints, isAnotherStory } from './repeats.js';
import { hash } from './story.js';
import { classify } from './tagging/topics.js';

const PER_TRANSACTION = 50;
const ERASED = { headline: '', body: null, url: null, bodyHash: null, withdrawn: 1 };

function isOutdated(content, stored) {
  if (content.modified && content.modified < stored.modified) return true;
  // Only a later version undoes a withdrawal: a feed that still lists the story does not.
  return Boolean(stored.withdrawn) && !(content.modified > stored.modified);
}

function correction(stored, content, revision, now) {
  if (content.withdrawn) {
    const modified = content.modified ?? Math.max(stored.modified, now);
    return { ...stored, ...ERASED, revision, modified };
  }
  const edited = stored.headline !== content.headline || stored.body !== content.body;
  return {
    ...stored,
    ...content,
    revision,
    published: stored.published,
    modified: content.modified ?? stored.modified,
    updated: edited ? 1 : stored.updated,
  };
}

function arrival(id, content, twin, edition, now) {
  const archive = now - content.published > DAY;
  const seq = edition.nextRevision();
  return {
    ...content,
    ...(content.withdrawn && { ...ERASED, modified: content.modified ?? now }),
    seq,
    revision: seq,
    id,
    groupId: twin?.groupId ?? id,
    position: archive ? content.published : edition.positionAt(now),
    received: now,
    archive: Number(archive),
    updated: 0,
  };
}

/** The other copies name this one, so pollers must be sent them again. */
async function reviseCopies(trx, { groupId, seq }, edition) {
  const copies = trx.selectFrom('stories').select('seq').where('groupId', '=', groupId);
  for (const copy of await copies.where('seq', '!=', seq).execute()) {
    const change = { revision: edition.nextRevision() };
    await trx.updateTable('stories').set(change).where('seq', '=', copy.seq).execute();
  }
}

function contentOf(story, tag, now) {
  const { source, sourceType, headline, body, url, modified, premium, withdrawn } = story;
  const { topics, market } = classify(story);
  return {
    ...{ source, sourceType, market, headline, body, url },
    // A version dated far ahead would shut out every correction until then.
    modified: modified > now + DAY ? null : modified,
    ...fingerprints(story),
    published: Math.min(story.published ?? now, now),
    premium: Number(premium),
    withdrawn: Number(withdrawn),
    // Tags are shown to everyone, so none may come from a premium body.
    rics: JSON.stringify(tag(premium ? { ...story, body: null } : story)),
    topics: JSON.stringify(topics),
  };
}

// Without the date, which some feeds set afresh each time that they are read.
const digestOf = (story) => hash({ ...story, published: null });

const findKey = (trx, key) =>
  trx.selectFrom('storyKeys').selectAll().where('key', '=', key).executeTakeFirst();

const renamed = (rics, { ric, newRic }) =>
  JSON.stringify([...new Set(JSON.parse(rics).map((code) => (code === ric ? newRic : code)))]);

/** A source corrects a story under the symbols that it first gave, which may have changed since. */
async function currentRics(trx, rics, { received }) {
  const changes = trx.selectFrom('symbolChanges').selectAll().where('seq', '>=', seqAt(received));
  return (await changes.orderBy('seq').execute()).reduce(renamed, rics);
}

async function saveOne(trx, story, { tag, boilerplate, edition, now }) {
  const { key } = story;
  const digest = digestOf(story);
  const known = await findKey(trx, key);
  if (known && (known.digest === digest || (await findKey(trx, hash(key, digest))))) return false;

  let content = contentOf(story, tag, now);
  let same;
  let twin;
  if (known) {
    [same] = await trx.selectFrom('stories').selectAll().where('seq', '=', known.seq).execute();
    if (isOutdated(content, same)) return false;
  }
  const reused = known && isAnotherStory(same, story);
  if (reused || !(known || story.withdrawn)) {
    ({ same, twin } = await findRelatives(trx, content, boilerplate));
    if (same && isOutdated(content, same)) return false;
  }
  // A correction that leaves the flag out must not unlock the body.
  if (same?.premium && story.premium === null) {
    content = contentOf({ ...story, premium: true }, tag, now);
  }
  if (same) content.rics = await currentRics(trx, content.rics, same);

  const row = same
    ? correction(same, content, edition.nextRevision(), now)
    : arrival(reused ? hash(key, known.seq, digest) : key, content, twin, edition, now);
  await edition.write(row, same);
  // The id now means this story. The one that had it may stay in its feed, and is then no news.
  const former = reused ? [{ ...known, key: hash(key, known.digest) }] : [];
  await upsert(trx, 'storyKeys', ['key'], [{ key, seq: row.seq, digest }, ...former]);
  if (same || twin) await reviseCopies(trx, row, edition);
  return true;
}

/** Stores stories from `readStory`, and gives how many were new or changed. */
export async function saveStories({ store, clock }, stories, tag) {
  const boilerplate = boilerplateOf(stories);
  let changed = 0;
  for (const chunk of inChunks(stories, PER_TRANSACTION)) {
    await store.write((trx, announce) =>
      inEdition(trx, announce, async (edition) => {
        const context = { tag, boilerplate, edition, now: clock.now() };
        for (const story of chunk) if (await saveOne(trx, story, context)) changed += 1;
      }),
    );
    await setImmediate();
  }
  return changed;
}

/** Moves an instrument's stories to its new symbol. Gives `{ former, revision, received }` of each. */
export async function followSymbol(trx, announce, { ric, newRic }) {
  const moved = [];
  await inEdition(trx, announce, async (edition) => {
    const rows = await trx
      .selectFrom('storyTags')
      .innerJoin('stories', 'stories.seq', 'storyTags.seq')
      .selectAll('stories')
      .where('tag', 'in', tagsFor({ rics: [ric] }))
      .execute();
    for (const row of rows) {
      const revision = edition.nextRevision();
      await edition.write({ ...row, revision, rics: renamed(row.rics, { ric, newRic }) }, row);
      moved.push({ former: row.revision, revision, received: row.received });
    }
  });
  return moved;
}
