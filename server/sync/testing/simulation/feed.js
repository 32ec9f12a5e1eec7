import assert from 'node:assert/strict';
import { MINUTE } from '@fmd/core/time.js';
import { sendTicks } from '../../../testing/market.js';

const COOLDOWN = 15 * MINUTE;

const inMinutes = (timesByRule) =>
  new Map([...timesByRule].map(([id, times]) => [id, times.map((at) => Math.floor(at / MINUTE))]));

/**
 * A price that rests below a user's rules and crosses them all now and then, with the fires that
 * this must give, worked out without the alert engine's code.
 */
export function createFeed(host, owner, ric) {
  const expected = new Map();

  async function send(last) {
    await host.server.alerts.settle();
    await host.wait(1);
    sendTicks(host.server, { ric, last });
    await host.server.alerts.settle();
  }

  return {
    /** Sending it again at once, as a feed does after a restart, changes nothing. */
    async rise(rules) {
      const now = host.clock.now();
      for (const { id } of rules.filter(({ enabled, deletedAt }) => enabled && !deletedAt)) {
        const times = expected.get(id) ?? [];
        if (!(now - times.at(-1) < COOLDOWN)) expected.set(id, [...times, now]);
      }
      await send('110');
    },

    fall: () => send('100'),

    async check() {
      const fires = await host.store.db
        .selectFrom('fires')
        .select(['ruleId', 'firedAt'])
        .where('owner', '=', owner)
        .orderBy('firedAt')
        .execute();
      const fired = new Map();
      for (const { ruleId, firedAt } of fires) {
        const times = fired.get(ruleId) ?? [];
        assert.ok(!(firedAt - times.at(-1) < COOLDOWN), 'A rule fired twice in 15 minutes');
        fired.set(ruleId, [...times, firedAt]);
      }
      assert.deepEqual(
        inMinutes(fired),
        inMinutes(expected),
        'A fire was lost, or came without a crossing',
      );
      return fires.length;
    },
  };
}
