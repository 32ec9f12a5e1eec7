import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { launch } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';

const METRICS_TOKEN = 'scraper';
const PATIENCE_MS = 90_000;

/** Runs `check` until it passes. A fault is given far longer to heal than it should need. */
export async function eventually(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

/** Gives `call(server, method, path, body, headers)`, which throws unless the answer is a 200. */
export const caller = (token) => async (server, method, path, body, headers) => {
  const response = await fetch(server.url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(5000),
  });
  const text = await response.text();
  const { status } = response;
  if (status !== 200) throw Object.assign(new Error(`${method} ${path}: ${text}`), { status });
  return response.headers.get('content-type').includes('json') ? JSON.parse(text) : text;
};

async function dutiesOf(server) {
  const metrics = await caller(METRICS_TOKEN)(server, 'GET', '/metrics');
  const lines = metrics.matchAll(/^fmd_duty_held{duty="(.+)"} (\d)$/gm);
  return Object.fromEntries([...lines].map(([, name, held]) => [name, Number(held)]));
}

/** Two `fmd serve` processes. `servers` holds those that a load balancer would send work to. */
export async function startPair(own, env) {
  const servers = [];
  let turn = 0;

  const pair = {
    servers,
    any: () => servers[turn++ % servers.length],
    async add() {
      const settings = { FMD_METRICS_TOKEN: METRICS_TOKEN, FMD_LOG_LEVEL: 'fatal', ...env };
      servers.push(own(await launch(['serve', '--data', temporaryFolder()], { env: settings })));
    },
    remove: (server) => servers.splice(servers.indexOf(server), 1),

    /** Waits until each duty has exactly one owner. Gives the owner of the alerts, then the rest. */
    byDuty: () =>
      eventually(async () => {
        const held = await Promise.all(servers.map(dutiesOf));
        for (const name of new Set(['alerts', 'mail', 'news.polling', ...Object.keys(held[0])])) {
          assert.equal(held.filter((duties) => duties[name]).length, 1, `owners of ${name}`);
        }
        const owner = servers[held.findIndex(({ alerts }) => alerts)];
        return [owner, ...servers.filter((server) => server !== owner)];
      }),
  };
  await Promise.all([pair.add(), pair.add()]);
  return pair;
}
