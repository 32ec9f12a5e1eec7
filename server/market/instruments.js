import { findListing } from '@fmd/core/lists/venues.js';
import { instrumentFromRow } from './reference.js';

const withoutSlash = (symbol) => symbol.toUpperCase().replace('/', '');

/** Every instrument, in memory, kept current by 'instruments.changed'. */
export async function loadInstruments({ store, bus }) {
  const byRic = new Map();
  let byLooseRic = null;

  async function load(rics) {
    const query = store.db.selectFrom('instruments').selectAll();
    const rows = await (rics ? query.where('ric', 'in', rics) : query).execute();
    for (const ric of rics ?? []) byRic.delete(ric);
    for (const row of rows) byRic.set(row.ric, instrumentFromRow(row));
    byLooseRic = null;
  }

  /** A spelling that two instruments share matches neither. */
  function indexLoosely() {
    const index = new Map();
    for (const [ric, instrument] of byRic) {
      index.set(withoutSlash(ric), index.has(withoutSlash(ric)) ? null : instrument);
    }
    return index;
  }

  bus.subscribe('instruments.changed', ({ rics }) => load(rics));
  await load();

  return {
    get: (ric) => byRic.get(ric),
    all: () => [...byRic.values()],
    ofCompany: (id) => [...byRic.values()].filter(({ companyId }) => companyId === id),

    /** The instrument that a symbol from another product means: `nasdaq:aapl`, `BRK-B`, `EURUSD`. */
    match(symbol) {
      byLooseRic ??= indexLoosely();
      return findListing(symbol, (text) => byRic.get(text) ?? byLooseRic.get(withoutSlash(text)));
    },
  };
}
