import pino from 'pino';
import { createBus } from './bus.js';
import { createClock } from './clock.js';
import { openStore } from './database/store.js';
import { createLoneDuties } from './duties.js';

export const createLog = (level) => pino({ level }, process.stderr);

async function openLink({ natsUrl, databaseUrl }, log) {
  if (!natsUrl) return undefined;
  if (!databaseUrl) throw new Error('NATS_URL needs DATABASE_URL: servers must share a database.');
  return (await import('./nats-link.js')).openNatsLink(natsUrl, log);
}

async function openDuties({ databaseUrl }, log) {
  if (!databaseUrl) return createLoneDuties();
  return (await import('./shared-duties.js')).createSharedDuties(databaseUrl, log);
}

/** What every subject stands on: `{ config, log, clock, store, bus, duties }`. */
export async function openPlatform(config, overrides = {}) {
  const log = overrides.log ?? createLog(config.logLevel);
  const clock = overrides.clock ?? createClock(log);
  const store = await openStore({ ...config, log });
  const link = await openLink(config, log);
  const bus = await createBus({ store, clock, log, link });
  const duties = await openDuties(config, log);
  const close = () => Promise.all([link?.close(), store.close()]);
  return { config, log, clock, store, bus, duties, close };
}
