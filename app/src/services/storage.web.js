import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

// Not localStorage, which reaches the disk and other tabs only some time after a write.
const store = createStore('fmd', 'values');

export const storage = {
  keys: () => keys(store),
  read: (wanted) => getMany(wanted, store),
  write: (key, text) => set(key, text, store),
  remove: (unwanted) => delMany(unwanted, store),
};
