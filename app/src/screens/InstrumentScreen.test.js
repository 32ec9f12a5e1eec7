import { fireEvent, screen } from '@testing-library/react-native';
import { forgetQuotes } from '../store/quotes';
import { answer, renderScreen } from '../testing/render';
import { InstrumentScreen } from './InstrumentScreen';

const PATIENT = { timeout: 30_000 };
const chartOf = (closes) => ({
  intraday: false,
  baseline: closes[0] ?? null,
  bars: closes.map((close, day) => ({ time: `2027-01-0${day + 1}`, close })),
});

function open(fields, chart) {
  forgetQuotes();
  const instrument = { ric: 'ACME', name: 'Acme', currency: 'USD', exchange: 'XNYS', decimals: 2 };
  const quote = { ric: 'ACME', last: '99.5', yield: '4.31', asOf: '2027-01-06T15:00:00Z', seq: 1 };
  answer({
    'GET /instruments': { instruments: [{ ...instrument, assetClass: 'equity', ...fields }] },
    'GET /quotes': { quotes: [{ ...quote, marketState: 'open' }], errors: [] },
    'GET /history': ({ params }) => chart(params.range),
    'GET /history/stats': { marketValue: '2500000000', valueCurrency: 'USD' },
    'GET /news': { stories: [], cursor: 0 },
  });
  return renderScreen(InstrumentScreen, { params: { ric: 'ACME' } });
}

test('an equity shows its market value, and each range its own change', async () => {
  await open({}, (range) => chartOf(range === '5Y' ? ['50', '100'] : ['99', '100']));
  await screen.findByText('2.5B USD', {}, PATIENT);
  await screen.findByText('+1.00 (+1.01%)', {}, PATIENT);
  fireEvent.press(screen.getByText('5Y'));
  expect(await screen.findByText('+50.00 (+100.00%)', {}, PATIENT)).toBeTruthy();
});

test('a bond shows its yield and maturity, and an empty chart says so (case 21)', async () => {
  await open({ assetClass: 'fixed_income', maturity: '2034-11-15' }, () => chartOf([]));
  await screen.findByText('4.31%', {}, PATIENT);
  await screen.findByText('No prices in this range', {}, PATIENT);
  expect(screen.getByText('15 Nov 2034')).toBeTruthy();
  expect(screen.queryByText('P/E')).toBeNull();
});
