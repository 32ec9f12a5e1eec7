// In characters. Android cannot read back a value near 2 MB, and holds 6 MB in all.
const MAX_VALUE = 250_000;
const MAX_TOTAL = 3_000_000;
const MAX_VALUES = 200;

function toEntry(stored) {
  const [, savedAt, size, name] = /^(\d+) (\d+) ([^]*)$/.exec(stored) ?? [];
  return { stored, name, savedAt: Number(savedAt ?? 0), size: Number(size ?? Infinity) };
}

/**
 * A bounded cache on a shelf, which evicts what was saved longest ago. Age and size are part of
 * each stored name, so nothing is read to make room and tabs share no index.
 */
export function openCache(shelf, now) {
  const entries = async () =>
    (await shelf.names()).map(toEntry).sort((a, b) => b.savedAt - a.savedAt);

  async function evictFor(added) {
    let [total, count] = [added.size, 1];
    const surplus = (await entries()).filter(({ stored, name, size }) => {
      if (stored === added.stored) return false;
      if (name === added.name || size > MAX_VALUE) return true;
      [total, count] = [total + size, count + 1];
      return total > MAX_TOTAL || count > MAX_VALUES;
    });
    await shelf.remove(surplus.map(({ stored }) => stored));
  }

  const copiesOf = async (wanted) =>
    (await entries()).filter(({ name }) => name === wanted).map(({ stored }) => stored);

  return {
    /** Newest first. */
    names: async () => (await entries()).flatMap(({ name }) => name ?? []),
    get: async (name) => (await shelf.read(await copiesOf(name)))[0],
    remove: async (name) => shelf.remove(await copiesOf(name)),

    /** A value past the limit is not kept. */
    async put(name, value) {
      const size = JSON.stringify(value).length + name.length;
      if (size > MAX_VALUE) return;
      const entry = toEntry(`${now()} ${size} ${name}`);
      await shelf.put(entry.stored, value);
      await evictFor(entry);
    },
  };
}
