import { openCache } from '@fmd/core/sync/cache.js';
import { openShelf } from '@fmd/core/sync/shelf.js';
import { DAY, SECOND } from '@fmd/core/time.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { storage } from '../services/storage';
import { useSession } from './session';

const SAVE_EVERY = 3 * SECOND;
const MAX_AGE = 30 * DAY;

/** Changes when replies have been restored for queries that nothing may be watching. */
export const useSavedVersion = create(() => 0);

const noteRestored = () => useSavedVersion.setState((version) => version + 1);

const asIs = (value) => value;
const subjectOf = (query) => `${query.queryKey[0]}/`;
const nameOf = (query) => subjectOf(query) + (query.meta.slot ?? query.queryHash);
// What was saved under other entitlements is thrown away unread.
const buster = () => `${useSession.getState().user?.entitlements}`;

/**
 * Keeps queries on the device until `stop()`. `restored` brings back the latest of each subject,
 * which the first screen is likely to show. Any other is restored when a screen first asks for it,
 * so a start costs the same however much is saved.
 *
 * `meta.persist` is true, or a function that cuts the data down to what is worth saving. Queries
 * with the same `meta.slot` replace each other, as a list's quotes do when its rows change.
 */
export function keepQueries(owner) {
  const cache = openCache(openShelf(storage, owner, 'queries'), Date.now);
  const persisters = new WeakMap();
  const searched = new Set();
  let stopped = false;

  const persisterFor = (key) =>
    createAsyncStoragePersister({
      key,
      throttleTime: SAVE_EVERY,
      serialize: asIs,
      deserialize: asIs,
      storage: {
        getItem: (name) => cache.get(name).then((saved) => (stopped ? null : saved)),
        setItem: (name, saved) => stopped || cache.put(name, saved),
        removeItem: cache.remove,
      },
    });

  const restore = (persister) =>
    persistQueryClientRestore({ queryClient, persister, buster: buster(), maxAge: MAX_AGE });

  async function restoreLatest() {
    const oldestFirst = (await cache.names()).reverse();
    const latest = new Map(oldestFirst.map((name) => [name.split('/', 1)[0], name]));
    await Promise.all([...latest.values()].map((name) => restore(persisterFor(name))));
  }

  /** With no copy of its own, as for a list edited offline, its subject's others may help. */
  async function restoreFor(query) {
    await restore(persisters.get(query));
    if (query.state.data !== undefined) return;
    noteRestored();
    const subject = subjectOf(query);
    if (searched.has(subject)) return;
    searched.add(subject);
    const names = (await cache.names()).filter((name) => name.startsWith(subject));
    for (const name of names) await restore(persisterFor(name));
    noteRestored();
  }

  function save(query) {
    const { persist } = query.meta;
    return persistQueryClientSave({
      queryClient,
      persister: persisters.get(query),
      buster: buster(),
      dehydrateOptions: {
        shouldDehydrateQuery: (candidate) => candidate === query,
        shouldDehydrateMutation: () => false,
        serializeData: persist === true ? asIs : persist,
      },
    });
  }

  // A cache that cannot be read or written only means that less is shown offline.
  function follow({ query, action }) {
    if (!query.meta?.persist) return;
    if (!persisters.has(query)) {
      persisters.set(query, persisterFor(nameOf(query)));
      if (query.state.data === undefined) restoreFor(query).catch(() => {});
    }
    if (action?.type === 'success') save(query).catch(() => {});
  }

  const queries = queryClient.getQueryCache();
  for (const query of queries.getAll()) {
    // One that was answered before sign-in is saved too.
    follow({ query, action: { type: query.state.status } });
  }
  const unsubscribe = queries.subscribe(follow);
  return {
    restored: restoreLatest().catch(() => {}),
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
