import { ALERT_RULES } from '@fmd/core/alerts/rules.js';
import { describeRule, formatLevel } from '@fmd/core/alerts/wording.js';
import { afterSplit } from '@fmd/core/quotes/arithmetic.js';
import { getUser } from '../accounts/users.js';
import { markSplit } from './states.js';

/** Makes rules follow a symbol change, and rescales their levels after a split. */
export function followActions({ clock }, { market, sync, record }) {
  async function rescale(trx, announce, split) {
    const instrument = market.instruments.get(split.ric);
    const dayOf = (ms) => market.calendars.dayOf(instrument, ms);
    // A past split, as in a backfill, is already in the prices that later levels were set against.
    const inNewShares = ({ updatedAt }) =>
      split.day < dayOf(clock.now()) && split.day <= dayOf(Date.parse(updatedAt));
    const rescaled = [];
    await sync.rewrite(trx, announce, ALERT_RULES.name, (rule, owner) => {
      if (rule.ric !== split.ric || rule.condition === 'pct_move' || rule.deletedAt) return null;
      if (inNewShares(rule)) return null;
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
      : sync.rewrite(trx, announce, ALERT_RULES.name, (rule) =>
          rule.ric === action.ric ? { ric: action.newRic } : null,
        ),
  );
}
