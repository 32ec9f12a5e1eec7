import { useState } from 'react';
import { useInstrument } from '../../hooks/useInstruments';
import { useWatchlists } from '../../hooks/useWatchlists';
import { Capsules } from './Capsules';
import { InstrumentChoice, WatchlistChoice } from './SubjectChoices';
import { ThresholdField } from './ThresholdField';

const CONDITIONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
  { value: 'pct_move', label: '% move' },
];
const SCOPES = [
  { value: 'instrument', label: 'One instrument' },
  { value: 'watchlist', label: 'A whole watchlist' },
];

export function PriceFields({ control, rule, errors, change }) {
  const instrument = useInstrument(rule.ric);
  const { lists } = useWatchlists();
  const [setAside, putAside] = useState(null);
  const moving = rule.condition === 'pct_move';
  const ofInstrument = { ric: rule.ric ?? setAside, watchlistId: null };

  function changeScope(scope) {
    if (scope === 'instrument') return change(ofInstrument);
    putAside(rule.ric);
    return change({ ric: null, watchlistId: lists[0].id });
  }
  function changeCondition(condition) {
    // A price is no percentage, nor the other way round.
    const otherUnit = moving !== (condition === 'pct_move');
    change({ condition, ...(otherUnit && { ...ofInstrument, threshold: '' }) });
  }

  return (
    <>
      <Capsules
        label="Condition"
        options={CONDITIONS}
        value={rule.condition}
        onChange={changeCondition}
      />
      {moving && (lists.length > 0 || rule.watchlistId) ? (
        <Capsules
          label="Applies to"
          options={SCOPES}
          value={rule.watchlistId ? 'watchlist' : 'instrument'}
          onChange={changeScope}
        />
      ) : null}
      {rule.watchlistId ? (
        <WatchlistChoice id={rule.watchlistId} onPick={(watchlistId) => change({ watchlistId })} />
      ) : (
        <InstrumentChoice
          label="Instrument"
          value={rule.ric}
          detail={instrument?.name}
          error={errors.ric?.message}
          onPick={({ ric }) => change({ ric })}
        />
      )}
      <ThresholdField
        control={control}
        rule={rule}
        instrument={instrument}
        onChange={(threshold) => change({ threshold })}
      />
    </>
  );
}
