/** A device's storage in memory. `values` outlives the engines that are opened on it. */
export const memoryStorage = (values = new Map()) => ({
  values,
  keys: async () => [...values.keys()],
  read: async (keys) => keys.map((key) => values.get(key)),
  write: async (key, text) => void values.set(key, text),
  remove: async (keys) => keys.forEach((key) => values.delete(key)),
});
