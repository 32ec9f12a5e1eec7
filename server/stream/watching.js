import { Outlet, toBytes } from './outlet.js';

/** The symbols that one socket watches, and the book that it sees them in. */
export function createWatching(ws, socket) {
  let fanout = null;
  let watched = new Set();
  const outlet = new Outlet(ws, socket, () => sendSnapshot([...watched]));

  function sendSnapshot(rics) {
    outlet.send(toBytes({ type: 'quotes', quotes: fanout.snapshot(rics) }));
  }

  function leaveAll() {
    for (const ric of watched) fanout.leave(ric, outlet);
    watched = new Set();
  }

  /** Replaces the watched set, and answers with a snapshot of the symbols that are new to it. */
  function watch(rics) {
    const next = new Set(rics);
    const added = [...next].filter((ric) => !watched.has(ric));
    for (const ric of watched) if (!next.has(ric)) fanout.leave(ric, outlet);
    for (const ric of added) fanout.join(ric, outlet);
    watched = next;
    sendSnapshot(added);
  }

  return {
    outlet,
    watch,
    leaveAll,
    moveTo(next) {
      if (next === fanout) return;
      const rics = [...watched];
      leaveAll();
      fanout = next;
      if (rics.length > 0) watch(rics);
    },
  };
}
