import { COOLDOWN } from '@fmd/core/alerts/conditions.js';
import { describeStanding } from '@fmd/core/alerts/standing.js';
import { quoteState } from '@fmd/core/prices/state.js';
import { useEffect, useState } from 'react';
import { useHeldQuote } from '../../hooks/useQuotes';
import { Text } from '../primitives';

const TONES = { armed: 'up', waiting: 'delayed', off: 'muted' };

/** The time, brought up to date when a cooldown ends. */
function useNow(lastFiredAt) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!lastFiredAt) return undefined;
    const left = Date.parse(lastFiredAt) + COOLDOWN - Date.now();
    const timer = setTimeout(() => setNow(Date.now()), Math.max(0, left + 1));
    return () => clearTimeout(timer);
  }, [lastFiredAt]);
  return now;
}

/** A rule's state in words. It alone redraws on a tick, and quotes no price that is in doubt. */
export function RuleStanding({ rule, instrument, list, state }) {
  const held = useHeldQuote(rule.ric);
  const now = useNow(state?.lastFiredAt);
  const { key, label: priceLabel, doubtful } = quoteState(held);
  const quote = doubtful ? null : held.quote;
  const { phase, label, detail } = describeStanding(rule, { state, quote, instrument, list, now });
  const noted = rule.ric && phase === 'armed' && key !== 'none' && (doubtful || key === 'delayed');
  const words = [detail, noted && `price ${priceLabel.toLowerCase()}`].filter(Boolean);
  return (
    <Text variant="note" tone="muted" tabular>
      <Text variant="note" tone={TONES[phase]} style={{ fontWeight: '600' }}>
        {label}
      </Text>
      {words.map((part) => ` · ${part}`).join('')}
    </Text>
  );
}
