import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND, toInstant } from '@fmd/core/time.js';
import { createConventions } from '../importing/conventions.js';
import { readStamp } from '../importing/dates.js';
import { isMissing, readNumber } from '../importing/numbers.js';
import { readTable } from '../importing/table.js';
import { UNKNOWN_RIC } from './ticks.js';

const BATCH = 500;
const HEARTBEAT = 10 * SECOND;
const FIGURES = {
  last: ['last', 'price'],
  bid: ['bid'],
  ask: ['ask', 'offer'],
  volume: ['volume'],
  yield: ['yield'],
};
const TABLE = {
  columns: { time: ['timestamp', 'asOf', 'datetime', 'time', 'date'], ...FIGURES },
  required: ['time'],
};

/** `86.655` is a price with a point, but `86,655` needs other cells or `decimal` to explain it. */
async function findDecimalMark(file, decimal) {
  const conventions = createConventions();
  let commas = false;
  for await (const { values } of readTable(file, TABLE)) {
    for (const field of Object.keys(FIGURES)) {
      conventions.seeNumber(values[field]);
      commas ||= values[field]?.includes(',');
    }
  }
  return conventions.settle({ decimal: decimal ?? (commas ? undefined : 'point') }).decimalMark;
}

async function postTicks({ url, key }, ticks) {
  const response = await fetch(`${url.replace(/\/$/, '')}/ingest/ticks`, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ticks }),
    signal: AbortSignal.timeout(30 * SECOND),
  }).catch((error) => {
    throw new Error(`No server answers at ${url}.`, { cause: error });
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Sends a file's ticks at `speed` times their own pace, with heartbeats through quiet spells. */
export async function replayTicks(file, options) {
  const { ric, speed, skip } = options;
  const decimalMark = await findDecimalMark(file, options.decimal);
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

  for await (const { line, values } of readTable(file, TABLE)) {
    const stamp = readStamp(values.time) ?? readStamp(values.time, 'mdy');
    if (!stamp) {
      skip(line, 'The time cannot be read.');
      total.skipped += 1;
      continue;
    }
    const written = Date.parse(stamp.day) + (stamp.clock ?? 0) - (stamp.offset ?? 0);
    origin ??= { written, sent: Date.now() };
    const due = origin.sent + (written - origin.written) / speed;
    while (due > Date.now()) {
      await send();
      await sleep(Math.max(0, Math.min(due - Date.now(), HEARTBEAT)));
    }
    const figures = Object.keys(FIGURES)
      .filter((field) => !isMissing(values[field]))
      .map((field) => [field, readNumber(values[field], decimalMark) ?? values[field]]);
    batch.push({ line, figures: Object.fromEntries(figures) });
    if (batch.length === BATCH) await send();
  }
  await send();
  return total;
}
