import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { Text } from '../components/primitives';
import { useInstruments } from '../hooks/useInstruments';
import { useQuote, useWatchQuotes } from '../hooks/useQuotes';
import { storage } from '../services/storage';
import { answer, renderScreen, USER } from '../testing/render';
import { keepQueries } from './queryCache';
import { forgetQuotes } from './quotes';

const MEGABYTE = 1_000_000;
const asked = ({ params }) => params.rics.split(',');
const quoteOf = (ric) => ({ ric, last: '12.50', asOf: '2027-01-06T15:00:00.000Z' });
const ONLINE = {
  'GET /quotes': (request) => ({ quotes: asked(request).map(quoteOf), errors: [] }),
  'GET /instruments': (request) => ({
    instruments: asked(request).map((ric) => ({ ric, name: `${ric} plc` })),
  }),
};
const noAnswer = () => Promise.reject({});
const OFFLINE = { 'GET /quotes': noAnswer, 'GET /instruments': noAnswer };

function LastRow({ route }) {
  const { rics } = route.params;
  const ric = rics.at(-1);
  useEffect(() => keepQueries(USER.id).stop, []);
  useWatchQuotes(rics, rics[0]);
  const [name, price] = [useInstruments(rics, rics[0])[ric]?.name, useQuote(ric)?.last];
  return <Text>{`${name} ${price}`}</Text>;
}

/** Starts the app afresh on a list of `rics`. */
function start(routes, rics, user = USER) {
  forgetQuotes();
  answer(routes);
  return renderScreen(LastRow, { params: { rics }, user });
}

async function visit(rics) {
  const before = (await storage.keys()).length;
  await start(ONLINE, rics);
  await waitFor(async () => expect(await storage.keys()).toHaveLength(before + 2), { interval: 5 });
  screen.unmount();
}

beforeEach(() => AsyncStorage.clear());

test('a row added offline has its price from another list, also after a restart', async () => {
  await visit(['A', 'B']);
  await visit(['C']);
  await start(OFFLINE, ['C', 'B']);
  await screen.findByText('B plc 12.50');
});

test('50 lists of 200 start offline from small values, reading only their own (case 27)', async () => {
  const listOf = (n) => Array.from({ length: 200 }, (_, row) => `L${n}R${row}`);
  for (let n = 0; n < 50; n++) await visit(listOf(n));
  const stored = await storage.read(await storage.keys());
  expect(Math.max(...stored.map((text) => text.length))).toBeLessThan(MEGABYTE);

  await start(OFFLINE, listOf(7));
  await screen.findByText('L7R199 plc 12.50');
  // Its own two, and the latest of each subject.
  expect(queryClient.getQueryCache().getAll()).toHaveLength(4);
});

test('what was cached under other entitlements is thrown away', async () => {
  await visit(['A']);
  await start(OFFLINE, ['A'], { ...USER, entitlements: [] });
  await waitFor(async () => expect(await storage.keys()).toEqual([]));
  expect(screen.getByText('undefined undefined')).toBeTruthy();
});
