import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { matchesStory } from '@fmd/core/alerts/stories.js';
import { Refusal } from '@fmd/core/errors.js';
import { SECOND, toInstant } from '@fmd/core/time.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { liveRows, toRecord } from '../sync/records.js';
import { firesOf, nudge, toFire } from './fires.js';
import { moveKey } from './price-steps.js';
import { readStates } from './states.js';
import { factsOf } from './story-facts.js';

const PAGE = 50;
const PREVIEW = { searched: 200, shown: 3 };
const TEST_GAP = 30 * SECOND;
const TEST = { title: 'Test alert', body: 'Alerts reach you here.' };

const seq = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };
const described = (summary, input) => ({ schema: { summary, tags: ['Alerts'], ...input } });

export function alertRoutes(app, { store, clock }, { market, news, sync, mail, record }) {
  const { db } = store;

  /** The directions in which a move of one instrument has fired on the user's trading day. */
  function movesToday(user, rule, state) {
    const moves = state.moves?.[moveKey(rule, rule.ric)];
    const instrument = moves && market.instruments.get(rule.ric);
    if (!instrument) return [];
    const shown = clock.now() - market.bookFor(user).delay;
    const today = market.calendars.dayOf(instrument, shown);
    return moves.day < today ? [] : ['up', 'down'].filter((direction) => moves[direction]);
  }

  const toStanding = (user, rule, state) => ({
    version: rule.version,
    lastFiredAt: toInstant(state.lastFiredAt),
    crossed: Boolean(state.crossed),
    gathered: state.gathered?.count ?? 0,
    movesToday: movesToday(user, rule, state),
  });

  app.get(
    '/alerts/status',
    described('The unread count, whether email can be sent, and the state of each rule'),
    async ({ user }) => {
      const { unread } = await db
        .selectFrom('fires')
        .select((eb) => eb.fn.countAll().as('unread'))
        .where('owner', '=', user.id)
        .where('read', '=', 0)
        .executeTakeFirst();
      const stored = await readStates(db, user.id);
      const states = (await liveRows(db, ALERT_RULES, user.id))
        .map(toRecord)
        .filter(({ id }) => stored.has(id))
        .map((rule) => [rule.id, toStanding(user, rule, stored.get(rule.id))]);
      return {
        unread: Number(unread),
        emailAvailable: mail.available && Boolean(user.email),
        states: Object.fromEntries(states),
      };
    },
  );

  app.get(
    '/alerts/fires',
    described('Fired alerts, newest first', {
      querystring: { type: 'object', properties: { before: seq } },
    }),
    async ({ user, query }) => {
      const rows = await firesOf(db, user.id)
        .where('seq', '<', query.before ?? seq.maximum)
        .orderBy('seq', 'desc')
        .limit(PAGE + 1)
        .execute();
      return {
        fires: rows.slice(0, PAGE).map((row) => toFire(market, row)),
        hasMore: rows.length > PAGE,
      };
    },
  );

  app.post(
    '/alerts/fires/read',
    described('Mark the fires in a range of sequences as read', {
      body: { type: 'object', required: ['from', 'to'], properties: { from: seq, to: seq } },
    }),
    async ({ user, body }, reply) => {
      await store.write(async (trx, announce) => {
        await trx
          .updateTable('fires')
          .set({ read: 1 })
          .where('owner', '=', user.id)
          .where('seq', '>=', body.from)
          .where('seq', '<=', body.to)
          .execute();
        await nudge(announce, user.id);
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/alerts/preview',
    described('Recent stories that a news rule would have matched', {
      body: { type: 'object', additionalProperties: true },
    }),
    async ({ user, body }) => {
      const rule = ALERT_RULES.parse({ ...body, kind: 'news' });
      const list = rule.watchlistId && (await sync.watchlist(user.id, rule.watchlistId));
      const members = list ? ricsOf(list) : [];
      const recent = (await news.latest(PREVIEW.searched)).reverse();
      const copies = recent.filter((story) =>
        matchesStory(rule, factsOf(market, story).readableBy(user), members),
      );
      const matches = [...new Map(copies.map((story) => [story.groupId, story])).values()];
      const stories = matches
        .slice(0, PREVIEW.shown)
        .map(({ id, headline, source, published }) => ({ id, headline, source, published }));
      return { stories, matched: matches.length, searched: recent.length };
    },
  );

  app.post('/alerts/test', described('Send a test by push and email'), async ({ user }, reply) => {
    await store.write(async (trx, announce) => {
      const firedAt = clock.now();
      const recent = await firesOf(trx, user.id)
        .where('firedAt', '>', firedAt - TEST_GAP)
        .where('payload', '=', JSON.stringify(TEST))
        .executeTakeFirst();
      if (recent) throw new Refusal(409, 'too_soon', 'A test was just sent. Try again shortly.');
      const channels = ['push', 'email'];
      await record(trx, announce, [{ user, ruleId: null, channels, firedAt, payload: TEST }]);
    });
    return reply.code(204).send();
  });
}
