/**
 * Work that only one server may do at a time. `hold(name, begin)` calls `begin()` when this server
 * takes the duty, and the function that `begin` returns when it gives the duty up. Both may be
 * async. A lone server holds every duty.
 */
export function createLoneDuties() {
  const duties = [];
  return {
    async hold(name, begin) {
      duties.push({ name, end: await begin() });
    },
    /** Whether this server holds each duty, by name. */
    held: () => Object.fromEntries(duties.map(({ name }) => [name, true])),
    async stop() {
      for (const { end } of duties.splice(0).reverse()) await end();
    },
  };
}
