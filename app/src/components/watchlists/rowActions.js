import { showToast } from '../../store/toasts';

/** What a press, a key or a screen reader does to a row. Recycled rows are found by symbol. */
export function createRowActions(gestures, stillness) {
  const rows = new Map();
  let list;

  const focus = (index) => rows.get(list.rics[index])?.focus?.();

  async function move(ric, to) {
    const { rics, actions, reveal } = list;
    if (to < 0 || to >= rics.length || !actions.mayReorder()) return;
    await actions.move(ric, to);
    stillness.end();
    reveal(to);
    showToast(`${ric} is now ${to + 1} of ${rics.length}`, { key: 'moved' });
  }

  const handlers = {
    press: (ric) => gestures.isTap() && list.actions.open(ric),
    activate: (ric) => list.actions.open(ric),
    previous: (_ric, index) => focus(index - 1),
    next: (_ric, index) => focus(index + 1),
    up: (ric, index) => move(ric, index - 1),
    down: (ric, index) => move(ric, index + 1),
    async remove(ric, index) {
      focus(index + 1 < list.rics.length ? index + 1 : index - 1);
      await list.actions.remove(ric);
      stillness.end();
    },
  };

  return {
    onAction: (name, ric) => handlers[name](ric, list.rics.indexOf(ric)),
    keepRow(ric, row) {
      if (row) rows.set(ric, row);
      else rows.delete(ric);
    },
    /** `{ rics, actions, reveal }`, as the list is now drawn. */
    attach(current) {
      list = current;
    },
  };
}
