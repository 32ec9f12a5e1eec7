import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { DAY, SECOND } from '@fmd/core/time.js';
import { inChunks } from './batch.js';

const MINUTE_BARS_KEPT = 10 * DAY;

/** Gives `inTurn(work)`, which runs `work` once all that was given before has ended. */
function createTurns() {
  let turn = Promise.resolve();
  return (work) => (turn = turn.then(work, work));
}

/** Every server journals each second's samples. One, the keeper, also writes the checkpoint. */
export function createPersistence({ store, clock, live, sampler, journal, catchUp, checkpoint }) {
  // Apart, so that a long checkpoint never holds up the journal.
  const [inJournalTurn, inTurn] = [createTurns(), createTurns()];
  let keeper = false;

  function saveSeconds(latest) {
    sampler.seal(latest);
    return inJournalTurn(journal.save);
  }

  const save = () =>
    inTurn(async () => {
      await saveSeconds(Infinity);
      await catchUp.run();
      await (keeper ? checkpoint.write() : checkpoint.follow());
    });

  return {
    /** Resolves once everything ingested so far is in the database. */
    save,
    saveEndedSeconds: () => saveSeconds(clock.now() - SECOND),
    saveEndedDays: () => inTurn(() => keeper && checkpoint.writeEndedDays()),
    catchUp: () => inTurn(catchUp.run),
    close: () => inTurn(() => saveSeconds(Infinity)),

    /** Makes this server the keeper, and gives the function that ends that. */
    keep() {
      keeper = true;
      return () => save().finally(() => (keeper = false));
    },

    async pruneMinuteBars() {
      const oldest = clock.now() - MINUTE_BARS_KEPT;
      for (const rics of inChunks([...live.entries.keys()], 200)) {
        await store.write((trx) =>
          trx
            .deleteFrom('minuteBars')
            .where('ric', 'in', rics)
            .where('time', '<', oldest)
            .execute(),
        );
        await yieldToLoop();
      }
    },
  };
}
