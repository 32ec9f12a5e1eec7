import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { getUser } from '../accounts/users.js';
import { liveRows, toRecord } from '../sync/records.js';

export const keyOf = (owner, id) => `${owner} ${id}`;

/**
 * A save arms a rule afresh. Its cooldown, and what it has gathered, carry over. `since` is when
 * the state was last settled: earlier prices have been judged, or came before the rule.
 * `levelSetAt` is when the user last changed its instrument or threshold.
 */
export function toState({ state, armedVersion, changedAt }) {
  const kept = JSON.parse(state);
  const armed = kept.armedVersion === armedVersion ? kept : { fresh: true, since: 0 };
  return {
    armedVersion,
    since: Math.max(armed.since, changedAt),
    fresh: armed.fresh,
    crossed: armed.crossed,
    moves: armed.moves,
    delayed: armed.delayed,
    judgedLiveTo: armed.judgedLiveTo,
    lastFiredAt: kept.lastFiredAt,
    gathered: kept.gathered,
    stories: kept.stories,
    levelSetAt: kept.levelSetAt,
    splitDay: kept.splitDay,
  };
}

/** The states of a user's rules, by rule id. */
export async function readStates(db, owner) {
  const rows = await db.selectFrom('alertStates').selectAll().where('owner', '=', owner).execute();
  return new Map(rows.map((row) => [row.ruleId, toState(row)]));
}

export async function readState(db, owner, id) {
  const rows = db.selectFrom('alertStates').selectAll().where('key', '=', keyOf(owner, id));
  const row = await rows.executeTakeFirst();
  return row && toState(row);
}

/** Runs within a rule's write, so that the engine can tell a fire of an outdated rule. */
export async function trackRule(trx, { owner, record, previous, byServer }) {
  const key = keyOf(owner, record.id);
  if (record.deletedAt) {
    await trx.deleteFrom('alertStates').where('key', '=', key).execute();
    return;
  }
  const { version } = record;
  const change = { version, changedAt: Date.parse(record.updatedAt) };
  if (!byServer) change.armedVersion = version;
  const state = (await readState(trx, owner, record.id)) ?? {};
  const sameLevel = previous?.ric === record.ric && previous.threshold === record.threshold;
  if (!byServer && !sameLevel) state.levelSetAt = change.changedAt;
  if (!record.enabled) state.gathered = null;
  change.state = JSON.stringify(state);
  await trx
    .insertInto('alertStates')
    .values({ key, owner, ruleId: record.id, armedVersion: version, ...change })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(change))
    .execute();
}

/** A rescaled level must not be compared with prices from before its split's day. */
export async function markSplit(trx, owner, id, splitDay) {
  const kept = await readState(trx, owner, id);
  if (kept.splitDay >= splitDay) return;
  const state = JSON.stringify({ ...kept, splitDay });
  await trx.updateTable('alertStates').set({ state }).where('key', '=', keyOf(owner, id)).execute();
}

/** A user's rules that are in force, as the rulebook holds them. */
export async function readEntries(db, { market, sync }, owner) {
  const user = await getUser(db, owner);
  if (user?.subscriptionStatus !== 'active') return [];
  const rules = (await liveRows(db, ALERT_RULES, owner)).map(toRecord);
  const states = await readStates(db, owner);
  const entries = [];
  for (const rule of rules.filter(({ id, enabled }) => enabled && states.has(id))) {
    const list = rule.watchlistId && (await sync.watchlist(owner, rule.watchlistId));
    entries.push({
      key: keyOf(owner, rule.id),
      user,
      rule,
      state: states.get(rule.id),
      rics: list ? ricsOf(list) : [rule.ric].filter(Boolean),
      listName: list?.name ?? 'a watchlist',
      createdAt: Date.parse(rule.createdAt),
      book: market.bookFor(user),
      fires: [],
      behind: false,
    });
  }
  return entries;
}
