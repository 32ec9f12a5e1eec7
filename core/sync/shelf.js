const FORMAT = 1;

function decode(text) {
  try {
    const { format, value } = JSON.parse(text);
    if (format > FORMAT) return {};
    return format === FORMAT && value != null ? { value } : { damaged: true };
  } catch {
    return { damaged: true };
  }
}

/** The users who have anything in a device's storage. */
export async function ownersIn(storage) {
  const owners = (await storage.keys()).flatMap((key) => /^fmd\/([^/]+)\//.exec(key)?.[1] ?? []);
  return [...new Set(owners)];
}

/**
 * One user's values of one sort in a device's storage, each under its own key. No value grows with
 * the account, a damaged one costs only itself, and two browser tabs never overwrite each other's.
 * `storage` has async `keys()`, `read(keys)`, `write(key, text)` and `remove(keys)`.
 *
 * A value of a later release is skipped and left in place. A damaged one is skipped too, unless
 * `standIn(name)` gives a value to take its place.
 */
export function openShelf(storage, owner, sort, standIn = () => undefined) {
  const prefix = `fmd/${owner}/${sort}/`;
  const keysOf = (names) => names.map((name) => prefix + name);
  const remove = (names) => storage.remove(keysOf(names));

  async function names() {
    const keys = await storage.keys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function read(wanted) {
    const texts = await storage.read(keysOf(wanted));
    return wanted.flatMap((name, index) => {
      if (texts[index] == null) return [];
      const { value, damaged } = decode(texts[index]);
      return [damaged ? standIn(name) : value].filter((found) => found !== undefined);
    });
  }

  return {
    names,
    read,
    remove,
    values: async () => read(await names()),
    put: (name, value) => storage.write(prefix + name, JSON.stringify({ format: FORMAT, value })),
    clear: async () => remove(await names()),
  };
}
