import { invalid, Refusal } from '../errors.js';
import { applyEdit, describeDrop, same, toRequest } from './edits.js';
import { openQueue } from './queue.js';
import { createReplica } from './replica.js';
import { openShelf } from './shelf.js';

// Any other failure says nothing about the edit, which stays queued.
const REFUSED = [400, 404, 410, 413, 422];

const notStored = () =>
  new Refusal(507, 'storage', 'Not saved. Free some storage on this device and try again.');

/**
 * One user's records and durable queue of edits on one device. It keeps no timer: call `sync()`
 * whenever the server may be in reach.
 *
 * `transport({ method, url, body, key })` gives the reply's body, or throws an error with `status`
 * and `details`. `exclusive(work)` spares engines that share the storage from sending an edit twice.
 */
export function createSyncEngine(options) {
  const { kinds, owner, storage, transport, now, newId, onChange, onConflict } = options;
  const { exclusive = (work) => work() } = options;
  let closed = false;
  // Once closed nothing is written, so that a late reply cannot undo a wipe.
  const guarded = {
    ...storage,
    async write(key, text) {
      if (closed) throw new Error('The engine is closed.');
      await storage.write(key, text);
    },
  };
  const queue = openQueue(guarded, owner, publish);
  const replica = createReplica(kinds, openShelf(guarded, owner, 'records'));
  const kindOf = (edit) => kinds.find(({ name }) => name === edit.kind);
  let loaded = false;
  let error = null;
  let running = null;
  let wanted = false;
  let stale = true;

  function state() {
    const unsent = queue.unsent();
    return {
      records: Object.fromEntries(kinds.map((kind) => [kind.name, replica.view(kind, unsent)])),
      unsent: unsent.length,
      dropped: queue.dropped().map(({ key, dropped }) => ({ key, message: dropped })),
      loaded,
      error,
    };
  }

  function publish() {
    if (!closed) onChange?.(state());
  }

  // The report takes the edit's own place in storage, so a kill cannot lose both.
  const drop = (edit, cause) =>
    queue.amend(edit, { request: undefined, dropped: describeDrop(edit, cause) });

  async function refresh() {
    await replica.refill(() => transport({ method: 'get', url: '/sync' }));
    loaded = true;
    publish();
  }

  function plan(edit) {
    try {
      return { request: toRequest(kindOf(edit), replica.get(edit.kind, edit.id), edit) };
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return { refusal };
    }
  }

  /** Stores the request before it is sent, so that a retry is the very same request. */
  async function prepare(edit) {
    const cached = plan(edit);
    // An edit is given up only against the server's copy of this moment, never a cached one.
    if (!cached.request) await refresh();
    const { request, refusal } = cached.request ? cached : plan(edit);
    if (request) return queue.amend(edit, { request });
    if (!refusal) return queue.forget(edit.key);
    if (refusal.reason === 'clash') onConflict?.();
    return drop(edit, refusal.message);
  }

  async function deliver(edit) {
    const { kind, id, request } = edit;
    const known = replica.get(kind, id);
    let record;
    try {
      record = await transport(request);
    } catch (failure) {
      // A proxy's refusal has no reason, and is no verdict on the edit.
      const { reason, current, applied } = failure.details ?? {};
      if (reason === 'conflict') {
        await replica.adopt(kind, id, current, known);
        onConflict?.();
        return queue.amend(edit, { request: undefined });
      }
      if (!reason || !REFUSED.includes(failure.status)) throw failure;
      // Another tab may have applied this edit from another version.
      if (!applied) return drop(edit, failure.message);
    }
    if (record?.id === id) await replica.offer(kind, record);
    else await refresh();
    return queue.forget(edit.key);
  }

  async function sendAll() {
    // Another tab may have left edits behind.
    if (stale) await queue.load();
    while (!closed && queue.unsent().length > 0) {
      const [edit] = queue.unsent();
      await (edit.request ? deliver(edit) : prepare(edit));
    }
  }

  async function run() {
    while (wanted && !closed) {
      wanted = false;
      try {
        await exclusive(sendAll);
        if (stale && !closed) {
          stale = false;
          await refresh();
        }
        error = null;
      } catch (failure) {
        error = failure;
        stale = true;
      }
    }
    running = null;
    publish();
  }

  function send() {
    wanted = true;
    if (!closed) running ??= run();
    return running;
  }

  /** The edit to queue, or null where it would change nothing. */
  function compose(kind, id, draft) {
    const records = replica.view(kind, queue.unsent());
    const record = records.find((held) => held.id === id);
    const edit = { ...draft(record), kind: kind.name, id, key: newId(), at: now() };
    const edited = applyEdit(kind, record, edit);
    if (same(edited, record)) return null;
    const adds = edit.type === 'create' || edit.type === 'restore';
    if (adds && records.filter((held) => !held.deletedAt).length >= kind.limit) {
      throw invalid(kind.limitMessage, 'limit');
    }
    // With nothing ahead of it, the edit is stored ready to send, which saves a second write.
    const { request } = queue.unsent().length === 0 ? plan(edit) : {};
    return { ...edit, label: kind.label(record ?? edited), ...(request && { request }) };
  }

  return {
    state,

    /** Shows what the storage holds: at the start, and again when another tab has changed it. */
    async load() {
      const [, stored] = await Promise.allSettled([queue.load(), replica.load()]);
      loaded ||= stored.value === true;
      publish();
    },

    /** Sends what is queued and catches up. It never rejects: see `error` in the state. */
    sync() {
      stale = true;
      return send();
    },

    /**
     * Queues `draft(record)`, made from the record as the user sees it, and resolves once the edit
     * is on the device's storage. Rejects with a Refusal that is fit to show.
     */
    async edit(kind, id, draft) {
      await queue
        .append(() => compose(kind, id, draft))
        .catch((failure) => {
          throw failure instanceof Refusal ? failure : notStored();
        });
      send();
    },

    /** Takes a record that the server pushed. */
    async receive(kind, record) {
      const saving = replica.offer(kind, record);
      publish();
      await saving;
    },

    /** Forgets a dropped edit once the user has seen its report. */
    dismiss: queue.forget,

    async close() {
      closed = true;
      await queue.idle();
    },
  };
}
