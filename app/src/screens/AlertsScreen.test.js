import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import notifee from 'react-native-notify-kit';
import { usePushPermission } from '../store/pushPermission';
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

async function open(Screen, params) {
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
  });
  await renderScreen(Screen, { params });
  await act(() => openSync('u1'));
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
