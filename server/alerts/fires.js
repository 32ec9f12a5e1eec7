import { randomUUID } from 'node:crypto';
import { toInstant } from '@fmd/core/time.js';
import { counterFloor, readMeta, writeMeta } from '../platform/database/meta.js';
import { toMail } from './payloads.js';

export const lastFireSeq = async (db) => (await readMeta(db, 'fireSeq')) ?? 0;

/** Tells a user's devices to read their fires again. */
export const nudge = (announce, owner) =>
  announce('stream.user', { owner, message: { type: 'alerts' } });

/** The words stay as they were sent, but a tap must open the instrument under today's symbol. */
function toCurrentPayload(market, { payload, firedAt }) {
  const follow = (part) =>
    part.ric ? { ...part, ric: market.currentSymbol(part.ric, firedAt) } : part;
  const sent = JSON.parse(payload);
  return { ...follow(sent), items: sent.items?.map(follow) };
}

export const toFire = (market, row) => ({
  id: row.id,
  seq: row.seq,
  ruleId: row.ruleId,
  firedAt: toInstant(row.firedAt),
  payload: toCurrentPayload(market, row),
  read: row.read === 1,
  delivery: { push: row.push, email: row.mailStatus ?? row.email },
});

export const firesOf = (db, owner) =>
  db
    .selectFrom('fires')
    .leftJoin('outbox', 'outbox.id', 'fires.mailId')
    .selectAll('fires')
    .select('outbox.status as mailStatus')
    .where('owner', '=', owner);

/**
 * Gives `record(trx, announce, fires)`, which commits fires with their deliveries. A fire is
 * `{ user, ruleId, channels, firedAt, payload }`.
 */
export function createRecorder({ config }, { sync, mail }) {
  async function sendEmail(trx, announce, { user, channels, firedAt, payload }, settings) {
    if (!channels.includes('email')) return { email: null, mailId: null };
    if (!settings.notifyEmail) return { email: 'muted', mailId: null };
    if (!mail.available || !user.email) return { email: 'unavailable', mailId: null };
    const message = { to: user.email, ...toMail({ firedAt, payload }, config.publicUrl) };
    return { email: 'queued', mailId: await mail.queue(trx, announce, message) };
  }

  return async function record(trx, announce, fires) {
    if (fires.length === 0) return;
    let seq = Math.max(await lastFireSeq(trx), await counterFloor(trx));
    const settingsOf = new Map();
    const rows = [];
    for (const fire of fires) {
      const owner = fire.user.id;
      if (!settingsOf.has(owner)) settingsOf.set(owner, await sync.settings(owner, trx));
      const settings = settingsOf.get(owner);
      const push = settings.notifyPush ? 'waiting' : 'muted';
      rows.push({
        seq: ++seq,
        id: randomUUID(),
        owner,
        ruleId: fire.ruleId,
        firedAt: fire.firedAt,
        payload: JSON.stringify(fire.payload),
        read: 0,
        push: fire.channels.includes('push') ? push : null,
        ...(await sendEmail(trx, announce, fire, settings)),
      });
    }
    await trx.insertInto('fires').values(rows).execute();
    await writeMeta(trx, 'fireSeq', seq);
    for (const owner of settingsOf.keys()) await nudge(announce, owner);
  };
}
