import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@fmd/core/accounts.js';
import { Refusal } from '@fmd/core/errors.js';
import { MINUTE } from '@fmd/core/time.js';
import { keepChallenge, takeChallenge } from './challenges.js';
import { sameSecret } from './secrets.js';

const LIFE = 10 * MINUTE;
const TRIES = 5;
const SENDS = { limit: 5, window: 15 * MINUTE };

/** Sign-in by a mailed code. Each discovery sends a new code, which replaces the last. */
export function createCodeMethod({ store, clock }, { mail, signer, attempts }) {
  const keyOf = (user) => `code ${user.id}`;
  const seal = (user, code) => signer.mac(keyOf(user), code);

  return {
    async begin(user) {
      if (!mail.available) {
        throw new Refusal(
          409,
          'no_mail',
          'This server cannot send codes. Contact your administrator.',
        );
      }
      await attempts.count(keyOf(user), SENDS);
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const expiresAt = clock.now() + LIFE;
      await store.write(async (trx, announce) => {
        const key = keyOf(user);
        await takeChallenge(trx, key, clock.now());
        const content = { sealed: seal(user, code), tries: TRIES };
        await keepChallenge(trx, { key, owner: user.id, content, expiresAt });
        await mail.queue(trx, announce, {
          to: user.email,
          subject: 'Your sign-in code',
          text: `Your code is ${code}. It works once, for ${LIFE / MINUTE} minutes.`,
          expiresAt,
        });
      });
    },

    async check(user, { code = '' }) {
      const problem = await store.write(async (trx) => {
        const challenge = await takeChallenge(trx, keyOf(user), clock.now());
        if (!challenge) return 'That code has expired. Ask for a new one.';
        const { sealed, tries } = challenge.content;
        if (sameSecret(sealed, seal(user, code.trim()))) return null;
        if (tries > 1)
          await keepChallenge(trx, { ...challenge, content: { sealed, tries: tries - 1 } });
        return 'That code is not right.';
      });
      if (problem) throw new Refusal(401, 'credentials', problem);
    },
  };
}
