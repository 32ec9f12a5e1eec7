import { DAY } from '@fmd/core/time.js';
import { readMeta, writeMeta } from '../platform/database/meta.js';

const RENAMED = 'alertsRenamed';

/** The revisions that only gave a new symbol to a story that the engine had judged already. */
export const readRenamed = async (db) => new Set(await readMeta(db, RENAMED));

/**
 * Runs within a symbol change, which has moved each story from its `former` revision. Stories are
 * judged up to the revision `judgedTo`; one beyond it is still owed its judgement.
 */
export async function noteRenamed(trx, stories, { judgedTo, now }) {
  const renamed = await readRenamed(trx);
  for (const { former, revision, received } of stories) {
    const judged = former <= judgedTo || renamed.has(former);
    if (judged && now - received < DAY) renamed.add(revision);
  }
  const ahead = [...renamed].filter((revision) => revision > judgedTo);
  await writeMeta(trx, RENAMED, ahead);
}
