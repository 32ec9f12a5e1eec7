import { isCooling } from '@fmd/core/alerts/conditions.js';

/**
 * Stores entries' states and fires in the caller's transaction. The stored row is the judge: a
 * rule that was edited or deleted meanwhile, or that another server has just fired, sends nothing.
 */
async function storeChanges(trx, announce, changes, record) {
  const keys = changes.map(({ entry }) => entry.key);
  const rows = await trx.selectFrom('alertStates').selectAll().where('key', 'in', keys).execute();
  const stored = new Map(rows.map((row) => [row.key, row]));
  const states = [];
  const fired = [];
  for (const { entry, state, fires } of changes) {
    const { key, user, rule } = entry;
    const row = stored.get(key);
    if (row?.version !== rule.version) continue;
    const { lastFiredAt } = JSON.parse(row.state);
    if ((entry.state.lastFiredAt ?? 0) < lastFiredAt) continue;
    states.push({ ...row, state });
    for (const fire of fires) {
      if (isCooling(lastFiredAt, fire.firedAt)) continue;
      fired.push({ ...fire, user, ruleId: rule.id, channels: rule.channels });
    }
  }
  if (states.length === 0) return;
  await trx
    .insertInto('alertStates')
    .values(states)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ state: eb.ref('excluded.state') })),
    )
    .execute();
  await record(trx, announce, fired);
}

/** Commits entries as they stand. Their fires are kept in memory until the commit succeeds. */
export async function commitEntries(store, record, entries) {
  const changes = entries.map((entry) => ({
    entry,
    state: JSON.stringify(entry.state),
    fires: [...entry.fires],
  }));
  await store.write((trx, announce) => storeChanges(trx, announce, changes, record));
  for (const { entry, fires } of changes) entry.fires.splice(0, fires.length);
}
