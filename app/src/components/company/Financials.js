import { LINES, STATEMENTS } from '@fmd/core/financials.js';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCompany } from '../../hooks/useCompany';
import { Page } from '../../layout/StackScreen';
import { READING_WIDTH, space, useTextScale } from '../../theme';
import { Button, EmptyState, QueryState, SubPills, Text } from '../primitives';
import { MARKS, scaleOf } from './figures';
import { FigureSheet } from './FigureSheet';
import { LineBars } from './LineBars';
import { layOut, StatementHead, StatementTable } from './StatementTable';

const PERIODS = [
  { value: 'annual', label: 'Annual' },
  { value: 'quarterly', label: 'Quarterly' },
];
const STATEMENT_OPTIONS = STATEMENTS.map(({ key, label }) => ({ value: key, label }));
const COLUMNS_AT_ONCE = 8;

/** Explains only the marks that the table shows. */
function Legend({ figures }) {
  return (
    <View style={styles.legend}>
      {MARKS.filter(({ applies }) => figures.some(applies)).map(({ letter, name }) => (
        <Text key={letter} variant="pill" tone="muted">
          <Text variant="badge" tone="delayed">
            {letter}
          </Text>{' '}
          {name}
        </Text>
      ))}
      <Text variant="pill" tone="muted" style={styles.hint}>
        Growth is on the year before. Tap a line to chart it, or a figure for its source.
      </Text>
    </View>
  );
}

/** What the table shows of a statement: its newest `count` periods, and the lines that they have. */
function selectTable({ currency, periods: all }, statement, count) {
  const periods = all.slice(0, count);
  const lines = LINES.filter(
    (line) => line.statement === statement && periods.some((each) => each.lines[line.key]),
  );
  return lines.length
    ? { currency, periods, lines, scale: scaleOf(all), more: count < all.length }
    : null;
}

export function Financials({ company }) {
  const [period, setPeriod] = useState('annual');
  const [statement, setStatement] = useState('income');
  const [count, setCount] = useState(COLUMNS_AT_ONCE);
  const [chartKey, setChartKey] = useState(null);
  const [opened, setOpened] = useState(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [measured, setMeasured] = useState(null);
  const pageWidth = Math.min(useWindowDimensions().width, READING_WIDTH) - 2 * space.lg;
  const textScale = useTextScale();
  const query = useCompany(company.id, 'financials', { period });
  const table = query.data && selectTable(query.data, statement, count);

  const choices = (
    <View style={styles.choices}>
      <SubPills
        label="Statement"
        options={STATEMENT_OPTIONS}
        value={statement}
        onChange={setStatement}
        contentStyle={styles.flush}
      />
      <SubPills
        label="Period"
        options={PERIODS}
        value={period}
        onChange={setPeriod}
        contentStyle={styles.flush}
      />
    </View>
  );
  if (!table) {
    const note = 'None are on record for this statement. Try another statement or period.';
    return (
      <Page>
        {choices}
        <QueryState query={query}>
          {() => <EmptyState icon={Table} title={`No ${period} figures`} note={note} />}
        </QueryState>
      </Page>
    );
  }

  const { lines, periods, currency } = table;
  const charted =
    lines.find(({ key }) => key === chartKey) ?? lines.find(({ total }) => total) ?? lines[0];
  const placed = { ...table, offset, layout: layOut(table, measured ?? pageWidth, textScale) };
  return (
    <Page stickyHeaderIndices={[2]}>
      {choices}
      <LineBars {...table} line={charted} />
      <StatementHead {...placed} onWidth={setMeasured} />
      <StatementTable
        key={period}
        {...placed}
        charted={charted}
        onChart={setChartKey}
        onOpen={setOpened}
      />
      <Legend figures={periods.flatMap((each) => lines.map(({ key }) => each.lines[key] ?? {}))} />
      {table.more ? (
        <Button
          kind="secondary"
          label="Load earlier periods"
          onPress={() => setCount(count + COLUMNS_AT_ONCE)}
        />
      ) : null}
      {opened ? (
        <FigureSheet {...opened} currency={currency} onClose={() => setOpened(null)} />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: { marginTop: -space.md, marginBottom: -space.sm },
  flush: { paddingHorizontal: 0 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  hint: { width: '100%' },
});
