import { createHash } from 'node:crypto';
import { invalid, MESSAGES, notFound, Refusal } from '@fmd/core/errors.js';
import { RESTORE_DAYS } from '@fmd/core/sync/kinds.js';
import { findRow, liveRows, present, restorableSince, saveVersion, toRecord } from './records.js';

const KEY_REUSED = 'This Idempotency-Key was used for another write.';

/** Decides what a write changes, or refuses it. It only reads. */
async function plan(trx, kind, { action, owner, id, version, input }, now) {
  const fields = action === 'put' ? kind.parse(input, id) : undefined;
  const previous = await findRow(trx, kind, owner, id);
  if (!previous && action !== 'put') throw notFound('There is no such record.');

  const deleted = previous?.deletedAt != null;
  if (version !== (previous?.version ?? 0) || deleted !== (action === 'restore')) {
    const [current = null] = await present(trx, kind, owner, previous ? [previous] : []);
    throw new Refusal(409, 'conflict', MESSAGES.conflict, { current });
  }
  if (deleted && previous.deletedAt <= restorableSince(now)) {
    throw new Refusal(410, 'expired', `It was deleted over ${RESTORE_DAYS} days ago.`);
  }
  if (kind.limit && (!previous || deleted)) {
    const held = await liveRows(trx, kind, owner);
    if (held.length >= kind.limit) throw invalid(kind.limitMessage, 'limit');
  }
  if (fields) {
    const record = previous ? toRecord(previous) : null;
    await kind.check?.(trx, { owner, id, fields, previous: record });
    for (const field of kind.serverFields ?? []) fields[field] = record?.[field];
  }
  return { owner, id, previous, fields, now, deletedAt: action === 'delete' ? now : null };
}

async function attempt(trx, announce, kind, write, now) {
  let change;
  try {
    change = await plan(trx, kind, write, now);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, reason, message, details } = error;
    return { status, body: { reason, message, ...details } };
  }
  const record = await saveVersion(trx, announce, kind, change);
  return write.action === 'delete' ? { status: 204 } : { status: 200, body: record };
}

/**
 * Carries out a client's write and gives `{ status, body }`. The reply is committed with the
 * change, refusals too, so a late copy of a refused request cannot succeed behind the user's back.
 * A conflict leaves the key free: its version never comes again, and the edit is sent anew under
 * the same key, so it applies once however many tabs send it.
 */
export function applyWrite({ store, clock }, kind, write, key) {
  return store.write(async (trx, announce) => {
    const now = clock.now();
    if (!key) return attempt(trx, announce, kind, write, now);

    const { owner } = write;
    const fingerprint = createHash('sha256')
      .update(JSON.stringify([kind.name, write]))
      .digest('base64');
    const receipt = await trx
      .selectFrom('receipts')
      .selectAll()
      .where('owner', '=', owner)
      .where('key', '=', key)
      .executeTakeFirst();
    if (receipt?.fingerprint === fingerprint) return JSON.parse(receipt.reply);
    if (receipt) {
      const details = { applied: JSON.parse(receipt.reply).status < 300 };
      throw new Refusal(422, 'key_reused', KEY_REUSED, details);
    }

    const reply = await attempt(trx, announce, kind, write, now);
    if (reply.status === 409) return reply;
    await trx
      .insertInto('receipts')
      .values({ owner, key, fingerprint, reply: JSON.stringify(reply), createdAt: now })
      .execute();
    return reply;
  });
}
