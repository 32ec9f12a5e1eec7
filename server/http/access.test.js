import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/server.js';

test('every described route refuses those it is not for', async (t) => {
  const server = await startServer(t);
  const callers = {
    nobody: server.anonymous,
    forger: server.client('e30.forged'),
    subscriber: await server.signIn(),
    lapsed: await server.signIn('lapsed', { subscriptionStatus: 'none' }),
    suspended: await server.signIn('suspended', { subscriptionStatus: 'suspended' }),
    feed: await server.feed(),
  };
  const strangers = { nobody: 401, forger: 401 };
  const refusals = {
    session: { ...strangers, feed: 401 },
    subscriber: { ...strangers, feed: 401, lapsed: 403, suspended: 403 },
    feed: { ...strangers, subscriber: 401, lapsed: 401 },
  };

  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  assert.deepEqual(paths['/me'].get.security, [{ session: [] }]);
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      const [access] = Object.keys(security?.[0] ?? {});
      for (const [caller, expected] of Object.entries(refusals[access] ?? {})) {
        const { status } = await callers[caller][method](path.replaceAll(/{.*?}/g, '1'));
        assert.equal(status, expected, `${method} ${path} as ${caller}`);
      }
    }
  }
});
