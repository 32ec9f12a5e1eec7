import { COOLDOWN } from '@fmd/core/alerts/conditions.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import notifee from 'react-native-notify-kit';
import { RuleForm } from '../components/alerts/RuleForm';
import { refreshAlerts } from '../hooks/useAlerts';
import { usePushPermission } from '../store/pushPermission';
import { forgetQuotes, receiveQuotes } from '../store/quotes';
import { closeSync, openSync } from '../store/sync';
import { answer, renderScreen } from '../testing/render';
import { AlertEditorScreen } from './AlertEditorScreen';
import { AlertsScreen } from './AlertsScreen';

const RULE = {
  id: 'r1',
  version: 1,
  kind: 'price',
  ric: 'AAA',
  condition: 'above',
  threshold: '105.50',
  channels: ['push'],
  enabled: true,
};
const FIRE = {
  id: 'f1',
  seq: 1,
  firedAt: '2027-01-06T15:00:00Z',
  payload: { title: 'AAA above 105.50', body: 'AAA Holdings at 106.00', ric: 'AAA' },
  read: false,
  delivery: { push: 'waiting', email: 'retrying' },
};

let owners = 0;

async function open(Screen, params, routes) {
  forgetQuotes();
  const calls = answer({
    'GET /sync': { records: { rules: [RULE] } },
    'GET /alerts/status': {
      unread: 1,
      emailAvailable: false,
      states: { r1: { version: 1, crossed: true } },
    },
    'GET /alerts/fires': { fires: [FIRE], hasMore: false },
    'GET /quotes': { quotes: [], errors: [] },
    'GET /instruments': { instruments: [], errors: [] },
    ...routes,
  });
  await renderScreen(Screen, { params });
  await act(() => openSync(`owner${(owners += 1)}`));
  return calls;
}

afterEach(() => act(closeSync));

test('rules say where they stand, history says how each was delivered, and denial shows a banner', async () => {
  usePushPermission.setState({ permission: 'denied' });
  await open(AlertsScreen);
  expect(await screen.findAllByText('Waiting to cross back')).toBeTruthy();
  expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  fireEvent.press(await screen.findByText('History · 1 new'));
  expect(await screen.findByText('Push not shown · Email retrying')).toBeTruthy();
});

test('a rule does not promise a push that More has switched off', async () => {
  const settings = [{ id: 'notifyPush', value: false, version: 1 }];
  await open(AlertsScreen, undefined, { 'GET /sync': { records: { rules: [RULE], settings } } });
  expect(await screen.findByText('Push switched off in More')).toBeTruthy();
  expect(screen.getByText('History only')).toBeTruthy();
  expect(screen.queryByText('Push')).toBeNull();
});

test('the editor says that a rule which has just fired must wait to fire again', async () => {
  const firedAt = new Date();
  const asOf = firedAt.toISOString();
  const Editor = () => <RuleForm initial={RULE} saveLabel="Save alert" />;
  await open(Editor, undefined, {
    'GET /alerts/status': { states: { r1: { version: 1, lastFiredAt: asOf } } },
    'GET /quotes': { quotes: [{ ric: 'AAA', last: '106', asOf, seq: 1 }], errors: [] },
  });
  const until = format(firedAt.getTime() + COOLDOWN, 'HH:mm');
  expect(await screen.findByText(new RegExp(`it fires after ${until}`))).toBeTruthy();
});

test('check 7: "above 0" shows an error and saves nothing', async () => {
  const calls = await open(AlertEditorScreen, { ric: 'AAA' });
  fireEvent.changeText(screen.getByLabelText('Threshold'), '0');
  fireEvent.press(screen.getByLabelText('Save alert'));
  await waitFor(() => {
    expect(screen.getByText('The threshold must be above 0.')).toBeTruthy();
    expect(screen.getByText(/Email is unavailable/)).toBeTruthy();
  });
  expect(calls.filter((call) => call.startsWith('PUT'))).toEqual([]);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('saving a push rule asks for permission, and the editor says what a closed app gets', async () => {
  const calls = await open(AlertEditorScreen, { ric: 'AAA' });
  expect(screen.getByText(/only when the phone allows a background check/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Threshold'), '0,75');
  fireEvent.press(screen.getByLabelText('Save alert'));
  await waitFor(() => expect(calls).toContainEqual(expect.stringMatching(/^PUT \/alerts/)));
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('a history that fails to refresh says so, as it may lack an alert', async () => {
  const fires = jest.fn(() => ({ fires: [FIRE], hasMore: false }));
  await open(AlertsScreen, { view: 'history' }, { 'GET /alerts/fires': fires });
  await screen.findByText(FIRE.payload.body);
  fires.mockRejectedValue({ status: 500 });
  await act(refreshAlerts);
  expect(await screen.findByText('History is not updating. Retry')).toBeTruthy();
});

test('the editor warns of a delayed price, and works nothing out from a stale one', async () => {
  const quote = { ric: 'AAA', last: '100', asOf: FIRE.firedAt, delayed: true, seq: 1 };
  await open(AlertEditorScreen, { ric: 'AAA' }, { 'GET /quotes': { quotes: [quote], errors: [] } });
  fireEvent.changeText(screen.getByLabelText('Threshold'), '110');
  await screen.findByText('The price is 10.00% away.');
  expect(screen.getByText(/so the alert will be too/)).toBeTruthy();
  act(() => receiveQuotes([{ ...quote, stale: true, seq: 2 }], 'streamed'));
  expect(screen.queryByText(/away|\+5%/)).toBeNull();
});

test('an instrument on the watchlist is picked without typing', async () => {
  const list = { id: 'l1', name: 'Desk', version: 1, items: [{ ric: 'AAA', position: 0 }] };
  await open(
    AlertEditorScreen,
    {},
    {
      'GET /sync': { records: { watchlists: [list] } },
      'GET /instruments': { instruments: [{ ric: 'AAA', name: 'AAA Holdings' }] },
    },
  );
  fireEvent.press(screen.getByLabelText('Instrument: Choose'));
  await screen.findByText('From Desk');
  fireEvent.press(screen.getByText('AAA Holdings'));
  expect(await screen.findByLabelText('Instrument: AAA')).toBeTruthy();
});
