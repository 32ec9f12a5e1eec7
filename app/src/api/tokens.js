import { MINUTE, SECOND } from '@fmd/core/time.js';
import { vault } from '../services/vault';
import { ApiError, send } from './http';

const KEY = 'fmd.tokens';
const RENEW_AHEAD = MINUTE;

let tokens = null;
let refreshing = null;
// Counts sign-ins and sign-outs, so that a late refresh cannot revive an ended session.
let generation = 0;

export const tokenEvents = { onRefused: () => {}, onRenewed: () => {}, belongs: () => true };

/** The fields that tell the server where this platform keeps its refresh token. */
export const refreshProof = () =>
  vault.usesCookie ? { cookie: true } : { refreshToken: tokens?.refreshToken };

async function keep(next) {
  // The token's life is counted on this device's clock, which may differ from the server's.
  const life = next?.expiresIn * SECOND || Date.parse(next?.expiresAt) - Date.now();
  tokens = next && { ...next, renewAt: Date.now() + life - RENEW_AHEAD };
  if (!vault.usesCookie) await vault.write(KEY, tokens);
}

export function setTokens(next) {
  generation += 1;
  refreshing = null;
  return keep(next);
}

export async function loadTokens() {
  tokens = vault.usesCookie ? null : await vault.read(KEY);
}

/** One refresh runs at a time. Only the server's refusal ends the session. */
export function refreshTokens() {
  const started = generation;
  refreshing ??= send({ method: 'post', url: '/auth/refresh', data: refreshProof() })
    .then(
      async (next) => {
        if (started !== generation) throw new ApiError();
        // Browser tabs share one cookie, and another tab may have signed in as someone else.
        if (!tokenEvents.belongs(next.owner)) {
          tokenEvents.onRefused();
          throw new ApiError();
        }
        await keep(next);
        tokenEvents.onRenewed(next.accessToken);
        return next.accessToken;
      },
      (error) => {
        if (error.reason === 'unauthenticated' && started === generation) tokenEvents.onRefused();
        throw error;
      },
    )
    .finally(() => {
      if (started === generation) refreshing = null;
    });
  return refreshing;
}

/** A token with over a minute to live, other than `refused`. */
export async function accessToken(refused) {
  const usable = tokens && tokens.accessToken !== refused && Date.now() < tokens.renewAt;
  return usable ? tokens.accessToken : refreshTokens();
}
