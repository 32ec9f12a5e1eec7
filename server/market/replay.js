import { setTimeout as sleep } from 'node:timers/promises';
import { Decimal, isDecimal } from '@fmd/core/decimal.js';
import { invalid } from '@fmd/core/errors.js';
import { SECOND, toInstant } from '@fmd/core/time.js';
import { createConventions } from '../importing/conventions.js';
import { readStamp, stampText } from '../importing/dates.js';
import { isMissing, readNumber } from '../importing/numbers.js';
import { isRagged, readTable } from '../importing/table.js';
import { UNKNOWN_RIC } from './ticks.js';

const BATCH = 500;
const HEARTBEAT = 10 * SECOND;
const LONGEST_START = 5 * SECOND;
const FIGURES = {
  last: ['last', 'last price', 'price'],
  bid: ['bid', 'bid price'],
  ask: ['ask', 'ask price', 'offer'],
  volume: ['volume'],
  yield: ['yield'],
};
const PRICES = ['last', 'bid', 'ask', 'yield'];
const TABLE = {
  columns: {
    date: ['timestamp', 'asOf', 'datetime', 'date', 'gmt time', 'local time', 'time'],
    time: ['time'],
    symbol: ['ric', 'symbol', 'ticker'],
    ...FIGURES,
  },
  required: ['date'],
};

/** Only the gaps between a file's times matter, so one with no zone may be taken as UTC. */
function timeOf({ values }) {
  const text = stampText(values);
  const stamp = readStamp(text) ?? readStamp(text, 'mdy');
  return stamp && Date.parse(stamp.day) + (stamp.clock ?? 0) - (stamp.offset ?? 0);
}

/** Reads the whole file before any price goes out, and settles how to read its figures. */
async function survey(file, decimal) {
  const conventions = createConventions();
  const symbols = new Set();
  let [commas, priced, rising] = [false, false, 0];
  const volumes = { last: 0, rises: 0, falls: 0 };
  let previous;
  for await (const row of readTable(file, TABLE)) {
    const { values } = row;
    const time = timeOf(row);
    priced ||= PRICES.some((field) => !isMissing(values[field]));
    if (time === null) continue;
    rising += Math.sign(time - (previous ?? time));
    previous = time;
    const volume = Number(readNumber(values.volume) ?? readNumber(values.volume, ','));
    if (volume && volume !== volumes.last) {
      volumes[volume > volumes.last ? 'rises' : 'falls'] += 1;
      volumes.last = volume;
    }
    if (values.symbol && symbols.add(values.symbol.toUpperCase()).size > 1) {
      throw invalid(`The file mixes ${[...symbols].join(' and ')}. Replay one instrument a file.`);
    }
    for (const field of Object.keys(FIGURES)) {
      conventions.seeNumber(values[field]);
      commas ||= values[field]?.includes(',');
    }
  }
  if (!priced) throw invalid('There are no prices under last, bid, ask or yield.');
  if (rising < 0) throw invalid('The ticks run newest first. Sort them oldest first.');
  // `86.655` is a price with a point, but `86,655` needs other cells or `decimal` to explain it.
  const { decimalMark } = conventions.settle({
    decimal: decimal ?? (commas ? undefined : 'point'),
  });
  // A day's total falls only at a new day.
  return { decimalMark, hasTradeSizes: volumes.falls > Math.max(1, volumes.rises / 4) };
}

/** Gives `figuresOf(values)`, a row's fields as a tick has them. Call it in the file's order. */
function createFigureReader({ decimalMark, hasTradeSizes }) {
  let traded = new Decimal(0);
  return function figuresOf(values) {
    const figures = Object.fromEntries(
      Object.keys(FIGURES)
        .filter((field) => !isMissing(values[field]))
        .map((field) => [field, readNumber(values[field], decimalMark) ?? values[field]]),
    );
    // MetaTrader writes 0 for the last price of a pair, which has no trades.
    if (Number(figures.last) === 0 && figures.bid > 0) delete figures.last;
    if (hasTradeSizes && isDecimal(figures.volume)) {
      traded = traded.plus(figures.volume);
      figures.volume = traded.toFixed();
    }
    return figures;
  };
}

const rootOf = (url) => url.replace(/(\/app)?\/?$/, '');

/** After `fmd serve &` the server may still be starting. If it stays silent, the first send says so. */
async function awaitServer(url) {
  const signal = AbortSignal.timeout(LONGEST_START);
  const answers = () =>
    fetch(`${rootOf(url)}/health`, { method: 'HEAD', signal }).catch(() => null);
  while (!signal.aborted && !(await answers())) await sleep(SECOND / 5);
}

async function postTicks({ url, key }, ticks) {
  const response = await fetch(`${rootOf(url)}/ingest/ticks`, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ticks }),
    signal: AbortSignal.timeout(30 * SECOND),
  }).catch((error) => {
    throw new Error(`No server answers at ${url}.`, { cause: error });
  });
  if (response.status === 401) throw new Error(`${url} does not know the key in FMD_FEED_KEY.`);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Sends a file's ticks at `speed` times their own pace, with heartbeats through quiet spells. */
export async function replayTicks(file, options) {
  const { ric, speed, skip } = options;
  const figuresOf = createFigureReader(await survey(file, options.decimal));
  await awaitServer(options.url);
  const total = { accepted: 0, skipped: 0 };
  const batch = [];
  let origin;

  async function send() {
    const rows = batch.splice(0);
    const asOf = toInstant(Date.now());
    const answer = await postTicks(
      options,
      rows.map(({ figures }) => ({ ric, asOf, ...figures })),
    );
    for (const { index, reason } of answer.rejected) {
      if (reason === UNKNOWN_RIC)
        throw new Error(`The server has no instrument ${ric}. Import it first.`);
      skip(rows[index].line, reason);
    }
    total.accepted += answer.accepted;
    total.skipped += answer.rejected.length;
  }

  for await (const row of readTable(file, TABLE)) {
    const { line, values } = row;
    const written = timeOf(row);
    if (written === null || isRagged(row)) {
      skip(
        line,
        written === null ? 'The time cannot be read.' : 'The cells do not match the header.',
      );
      total.skipped += 1;
      continue;
    }
    origin ??= { written, sent: Date.now() };
    const due = origin.sent + (written - origin.written) / speed;
    while (due > Date.now()) {
      await send();
      await sleep(Math.max(0, Math.min(due - Date.now(), HEARTBEAT)));
    }
    batch.push({ line, figures: figuresOf(values) });
    if (batch.length === BATCH) await send();
  }
  await send();
  return total;
}
