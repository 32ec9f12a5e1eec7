import { signOf } from '@fmd/core/prices/format.js';
import { quoteState } from '@fmd/core/prices/state.js';

export const signTone = (value) => ['down', 'muted', 'up'][signOf(value) + 1];

/** The colour of a held quote's move. A price in doubt is grey, whichever way it moved. */
export function moveTone(held) {
  if (quoteState(held).doubtful) return 'stale';
  return signTone(held.quote.change);
}

export function stateTone({ key, doubtful }) {
  if (key === 'live') return 'up';
  if (key === 'delayed' || key === 'suspect') return 'delayed';
  return doubtful ? 'stale' : 'muted';
}

export const stateFill = (state) => (stateTone(state) === 'delayed' ? 'delayedTint' : 'chrome');
