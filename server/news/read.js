import { hasEntitlement } from '@fmd/core/accounts.js';
import { notFound } from '@fmd/core/errors.js';
import { toInstant } from '@fmd/core/time.js';
import { searchWords } from './text.js';

const QUERY_WORDS = 8;
const SHORTEST_PREFIX = 3;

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

/** A condition is `(eb, column) => expression` on a tag. A story must meet every condition. */
export const anyTag = (tags) => (eb, column) =>
  tags.length > 0 ? eb(column, 'in', tags) : eb.or([]);

const anyPrefix = (prefixes) => (eb, column) =>
  eb.or(prefixes.map((from) => eb(column, '>=', from).and(column, '<', `${from}\u{10ffff}`)));

const meets = (eb, seq, conditions) =>
  eb.and(
    conditions.map((condition) =>
      eb.exists(
        eb
          .selectFrom('storyTags as other')
          .select('other.seq')
          .whereRef('other.seq', '=', seq)
          .where((inner) => condition(inner, 'other.tag')),
      ),
    ),
  );

/** Of the copies of a story that pass the filter, the first to arrive stands for them all. */
const isFirstCopy = (conditions) => (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('stories as earlier')
        .select('earlier.seq')
        .whereRef('earlier.groupId', '=', 'stories.groupId')
        .whereRef('earlier.seq', '<', 'stories.seq')
        .where((inner) => meets(inner, 'earlier.seq', conditions)),
    ),
  );

export function createReader({ db }) {
  const EVERY_STORY = [anyTag(['all'])];
  const orAll = (conditions) => (conditions.length > 0 ? conditions : EVERY_STORY);

  async function highest(column) {
    const query = db.selectFrom('stories').select((eb) => eb.fn.max(column).as('value'));
    return (await query.executeTakeFirst()).value ?? 0;
  }

  /** Stories as `user` may see them, each naming its other sources. */
  async function present(user, rows) {
    if (rows.length === 0) return [];
    const copies = await db
      .selectFrom('stories')
      .select(['id', 'groupId', 'source'])
      .where('groupId', 'in', [...new Set(rows.map((row) => row.groupId))])
      .where('withdrawn', '=', 0)
      .orderBy('seq')
      .execute();
    return rows.map((row) => {
      const locked = Boolean(row.premium) && !hasEntitlement(user, 'news_premium');
      const alsoFrom = copies
        .filter(({ id, groupId }) => groupId === row.groupId && id !== row.id)
        .map(({ id, source }) => ({ id, source }));
      return { ...toStory(row), ...(locked && { body: null, url: null }), locked, alsoFrom };
    });
  }

  /** Walks the index of the first condition in feed order, so put the narrowest first. */
  async function newest(conditions, limit, before) {
    const [first, ...others] = conditions;
    let query = db
      .selectFrom('storyTags')
      .innerJoin('stories', 'stories.seq', 'storyTags.seq')
      .select(['storyTags.position', 'storyTags.seq'])
      .distinct()
      .where((eb) => first(eb, 'storyTags.tag'))
      .where((eb) => meets(eb, 'storyTags.seq', others))
      .where(isFirstCopy(conditions))
      .orderBy('storyTags.position', 'desc')
      .orderBy('storyTags.seq', 'desc')
      .limit(limit);
    if (before != null) {
      const last = db.selectFrom('stories').select('position').where('seq', '<=', before);
      const edge = await last.orderBy('seq', 'desc').limit(1).executeTakeFirst();
      if (!edge) return [];
      query = query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('storyTags.position', 'storyTags.seq'), '<', tuple(edge.position, before)),
      );
    }
    const seqs = (await query.execute()).map(({ seq }) => seq);
    if (seqs.length === 0) return [];
    const rows = db.selectFrom('stories').selectAll().where('seq', 'in', seqs);
    return rows.orderBy('position', 'desc').orderBy('seq', 'desc').execute();
  }

  const changed = (conditions, limit, since, until) =>
    db
      .selectFrom('stories')
      .selectAll()
      .where('revision', '>', since)
      .where('revision', '<=', until)
      .where((eb) =>
        eb.or([
          eb('withdrawn', '=', 1),
          eb.and([meets(eb, 'stories.seq', conditions), isFirstCopy(conditions)(eb)]),
        ]),
      )
      .orderBy('revision')
      .limit(limit)
      .execute();

  return {
    async page(user, conditions, { since, before, limit }) {
      // Read first: what is stored meanwhile is then sent twice, and never missed.
      const latest = await highest('revision');
      const found =
        since == null
          ? await newest(orAll(conditions), limit + 1, before)
          : await changed(orAll(conditions), limit + 1, since, latest);
      const hasMore = found.length > limit;
      const rows = found.slice(0, limit);
      const cursor = since != null && hasMore ? rows.at(-1).revision : latest;
      rows.sort((a, b) => b.position - a.position || b.seq - a.seq);
      return { stories: await present(user, rows), cursor, hasMore };
    },

    async story(user, id) {
      const rows = await db.selectFrom('stories').selectAll().where('id', '=', id).execute();
      if (rows.length === 0) throw notFound('There is no such story.');
      return (await present(user, rows))[0];
    },

    recent: async (user, limit) => present(user, await newest(EVERY_STORY, limit)),

    /** Stories that hold every word, the last as a prefix. A locked body never matches. */
    async search(user, text, limit) {
      const words = searchWords(text.slice(0, 200)).slice(0, QUERY_WORDS);
      if (words.length === 0) return [];
      const kinds = hasEntitlement(user, 'news_premium') ? ['word', 'premium'] : ['word'];
      const conditions = words.map((word, index) => {
        const open = index === words.length - 1 && word.length >= SHORTEST_PREFIX;
        return (open ? anyPrefix : anyTag)(kinds.map((kind) => `${kind}:${word}`));
      });
      return present(user, await newest(conditions, limit));
    },

    latestSeq: () => highest('seq'),

    /** Arrivals after `seq`, oldest first, with no body withheld. An edit is no new arrival. */
    async after(seq, limit) {
      const rows = db.selectFrom('stories').selectAll().where('seq', '>', seq);
      const standing = rows.where('withdrawn', '=', 0).orderBy('seq').limit(limit);
      return (await standing.execute()).map(toStory);
    },
  };
}
