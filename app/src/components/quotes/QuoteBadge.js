import { quoteState } from '@fmd/core/prices/state.js';
import { useHeldQuote } from '../../hooks/useQuotes';
import { Tag } from '../primitives';
import { stateTone } from './tone';

export function QuoteBadge({ ric, style }) {
  const state = quoteState(useHeldQuote(ric));
  const tone = stateTone(state);
  const fill = tone === 'delayed' ? 'delayedTint' : 'chrome';
  return <Tag label={state.label} tone={tone} fill={fill} style={style} />;
}
