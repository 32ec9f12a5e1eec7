import { notFound } from '@fmd/core/errors.js';
import { toInstant } from '@fmd/core/time.js';
import { firesOf, lastFireSeq, nudge, toFire } from './fires.js';

const PAGE = 50;
const posted = (summary, properties) => ({
  schema: {
    summary,
    tags: ['Alerts'],
    body: { type: 'object', properties, required: Object.keys(properties) },
  },
});

const toDevice = ({ id, platform, name, registeredAt }) => ({
  id,
  platform,
  name,
  registeredAt: toInstant(registeredAt),
});

/** Each device has its own place in its user's fires, so that it shows each of them once. */
export function deviceRoutes(app, { store, clock }, { market }) {
  async function deviceOf(db, { sessionId }) {
    const query = db.selectFrom('devices').selectAll().where('id', '=', sessionId);
    const device = await query.executeTakeFirst();
    if (!device) throw notFound('This device is not registered.');
    return device;
  }

  app.post(
    '/devices',
    posted('Register this session for push', {
      platform: { enum: ['ios', 'android', 'web'] },
      name: { type: 'string', minLength: 1, maxLength: 200, default: 'Device' },
    }),
    (request) =>
      store.write(async (trx) => {
        const { platform, name } = request.body;
        const id = request.sessionId;
        const deliveredSeq = await lastFireSeq(trx);
        await trx
          .insertInto('devices')
          .values({ id, platform, name, registeredAt: clock.now(), deliveredSeq })
          .onConflict((conflict) => conflict.column('id').doUpdateSet({ platform, name }))
          .execute();
        return toDevice(await deviceOf(trx, request));
      }),
  );

  app.get(
    '/devices',
    { schema: { summary: 'The devices that get push alerts', tags: ['Alerts'] } },
    async ({ user }) => {
      const rows = await store.db
        .selectFrom('devices')
        .innerJoin('sessions', 'sessions.id', 'devices.id')
        .selectAll('devices')
        .where('sessions.owner', '=', user.id)
        .where('sessions.expiresAt', '>', clock.now())
        .orderBy('registeredAt')
        .execute();
      return { devices: rows.map(toDevice) };
    },
  );

  app.get(
    '/devices/current/fires',
    { schema: { summary: 'Unread push alerts that this device has not shown', tags: ['Alerts'] } },
    async (request) => {
      const { deliveredSeq } = await deviceOf(store.db, request);
      const rows = await firesOf(store.db, request.user.id)
        .where('seq', '>', deliveredSeq)
        .where('push', 'in', ['waiting', 'shown'])
        .where('read', '=', 0)
        .orderBy('seq')
        .limit(PAGE + 1)
        .execute();
      return {
        owner: request.user.id,
        fires: rows.slice(0, PAGE).map((row) => toFire(market, row)),
        hasMore: rows.length > PAGE,
      };
    },
  );

  app.post(
    '/devices/current/delivered',
    posted('Confirm the alerts up to a sequence, and whether they could be shown', {
      seq: { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER },
      shown: { type: 'boolean' },
    }),
    async (request, reply) => {
      await store.write(async (trx, announce) => {
        const { id, deliveredSeq } = await deviceOf(trx, request);
        const seq = Math.min(request.body.seq, await lastFireSeq(trx));
        if (seq <= deliveredSeq) return;
        await trx.updateTable('devices').set({ deliveredSeq: seq }).where('id', '=', id).execute();
        if (!request.body.shown) return;
        await trx
          .updateTable('fires')
          .set({ push: 'shown' })
          .where('owner', '=', request.user.id)
          .where('push', '=', 'waiting')
          .where('seq', '>', deliveredSeq)
          .where('seq', '<=', seq)
          // A fire that was read first was never offered to the device.
          .where((eb) => eb('read', '=', 0).or('seq', '=', seq))
          .execute();
        await nudge(announce, request.user.id);
      });
      return reply.code(204).send();
    },
  );
}
