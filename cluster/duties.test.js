import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createLog } from '../server/platform/log.js';
import { createSharedDuties } from '../server/platform/shared-duties.js';
import { eventually } from './pair.js';
import { startPostgres } from './services.js';

test('duties among servers', async (t) => {
  const postgres = await startPostgres();
  t.after(() => postgres.stop());

  function join(step) {
    const duties = createSharedDuties(postgres.url, createLog('silent'));
    step.after(duties.stop);
    return duties;
  }
  const noting = (steps, server) => () => {
    steps.push(`${server} begins`);
    return async () => {
      // Longer than the others take to try for the lock.
      await sleep(1200);
      steps.push(`${server} ends`);
    };
  };

  await t.test('the next owner begins only when the last has ended', async (step) => {
    const steps = [];
    const [first, second] = [join(step), join(step)];
    await first.hold('mail', noting(steps, 'first'));
    await second.hold('mail', noting(steps, 'second'));
    assert.deepEqual([first.held(), second.held()], [{ mail: true }, { mail: false }]);
    await first.stop();
    await eventually(() =>
      assert.deepEqual(steps, ['first begins', 'first ends', 'second begins']),
    );
  });

  await t.test('a duty that cannot begin goes to another server, alone', async (step) => {
    const [first, second] = [join(step), join(step)];
    await first.hold('mail', () => () => {});
    await first.hold('alerts', () => Promise.reject(new Error('Broken')));
    await second.hold('alerts', () => () => {});
    await eventually(() => assert.deepEqual(second.held(), { alerts: true }));
    assert.deepEqual(first.held(), { mail: true, alerts: false });
  });

  await t.test('an owner gives up while PostgreSQL is away, and begins anew', async (step) => {
    const steps = [];
    await join(step).hold('mail', noting(steps, 'it'));
    await postgres.stop();
    await eventually(() => assert.deepEqual(steps, ['it begins', 'it ends']));
    await postgres.start();
    await eventually(() => assert.deepEqual(steps, ['it begins', 'it ends', 'it begins']));
  });
});
