import { createBus } from './bus.js';
import { createClock } from './clock.js';
import { openStore } from './database/store.js';
import { createLoneDuties } from './duties.js';
import { createLog } from './log.js';

async function openLink({ natsUrl, databaseUrl }, store, log) {
  if (!natsUrl) return undefined;
  if (!databaseUrl) throw new Error('NATS_URL needs DATABASE_URL: servers must share a database.');
  const { identify } = await import('./database/postgres.js');
  const { openNatsLink } = await import('./nats-link.js');
  // Only servers of one database hear each other, so a staging system may share the NATS.
  return openNatsLink(natsUrl, `fmd.${await identify(store.db)}`, log);
}

async function openDuties({ databaseUrl }, log) {
  if (!databaseUrl) return createLoneDuties();
  return (await import('./shared-duties.js')).createSharedDuties(databaseUrl, log);
}

/** What every subject stands on: `{ config, log, clock, store, bus, duties }`. */
export async function openPlatform(config, overrides = {}) {
  const log = overrides.log ?? createLog(config.logLevel);
  const clock = overrides.clock ?? createClock(log);
  const store = overrides.store ?? (await openStore({ ...config, log }));
  const link = await openLink(config, store, log);
  const bus = await createBus({ store, clock, log, link });
  const duties = await openDuties(config, log);
  const close = () => Promise.all([link?.close(), store.close()]);
  return { config, log, clock, store, bus, duties, close };
}
