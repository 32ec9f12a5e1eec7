import { formatPercent } from '@fmd/core/prices/format.js';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Panel, RuledRow, Sheet, Text } from '../primitives';
import { formatExact, unitOf } from './figures';
import { formatDay } from './wording';

const spanOf = ({ start, end }) => `${formatDay(start)} to ${formatDay(end)}`;

export function FigureSheet({ line, period, currency, onClose }) {
  const figure = period.lines[line.key];
  const { value, original, terms, restated, growth, margin, shareBase, concept, form, filed } =
    figure;
  return (
    <Sheet visible title={`${line.label}, ${period.label}`} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <Text variant="title" tone="title" tabular selectable>
          {`${formatExact(value)} ${unitOf(line, currency)}`}
        </Text>
        <Text variant="note" tone="muted" style={styles.span}>
          {line.statement === 'balance' ? `At ${formatDay(period.end)}` : spanOf(period)}
        </Text>
        {terms ? (
          <Panel title="Derived from" style={styles.terms}>
            {terms.map((term, place) => (
              <RuledRow
                key={place}
                label={term.label ?? spanOf(term)}
                value={formatExact(term.value)}
                last={place === terms.length - 1}
              />
            ))}
          </Panel>
        ) : null}
        {growth == null ? null : (
          <RuledRow label="On the year before" value={formatPercent(growth)} />
        )}
        {margin ? <RuledRow label={line.margin} value={`${formatExact(margin)}%`} /> : null}
        {restated ? (
          <RuledRow
            label="Restated"
            value={original ? `First filed as ${formatExact(original)}` : 'From a restated figure'}
          />
        ) : null}
        {shareBase > 0 ? (
          <RuledRow
            label="Earlier share base"
            note="Filed before a split or a like change, so not comparable with newer periods."
          />
        ) : null}
        <RuledRow label="Form" value={form} />
        <RuledRow label="Filed" value={formatDay(filed)} />
        <RuledRow last label="Concept" note={concept} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
  span: { marginTop: 2, marginBottom: space.md },
  terms: { marginBottom: space.sm },
});
