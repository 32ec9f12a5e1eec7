import { ricsOf, toItems } from '@fmd/core/watchlists.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Modal, RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { forgetQuotes, receiveQuotes } from '../store/quotes';
import { closeSync, openSync, useSync } from '../store/sync';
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

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

let owners = 0;

// No write is answered, so edits stay queued: each test has an owner of its own.
async function show(Screen, viewMode = 'compact') {
  const list = { id: 'l1', name: 'Desk', viewMode, version: 1 };
  const calls = answer({
    'GET /sync': { records: { watchlists: [{ ...list, items: toItems(['EUR=', 'B', 'C']) }] } },
    'PUT /watchlists/l1': () => Promise.reject({ status: 503, data: {} }),
    'GET /instruments': { instruments: [PAIR] },
    'GET /sparklines': { sparklines: { 'EUR=': ['1.08', '1.09'] } },
    'GET /quotes': { quotes: [QUOTE], errors: [{ ric: 'B', reason: 'unknown' }] },
    'POST /instruments/match': { matches: [{ symbol: 'ZZ', instrument: null }] },
  });
  forgetQuotes();
  await renderScreen(Screen, { params: { listId: 'l1' } });
  await act(() => openSync(`owner${(owners += 1)}`));
  return calls;
}

afterEach(() => act(closeSync));

const expectOrder = (rics) =>
  waitFor(() => expect(ricsOf(useSync.getState().records.watchlists[0])).toEqual(rics));

const perform = (gesture, from, to) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to },
    ]),
  );

test.each([
  ['compact', '1.08418'],
  ['detailed', '1.08425'],
  ['fx', '1.3 pips'],
])('the %s view shows polled prices, then streamed ones', async (viewMode, figure) => {
  await show(WatchlistsScreen, viewMode);
  await screen.findByText(figure);
  expect(screen.getByTestId('row:B')).toHaveTextContent(/Not found/);
  act(() => receiveQuotes([{ ...QUOTE, last: '1.09', seq: 2 }], 'streamed'));
  expect(screen.getByTestId('row:EUR=')).toHaveTextContent(/1\.09000.*Live/);
});

test('a row is lifted with a haptic tap and dropped, and another is swiped away', async () => {
  await show(WatchlistsScreen);
  await screen.findByTestId('row:C');
  await perform('drag', { y: 10 }, { y: 500 });
  await expectOrder(['B', 'C', 'EUR=']);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(screen.queryByTestId('lifted-row', { hidden: true })).toBeNull());
  await perform('swipe', { y: 10 }, { translationX: -200 });
  await expectOrder(['C', 'EUR=']);
});

test('a screen reader moves and removes rows', async () => {
  await show(WatchlistsScreen);
  async function ask(ric, actionName) {
    const row = await screen.findByTestId(`row:${ric}`);
    // The edit shows only once it is saved, after the handler has returned.
    await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
  }
  await ask('C', 'up');
  await expectOrder(['EUR=', 'C', 'B']);
  await ask('EUR=', 'down');
  await expectOrder(['C', 'EUR=', 'B']);
  await ask('B', 'remove');
  await expectOrder(['C', 'EUR=']);
});

test('pulling down asks for the lists and the prices again', async () => {
  const calls = await show(WatchlistsScreen);
  await screen.findByText('1.08418');
  calls.length = 0;
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(calls).toEqual(expect.arrayContaining(['GET /sync', 'GET /quotes']));
});

test('a list cannot be given a blank name', async () => {
  await show(WatchlistEditScreen);
  fireEvent.press(await screen.findByLabelText('Rename Desk'));
  fireEvent.changeText(screen.getByLabelText('List name'), ' ');
  fireEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByText('Enter a name for the list.')).toBeTruthy();
});

test('an import names the symbols that did not match', async () => {
  await show(WatchlistImportScreen);
  fireEvent.changeText(screen.getByLabelText('Symbols'), 'ZZ');
  fireEvent.press(screen.getByLabelText('Find matches'));
  expect(await screen.findByText('Not found')).toBeTruthy();
});

test('the list menu renames in its own sheet, and speaks what is wrong with a name', async () => {
  await show(WatchlistsScreen);
  fireEvent.press(await screen.findByLabelText('List menu'));
  const sheet = screen.UNSAFE_getByType(Modal);
  fireEvent.press(screen.getByText('Rename'));
  expect(screen.UNSAFE_getByType(Modal) === sheet).toBe(true);

  fireEvent.changeText(screen.getByLabelText('List name'), '');
  fireEvent.press(screen.getByLabelText('Save'));
  const { children } = (await screen.findByRole('alert')).props;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(children);

  fireEvent.changeText(screen.getByLabelText('List name'), 'Rates');
  fireEvent.press(screen.getByLabelText('Save'));
  await waitFor(() => expect(screen.UNSAFE_queryByType(Modal)).toBeNull());
  expect(useSync.getState().records.watchlists[0].name).toBe('Rates');
});
