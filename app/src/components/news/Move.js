import { quoteState } from '@fmd/core/prices/state.js';
import { useHeldQuote } from '../../hooks/useQuotes';
import { Text } from '../primitives';
import { LiveChange } from '../quotes/LiveChange';
import { stateTone } from '../quotes/tone';

const WORTH_A_WORD = new Set(['delayed', 'stale', 'suspect', 'feedDown', 'dated']);

/** The day's move where there is no room for a badge: only a price that may mislead gets a word. */
export function Move({ ric, style }) {
  const state = quoteState(useHeldQuote(ric));
  if (state.key === 'unknown') return null;
  return (
    <Text variant="pill" style={style}>
      <LiveChange ric={ric} />
      {WORTH_A_WORD.has(state.key) ? (
        <Text variant="caption" tone={stateTone(state)}>
          {' '}
          {state.label}
        </Text>
      ) : null}
    </Text>
  );
}
