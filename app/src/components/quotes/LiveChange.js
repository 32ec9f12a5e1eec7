import { formatMove } from '@fmd/core/prices/format.js';
import { useInstrument } from '../../hooks/useInstruments';
import { useHeldQuote } from '../../hooks/useQuotes';
import { Text } from '../primitives';
import { moveTone } from './tone';

/** The day's move, signed and coloured. The screen declares `ric` with useWatchQuotes. */
export function LiveChange({ ric, variant = 'pill', ...props }) {
  const held = useHeldQuote(ric);
  const instrument = useInstrument(ric);
  return (
    <Text variant={variant} tone={moveTone(held)} tabular {...props}>
      {formatMove(instrument && held.quote, instrument)}
    </Text>
  );
}
