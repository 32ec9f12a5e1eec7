import { SECOND } from '@fmd/core/time.js';

const SILENCE_LIMIT = 30 * SECOND;

/** Which feeds are alive. After a restart each is down until it is heard again. */
export function createFeedWatch(clock) {
  const lastHeard = new Map();
  return {
    heard: (name, at) => lastHeard.set(name, Math.max(at, lastHeard.get(name) ?? at)),
    isDown: (name) => clock.now() - (lastHeard.get(name) ?? -Infinity) >= SILENCE_LIMIT,
  };
}
