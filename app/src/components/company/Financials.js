import { LINES, STATEMENTS } from '@fmd/core/financials.js';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { View } from 'react-native';
import { useCompany } from '../../hooks/useCompany';
import { Page } from '../../layout/StackScreen';
import { Button, EmptyState, QueryState, SubPills, Text } from '../primitives';
import { FigureSheet } from './FigureSheet';
import { LineBars } from './LineBars';
import { StatementTable } from './StatementTable';
import { scaleOf } from './wording';

const PERIODS = [
  { value: 'annual', label: 'Annual' },
  { value: 'quarterly', label: 'Quarterly' },
];
const STATEMENT_OPTIONS = STATEMENTS.map(({ key, label }) => ({ value: key, label }));
const FLUSH = { paddingHorizontal: 0 };
const COLUMNS_AT_ONCE = 12;

function Statement({ table: { currency, periods: all }, statement, period }) {
  const [count, setCount] = useState(COLUMNS_AT_ONCE);
  const [chartKey, setChartKey] = useState(null);
  const [opened, setOpened] = useState(null);
  const periods = all.slice(0, count);
  const lines = LINES.filter(
    (line) => line.statement === statement && periods.some((each) => each.lines[line.key]),
  );
  if (!lines.length) {
    return (
      <EmptyState
        icon={Table}
        title={`No ${period} figures`}
        note="None are on record for this statement. Try another statement or period."
      />
    );
  }
  const scale = scaleOf(all);
  const charted =
    lines.find(({ key }) => key === chartKey) ?? lines.find(({ total }) => total) ?? lines[0];

  return (
    <>
      <LineBars line={charted} periods={periods} scale={scale} />
      <StatementTable
        lines={lines}
        periods={periods}
        scale={scale}
        currency={currency}
        charted={charted}
        onChart={setChartKey}
        onOpen={setOpened}
      />
      <Text variant="note" tone="muted">
        D is derived from year-to-date figures. R is restated. Growth is on the year before.
        Per-share figures are not scaled. Tap a line to chart it, or a figure for its source.
      </Text>
      {count < all.length ? (
        <Button
          kind="secondary"
          label="Load earlier periods"
          onPress={() => setCount(count + COLUMNS_AT_ONCE)}
        />
      ) : null}
      {opened ? (
        <FigureSheet {...opened} currency={currency} onClose={() => setOpened(null)} />
      ) : null}
    </>
  );
}

export function Financials({ company }) {
  const [period, setPeriod] = useState('annual');
  const [statement, setStatement] = useState('income');
  const query = useCompany(company.id, 'financials', { period });
  return (
    <Page>
      <View>
        <SubPills
          label="Statement"
          options={STATEMENT_OPTIONS}
          value={statement}
          onChange={setStatement}
          contentStyle={FLUSH}
        />
        <SubPills
          label="Period"
          options={PERIODS}
          value={period}
          onChange={setPeriod}
          contentStyle={FLUSH}
        />
      </View>
      <QueryState query={query}>
        {(table) => <Statement key={period} table={table} statement={statement} period={period} />}
      </QueryState>
    </Page>
  );
}
