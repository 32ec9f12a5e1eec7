export const FORMAT = 1;

/**
 * One user's values of one sort in a device's storage, each under its own key. No value grows with
 * the account, a damaged one costs only itself, and two browser tabs never overwrite each other's.
 * `storage` has async `keys()`, `read(keys)`, `write(key, text)` and `remove(keys)`.
 */
export function openShelf(storage, owner, sort) {
  const prefix = `fmd/${owner}/${sort}/`;
  const keys = async () => (await storage.keys()).filter((key) => key.startsWith(prefix));

  function decode(text) {
    try {
      const { format, value } = JSON.parse(text);
      return format === FORMAT && value != null ? [value] : [];
    } catch {
      return [];
    }
  }

  return {
    /** What cannot be read is skipped and left in place, as another release may own it. */
    values: async () => (await storage.read(await keys())).flatMap(decode),
    put: (name, value) => storage.write(prefix + name, JSON.stringify({ format: FORMAT, value })),
    remove: (name) => storage.remove([prefix + name]),
    clear: async () => storage.remove(await keys()),
  };
}
