// A sample is one instrument's second: `{ ric, state, first, low, high }`, with the state at that
// second's end and its first, lowest and highest price (null if nothing traded). Samples are kept as
// compressed rows. Fields are spelled out, as a loop over their names costs several times as much.
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

const FASTEST = { params: { [constants.BROTLI_PARAM_QUALITY]: 0 } };

export const toRow = (ric, first, low, high, state) => [
  ric,
  first,
  low,
  high,
  state.day,
  state.asOf,
  state.tickAt,
  state.entered,
  state.last,
  state.bid,
  state.ask,
  state.yield,
  state.open,
  state.high,
  state.low,
  state.close,
  state.closeBefore,
  state.previousClose,
  state.volume,
  state.suspect,
  state.imported,
  state.feed,
  state.splitDay,
];

const fromRow = (row) => ({
  ric: row[0],
  first: row[1],
  low: row[2],
  high: row[3],
  state: {
    day: row[4],
    asOf: row[5],
    tickAt: row[6],
    entered: row[7],
    last: row[8],
    bid: row[9],
    ask: row[10],
    yield: row[11],
    open: row[12],
    high: row[13],
    low: row[14],
    close: row[15],
    closeBefore: row[16],
    previousClose: row[17],
    volume: row[18],
    suspect: row[19],
    imported: row[20],
    feed: row[21],
    splitDay: row[22],
  },
});

export const packRows = (rows) =>
  brotliCompressSync(JSON.stringify(rows), FASTEST).toString('base64');

export const unpackSamples = (text) =>
  JSON.parse(brotliDecompressSync(Buffer.from(text, 'base64'))).map(fromRow);
