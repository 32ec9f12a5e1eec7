import { Refusal } from '@fmd/core/errors.js';

export const MAX_BATCH = 10_000;
export const MAX_BYTES = 8 * 2 ** 20;

/**
 * Reads each record of an ingest batch alone. `read(record)` gives the value to keep or throws a
 * Refusal. A route stores `records` and replies with `answer`: `{ accepted, rejected }`.
 */
export function readBatch(batch, read) {
  const records = [];
  const rejected = [];
  batch.forEach((record, index) => {
    try {
      records.push(read(record, index));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ index, reason: error.message });
    }
  });
  return { records, answer: { accepted: records.length, rejected } };
}

/** The options of a feed's route whose body is `{ [field]: [...] }`. */
export const ingestRoute = (field, summary) => ({
  config: { access: 'feed' },
  bodyLimit: MAX_BYTES,
  schema: {
    summary,
    tags: ['ingest'],
    body: {
      type: 'object',
      required: [field],
      properties: { [field]: { type: 'array', maxItems: MAX_BATCH } },
    },
  },
});

/** Slices that keep a statement under the engines' limit of parameters. */
export function* inChunks(rows, size = 1000) {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

/** Inserts rows of one shape, replacing those that have the same `keys`. */
export async function upsert(trx, table, keys, rows) {
  for (const chunk of inChunks(rows)) {
    const columns = Object.keys(chunk[0]).filter((column) => !keys.includes(column));
    await trx
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(keys)
          .doUpdateSet((eb) =>
            Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)])),
          ),
      )
      .execute();
  }
}
