import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addInstruments, sendTicks } from './market.js';
import { startServer } from './server.js';

/** A server with the instruments AAA and BBB, a signed-in user, and short ways to drive alerts. */
export async function startAlertDesk(t, { user: fields, ...options } = {}) {
  const server = await startServer(t, options);
  await addInstruments(server, { ric: 'AAA', decimals: 2 }, { ric: 'BBB', decimals: 2 });
  const user = await server.signIn('analyst', fields);

  async function fires() {
    await server.alerts.settle();
    return (await user.get('/alerts/fires')).body.fires.reverse();
  }

  return {
    server,
    user,
    fires,
    titles: async () => (await fires()).map((fire) => fire.payload.title),
    wait: (ms) => server.clock.jumpTo(server.clock.now() + ms),
    tick: (...prices) =>
      sendTicks(
        server,
        prices.map((price) => ({
          ric: 'AAA',
          previousClose: '100',
          ...(typeof price === 'string' ? { last: price } : price),
        })),
      ),
    async publish(headline, fields) {
      const story = { id: randomUUID(), source: 'Wire', sourceType: 'newswire', headline };
      await server.news.ingest([{ ...story, ...fields }]);
      await server.alerts.settle();
    },
    async save({ id = randomUUID(), ...rule }) {
      const defaults = { kind: 'price', ric: 'AAA', condition: 'above', threshold: '105' };
      const reply = await user.put(`/alerts/rules/${id}`, { version: 0, ...defaults, ...rule });
      assert.equal(reply.status, 200, reply.body.message);
      await server.alerts.settle();
      return reply.body;
    },
  };
}
