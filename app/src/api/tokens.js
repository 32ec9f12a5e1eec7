import { createCredentials, timeTokens } from '@fmd/core/sync/credentials.js';
import { vault } from '../services/vault';
import { ApiError, send } from './http';

const KEY = 'fmd.tokens';

let credentials = null;
let unread = false;

export const tokenEvents = { onRefused: () => {}, onRenewed: () => {}, belongs: () => true };

/** The fields that tell the server where this platform keeps its refresh token. */
export const refreshProof = () =>
  vault.usesCookie ? { cookie: true } : { refreshToken: credentials?.refreshToken() };

const keep = async (tokens) => vault.usesCookie || vault.write(KEY, tokens);

async function renew() {
  const tokens = await send({ method: 'post', url: '/auth/refresh', data: refreshProof() });
  // Browser tabs share one cookie, and another tab may have signed in as someone else.
  if (tokenEvents.belongs(tokens.owner)) return tokens;
  throw new ApiError({
    status: 401,
    data: { reason: 'unauthenticated', message: 'Sign in again.' },
  });
}

const begin = (tokens) =>
  createCredentials(tokens, {
    now: () => Date.now(),
    renew,
    onRefused: () => tokenEvents.onRefused(),
    async onRenewed(renewed) {
      await keep(renewed);
      tokenEvents.onRenewed(renewed.accessToken);
    },
  });

/** Begins a session, or with null ends one. Calls of the session before it fail from here on. */
export async function setTokens(next) {
  const tokens = next && timeTokens(next, Date.now());
  unread = false;
  credentials?.end();
  credentials = tokens && begin(tokens);
  await keep(tokens);
}

export async function loadTokens() {
  unread = true;
  const tokens = vault.usesCookie ? null : await vault.read(KEY);
  if (unread) credentials ??= begin(tokens);
  unread = false;
}

/** A keychain that could not be read at the start is asked again by each call that needs it. */
async function withCredentials(work) {
  if (unread) await loadTokens().catch(() => {});
  if (!credentials) throw new ApiError();
  return work(credentials);
}

export const accessToken = () => withCredentials((held) => held.accessToken());
export const refreshTokens = () => withCredentials((held) => held.refresh());
export const authorise = (call) => withCredentials((held) => held.authorise(call));
