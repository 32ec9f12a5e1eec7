import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import { setTokens } from '../api/tokens';
import { watchlistActions } from '../hooks/useWatchlists';
import { storage } from '../services/storage';
import { answer, USER } from '../testing/render';
import { useDialog } from './dialogs';
import { useSession } from './session';
import { confirmSignOut } from './signOut';
import { closeSync, openSync, syncNow, useSync } from './sync';

const BANKS = { id: 'banks', name: 'Banks', items: [], viewMode: 'compact', version: 1 };
const refuse = (status, reason) => () => Promise.reject({ status, data: { reason } });
const noAnswer = () => Promise.reject({});

const sortsStored = async () => [
  ...new Set((await storage.keys()).map((key) => key.split('/')[2])),
];
const untilStored = (sorts) =>
  waitFor(async () => expect((await sortsStored()).sort()).toEqual(sorts));

async function signIn(user, routes) {
  const calls = answer({ 'GET /sync': { records: { watchlists: [BANKS] } }, ...routes });
  await setTokens({ accessToken: 'a', refreshToken: 'r', expiresIn: 900 });
  useSession.setState({ status: 'active', user });
  await openSync(user.id);
  return calls;
}

/** A user with a cached story, a cached list and a rename that has not reached the server. */
beforeEach(async () => {
  queryClient.setDefaultOptions({ queries: { gcTime: Infinity } });
  queryClient.clear();
  await AsyncStorage.clear();
  await signIn(USER, { 'PUT /watchlists/banks': noAnswer });
  await queryClient.fetchQuery({ queryKey: ['story'], queryFn: () => 1, meta: { persist: true } });
  await watchlistActions.rename('banks', 'Mine');
  await syncNow();
  await untilStored(['edits', 'queries', 'records']);
});
afterEach(closeSync);

test('a forced return to Sign-in keeps the queue for that user, and from any other', async () => {
  const refused = refuse(401, 'unauthenticated');
  answer({ 'PUT /watchlists/banks': refused, 'POST /auth/refresh': refused });
  await syncNow();
  expect(useSession.getState().status).toBe('signed_out');
  await untilStored(['edits']);

  const othersCalls = await signIn({ ...USER, id: 'u2' }, { 'GET /sync': { records: {} } });
  expect(othersCalls).toEqual(['GET /sync']);
  expect(useSync.getState()).toMatchObject({ unsent: 0, records: { watchlists: [] } });

  const save = jest.fn(({ data }) => ({ ...JSON.parse(data), id: 'banks', version: 2 }));
  await signIn(USER, { 'PUT /watchlists/banks': save });
  expect(save.mock.results.map(({ value }) => value.name)).toEqual(['Mine']);
  expect(useSync.getState().unsent).toBe(0);
});

test('losing the subscription wipes cached content, and sign-out still warns', async () => {
  answer({ 'GET /quotes': refuse(403, 'entitlement') });
  await api.get('/quotes').catch(() => {});
  await untilStored(['edits']);
  expect(useSync.getState().records).toEqual({});
  await waitFor(() => expect(queryClient.getQueryData(['story'])).toBeUndefined());

  async function answerWarning(agreed) {
    const leaving = confirmSignOut();
    await waitFor(() => expect(useDialog.getState().dialog.message).toMatch(/^1 edit has not/));
    useDialog.getState().dialog.answer(agreed);
    await leaving;
  }
  await answerWarning(false);
  expect(await sortsStored()).toEqual(['edits']);
  await answerWarning(true);
  expect(await storage.keys()).toEqual([]);
});

test('a start without access finishes a wipe that a kill cut short', async () => {
  await closeSync();
  useSession.setState({ status: 'restoring' });
  useSession.setState({ status: 'no_access' });
  await untilStored(['edits']);
});

test('on a full device cached replies give way to an edit', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await watchlistActions.setView('banks', 'fx');
  expect(useSync.getState().unsent).toBe(2);
  await untilStored(['edits', 'records']);
});
