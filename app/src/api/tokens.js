import { createCredentials, timeTokens } from '@fmd/core/sync/credentials.js';
import { vault } from '../services/vault';
import { ApiError, send } from './http';

const KEY = 'fmd.tokens';

let credentials = null;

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
  credentials?.end();
  credentials = tokens && begin(tokens);
  await keep(tokens);
}

export async function loadTokens() {
  const tokens = vault.usesCookie ? null : await vault.read(KEY);
  credentials ??= begin(tokens);
}

function current() {
  if (!credentials) throw new ApiError();
  return credentials;
}

export const accessToken = async () => current().accessToken();
export const refreshTokens = async () => current().refresh();
export const authorise = async (call) => current().authorise(call);
