import { isCooling } from '@fmd/core/alerts/conditions.js';
import { upsert } from '../market/batch.js';
import { toPayload } from './payloads.js';
import { toState } from './states.js';

/**
 * What to store of an entry, given its stored row, which is the judge: a fire that another server
 * has committed, or that came after the rule was edited, is dropped.
 */
function reconcile({ entry: { rule }, state, fires }, row) {
  const stored = toState(row);
  const current = row.version === rule.version;
  const stood = ({ firedAt }) =>
    current || (row.version === rule.version + 1 && firedAt < row.changedAt);
  const kept = fires.filter((fire) => stood(fire) && !isCooling(stored.lastFiredAt, fire.firedAt));
  if (kept.length > 0) Object.assign(stored, { gathered: null, stories: state.stories });
  const newest = current && state.since >= stored.since ? state : stored;
  const lastFiredAt = kept.at(-1)?.firedAt ?? stored.lastFiredAt;
  return { fires: kept, state: JSON.stringify({ ...newest, lastFiredAt }) };
}

async function storeChanges(trx, announce, changes, { market, record }) {
  const keys = changes.map(({ entry }) => entry.key);
  const rows = await trx
    .selectFrom('alertStates')
    .innerJoin('users', 'users.id', 'alertStates.owner')
    .selectAll('alertStates')
    .select('users.email')
    .where('key', 'in', keys)
    .where('users.subscriptionStatus', '=', 'active')
    .execute();
  const stored = new Map(rows.map((row) => [row.key, row]));
  const fired = [];
  for (const change of changes) {
    const { key, rule } = change.entry;
    const row = stored.get(key);
    if (!row) continue;
    const { state, fires } = reconcile(change, row);
    row.state = state;
    for (const fire of fires) {
      fired.push({
        user: { id: row.owner, email: row.email },
        ruleId: rule.id,
        channels: rule.channels,
        firedAt: fire.firedAt,
        payload: toPayload(change.entry, fire, market.instruments),
      });
    }
  }
  const states = rows.map(({ email: _email, ...row }) => row);
  await upsert(trx, 'alertStates', ['key'], states);
  await record(trx, announce, fired);
  return fired;
}

/** Commits entries' states with their fires, which stay in memory until the commit succeeds. */
export async function commitEntries({ store, clock }, deps, entries) {
  const changes = entries.map((entry) => ({
    entry,
    state: structuredClone(entry.state),
    fires: [...entry.fires],
  }));
  const fired = await store.write((trx, announce) => storeChanges(trx, announce, changes, deps));
  for (const { entry, fires } of changes) entry.fires.splice(0, fires.length);
  for (const { firedAt } of fired) deps.reportLag(clock.now() - firedAt);
}
