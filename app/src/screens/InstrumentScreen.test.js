import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../api/queryClient';
import { forgetQuotes, receiveQuotes } from '../store/quotes';
import { answer, renderScreen } from '../testing/render';
import { themes } from '../theme/tokens';
import { InstrumentScreen } from './InstrumentScreen';

const AS_OF = '2027-01-06T15:00:00Z';
const QUOTE = { ric: 'ACME', last: '99.5', asOf: AS_OF, marketState: 'open', seq: 1 };
const chartOf = (closes) => ({
  intraday: false,
  asOf: AS_OF,
  baseline: closes[0] ?? null,
  bars: closes.map((close, day) => ({ time: `2027-01-0${day + 1}`, close })),
});

function open({ instrument, quote, chart = () => chartOf([]), statistics = {}, routes }) {
  forgetQuotes();
  const listed = { ric: 'ACME', name: 'Acme', currency: 'USD', exchange: 'XNYS', decimals: 2 };
  answer({
    'GET /instruments': { instruments: [{ ...listed, assetClass: 'equity', ...instrument }] },
    'GET /quotes': { quotes: [{ ...QUOTE, ...quote }], errors: [] },
    'GET /history': ({ params }) => chart(params.range, params.ric),
    'GET /search': { instruments: [{ ...listed, ric: 'RIVAL', assetClass: 'equity' }] },
    'GET /history/stats': statistics,
    'GET /news': { stories: [], cursor: 0 },
    ...routes,
  });
  return renderScreen(InstrumentScreen, { params: { ric: 'ACME' } });
}

test('each range shows its own change, up to the live price', async () => {
  await open({ chart: (range) => chartOf(range === '5Y' ? ['50', '100'] : ['99', '100']) });
  await screen.findByLabelText('ACME 1D chart, +0.50 (+0.51%)');
  // The day's move is the header's alone.
  expect(screen.queryByText('+0.50 (+0.51%)')).toBeNull();
  expect(screen.getByText(/Previous close 99.00/)).toBeTruthy();
  fireEvent.press(screen.getByText('5Y'));
  await screen.findByText('+49.50 (+99.00%)');
  act(() => receiveQuotes([{ ...QUOTE, last: '40', seq: 2 }], 'streamed'));
  expect(await screen.findByText('−10.00 (−20.00%)')).toBeTruthy();
});

test('a day is compared from the previous closes, as the quotes are', async () => {
  const baselines = { ACME: '100', RIVAL: '50' };
  await open({ chart: (_, ric) => ({ ...chartOf(['98', '99.5']), baseline: baselines[ric] }) });
  await screen.findByText('Previous close 100.00');
  fireEvent.press(screen.getByLabelText('Compare'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'riv');
  fireEvent.press(await screen.findByText('RIVAL'));
  expect(await screen.findByText('ACME −0.50%')).toBeTruthy();
  expect(screen.getByText('RIVAL +99.00%')).toBeTruthy();
});

test('a stale price greys the chart and the bid, which has a badge of its own', async () => {
  await open({ quote: { bid: '99.45', stale: true }, chart: () => chartOf(['50', '100']) });
  await screen.findByText('Previous close 50.00');
  const grey = { color: themes.light.colors.stale };
  expect(screen.getByText('99.45')).toHaveStyle(grey);
  expect(screen.getAllByText('Stale')).toHaveLength(2);
  fireEvent.press(screen.getByText('5Y'));
  expect(await screen.findByText('+49.50 (+99.00%)')).toHaveStyle(grey);
});

test('a chart that can no longer be read says so', async () => {
  const chart = jest.fn(() => chartOf(['99', '100']));
  await open({ chart });
  await screen.findByText('Previous close 99.00');
  chart.mockRejectedValue({ status: 500 });
  await act(() => queryClient.refetchQueries({ queryKey: ['/history'] }));
  expect(await screen.findByText('The chart is not updating. Retry')).toBeTruthy();
});

const BOOK = { bid: '1.08412', ask: '1.08425' };
test.each([
  [
    'an equity',
    {
      statistics: { marketValue: '2500000000', valueCurrency: 'USD', priceEarnings: '21.40' },
      quote: { volume: '1200000' },
    },
    ['2.50B USD', '21.40', '1.2M', 'Day range'],
  ],
  [
    'a bond',
    {
      instrument: { assetClass: 'fixed_income', coupon: '4.25', maturity: '2034-11-15' },
      quote: { yield: '4.31' },
    },
    ['4.31%', '4.25%', '15 Nov 2034'],
  ],
  [
    'a fund',
    { instrument: { assetClass: 'fund' }, quote: { dated: true } },
    ['NAV', 'NAV date', '6 Jan 2027'],
  ],
  [
    'private equity',
    { instrument: { assetClass: 'private_equity' }, quote: { dated: true } },
    ['Last valuation', '6 Jan 2027'],
  ],
  [
    'a commodity',
    { instrument: { assetClass: 'commodity', contractMonth: '2027-12' } },
    ['Dec 2027'],
  ],
  [
    'an FX pair',
    { instrument: { assetClass: 'fx', decimals: 5 }, quote: BOOK },
    ['1.08412', '1.3 pips'],
  ],
  [
    'a rate',
    {
      instrument: { assetClass: 'rate', quoteUnit: 'yield' },
      quote: { last: '-0.26', previousClose: '-0.24', change: '-0.02' },
    },
    ['−0.24%', '−2.0 bp'],
  ],
  [
    'crypto',
    { instrument: { assetClass: 'crypto', decimals: 8 }, quote: { last: '0.00000072' } },
    ['0.00000072', 'Volume'],
  ],
  [
    'an index',
    {
      instrument: { assetClass: 'index' },
      statistics: { yearLow: '80', yearHigh: '120' },
      quote: { low: '79', high: '100' },
    },
    ['120.00', '79.00'],
  ],
  [
    'an imported close',
    { instrument: { decimals: null }, quote: { dated: true, last: '32.049999' } },
    ['32.05', '6 Jan 2027'],
  ],
])('%s shows the figures that suit it', async (kind, world, texts) => {
  await open(world);
  for (const text of texts) await screen.findAllByText(text);
  expect(screen.queryByText('P/E') !== null).toBe(
    ['an equity', 'an imported close'].includes(kind),
  );
  expect(screen.queryByText(/NaN|undefined|null/)).toBeNull();
});

test('an empty chart says so, and missing figures are dashes (case 21)', async () => {
  await open({});
  await screen.findByText('No prices in this range');
  expect(screen.getAllByText('—').length).toBeGreaterThanOrEqual(8);
});

test('statistics that fail to load can be tried again', async () => {
  let failing = true;
  await open({
    statistics() {
      if (failing) throw { status: 500 };
      return { priceEarnings: '21.40' };
    },
  });
  const retry = await screen.findByText('Retry');
  failing = false;
  fireEvent.press(retry);
  expect(await screen.findByText('21.40')).toBeTruthy();
});

test('a failed look-up offers Retry though prices arrive, and an unknown symbol offers Search', async () => {
  const lookUp = jest.fn().mockRejectedValue({ status: 500 });
  await open({ routes: { 'GET /instruments': lookUp } });
  const retry = await screen.findByLabelText('Retry');
  lookUp.mockResolvedValue({ instruments: [], errors: [{ ric: 'ACME', reason: 'unknown' }] });
  fireEvent.press(retry);
  await screen.findByText('ACME is not available');
  expect(screen.getByLabelText('Search')).toBeTruthy();
});
