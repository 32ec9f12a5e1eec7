import { invalid, Refusal } from '../errors.js';
import { applyEdit, describeDrop, toRequest } from './edits.js';
import { createReplica } from './replica.js';
import { openShelf } from './shelf.js';

// Any other failure says nothing about the edit, which stays queued.
const REFUSED = [400, 404, 410, 413, 422];

const inOrder = (a, b) => a.at - b.at || (a.key < b.key ? -1 : 1);

/**
 * One user's records and durable queue of edits on one device. It keeps no timer: call `sync()`
 * whenever the server may be in reach.
 *
 * `transport({ method, url, body, key })` gives the reply's body, or throws an error with `status`
 * and `details`. `exclusive(work)` keeps engines that share the storage from sending at once.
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
  const shelf = openShelf(guarded, owner, 'edits');
  const replica = createReplica(kinds, openShelf(guarded, owner, 'records'));
  const kindOf = (edit) => kinds.find(({ name }) => name === edit.kind);
  let edits = [];
  let loaded = false;
  let error = null;
  let turn = Promise.resolve();
  let running = null;
  let wanted = false;
  let stale = true;

  const unsent = () => edits.filter((edit) => !edit.dropped);

  function state() {
    const queue = unsent();
    return {
      records: Object.fromEntries(kinds.map((kind) => [kind.name, replica.view(kind, queue)])),
      unsent: queue.length,
      dropped: edits
        .filter((edit) => edit.dropped)
        .map(({ key, dropped }) => ({ key, message: dropped })),
      loaded,
      error,
    };
  }

  const publish = () => closed || onChange?.(state());

  /** Changes to the queue take turns, and each starts from storage, which another tab may share. */
  function inTurn(work) {
    const result = turn.then(async () => {
      edits = (await shelf.values()).filter(kindOf).sort(inOrder);
      return work();
    });
    turn = result.then(publish, publish).catch(() => {});
    return result;
  }

  async function save(edit) {
    await shelf.put(edit.key, edit);
    edits = [...edits.filter(({ key }) => key !== edit.key), edit].sort(inOrder);
  }

  const forget = (key) =>
    inTurn(async () => {
      await shelf.remove(key);
      edits = edits.filter((edit) => edit.key !== key);
    });

  // The report takes the edit's own place in storage, so a kill cannot lose both.
  const drop = (edit, cause) => inTurn(() => save({ ...edit, dropped: describeDrop(edit, cause) }));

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
    // An edit is given up only against the server's copy of this moment, never a cached one.
    if (!plan(edit).request) await refresh();
    const { request, refusal } = plan(edit);
    if (request) return inTurn(() => save({ ...edit, request }));
    if (!refusal) return forget(edit.key);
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
      if (REFUSED.includes(failure.status)) return drop(edit, failure.message);
      if (failure.status !== 409) throw failure;
      // A repeated 409 carries the copy of its first time, which may be older than ours.
      const basis = known?.version === request.version ? known : null;
      await replica.adopt(kind, id, failure.details.current, basis);
      onConflict?.();
      return inTurn(() => save({ ...edit, request: undefined }));
    }
    if (request.method === 'delete') await refresh();
    else await replica.offer(kind, record);
    return forget(edit.key);
  }

  async function sendNext() {
    const [edit] = await inTurn(unsent);
    if (edit) await (edit.request ? deliver(edit) : prepare(edit));
    return Boolean(edit);
  }

  async function run() {
    while (wanted && !closed) {
      wanted = false;
      try {
        while (!closed && (await exclusive(sendNext)));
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

  return {
    state,

    open: () =>
      inTurn(async () => {
        loaded = (await replica.load()) || edits.length > 0 || loaded;
      }),

    /** Sends what is queued and catches up. It never rejects: see `error` in the state. */
    sync() {
      stale = true;
      return send();
    },

    /**
     * Queues `draft(record)`, made from the record as the user sees it, and resolves to the edit
     * once it is on the device's storage. Rejects with a Refusal that is fit to show.
     */
    async edit(kind, id, draft) {
      const queued = await inTurn(async () => {
        const records = replica.view(kind, unsent());
        const record = records.find((held) => held.id === id);
        const at = Math.max(now(), ...edits.map((edit) => edit.at + 1));
        const edit = { ...draft(record), kind: kind.name, id, key: newId(), at };
        const edited = applyEdit(kind, record, edit);
        const adds = edit.type === 'create' || edit.type === 'restore';
        if (adds && records.filter((held) => !held.deletedAt).length >= kind.limit) {
          throw invalid(kind.limitMessage, 'limit');
        }
        await save({ ...edit, label: kind.label(record ?? edited) }).catch(() => {
          throw new Refusal(
            507,
            'storage',
            'Not saved. Free some storage on this device and try again.',
          );
        });
        return edit;
      });
      send();
      return queued;
    },

    /** Takes a record that the server pushed. */
    async receive(kind, record) {
      const saving = replica.offer(kind, record);
      publish();
      await saving;
    },

    /** Forgets a dropped edit once the user has seen its report. */
    dismiss: forget,

    async close() {
      closed = true;
      await turn;
    },
  };
}
