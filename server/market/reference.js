import { writeMeta } from '../platform/database/meta.js';
import { inChunks, upsert } from './batch.js';

const INSTRUMENT_DEFAULTS = { decimals: null, delayMinutes: 0, quoteUnit: null };

const given = (record) =>
  Object.fromEntries(Object.entries(record ?? {}).filter(([, value]) => value != null));
const fromRow = ({ details, ...columns }) => ({ ...JSON.parse(details), ...columns });

/** An instrument known only from a bar file has its symbol for a name, and ISO's codes for none. */
const stated = ({ name, currency, exchange, ...record } = {}) =>
  given({
    ...record,
    name: name === record.ric ? null : name,
    currency: currency === 'XXX' ? null : currency,
    exchange: exchange === 'XXXX' ? null : exchange,
  });

/** A field left out never erases a stored one, and a `guessed` one only fills a gap. */
const merge = (stored, { guessed, ...record }) => ({
  ...stored,
  ...guessed,
  ...stated(stored),
  ...given(record),
});

export function instrumentFromRow(row) {
  // A spread would give each instrument a hidden class of its own, which slows every tick.
  const instrument = Object.assign({}, INSTRUMENT_DEFAULTS, fromRow(row));
  if (instrument.currency === 'GBX') instrument.quoteUnit ??= 'pence';
  return instrument;
}

function instrumentToRow(instrument) {
  const { ric, name, assetClass, currency, exchange, companyId = null, ...details } = instrument;
  return { ric, name, assetClass, currency, exchange, companyId, details: JSON.stringify(details) };
}

function companyToRow({ id, cik = null, name, sector = null, country = null, ...details }) {
  return { id, cik, name, sector, country, details: JSON.stringify(details) };
}

const rowsWhere = (trx, table, column, values) =>
  values.length > 0 ? trx.selectFrom(table).selectAll().where(column, 'in', values).execute() : [];

export const padCik = (cik) => String(cik).padStart(10, '0');

// A feed's own id for a company that was already known, by its CIK, under another.
const aliasKey = (id) => `companyAlias:${id}`;

async function followAliases(trx, instruments) {
  const keys = instruments.filter((one) => one.companyId).map((one) => aliasKey(one.companyId));
  const rows = await rowsWhere(trx, 'meta', 'key', keys);
  const idOf = new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return instruments.map((one) => ({
    ...one,
    companyId: idOf.get(aliasKey(one.companyId)) ?? one.companyId,
  }));
}

async function addAlias(trx, announce, alias, id) {
  await writeMeta(trx, aliasKey(alias), id);
  const moved = await trx
    .updateTable('instruments')
    .set({ companyId: id })
    .where('companyId', '=', alias)
    .returning('ric')
    .execute();
  if (moved.length > 0)
    await announce('instruments.changed', { rics: moved.map(({ ric }) => ric) });
}

/** Adds or updates valid instruments. */
export async function saveInstruments(store, instruments) {
  for (const chunk of inChunks(instruments)) {
    await store.write(async (trx, announce) => {
      const rics = [...new Set(chunk.map(({ ric }) => ric))];
      const rows = await rowsWhere(trx, 'instruments', 'ric', rics);
      const merged = new Map(rows.map((row) => [row.ric, fromRow(row)]));
      for (const record of await followAliases(trx, chunk)) {
        merged.set(record.ric, merge(merged.get(record.ric), record));
      }
      await upsert(trx, 'instruments', ['ric'], [...merged.values()].map(instrumentToRow));
      await announce('instruments.changed', { rics });
    });
  }
}

/**
 * Adds or updates valid companies and gives their ids, in order. A known CIK decides which company
 * is meant; a new company without an `id` takes its ten-digit CIK.
 */
export async function saveCompanies(store, companies) {
  const ids = [];
  for (const chunk of inChunks(companies)) {
    await store.write(async (trx, announce) => {
      const records = chunk.map((record) => ({ ...record, cik: record.cik && padCik(record.cik) }));
      const ciks = records.map(({ cik }) => cik).filter(Boolean);
      const known = await rowsWhere(trx, 'companies', 'cik', ciks);
      const idOfCik = new Map(known.map(({ cik, id }) => [cik, id]));
      for (const record of records) {
        const id = idOfCik.get(record.cik) ?? record.id ?? record.cik;
        if (record.id && record.id !== id) await addAlias(trx, announce, record.id, id);
        record.id = id;
        if (record.cik) idOfCik.set(record.cik, record.id);
        ids.push(record.id);
      }
      const changed = [...new Set(records.map(({ id }) => id))];
      const rows = await rowsWhere(trx, 'companies', 'id', changed);
      const merged = new Map(rows.map((row) => [row.id, fromRow(row)]));
      for (const record of records) merged.set(record.id, merge(merged.get(record.id), record));
      await upsert(trx, 'companies', ['id'], [...merged.values()].map(companyToRow));
      await announce('companies.changed', { ids: changed });
    });
  }
  return ids;
}
