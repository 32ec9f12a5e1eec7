import { Refusal, invalid, validate } from '@fmd/core/errors.js';
import { dayField, positiveField, ricField } from '@fmd/core/instruments.js';
import { MINUTE } from '@fmd/core/time.js';
import { object, string } from 'yup';
import { quoteFromCloses } from './closes.js';
import { UNKNOWN_RIC } from './ticks.js';

// Alert levels must be in the new shares before the first tick of the split's day arrives.
const LEAD = MINUTE;
const FOLLOW_SYMBOL = ['quotes', 'minuteBars', 'dailyBars', 'splits', 'announcedSplits'];

const SCHEMAS = new Map(
  Object.entries({
    split: {
      sharesBefore: positiveField.required(),
      sharesAfter: positiveField.required(),
      day: dayField.required(),
    },
    split_cancelled: { day: dayField.required() },
    symbol_change: { newRic: ricField },
  }).map(([type, fields]) => [type, object({ type: string(), ric: ricField, ...fields })]),
);

const findInstrument = (trx, ric) =>
  trx
    .selectFrom('instruments')
    .select(['assetClass', 'exchange'])
    .where('ric', '=', ric)
    .executeTakeFirst();

const sameSplit = (query, { ric, day }) => query.where('ric', '=', ric).where('day', '=', day);

const findSplit = (trx, table, split) =>
  sameSplit(trx.selectFrom(table).selectAll(), split).executeTakeFirst();

/** Splits and symbol changes. Other subjects follow them inside the same transaction. */
export function createActions(parts) {
  const { store, bus, clock, sequence, instruments, calendars, splits, symbolChanges } = parts;
  const { sampler, live, delayed } = parts;
  const followers = [];
  const isDue = ({ day }, instrument) => day <= calendars.dayOf(instrument, clock.now() + LEAD);

  async function takeEffect(trx, announce, action) {
    await announce('market.action', action);
    for (const follow of followers) await follow(trx, announce, action);
  }

  async function changeSymbol(trx, announce, action) {
    const { ric, newRic } = action;
    if (await findInstrument(trx, newRic)) throw invalid('newRic is already an instrument.');
    for (const table of ['instruments', ...FOLLOW_SYMBOL]) {
      await trx.deleteFrom(table).where('ric', '=', newRic).execute();
      await trx.updateTable(table).set({ ric: newRic }).where('ric', '=', ric).execute();
    }
    sampler.seal();
    await trx.insertInto('symbolChanges').values({ seq: sequence.next(), ric, newRic }).execute();
    await announce('instruments.changed', { rics: [ric, newRic] });
    await takeEffect(trx, announce, action);
  }

  /** Until its day a split only waits, and a later word on the same day replaces it. */
  async function changeSplit(trx, announce, { type, ...split }, instrument) {
    const known = await findSplit(trx, 'splits', split);
    if (known) {
      if (known.sharesBefore === split.sharesBefore && known.sharesAfter === split.sharesAfter)
        return;
      throw invalid("That day's split has taken effect, and cannot be changed.");
    }
    await sameSplit(trx.deleteFrom('announcedSplits'), split).execute();
    const due = type === 'split' && isDue(split, instrument);
    if (type === 'split') {
      await trx
        .insertInto(due ? 'splits' : 'announcedSplits')
        .values(split)
        .execute();
    }
    await (due ? takeEffect(trx, announce, { type, ...split }) : announce('market.announced'));
  }

  async function apply(input) {
    const schema = SCHEMAS.get(input?.type);
    if (!schema) throw invalid('type must be split, split_cancelled or symbol_change.');
    const action = validate(schema, input);
    await store.write(async (trx, announce) => {
      const instrument = await findInstrument(trx, action.ric);
      if (!instrument) throw invalid(UNKNOWN_RIC);
      const change = action.type === 'symbol_change' ? changeSymbol : changeSplit;
      await change(trx, announce, action, instrument);
    });
    await bus.settle();
  }

  async function onAction({ type, ric, newRic }) {
    await Promise.all([splits.reload(), symbolChanges.reload()]);
    sampler.seal();
    for (const book of [live, delayed]) {
      const entry = book.entries.get(ric);
      if (!entry) continue;
      if (type === 'symbol_change') book.rename(entry, newRic);
      // A split for a later day than the book's is applied when the book rolls into that day.
      else splits.settle(entry);
      book.commit(entry);
    }
    if (type === 'split') await quoteFromCloses(parts, [ric]);
  }

  bus.subscribe('market.announced', splits.reload);
  bus.subscribe('market.action', onAction);

  return {
    onAction: (follow) => followers.push(follow),

    /** Every server tries, and the first to commit does it for all. */
    async startDueSplits() {
      const due = splits.announced.filter((split) => {
        const instrument = instruments.get(split.ric);
        return instrument && isDue(split, instrument);
      });
      if (due.length === 0) return;
      await store.write(async (trx, announce) => {
        for (const one of due) {
          const split = await findSplit(trx, 'announcedSplits', one);
          const action = { type: 'split', ...split };
          if (split) await changeSplit(trx, announce, action, instruments.get(split.ric));
        }
      });
      await splits.reload();
      await bus.settle();
    },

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
