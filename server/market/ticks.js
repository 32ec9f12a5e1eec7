import { isDecimal } from '@fmd/core/decimal.js';
import { invalid } from '@fmd/core/errors.js';
import { isDay } from '@fmd/core/instruments.js';
import { MINUTE } from '@fmd/core/time.js';

export const UNKNOWN_RIC = 'ric is not a known instrument.';

const ALWAYS_POSITIVE = new Set(['equity', 'private_equity', 'fund', 'fx', 'crypto']);
const INSTANT = /^(19[7-9]|2\d\d)\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

function figure(value, field) {
  if (value == null) return undefined;
  if (!isDecimal(value)) throw invalid(`${field} must be a decimal string such as "101.25".`);
  return value;
}

// Most prices show their sign in their first character, which spares parsing them.
const isPositive = (value) => value[0] > '0' || Number(value) > 0;

function price(value, field, instrument) {
  if (!figure(value, field)) return undefined;
  if (!isPositive(value) && ALWAYS_POSITIVE.has(instrument.assetClass)) {
    throw invalid(`${field} must be above 0.`);
  }
  return value;
}

/**
 * Gives `read(tick, now)`, which checks a feed's tick by hand: a schema costs too much here.
 * What a tick lacks is left undefined, so that it takes no room on the bus.
 */
export function createTickReader(instruments) {
  // Ticks in a row often share their time, and nearly always their day.
  let checkedDay = null;
  let checkedText = null;
  let checkedTime = NaN;

  function readTime(text) {
    if (text === checkedText) return checkedTime;
    if (typeof text !== 'string' || !INSTANT.test(text)) return NaN;
    const day = text.slice(0, 10);
    if (day !== checkedDay && !isDay(day)) return NaN;
    checkedDay = day;
    checkedText = text;
    checkedTime = Date.parse(text);
    return checkedTime;
  }

  return (tick, now) => {
    if (typeof tick?.ric !== 'string') throw invalid('A tick must be an object with a ric.');
    const instrument = instruments.get(tick.ric);
    if (!instrument) throw invalid(UNKNOWN_RIC);
    const asOf = readTime(tick.asOf);
    if (Number.isNaN(asOf)) throw invalid('asOf must be an instant such as 2027-01-06T15:00:00Z.');
    if (asOf > now + MINUTE) throw invalid("asOf is over a minute ahead of the server's clock.");
    const read = {
      ric: instrument.ric,
      asOf: Math.min(asOf, now),
      last: price(tick.last, 'last', instrument),
      bid: price(tick.bid, 'bid', instrument),
      ask: price(tick.ask, 'ask', instrument),
      yield: figure(tick.yield, 'yield'),
      volume: figure(Number.isSafeInteger(tick.volume) ? `${tick.volume}` : tick.volume, 'volume'),
      previousClose: figure(tick.previousClose, 'previousClose'),
      confirmed: tick.confirmed === true || undefined,
    };
    if (read.volume?.[0] === '-') throw invalid('volume must not be negative.');
    if (read.previousClose?.[0] === '-') price(read.previousClose, 'previousClose', instrument);
    if (!(read.last ?? read.bid ?? read.ask ?? read.yield ?? read.volume ?? read.previousClose)) {
      throw invalid('A tick needs last, bid, ask, yield, volume or previousClose.');
    }
    // Feeds send 0 for a close that they lack. Taken as a price, it makes the whole price a gain.
    if (
      read.previousClose &&
      !isPositive(read.previousClose) &&
      ALWAYS_POSITIVE.has(instrument.assetClass)
    ) {
      read.previousClose = null;
    }
    if (instrument.assetClass === 'rate' || instrument.quoteUnit === 'yield')
      read.last ??= read.yield;
    return read;
  };
}
