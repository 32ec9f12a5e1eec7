import { invalid } from '@fmd/core/errors.js';
import { isRic } from '@fmd/core/instruments.js';
import { toSettings } from '@fmd/core/settings.js';
import { USER_SETTINGS, WATCHLISTS } from '@fmd/core/sync/kinds.js';
import { DAY, HOUR } from '@fmd/core/time.js';
import { followSymbol, ricsOf } from '@fmd/core/watchlists.js';
import { findRow, liveRows, rowsNaming, saveVersion, toRecord } from './records.js';
import { syncRoutes } from './routes.js';
import { applyWrite } from './writes.js';

const RECEIPT_LIFE = 30 * DAY;

/** Only new rows are checked, so that a bad one that is stored already blocks no other edit. */
function checkSymbols(_trx, { fields, previous }) {
  const held = previous ? ricsOf(previous) : [];
  const bad = ricsOf(fields).find((ric) => !isRic(ric) && !held.includes(ric));
  if (bad) throw invalid(`“${bad}” is not a symbol.`);
}

/** Versioned records of each user: watchlists, settings, and the kinds that others register. */
export function createSync(platform, { market }) {
  const { store, clock, duties } = platform;
  const watchlists = { ...WATCHLISTS, check: checkSymbols };
  const kinds = new Map([watchlists, USER_SETTINGS].map((kind) => [kind.name, kind]));

  /**
   * An edit by the server, inside the caller's transaction, of the records that may name `ric`.
   * `change(record, owner)` gives the fields to replace, or null. Deleted records are included, as
   * they may be restored.
   */
  async function rewrite(trx, announce, { name, ric }, change) {
    const kind = kinds.get(name);
    for (const previous of await rowsNaming(trx, kind, ric)) {
      const { owner, id, deletedAt } = previous;
      const changed = await change(toRecord(previous), owner);
      if (!changed) continue;
      const fields = { ...JSON.parse(previous.fields), ...changed };
      const edit = { owner, id, previous, fields, deletedAt, now: clock.now(), byServer: true };
      await saveVersion(trx, announce, kind, edit);
    }
  }

  async function get(name, owner, id, db = store.db) {
    const row = await findRow(db, kinds.get(name), owner, id);
    return row && row.deletedAt == null ? toRecord(row) : null;
  }

  market.onAction(async (trx, announce, action) => {
    if (action.type !== 'symbol_change') return;
    const lists = { name: WATCHLISTS.name, ric: action.ric };
    await rewrite(trx, announce, lists, (list) => followSymbol(list, action));
  });

  const pruneReceipts = () =>
    store.write((trx) =>
      trx
        .deleteFrom('receipts')
        .where('createdAt', '<', clock.now() - RECEIPT_LIFE)
        .execute(),
    );

  return {
    /**
     * Adds a kind (see core/sync/kinds.js) before routes are built. It may also have
     * `check(trx, { owner, id, fields, previous })` to refuse a write,
     * `onWrite(trx, announce, { owner, record, previous, byServer })` to act within it, and
     * `decorate(db, owner, records)` to add what lies outside the version.
     */
    register: (kind) => kinds.set(kind.name, kind),
    rewrite,
    get,
    watchlist: (owner, id) => get(WATCHLISTS.name, owner, id),
    settings: async (owner, db = store.db) =>
      toSettings((await liveRows(db, USER_SETTINGS, owner)).map(toRecord)),

    async create(name, owner, id, input) {
      const write = { action: 'put', owner, id, version: 0, input };
      const { status, body } = await applyWrite(platform, kinds.get(name), write);
      if (status !== 200) throw new Error(body.message);
      return body;
    },

    routes: (app) => syncRoutes(app, platform, [...kinds.values()]),
    start: () => duties.hold('receipts', () => clock.every(HOUR, pruneReceipts)),
  };
}
