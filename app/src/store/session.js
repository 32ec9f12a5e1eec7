import { create } from 'zustand';
import { api, clientEvents } from '../api/client';
import { send } from '../api/http';
import { queryClient } from '../api/queryClient';
import { loadTokens, refreshProof, setTokens, tokenEvents } from '../api/tokens';
import { vault } from '../services/vault';
import { stream } from '../ws/stream';

const KEY = 'fmd.session';
const VERSION = 1;

/** `status` is 'restoring', 'signed_out', 'active' or 'no_access'. */
export const useSession = create(() => ({ status: 'restoring', user: null, lastUserId: '' }));

const endings = new Set();

/** `handler({ reason, user })` clears what it keeps: 'signed_out', 'expired' or 'no_access'. */
export function onSessionEnd(handler) {
  endings.add(handler);
  return () => void endings.delete(handler);
}

async function forget(reason, user) {
  stream.close();
  await Promise.allSettled([...endings].map(async (handler) => handler({ reason, user })));
  queryClient.clear();
}

const statusOf = (user) => (user.subscriptionStatus === 'active' ? 'active' : 'no_access');

async function adopt(user) {
  const before = useSession.getState();
  const status = statusOf(user);
  useSession.setState({ status, user });
  await vault.write(KEY, { version: VERSION, user });
  if (status === 'no_access' && before.status !== status) await forget('no_access', user);
  else if (before.user && `${before.user.entitlements}` !== `${user.entitlements}`) {
    await queryClient.resetQueries();
  }
}

async function end(reason) {
  const { user } = useSession.getState();
  if (!user) return;
  const lastUserId = reason === 'expired' ? user.userId : '';
  useSession.setState({ status: 'signed_out', user: null, lastUserId });
  await setTokens(null);
  await vault.write(KEY, { version: VERSION, lastUserId });
  await forget(reason, user);
}

function loseAccess() {
  const { user, status } = useSession.getState();
  if (status === 'active') adopt({ ...user, subscriptionStatus: 'suspended' });
}

export async function checkAccount() {
  const user = await api.get('/me');
  if (useSession.getState().user?.id === user.id) await adopt(user);
}

/** Opens as the last user at once, so that a start needs no network, then asks the server. */
export async function restoreSession() {
  const [saved] = await Promise.all([vault.read(KEY), loadTokens()]).catch(() => []);
  if (!saved?.user) {
    useSession.setState({ status: 'signed_out', lastUserId: saved?.lastUserId ?? '' });
    return;
  }
  useSession.setState({ status: statusOf(saved.user), user: saved.user });
  await checkAccount().catch(() => {});
}

export const discover = (userId) =>
  send({ method: 'post', url: '/auth/discover', data: { userId } });

export async function signIn(credentials) {
  const data = { ...credentials, cookie: vault.usesCookie };
  await setTokens(await send({ method: 'post', url: '/auth/token', data }));
  await adopt(await api.get('/me'));
}

/** Works offline too: the server's session then lapses by itself. */
export async function signOut() {
  const telling = send({ method: 'post', url: '/auth/sign-out', data: refreshProof() });
  await Promise.all([end('signed_out'), telling.catch(() => {})]);
}

tokenEvents.belongs = (owner) => (useSession.getState().user?.id ?? owner) === owner;
tokenEvents.onRefused = () => end('expired');
tokenEvents.onRenewed = (token) => stream.send({ type: 'auth', token });
clientEvents.onNoAccess = loseAccess;
stream.on('no_access', loseAccess);
stream.on('user', ({ user }) => adopt(user));
