import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { DAY, HOUR } from '@fmd/core/time.js';

const KEPT_FOR = 90 * DAY;
export const KEPT_PER_USER = 5000;
const PER_DELETE = 1000;

/** Bounds the history of fires, and tells devices when a fire's mail changes. Gives its stop. */
export function keepHistory({ store, bus, clock }) {
  const fires = () => store.db.selectFrom('fires');

  async function remove(query) {
    for (;;) {
      const seqs = (await query.select('seq').limit(PER_DELETE).execute()).map(({ seq }) => seq);
      if (seqs.length === 0) return;
      await store.write((trx) => trx.deleteFrom('fires').where('seq', 'in', seqs).execute());
      await yieldToLoop();
    }
  }

  async function prune() {
    await remove(fires().where('firedAt', '<', clock.now() - KEPT_FOR));
    const crowded = fires()
      .select('owner')
      .groupBy('owner')
      .having((eb) => eb.fn.countAll(), '>', KEPT_PER_USER);
    for (const { owner } of await crowded.execute()) {
      await remove(fires().where('owner', '=', owner).orderBy('seq', 'desc').offset(KEPT_PER_USER));
    }
  }

  async function reportMail({ ids }) {
    const owners = fires().select('owner').distinct().where('mailId', 'in', ids);
    for (const { owner } of await owners.execute()) {
      bus.publish('stream.user', { owner, message: { type: 'alerts' } });
    }
  }

  const stops = [clock.every(HOUR, prune), bus.subscribe('mail.changed', reportMail)];
  return () => stops.forEach((stop) => stop());
}
