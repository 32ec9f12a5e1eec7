import { setImmediate as settle } from 'node:timers/promises';
import { MINUTE, SECOND } from '@fmd/core/time.js';
import { createRandom } from '../../../demo/random.js';
import { startHost } from './host.js';
import { createSubscriber } from './subscriber.js';

/** Seeds that share a server, since building one costs more than a whole seed does. */
export const BATCH = 50;
const STEPS = 70;
const KILLS = 3;
const WAITS = 5;

const OUTCOMES = ['applied', 'dropped', 'needless', 'fires', 'tokensRefused', 'serverKills'];

/**
 * Runs the seeds from `batch * BATCH` against one server, and counts what happened.
 * `tamper(request, send)` lets a test break the protocol, to show that the checks notice.
 */
export async function simulateBatch(batch, tamper = (request, send) => send(request)) {
  const random = createRandom(`sync batch ${batch}`);
  const counts = Object.fromEntries(OUTCOMES.map((outcome) => [outcome, 0]));
  const subscribers = new Map();
  const host = await startHost(({ owner, message }) => subscribers.get(owner).onPush(message));
  for (let seed = batch * BATCH; subscribers.size < BATCH; seed++) {
    const subscriber = await createSubscriber(host, seed, { tamper, counts });
    subscribers.set(subscriber.owner, subscriber);
  }

  async function everyone(action) {
    for (const subscriber of subscribers.values()) {
      await subscriber[action]().catch((cause) => {
        throw new Error(`Seed ${subscriber.seed}: ${cause.message}`, { cause });
      });
    }
    await settle();
  }

  async function killServer() {
    host.killAfter(random.whole(0, BATCH));
    await everyone('beforeKill');
    await host.restart();
    await everyone('afterRestart');
    counts.serverKills += 1;
  }

  // Long enough for tokens to lapse with requests under way, and for cooldowns to end.
  const wait = () => host.wait(random.whole(2, 20) * MINUTE + SECOND);

  const script = Array(STEPS).fill(() => everyone('step'));
  for (const event of [...Array(KILLS).fill(killServer), ...Array(WAITS).fill(wait)]) {
    script.splice(random.whole(1, script.length), 0, event);
  }
  for (const event of script) await event();
  await everyone('finish');
  await host.server.stop();
  return counts;
}

export function addCounts(totals, counts) {
  for (const [outcome, count] of Object.entries(counts)) {
    totals[outcome] = (totals[outcome] ?? 0) + count;
  }
  return totals;
}
