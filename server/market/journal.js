import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@fmd/core/time.js';
import { inChunks } from './batch.js';
import { unpackSamples } from './samples.js';
import { seqAt } from './sequence.js';

const FED_WITHIN = 5 * SECOND;
const KEPT_AFTER_USE = 2 * MINUTE;
const READ_TOGETHER = 20;

/**
 * The table of every server's batches of samples, numbered in the order of their commits. It is the
 * delayed book's waiting room, and the record of what the live book took since the last checkpoint.
 * A batch in memory has no `id` until it is saved, and no `samples` after.
 */
export function createJournal({ store, clock, sequence, splits, symbolChanges }, delay) {
  const server = randomUUID();
  let unsaved = [];
  let fedAt = -Infinity;

  /** Copies of `batches` with their samples. One that has been pruned stays without. */
  async function load(batches) {
    const copies = batches.map((batch) => ({ ...batch }));
    const saved = new Map(copies.filter((one) => !one.samples).map((one) => [one.id, one]));
    if (saved.size === 0) return copies;
    const rows = await store.db
      .selectFrom('quoteJournal')
      .select(['id', 'samples'])
      .where('id', 'in', [...saved.keys()])
      .execute();
    for (const { id, samples } of rows) saved.get(id).samples = samples;
    return copies;
  }

  /** A batch's samples, under today's symbols and allowing for the splits known now. */
  function samplesOf(batch) {
    const samples = batch.samples ? unpackSamples(batch.samples) : [];
    for (const sample of samples) {
      sample.ric = symbolChanges.follow(sample.ric, batch.seq);
      splits.settle(sample);
    }
    return samples;
  }

  return {
    server,
    samplesOf,
    unsaved: () => unsaved.map((batch) => ({ ...batch })),

    /** A query for saved batches, without their samples. */
    select: () =>
      store.db
        .selectFrom('quoteJournal')
        .select(['id', 'seq', 'openedAt', 'newest', 'server', 'fed']),

    /** Hands each batch and its samples to `take`, in order, with few in memory at a time. */
    async read(batches, take) {
      for (const chunk of inChunks(batches, READ_TOGETHER)) {
        const loaded = await load(chunk);
        chunk.forEach((batch, place) => take(batch, samplesOf(loaded[place])));
      }
    },

    /** Marks the next batches as holding ticks that entered here, which other servers may lack. */
    noteFeed() {
      fedAt = clock.now();
    },

    add(batch) {
      batch.fed = Number(clock.now() - fedAt <= FED_WITHIN);
      unsaved.push(batch);
    },

    async save() {
      // While the database is out of reach, memory holds no more than the delay itself.
      unsaved = unsaved.filter(({ seq }) => seq > seqAt(clock.now() - delay - KEPT_AFTER_USE));
      const batches = [...unsaved];
      if (batches.length === 0) return;
      const rows = await store.write(async (trx) => {
        const highest = trx.selectFrom('quoteJournal').select((eb) => eb.fn.max('id').as('id'));
        sequence.pass((await highest.executeTakeFirst()).id ?? 0);
        const numbered = batches.map((batch) => ({ ...batch, id: sequence.next(), server }));
        for (const chunk of inChunks(numbered)) {
          await trx.insertInto('quoteJournal').values(chunk).execute();
        }
        return numbered;
      });
      unsaved.splice(0, batches.length);
      batches.forEach((batch, place) =>
        Object.assign(batch, { id: rows[place].id, samples: null }),
      );
    },

    /** Deletes what both books had taken well before the checkpoint of batch `id` at time `at`. */
    prune: (trx, { id, at }) =>
      trx
        .deleteFrom('quoteJournal')
        .where('id', '<=', Math.min(id, seqAt(at - KEPT_AFTER_USE)))
        .where('newest', '<', at - delay - KEPT_AFTER_USE)
        .execute(),
  };
}
