import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api } from '../api/client';
import { Text } from '../components/primitives';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { useWatchlists, watchlistActions } from '../hooks/useWatchlists';
import { storage } from '../services/storage';
import { signOut } from '../store/session';
import { syncNow } from '../store/sync';
import { answer, renderScreen } from '../testing/render';
import { http } from '../api/http';
import { OfflineBanner } from './OfflineBanner';

const BANKS = { id: 'banks', name: 'Banks', items: [], viewMode: 'compact', version: 1 };
const PATIENT = { timeout: 60_000 };

function Screen() {
  useSyncEngine();
  const { lists } = useWatchlists();
  const { data } = useQuery({
    queryKey: ['story'],
    queryFn: () => api.get('/story'),
    meta: { persist: true },
  });
  return (
    <>
      <OfflineBanner />
      <Text>{lists[0]?.name}</Text>
      <Text>{data?.headline}</Text>
    </>
  );
}

const serverHolds = (list, routes) =>
  answer({
    'GET /health': {},
    'GET /sync': { records: { watchlists: [list] } },
    'GET /story': { headline: 'Rates hold' },
    ...routes,
  });

test('a cold start offline shows the cache and keeps an edit until its fate is known', async () => {
  serverHolds(BANKS);
  await renderScreen(Screen);
  await screen.findByText('Banks', {}, PATIENT);
  await waitFor(async () => expect(`${await storage.keys()}`).toContain('story'), PATIENT);
  screen.unmount();

  http.defaults.adapter = () => Promise.reject(new Error('No network'));
  await renderScreen(Screen);
  await screen.findByText(/^Offline, last updated .*\d\d:\d\d$/, {}, PATIENT);
  await screen.findByText('Rates hold', {}, PATIENT);
  await screen.findByText('Banks', {}, PATIENT);
  await act(() => watchlistActions.rename('banks', 'Mine'));
  await screen.findByText('1 edit to send', {}, PATIENT);

  const current = { ...BANKS, name: 'Theirs', version: 2 };
  serverHolds(current, {
    'PUT /watchlists/banks': () =>
      Promise.reject({ status: 409, data: { reason: 'conflict', current } }),
  });
  await screen.findByText(/Renaming “Banks” to “Mine” was not saved/, {}, PATIENT);
  expect(screen.getByText('Theirs')).toBeTruthy();
  expect(screen.queryByText(/Offline/)).toBeNull();
  fireEvent.press(screen.getByText('Dismiss'));
  await waitFor(() => expect(screen.queryByText('Dismiss')).toBeNull(), PATIENT);

  await act(signOut);
  expect(await storage.keys()).toEqual([]);
});

test('edits that the server fails to take are counted, and several drops open as a list', async () => {
  serverHolds(BANKS, { 'PUT /watchlists/banks': () => Promise.reject({ status: 500 }) });
  await renderScreen(Screen);
  await screen.findByText('Banks', {}, PATIENT);
  await act(() => watchlistActions.rename('banks', 'Mine'));
  await act(() => watchlistActions.addItems('banks', ['A']));
  await screen.findByText('2 edits to send', {}, PATIENT);
  await screen.findByText('Trying again', {}, PATIENT);

  const current = { ...BANKS, version: 2, deletedAt: new Date().toISOString() };
  const conflict = () => Promise.reject({ status: 409, data: { reason: 'conflict', current } });
  serverHolds(current, { 'PUT /watchlists/banks': conflict });
  await act(syncNow);
  fireEvent.press(await screen.findByText('Review', {}, PATIENT));
  screen.getByText('Adding A to “Mine” was not saved. It was deleted on another device.');
  fireEvent.press(screen.getByText('Dismiss all'));
  await waitFor(() => expect(screen.queryByText(/not saved/)).toBeNull(), PATIENT);
  await act(signOut);
});
