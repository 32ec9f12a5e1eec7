import { hasEntitlement } from '@fmd/core/accounts.js';
import { notFound } from '@fmd/core/errors.js';
import { newestFirst } from '@fmd/core/news.js';
import { toInstant } from '@fmd/core/time.js';
import { passes, tagsFor } from './filters.js';
import { findStories } from './text-index.js';

// One call with `since` looks at this many changes, however few of them pass the filter.
const CHANGES_READ = 2000;
// More matches are read than shown, as copies of one story make one result.
const MATCHES_PER_RESULT = 4;
// What a filter needs, and what places a story among its copies.
const OUTLINE = [
  ...['seq', 'revision', 'id', 'groupId', 'premium', 'withdrawn'],
  ...['source', 'sourceType', 'market', 'rics', 'topics'],
];

const toStory = (row) => ({
  id: row.id,
  groupId: row.groupId,
  seq: row.seq,
  revision: row.revision,
  position: row.position,
  headline: row.headline,
  body: row.body,
  url: row.url,
  source: row.source,
  sourceType: row.sourceType,
  market: row.market,
  published: toInstant(row.published),
  received: toInstant(row.received),
  rics: JSON.parse(row.rics),
  topics: JSON.parse(row.topics),
  premium: Boolean(row.premium),
  archive: Boolean(row.archive),
  updated: Boolean(row.updated),
  withdrawn: Boolean(row.withdrawn),
});

const readsPremium = (user) => hasEntitlement(user, 'news_premium');
const seqsOf = (rows) => rows.map(({ seq }) => seq);

export function createReader(store) {
  const { db } = store;
  const stories = () => db.selectFrom('stories');
  const load = async (seqs) =>
    seqs.length > 0 ? stories().selectAll().where('seq', 'in', seqs).execute() : [];

  async function highest(column) {
    const query = stories().select((eb) => eb.fn.max(column).as('value'));
    return (await query.executeTakeFirst()).value ?? 0;
  }

  /** Gives each row its `copies`: the standing stories of its group, in order of arrival. */
  async function withCopies(rows) {
    if (rows.length === 0) return [];
    const groups = new Map(rows.map(({ groupId }) => [groupId, []]));
    const copies = stories()
      .select(OUTLINE)
      .where('groupId', 'in', [...groups.keys()])
      .where('withdrawn', '=', 0);
    for (const copy of await copies.orderBy('seq').execute()) groups.get(copy.groupId).push(copy);
    return rows.map((row) => ({ ...row, copies: groups.get(row.groupId) }));
  }

  /** Of the copies of a story that pass the filter, the first to arrive stands for them all. */
  const isListed = (row, filter) =>
    row.copies.find((copy) => passes(copy, filter))?.seq === row.seq;

  /** The one place where a stored story becomes what `user` may see. */
  function present(user, row) {
    const isLocked = ({ premium }) => Boolean(premium) && !readsPremium(user);
    const locked = isLocked(row);
    const alsoFrom = row.copies
      .filter(({ id }) => id !== row.id)
      .map((copy) => ({ id: copy.id, source: copy.source, locked: isLocked(copy) }));
    return { ...toStory(row), ...(locked && { body: null, url: null }), locked, alsoFrom };
  }

  function entriesBelow(edge, tags, limit) {
    let query = db.selectFrom('storyTags').select(['position', 'seq']).where('tag', 'in', tags);
    if (edge) {
      query = query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('position', 'seq'), '<', tuple(edge.position, edge.seq)),
      );
    }
    return query.orderBy('position', 'desc').orderBy('seq', 'desc').limit(limit).execute();
  }

  async function newest(filter, count, start) {
    const tags = tagsFor(filter);
    const found = [];
    let edge = start;
    while (tags.length > 0 && found.length < count) {
      const entries = await entriesBelow(edge, tags, count);
      const rows = await withCopies(await load(seqsOf(entries)));
      found.push(...rows.filter((row) => isListed(row, filter)).sort(newestFirst));
      if (entries.length < count) break;
      edge = entries.at(-1);
    }
    return found.slice(0, count);
  }

  async function olderPage(filter, { before, limit }) {
    let edge;
    if (before != null) {
      const last = stories().select('position').where('seq', '<=', before).orderBy('seq', 'desc');
      const place = await last.limit(1).executeTakeFirst();
      edge = { position: place?.position ?? 0, seq: before };
    }
    const found = await newest(filter, limit + 1, edge);
    return { rows: found.slice(0, limit), hasMore: found.length > limit };
  }

  /** `removed` names the stories that a correction has taken out of this filter. */
  async function changesPage(filter, { since, limit }, latest) {
    const changes = await stories()
      .select(OUTLINE)
      .where('revision', '>', since)
      .where('revision', '<=', latest)
      .orderBy('revision')
      .limit(CHANGES_READ)
      .execute();
    const sent = [];
    const removed = [];
    let cursor = changes.length < CHANGES_READ ? latest : changes.at(-1).revision;
    for (const change of await withCopies(changes)) {
      if (!change.withdrawn && !isListed(change, filter)) {
        if (change.revision > change.seq) removed.push(change.id);
      } else if (sent.length < limit) {
        sent.push(change);
      } else {
        cursor = change.revision - 1;
        break;
      }
    }
    const rows = await withCopies(await load(seqsOf(sent)));
    return { rows: rows.sort(newestFirst), removed, cursor, hasMore: cursor < latest };
  }

  return {
    async page(user, filter, paging) {
      // Read first: what is stored meanwhile is then sent twice, and never missed.
      const latest = await highest('revision');
      const readPage = paging.since == null ? olderPage : changesPage;
      const { rows, ...place } = await readPage(filter, paging, latest);
      return { stories: rows.map((row) => present(user, row)), cursor: latest, ...place };
    },

    async story(user, id) {
      const [row] = await withCopies(await stories().selectAll().where('id', '=', id).execute());
      if (!row) throw notFound('There is no such story.');
      return present(user, row);
    },

    /** The latest stories that hold the words of `text`, or are about the instrument `ric`. */
    async search(user, text, limit, ric) {
      const options = { withPremium: readsPremium(user), limit: limit * MATCHES_PER_RESULT };
      const matches = await withCopies(await load(await findStories(store, text, options)));
      const about = ric ? await newest({ rics: [ric] }, limit) : [];
      const standing = [...matches, ...about].filter(({ withdrawn }) => !withdrawn);
      const earliestCopies = new Map(standing.sort(newestFirst).map((row) => [row.groupId, row]));
      const rows = [...earliestCopies.values()].sort(newestFirst).slice(0, limit);
      return rows.map((row) => present(user, row));
    },

    latestSeq: () => highest('seq'),
    latestRevision: () => highest('revision'),

    /** The last stories to arrive, oldest first, with no body withheld. An edit is no arrival. */
    async latest(limit) {
      const standing = stories().selectAll().where('withdrawn', '=', 0);
      return (await standing.orderBy('seq', 'desc').limit(limit).execute()).map(toStory).reverse();
    },

    /** The stories that have arrived, changed or been withdrawn since `revision`, likewise. */
    async changedAfter(revision, limit) {
      const changed = stories().selectAll().where('revision', '>', revision);
      return (await changed.orderBy('revision').limit(limit).execute()).map(toStory);
    },
  };
}
