import { randomInt } from 'node:crypto';
import { CODE_CHARACTERS, CODE_LENGTH } from '@fmd/core/accounts.js';
import { Refusal } from '@fmd/core/errors.js';
import { DAY, MINUTE, SECOND } from '@fmd/core/time.js';
import { countAttempt } from './attempts.js';
import { keepChallenge, takeChallenge } from './challenges.js';
import { sameSecret } from './secrets.js';

const LIFE = 10 * MINUTE;
const TRIES = 5;
const RESEND_AFTER = 30 * SECOND;
const SENDS = { limit: 5, window: 15 * MINUTE };
// New codes bring new tries, so only this bounds the odds: 1 in 20,000 for a whole day of guessing.
const GUESSES = { limit: 30, window: DAY };

const NO_MAIL = 'This server cannot send codes. Contact your administrator.';

const randomCode = () =>
  Array.from(
    { length: CODE_LENGTH },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
  ).join('');

/** Sign-in by a mailed code. A discovery sends a new one, unless the last is still on its way. */
export function createCodeMethod({ store, clock }, { mail, signer }) {
  const keyOf = (user) => `code ${user.id}`;
  const seal = (user, code) => signer.mac(keyOf(user), code.trim().toUpperCase());

  /** Gives the milliseconds until another may be sent. */
  const send = (user) =>
    store.write(async (trx, announce) => {
      const [key, now] = [keyOf(user), clock.now()];
      const last = await takeChallenge(trx, key, now);
      if (last?.content.resendAt > now) {
        await keepChallenge(trx, last);
        return last.content.resendAt - now;
      }
      await countAttempt(trx, user.id, { sends: SENDS }, now);
      const code = randomCode();
      const expiresAt = now + LIFE;
      const content = { sealed: seal(user, code), tries: TRIES, resendAt: now + RESEND_AFTER };
      await keepChallenge(trx, { key, owner: user.id, content, expiresAt });
      await mail.queue(trx, announce, {
        to: user.email,
        subject: 'Your sign-in code',
        text:
          `Your code is ${code}. It works once, for ${LIFE / MINUTE} minutes.\n\n` +
          'If you are not signing in to Financial Market Data, give it to no one.',
        expiresAt,
      });
      return RESEND_AFTER;
    });

  return {
    limits: { guesses: GUESSES },

    /** `notSent` says why no mail left. It is no refusal, as an earlier code may still be entered. */
    async begin(user) {
      if (!mail.available) return { notSent: NO_MAIL };
      try {
        return { resendIn: Math.ceil((await send(user)) / SECOND) };
      } catch (error) {
        if (error.reason !== 'too_many_attempts') throw error;
        return { notSent: `No new code was sent. ${error.message}` };
      }
    },

    async check(user, { code = '' }) {
      const problem = await store.write(async (trx) => {
        const challenge = await takeChallenge(trx, keyOf(user), clock.now());
        if (!challenge) return 'That code has expired. Ask for a new one.';
        const { sealed, tries } = challenge.content;
        if (sameSecret(sealed, seal(user, code))) return null;
        if (tries === 1)
          return 'That code is not right, and it was the last try. Ask for a new one.';
        const content = { ...challenge.content, tries: tries - 1 };
        await keepChallenge(trx, { ...challenge, content });
        return 'That code is not right.';
      });
      if (problem) throw new Refusal(401, 'credentials', problem);
    },
  };
}
