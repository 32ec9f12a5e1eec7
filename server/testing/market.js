import assert from 'node:assert/strict';
import { toInstant } from '@fmd/core/time.js';
import { saveInstruments } from '../market/reference.js';

/** Each is a ric, or the fields that differ from a dollar equity on the always-open venue. */
export async function addInstruments(server, ...instruments) {
  const records = instruments.flat().map((given) => {
    const fields = typeof given === 'string' ? { ric: given } : given;
    const name = `${fields.ric} Holdings`;
    return { name, assetClass: 'equity', currency: 'USD', exchange: 'CRYPTO', ...fields };
  });
  await saveInstruments(server.store, records);
  await server.bus.settle();
}

/** Ingests ticks, dated now unless they say otherwise, and fails the test if one is rejected. */
export function sendTicks(server, ...ticks) {
  const asOf = toInstant(server.clock.now());
  const dated = ticks.flat().map((tick) => ({ asOf, ...tick }));
  assert.deepEqual(server.market.ingestTicks('test', dated).rejected, []);
}
