import { create } from 'zustand';
import { api, clientEvents } from '../api/client';
import { send } from '../api/http';
import { queryClient } from '../api/queryClient';
import { loadTokens, refreshProof, setTokens, tokenEvents } from '../api/tokens';
import { vault } from '../services/vault';
import { stream } from '../ws/stream';

const KEY = 'fmd.session';
const OWED_KEY = 'fmd.signOutOwed';
const VERSION = 1;

/** `status` is 'restoring', 'signed_out', 'active' or 'no_access'. */
export const useSession = create(() => ({ status: 'restoring', user: null, lastUserId: '' }));

const endings = new Set();
// What is left to do of the last session. A new one waits for it, or would be wiped in its place.
let leaving = Promise.resolve();

const finishFirst = (...work) => (leaving = Promise.allSettled([leaving, ...work]));

/** `handler({ reason, user })` clears what it keeps: 'signed_out', 'expired' or 'no_access'. */
export function onSessionEnd(handler) {
  endings.add(handler);
  return () => void endings.delete(handler);
}

// With storage full or locked, the session still works until the app is closed.
const save = (state) => vault.write(KEY, { version: VERSION, ...state }).catch(() => {});
const load = () => vault.read(KEY).catch(() => null);

async function forget(reason, user) {
  stream.close();
  await Promise.allSettled([...endings].map(async (handler) => handler({ reason, user })));
  // Sign-in is already on screen, and its own query may be under way.
  queryClient.removeQueries({ predicate: ({ meta }) => !meta?.open });
}

const statusOf = (user) => (user.subscriptionStatus === 'active' ? 'active' : 'no_access');

async function adopt(user) {
  const before = useSession.getState();
  const status = statusOf(user);
  useSession.setState({ status, user });
  if (status === 'no_access' && before.status !== status) {
    await finishFirst(save({ user }), forget('no_access', user));
    return;
  }
  await save({ user });
  if (before.user && `${before.user.entitlements}` !== `${user.entitlements}`) {
    await queryClient.resetQueries();
  }
}

async function end(reason) {
  const { user } = useSession.getState();
  if (!user) return;
  const lastUserId = reason === 'expired' ? user.userId : '';
  useSession.setState({ status: 'signed_out', user: null, lastUserId });
  // Browser tabs share what is saved, and another may have signed in as someone else since.
  const unsave = async () => (await load())?.user?.id === user.id && save({ lastUserId });
  await finishFirst(setTokens(null), unsave(), forget(reason, user));
}

function loseAccess() {
  const { user, status } = useSession.getState();
  if (status === 'active') adopt({ ...user, subscriptionStatus: 'suspended' });
}

let lastPushed = null;

function adoptPushed({ user }) {
  lastPushed = user;
  return adopt(user);
}

/** A change that the stream brings meanwhile is newer than the reply, and stands. */
export async function checkAccount() {
  const pushed = lastPushed;
  const user = await api.get('/me');
  await leaving;
  if (pushed === lastPushed && useSession.getState().user?.id === user.id) await adopt(user);
}

/** Only the server can remove a browser's cookie, so a sign-out made offline stays owed to it. */
async function tellServerOfSignOut() {
  const telling = send({ method: 'post', url: '/auth/sign-out', data: refreshProof() });
  const failed = await telling.then(
    () => false,
    () => true,
  );
  if (vault.usesCookie) await vault.write(OWED_KEY, failed);
}

/** Opens as the last user at once, so that a start needs no network, then asks the server. */
export async function restoreSession() {
  const [saved] = await Promise.all([load(), loadTokens().catch(() => {})]);
  if (saved?.user) {
    useSession.setState({ status: statusOf(saved.user), user: saved.user });
    await checkAccount().catch(() => {});
    return;
  }
  useSession.setState({ status: 'signed_out', lastUserId: saved?.lastUserId ?? '' });
  if (vault.usesCookie && (await vault.read(OWED_KEY))) await finishFirst(tellServerOfSignOut());
}

export const discover = (userId) =>
  send({ method: 'post', url: '/auth/discover', data: { userId } });

export async function signIn(credentials) {
  await leaving;
  const data = { ...credentials, cookie: vault.usesCookie };
  await setTokens(await send({ method: 'post', url: '/auth/token', data }));
  if (vault.usesCookie) await vault.write(OWED_KEY, false);
  await adopt(await api.get('/me'));
}

/** Works offline too. */
export async function signOut() {
  await finishFirst(tellServerOfSignOut(), end('signed_out'));
}

tokenEvents.belongs = (owner) => (useSession.getState().user?.id ?? owner) === owner;
tokenEvents.onRefused = () => end('expired');
tokenEvents.onRenewed = (token) => stream.send({ type: 'auth', token });
clientEvents.onNoAccess = loseAccess;
stream.on('no_access', loseAccess);
stream.on('user', adoptPushed);
// A change is pushed only to open sockets, and a phone in a pocket has none.
stream.on('ready', () => checkAccount().catch(() => {}));
