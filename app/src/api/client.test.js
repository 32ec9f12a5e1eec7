import { answer } from '../testing/render';
import { api } from './client';
import { http } from './http';
import { setTokens, tokenEvents } from './tokens';

const tokens = (accessToken, expiresIn = 900) => ({ accessToken, refreshToken: 'r', expiresIn });
const REFUSED = { status: 401, data: { reason: 'unauthenticated', message: 'Sign in again.' } };
const onlyNewToken = ({ headers }) =>
  headers.Authorization === 'Bearer new' ? 'ok' : Promise.reject(REFUSED);

beforeEach(() => {
  tokenEvents.onRefused = jest.fn();
  return setTokens(tokens('old'));
});
afterEach(() => jest.useRealTimers());

test('six refused calls share one refresh and are all retried (case 30)', async () => {
  const calls = answer({ 'GET /quotes': onlyNewToken, 'POST /auth/refresh': tokens('new') });
  const replies = await Promise.all(Array.from({ length: 6 }, () => api.get('/quotes')));
  expect(replies).toEqual(Array(6).fill('ok'));
  expect(calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refresh with no answer keeps the user signed in; a refusal does not (case 30)', async () => {
  answer({ 'GET /quotes': onlyNewToken, 'POST /auth/refresh': () => Promise.reject({}) });
  await expect(api.get('/quotes')).rejects.toThrow('Data temporarily unavailable');
  expect(tokenEvents.onRefused).not.toHaveBeenCalled();

  answer({ 'GET /quotes': onlyNewToken, 'POST /auth/refresh': () => Promise.reject(REFUSED) });
  await expect(api.get('/quotes')).rejects.toThrow('Sign in again.');
  expect(tokenEvents.onRefused).toHaveBeenCalledTimes(1);
});

test('a token is renewed in its last minute, before it is refused', async () => {
  await setTokens(tokens('old', 59));
  const calls = answer({ 'GET /quotes': onlyNewToken, 'POST /auth/refresh': tokens('new') });
  await api.get('/quotes');
  expect(calls).toEqual(['POST /auth/refresh', 'GET /quotes']);
});

test('a rate-limited call backs off 2, 4 and 8 s, then gives up', async () => {
  jest.useFakeTimers();
  const start = Date.now();
  const times = [];
  answer({
    'GET /quotes': () => {
      times.push(Date.now() - start);
      throw { status: 429, data: { reason: 'rate_limited' } };
    },
  });
  const failure = api.get('/quotes').catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(times).toEqual([0, 2000, 6000, 14_000]);
  expect(await failure).toBe('Data temporarily unavailable');
});

test('every call, a refresh too, is given up after 8 s', async () => {
  const timeouts = [];
  const timed = (route) => (request) => {
    timeouts.push(request.timeout);
    return route(request);
  };
  answer({ 'GET /quotes': timed(onlyNewToken), 'POST /auth/refresh': timed(() => tokens('new')) });
  await api.get('/quotes');
  expect(timeouts).toEqual([8000, 8000, 8000]);
});

test("one user's call is never retried, or answered, in the next user's session", async () => {
  const signInAsAnother = () => setTokens(tokens('new'));
  const calls = answer({
    'PUT /watchlists/a': () => signInAsAnother().then(() => Promise.reject(REFUSED)),
    'GET /sync': () => signInAsAnother().then(() => 'private'),
  });
  await expect(api.put('/watchlists/a', {})).rejects.toThrow('Data temporarily unavailable');
  await expect(api.get('/sync')).rejects.toThrow('Data temporarily unavailable');
  expect(calls).toEqual(['PUT /watchlists/a', 'GET /sync']);
});

test('after sign-out nothing is sent', async () => {
  const calls = answer({ 'POST /auth/refresh': tokens('new') });
  await setTokens(null);
  await expect(api.get('/quotes')).rejects.toThrow();
  expect(calls).toEqual([]);
});

test("a hotel's sign-in page is not taken for an answer", async () => {
  const page = { status: 200, headers: { 'content-type': 'text/html' }, data: '<html>' };
  http.defaults.adapter = async () => page;
  await expect(api.get('/quotes')).rejects.toMatchObject({ status: 0 });
});
