/**
 * Work that only one server may do at a time. `hold(name, begin)` calls `begin()` when this server
 * takes the duty, and the function that `begin` returns when it gives the duty up. Both may be
 * async. A lone server holds every duty.
 */
export function createLoneDuties() {
  const ends = [];
  return {
    async hold(_name, begin) {
      ends.push(await begin());
    },
    async stop() {
      for (const end of ends.splice(0).reverse()) await end();
    },
  };
}
