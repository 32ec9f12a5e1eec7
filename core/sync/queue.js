import { openShelf } from './shelf.js';

const DAMAGED = 'An edit was not saved. It could not be read back from this device.';

const inOrder = (a, b) => a.at - b.at || (a.key < b.key ? -1 : 1);

/**
 * A user's edits on a device's storage, oldest first. An edit gains its `request` before it is
 * sent, and `dropped`, the report for the user, if it is given up. Browser tabs share one queue.
 */
export function openQueue(storage, owner, onChange) {
  const shelf = openShelf(storage, owner, 'edits', (key) => ({ key, at: 0, dropped: DAMAGED }));
  let edits = [];
  let turn = Promise.resolve();

  function inTurn(work) {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  function hold(key, edit) {
    const others = edits.filter((held) => held.key !== key);
    edits = edit ? [...others, edit].sort(inOrder) : others;
    onChange();
  }

  return {
    unsent: () => edits.filter((edit) => !edit.dropped),
    dropped: () => edits.filter((edit) => edit.dropped),
    idle: () => turn,

    load: () =>
      inTurn(async () => {
        edits = (await shelf.values()).sort(inOrder);
      }),

    /** Stores `draft()` behind every other edit, even if the clock has gone back. */
    append: (draft) =>
      inTurn(async () => {
        const drafted = draft();
        if (!drafted) return;
        const edit = { ...drafted, at: Math.max(drafted.at, (edits.at(-1)?.at ?? 0) + 1) };
        await shelf.put(edit.key, edit);
        hold(edit.key, edit);
      }),

    /** Changes an edit, unless another tab has moved it on or a sign-out has wiped it. */
    amend: (edit, fields) =>
      inTurn(async () => {
        const [stored] = await shelf.read([edit.key]);
        if (JSON.stringify(stored) !== JSON.stringify(edit)) return hold(edit.key, stored);
        const amended = { ...edit, ...fields };
        await shelf.put(edit.key, amended);
        return hold(edit.key, amended);
      }),

    forget: (key) =>
      inTurn(async () => {
        await shelf.remove([key]);
        hold(key, null);
      }),
  };
}
