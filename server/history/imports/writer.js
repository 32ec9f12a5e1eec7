import { inChunks } from '../../market/batch.js';
import { FIGURES } from '../bars.js';

const COLUMNS = ['ric', 'time', ...FIGURES];
const ROWS_A_STATEMENT = 250;

/** Bars are written this many to a transaction, so that a running server never waits long. */
export const BATCH = 5000;

/**
 * Gives `write(trx, bars)` for bars with distinct keys. Building a statement costs more than running
 * it, so each length is built once. With `keepTraded`, a stored bar that has an open is left alone.
 */
export function createBarWriter(table, { keepTraded = false } = {}) {
  const statements = new Map();

  function compile(trx, length) {
    const blank = Object.fromEntries(COLUMNS.map((column) => [column, null]));
    const replace = (conflict) => {
      const update = conflict
        .columns(['ric', 'time'])
        .doUpdateSet((eb) =>
          Object.fromEntries(FIGURES.map((column) => [column, eb.ref(`excluded.${column}`)])),
        );
      return keepTraded ? update.where(`${table}.open`, 'is', null) : update;
    };
    return trx.insertInto(table).values(Array(length).fill(blank)).onConflict(replace).compile();
  }

  return async function write(trx, bars) {
    for (const chunk of inChunks(bars, ROWS_A_STATEMENT)) {
      if (!statements.has(chunk.length)) statements.set(chunk.length, compile(trx, chunk.length));
      const parameters = [];
      for (const bar of chunk) for (const column of COLUMNS) parameters.push(bar[column] ?? null);
      await trx.executeQuery({ ...statements.get(chunk.length), parameters });
    }
  };
}
