import assert from 'node:assert/strict';
import { addInstruments, sendTicks } from '../../testing/market.js';
import { startServer } from '../../testing/server.js';

/** A server with the instrument A. `live` and `delayed` assert some fields of its quote. */
export async function openDesk(t, instrument = {}, options = {}) {
  const server = await startServer(t, options);
  await addInstruments(server, { ric: 'A', ...instrument });
  const tick = (fields) => sendTicks(server, { ric: 'A', ...fields });
  const shows = (book, ric) => (expected) => {
    const quote = server.market[book].quote(ric);
    const fields = Object.keys(expected).map((field) => [field, quote[field]]);
    assert.deepEqual(Object.fromEntries(fields), expected);
  };
  async function tickAt(instant, fields) {
    await server.clock.jumpTo(instant);
    tick(fields);
  }
  return { server, tick, tickAt, shows, live: shows('live', 'A'), delayed: shows('delayed', 'A') };
}
