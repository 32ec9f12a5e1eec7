import { Refusal, invalid, validate } from '@fmd/core/errors.js';
import { dayField, positiveField, ricField } from '@fmd/core/instruments.js';
import { DAY, toUtcDay } from '@fmd/core/time.js';
import { object, string } from 'yup';
import { applyLateSplit } from './quote-state.js';
import { UNKNOWN_RIC } from './ticks.js';

const NO_SPLITS = [];
const NOTICE = 4 * DAY;

const SCHEMAS = new Map(
  Object.entries({
    split: {
      sharesBefore: positiveField.required(),
      sharesAfter: positiveField.required(),
      day: dayField.required(),
    },
    symbol_change: { newRic: ricField },
  }).map(([type, fields]) => [type, object({ type: string(), ric: ricField, ...fields })]),
);

/** Every split, in memory by ric and oldest first. */
export async function loadSplits(store) {
  const byRic = new Map();
  async function reload() {
    const rows = await store.db.selectFrom('splits').selectAll().orderBy('day').execute();
    byRic.clear();
    for (const row of rows) byRic.set(row.ric, [...(byRic.get(row.ric) ?? []), row]);
  }
  await reload();
  return { reload, of: (ric) => byRic.get(ric) ?? NO_SPLITS };
}

const findInstrument = (trx, ric) =>
  trx.selectFrom('instruments').select('ric').where('ric', '=', ric).executeTakeFirst();

/** Says whether the split is new, so that one sent twice is applied once. */
async function storeSplit(trx, { ric, day, sharesBefore, sharesAfter }) {
  const known = await trx
    .selectFrom('splits')
    .selectAll()
    .where('ric', '=', ric)
    .where('day', '=', day)
    .executeTakeFirst();
  if (known && (known.sharesBefore !== sharesBefore || known.sharesAfter !== sharesAfter)) {
    throw invalid('A different split is already stored for that day.');
  }
  if (!known)
    await trx.insertInto('splits').values({ ric, day, sharesBefore, sharesAfter }).execute();
  return !known;
}

async function moveSymbol(trx, announce, { ric, newRic }) {
  if (await findInstrument(trx, newRic)) throw invalid('newRic is already an instrument.');
  for (const table of ['instruments', 'quotes', 'minuteBars', 'dailyBars', 'splits']) {
    await trx.deleteFrom(table).where('ric', '=', newRic).execute();
    await trx.updateTable(table).set({ ric: newRic }).where('ric', '=', ric).execute();
  }
  await announce('instruments.changed', { rics: [ric, newRic] });
}

/** Splits and symbol changes. Other subjects follow them inside the same transaction. */
export function createActions({
  store,
  bus,
  clock,
  splits,
  live,
  delayed,
  delayLine,
  persistence,
}) {
  const followers = [];

  async function apply(input) {
    const schema = SCHEMAS.get(input?.type);
    if (!schema) throw invalid('type must be split or symbol_change.');
    const action = validate(schema, input);
    if (action.day > toUtcDay(clock.now() + NOTICE)) {
      throw invalid('Send a split after the last session before its day has closed.');
    }
    await persistence.save();
    await store.write(async (trx, announce) => {
      if (!(await findInstrument(trx, action.ric))) throw invalid(UNKNOWN_RIC);
      if (action.type === 'symbol_change') await moveSymbol(trx, announce, action);
      else if (!(await storeSplit(trx, action))) return;
      await announce('market.action', action);
      for (const follow of followers) await follow(trx, announce, action);
    });
    await bus.settle();
  }

  bus.subscribe('market.action', async (action) => {
    await splits.reload();
    const entry = live.entries.get(action.ric);
    if (action.type === 'symbol_change') {
      for (const holder of [delayLine, live, delayed]) holder.rename(action.ric, action.newRic);
    } else if (entry?.state.day === action.day) {
      applyLateSplit(entry.state, action);
      delayLine.record(entry, entry.state.tickAt, null);
      live.commit(entry);
    } else {
      // A split for a later day is applied when each book rolls into that day.
      for (const book of [live, delayed]) book.refresh(action.ric);
    }
  });

  return {
    onAction: (follow) => followers.push(follow),

    async ingestActions(actions) {
      const rejected = [];
      for (const [index, action] of actions.entries()) {
        await apply(action).catch((error) => {
          if (!(error instanceof Refusal)) throw error;
          rejected.push({ index, reason: error.message });
        });
      }
      return { accepted: actions.length - rejected.length, rejected };
    },
  };
}
