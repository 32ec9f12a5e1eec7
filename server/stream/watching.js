import { Outlet, toBytes } from './outlet.js';

/** The symbols that one socket watches, and the book that it sees them in. */
export function createWatching(ws, socket) {
  let fanout = null;
  const outlet = new Outlet(ws, socket, () => sendSnapshot(watched()));
  const watched = () => fanout?.ricsOf(outlet) ?? [];
  const leaveAll = () => fanout?.watch(outlet, []);

  function sendSnapshot(rics) {
    outlet.send(toBytes({ type: 'quotes', quotes: fanout.snapshot(rics) }));
  }

  /** Replaces the watched set, and answers with a snapshot of the symbols that are new to it. */
  function watch(rics) {
    const before = new Set(watched());
    const next = [...new Set(rics)];
    fanout.watch(outlet, next);
    sendSnapshot(next.filter((ric) => !before.has(ric)));
  }

  return {
    outlet,
    watch,
    leaveAll,
    moveTo(next) {
      if (next === fanout) return;
      const rics = watched();
      leaveAll();
      fanout = next;
      if (rics.length > 0) watch(rics);
    },
  };
}
