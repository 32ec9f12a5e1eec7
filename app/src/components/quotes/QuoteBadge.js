import { quoteState } from '@fmd/core/prices/state.js';
import { useHeldQuote } from '../../hooks/useQuotes';
import { Tag } from '../primitives';
import { stateFill, stateTone } from './tone';

export function QuoteBadge({ ric, style }) {
  const state = quoteState(useHeldQuote(ric));
  return <Tag label={state.label} tone={stateTone(state)} fill={stateFill(state)} style={style} />;
}
