import { openShelf, ownersIn } from '@fmd/core/sync/shelf.js';
import { storage } from '../services/storage';
import { tabs } from '../services/tabs';

const CACHES = ['records', 'queries'];

async function wipe(owner, sorts) {
  for (const sort of sorts) await openShelf(storage, owner, sort).clear();
}

/** Leaves the unsent edits, which are sent when the same user is back. */
export const wipeCaches = (owner) => wipe(owner, CACHES);

export const wipeEverything = (owner) => wipe(owner, ['edits', ...CACHES, 'preferences']);

export async function wipeAllCaches() {
  for (const owner of await ownersIn(storage)) await wipeCaches(owner);
}

/** Storage for a sync engine: cached replies give way when it is full, and other tabs hear of edits. */
export function engineStorage(owner) {
  function announce(keys) {
    if (keys.some((key) => key.includes('/edits/'))) tabs.tell({ type: 'edits', owner });
  }
  return {
    ...storage,
    async write(key, text) {
      await storage.write(key, text).catch(async () => {
        await wipe(owner, ['queries']);
        await storage.write(key, text);
      });
      announce([key]);
    },
    async remove(keys) {
      await storage.remove(keys);
      announce(keys);
    },
  };
}
