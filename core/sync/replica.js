import { Refusal } from '../errors.js';
import { applyEdit, same } from './edits.js';

const byAge = (a, b) => (`${a.createdAt}${a.id}` < `${b.createdAt}${b.id}` ? -1 : 1);

/** This device's copy of the server's records. It is only a cache: the server can refill it. */
export function createReplica(kinds, shelf) {
  const copies = new Map(kinds.map(({ name }) => [name, new Map()]));
  const get = (kind, id) => copies.get(kind)?.get(id);
  const unsaved = new Map();

  /** What the storage refuses stays in memory, and is tried again with the next change. */
  async function save(name, kind, id) {
    const record = get(kind, id);
    unsaved.delete(name);
    const saving = record ? shelf.put(name, { kind, record }) : shelf.remove([name]);
    await saving.catch(() => unsaved.set(name, [kind, id]));
  }

  async function replace(kind, id, record) {
    if (!same(get(kind, id), record ?? undefined)) {
      if (record) copies.get(kind).set(id, record);
      else copies.get(kind).delete(id);
      unsaved.set(`${kind}/${id}`, [kind, id]);
    }
    await Promise.all([...unsaved].map(([name, address]) => save(name, ...address)));
  }

  /** Takes a copy that may have been overtaken on its way here. */
  async function offer(kind, record) {
    if (!copies.has(kind) || record.version < get(kind, record.id)?.version) return;
    await replace(kind, record.id, record);
  }

  /**
   * Takes the answer to a call made while `known` was held. Unless something arrived meanwhile it
   * stands even with a lower version, which is what a server restored from a backup gives.
   */
  async function adopt(kind, id, record, known) {
    if (get(kind, id) === known) await replace(kind, id, record);
    else if (record) await offer(kind, record);
  }

  return {
    get,
    offer,
    adopt,

    /** Takes the stored copies that are newer than those held, and tells whether there are any. */
    async load() {
      const stored = await shelf.values();
      for (const { kind, record } of stored) {
        const held = get(kind, record?.id)?.version ?? 0;
        if (record?.version > held) copies.get(kind)?.set(record.id, record);
      }
      return stored.length > 0;
    },

    async refill(fetchAll) {
      const before = [...copies].map(([kind, records]) => [kind, new Map(records)]);
      const { records } = await fetchAll();
      const saving = before.flatMap(([kind, known]) => {
        const fetched = new Map((records[kind] ?? []).map((record) => [record.id, record]));
        const ids = new Set([...known.keys(), ...fetched.keys()]);
        return [...ids].map((id) => adopt(kind, id, fetched.get(id), known.get(id)));
      });
      await Promise.all(saving);
    },

    /** The records of a kind as the user sees them, with unsent edits on top. */
    view(kind, edits) {
      const records = new Map(copies.get(kind.name));
      for (const edit of edits.filter((queued) => queued.kind === kind.name)) {
        try {
          const edited = applyEdit(kind, records.get(edit.id), edit);
          if (edited) records.set(edit.id, { ...edited, unsent: true });
        } catch (error) {
          // A clash is reported when the edit's turn comes. Until then the server's copy shows.
          if (!(error instanceof Refusal)) throw error;
        }
      }
      return [...records.values()].sort(byAge);
    },
  };
}
