import { fireEvent, screen } from '@testing-library/react-native';
import { answer, renderScreen } from '../../testing/render';
import { Financials } from './Financials';
import { layOut } from './StatementTable';

const figure = (value, fields) => ({
  value,
  concept: 'us-gaap:Revenues',
  form: '10-K',
  filed: '2027-02-20',
  ...fields,
});
const year = (number, lines) => ({
  label: `FY${number}`,
  start: `${number}-01-01`,
  end: `${number}-12-31`,
  lines,
});
const TERMS = [
  { start: '2026-01-01', end: '2026-12-31', value: '4000000000' },
  { start: '2026-01-01', end: '2026-09-30', value: '-2800000000' },
];
const TABLES = {
  annual: [
    year(2026, {
      revenue: figure('4000000000', { growth: '25.00' }),
      netIncome: figure('-400000000', { margin: '-10.00' }),
      dilutedEps: figure('2.5', { shareBase: 0 }),
    }),
    year(2025, {
      revenue: figure('3200000000', { restated: true, original: '3100000000' }),
      dilutedEps: figure('9.21', { shareBase: 1 }),
    }),
  ],
  quarterly: [
    {
      ...year(2026, { revenue: figure('1200000000', { derived: true, terms: TERMS }) }),
      label: 'Q4 FY2026',
    },
  ],
};

function open() {
  answer({
    'GET /companies/tarn/financials': ({ params }) => ({
      currency: 'EUR',
      periods: TABLES[params.period],
    }),
  });
  return renderScreen(() => <Financials company={{ id: 'tarn' }} />);
}

test('the table gives its currency, end dates, growth and margins, and marks a restatement', async () => {
  await open();
  fireEvent.press(await screen.findByLabelText('Revenue, FY2025, 3,200, Restated'));
  for (const text of [
    'EUR millions',
    '31 Dec 2026',
    '+25.00%',
    '−10.00%',
    '3,200,000,000 EUR',
    'First filed as 3,100,000,000',
    '10-K',
    '20 Feb 2027',
    'us-gaap:Revenues',
  ]) {
    expect(screen.getAllByText(text).length).toBeGreaterThan(0);
  }
});

test('a derived quarter shows what it was derived from (case 38)', async () => {
  await open();
  fireEvent.press(await screen.findByText('Quarterly'));
  fireEvent.press(await screen.findByLabelText('Revenue, Q4 FY2026, 1,200, Derived'));
  expect(screen.getByText('1 Jan 2026 to 30 Sep 2026')).toBeTruthy();
  expect(screen.getByText('−2,800,000,000')).toBeTruthy();
});

test('EPS on an earlier share base is marked, and left out of its chart', async () => {
  await open();
  await screen.findByLabelText('Diluted EPS, FY2025, 9.21, Earlier share base');
  fireEvent.press(screen.getByLabelText('Chart Diluted EPS'));
  expect(screen.getByLabelText('Diluted EPS: FY2025 —, FY2026 2.50')).toBeTruthy();
});

test('a statement with no figures says what to try', async () => {
  await open();
  fireEvent.press(await screen.findByText('Cash flow'));
  expect(await screen.findByText('No annual figures')).toBeTruthy();
});

test('a narrow phone shows two whole columns, and in large text one beside wider labels', () => {
  const table = { lines: [{ key: 'revenue' }], periods: TABLES.annual, scale: { size: 1e6 } };
  expect(layOut(table, 288, 1)).toMatchObject({ count: 2, window: { width: 176 } });
  expect(layOut(table, 288, 1.6)).toMatchObject({ count: 1, window: { width: 134 } });
});
