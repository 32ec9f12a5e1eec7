import { toItems } from '@fmd/core/watchlists.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { forgetQuotes, receiveQuotes } from '../store/quotes';
import { openSync } from '../store/sync';
import { answer, renderScreen } from '../testing/render';
import { WatchlistEditScreen } from './WatchlistEditScreen';
import { WatchlistImportScreen } from './WatchlistImportScreen';
import { WatchlistsScreen } from './WatchlistsScreen';

const PAIR = { ric: 'EUR=', name: 'Euro', assetClass: 'fx', currency: 'USD', decimals: 5 };
const QUOTE = {
  ric: 'EUR=',
  last: '1.08418',
  bid: '1.08412',
  ask: '1.08425',
  asOf: '2027-01-05T10:00:00Z',
  marketState: 'open',
  seq: 1,
};

async function show(Screen) {
  const list = { id: 'l1', name: 'Desk', viewMode: 'fx', version: 1 };
  answer({
    'GET /sync': { records: { watchlists: [{ ...list, items: toItems(['EUR=', 'GONE']) }] } },
    'GET /instruments': { instruments: [PAIR] },
    'GET /quotes': { quotes: [QUOTE], errors: [{ ric: 'GONE', reason: 'unknown' }] },
    'POST /instruments/match': { matches: [{ symbol: 'ZZ', instrument: null }] },
  });
  forgetQuotes();
  await renderScreen(Screen, { params: { listId: 'l1' } });
  await act(() => openSync('u1'));
}

const PATIENT = { timeout: 30_000 };

test('rows show polled prices, then streamed ones', async () => {
  await show(WatchlistsScreen);
  await screen.findByText('1.3 pips', {}, PATIENT);
  await screen.findByLabelText(/^GONE.*Not found/, {}, PATIENT);
  act(() => receiveQuotes([{ ...QUOTE, last: '1.09', seq: 2 }], 'streamed'));
  expect(screen.getByLabelText(/^EUR=, Euro, 1.09000.*Live$/)).toBeTruthy();
});

test('a list cannot be given a blank name', async () => {
  await show(WatchlistEditScreen);
  fireEvent.press(await screen.findByLabelText('Rename Desk', {}, PATIENT));
  fireEvent.changeText(screen.getByLabelText('List name'), ' ');
  fireEvent.press(screen.getByLabelText('Save'));
  await waitFor(() => expect(screen.getByText('Enter a name for the list.')).toBeTruthy(), PATIENT);
});

test('an import names the symbols that did not match', async () => {
  await show(WatchlistImportScreen);
  fireEvent.changeText(screen.getByLabelText(/^Symbols/), 'ZZ');
  fireEvent.press(screen.getByLabelText('Find matches'));
  expect(await screen.findByText('Not found', {}, PATIENT)).toBeTruthy();
});
