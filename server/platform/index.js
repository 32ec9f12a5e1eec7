import pino from 'pino';
import { createBus } from './bus.js';
import { createClock } from './clock.js';
import { openStore } from './database/store.js';
import { createLoneDuties } from './duties.js';

export const createLog = (level) => pino({ level }, process.stderr);

/** What every subject stands on: `{ config, log, clock, store, bus, duties }`. */
export async function openPlatform(config, overrides = {}) {
  const log = overrides.log ?? createLog(config.logLevel);
  const clock = overrides.clock ?? createClock(log);
  const store = await openStore({ ...config, log });
  const bus = await createBus({ store, clock, log });
  const duties = createLoneDuties();
  return { config, log, clock, store, bus, duties, close: () => store.close() };
}
