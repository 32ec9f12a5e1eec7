import { openShelf } from '@fmd/core/sync/shelf.js';
import { SECOND } from '@fmd/core/time.js';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { storage } from '../services/storage';

// In characters. Android cannot read back a value near 2 MB, and browsers allow about 5 MB in all.
const MAX_VALUE = 250_000;
const MAX_TOTAL = 1_500_000;
const MAX_QUERIES = 100;
const SAVE_DELAY = 0.5 * SECOND;

/**
 * Keeps queries with `meta.persist` on the device, each under its own key, and evicts those
 * updated longest ago. Gives `{ restored, stop }`.
 */
export function keepQueries(owner) {
  const shelf = openShelf(storage, owner, 'queries');
  const sizes = new Map();
  const changed = new Set();
  let timer = null;
  let stopped = false;

  const overfull = () =>
    sizes.size > MAX_QUERIES ||
    [...sizes.values()].reduce((sum, size) => sum + size, 0) > MAX_TOTAL;

  async function save() {
    timer = null;
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: (query) => changed.has(query) && query.state.status === 'success',
    });
    changed.clear();
    for (const query of queries) {
      const size = JSON.stringify(query).length + query.queryHash.length;
      if (stopped || size > MAX_VALUE) continue;
      sizes.delete(query.queryHash);
      sizes.set(query.queryHash, size);
      await shelf.put(query.queryHash, query);
    }
    while (overfull()) {
      const [oldest] = sizes.keys();
      sizes.delete(oldest);
      await shelf.remove(oldest);
    }
  }

  async function restore() {
    const queries = (await shelf.values())
      .filter((query) => query.queryHash && query.state)
      .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
    if (stopped) return;
    for (const query of queries) sizes.set(query.queryHash, JSON.stringify(query).length);
    hydrate(queryClient, { queries });
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !query.meta?.persist) return;
    changed.add(query);
    timer ??= setTimeout(() => save().catch(() => {}), SAVE_DELAY);
  });

  return {
    restored: restore(),
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
