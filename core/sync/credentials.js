import { MESSAGES, Refusal } from '../errors.js';
import { MINUTE, SECOND } from '../time.js';

const RENEW_AHEAD = MINUTE;

const sessionOver = () => new Refusal(0, 'unavailable', MESSAGES.unavailable);

/**
 * The tokens of one session, from sign-in to its end. `tokens` is null where only a cookie vouches
 * for it. `renew(tokens)` asks the server for the next ones, `onRenewed(tokens)` stores them, and
 * `onRefused()` says that the server has ended the session.
 */
export function createCredentials(initial, { now, renew, onRenewed, onRefused }) {
  let tokens = initial;
  let refreshing = null;
  let ended = false;

  /** Nothing is sent for an ended session, and no late answer reaches the next one. */
  async function whileOpen(work) {
    if (ended) throw sessionOver();
    return work().finally(() => {
      if (ended) throw sessionOver();
    });
  }

  async function exchange() {
    const next = await whileOpen(() => renew(tokens)).catch((error) => {
      if (error.reason === 'unauthenticated') onRefused();
      throw error;
    });
    tokens = timeTokens(next, now());
    await onRenewed(tokens);
    return tokens.accessToken;
  }

  /** One refresh runs at a time. */
  function refresh() {
    refreshing ??= exchange().finally(() => (refreshing = null));
    return refreshing;
  }

  /** A token with over a minute to live, other than `refused`. */
  async function accessToken(refused) {
    const usable = !ended && tokens && tokens.accessToken !== refused && now() < tokens.renewAt;
    return usable ? tokens.accessToken : refresh();
  }

  return {
    accessToken,
    refresh,
    refreshToken: () => tokens?.refreshToken,
    end: () => void (ended = true),

    /** Runs `call(accessToken)`, and once more with a new token if that one is refused. */
    async authorise(call) {
      const token = await accessToken();
      return whileOpen(() => call(token)).catch(async (error) => {
        if (error.status !== 401) throw error;
        const renewed = await accessToken(token);
        return whileOpen(() => call(renewed));
      });
    },
  };
}

/** A token's life is counted on this device's clock, which may differ from the server's. */
export function timeTokens(tokens, now) {
  const expiresAt = tokens.expiresIn
    ? now + tokens.expiresIn * SECOND
    : Date.parse(tokens.expiresAt);
  return { ...tokens, renewAt: expiresAt - RENEW_AHEAD };
}
