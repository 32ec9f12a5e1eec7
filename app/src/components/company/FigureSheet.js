import { ScrollView } from 'react-native';
import { RuledRow, Sheet } from '../primitives';
import { formatDay, formatExact } from './wording';

export function FigureSheet({ line, period, currency, onClose }) {
  const { value, original, derived, restated, concept, form, filed } = period.lines[line.key];
  const unit = { money: currency, perShare: `${currency} a share`, shares: 'shares' }[line.kind];
  const span =
    line.statement === 'balance'
      ? `At ${formatDay(period.end)}`
      : `${formatDay(period.start)} to ${formatDay(period.end)}`;
  return (
    <Sheet visible title={`${line.label}, ${period.label}`} onClose={onClose}>
      <ScrollView>
        <RuledRow label="Exact value" value={`${formatExact(value)} ${unit}`} />
        <RuledRow label="Period" value={span} />
        {derived ? (
          <RuledRow label="Derived" value="Year to date, less the earlier quarters" />
        ) : null}
        {restated ? (
          <RuledRow
            label="Restated"
            value={original ? `First filed as ${formatExact(original)}` : 'From a restated figure'}
          />
        ) : null}
        {line.kind !== 'money' && period.shareBase > 0 ? (
          <RuledRow label="Share base" value="Differs from the newest period's" />
        ) : null}
        <RuledRow label="Source" value={`Form ${form}, filed ${formatDay(filed)}`} />
        <RuledRow last label="Concept" note={concept} />
      </ScrollView>
    </Sheet>
  );
}
