import { isPastLevel } from '@fmd/core/alerts/conditions.js';
import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { describeRule, formatLevel } from '@fmd/core/alerts/wording.js';
import { afterSplit } from '@fmd/core/quotes/arithmetic.js';
import { getUser } from '../accounts/users.js';
import { isPlainlyLike, isUnmistakable } from '../market/share-base.js';
import { markSplit, readState } from './states.js';

const DAYS_MOVE = 0.15;

/** Makes rules follow a symbol change, and rescales their levels after a split. */
export function followActions({ clock }, { market, sync, record }) {
  const rewriteRules = (trx, announce, { ric }, change) =>
    sync.rewrite(trx, announce, { name: ALERT_RULES.name, ric }, (rule, owner) =>
      rule.ric === ric ? change(rule, owner) : null,
    );

  /** A level is in the shares of the day on which it was set. On a split's own day, either may be. */
  function isInOldShares(rule, setAt, split) {
    const instrument = market.instruments.get(split.ric);
    const day = market.calendars.dayOf(instrument, setAt);
    if (day !== split.day) return day < split.day;
    const beforeOpen = market.calendars.session(instrument.exchange, setAt) === 'pre';
    const state = market.live.entries.get(split.ric)?.state;
    if (state?.day > split.day || !isUnmistakable(split)) return beforeOpen;
    const before = state?.day === day ? (state.closeBefore ?? state.previousClose) : state?.last;
    if (before == null) return true;
    const after = afterSplit(before, split);
    const isNear = (price) => Math.abs(rule.threshold / price - 1) < DAYS_MOVE;
    const between = isPastLevel(rule, before) !== isPastLevel(rule, after);
    // Far from both prices, a level belongs to the one that has yet to reach it.
    if (between && !isNear(before) && !isNear(after)) return isPastLevel(rule, after);
    return isPlainlyLike(rule.threshold, before, after);
  }

  async function rescale(trx, announce, split) {
    const instrument = market.instruments.get(split.ric);
    const rescaled = [];
    await rewriteRules(trx, announce, split, async (rule, owner) => {
      if (rule.deletedAt || rule.condition === 'pct_move') return null;
      const { levelSetAt = Date.parse(rule.createdAt) } = await readState(trx, owner, rule.id);
      if (!isInOldShares(rule, levelSetAt, split)) return null;
      const threshold = afterSplit(rule.threshold, split);
      rescaled.push({ owner, rule, threshold });
      return { threshold };
    });

    for (const { owner, rule, threshold } of rescaled) {
      await markSplit(trx, owner, rule.id, split.day);
      const user = await getUser(trx, owner);
      const sending = rule.enabled && user.subscriptionStatus === 'active';
      const payload = {
        title: `${split.ric} split ${split.sharesAfter} for ${split.sharesBefore}`,
        body: `Your alert “${describeRule(rule, { instrument })}” now uses ${formatLevel(threshold, instrument)}.`,
        ric: split.ric,
      };
      const channels = sending ? rule.channels : [];
      await record(trx, announce, [
        { user, ruleId: null, channels, firedAt: clock.now(), payload },
      ]);
    }
  }

  market.onAction((trx, announce, action) =>
    action.type === 'split'
      ? rescale(trx, announce, action)
      : rewriteRules(trx, announce, action, () => ({ ric: action.newRic })),
  );
}
