import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { readMeta, writeMeta } from '../platform/database/meta.js';

export const randomSecret = () => randomBytes(32).toString('base64url');
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');
export const sameSecret = (a, b) => timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/** Signs with a key kept in the database, so that tokens hold across restarts and servers. */
export async function createSigner(store) {
  const key = await store.write(async (trx) => {
    const stored = await readMeta(trx, 'signingKey');
    if (stored) return stored;
    const made = randomSecret();
    await writeMeta(trx, 'signingKey', made);
    return made;
  });
  const mac = (purpose, text) =>
    createHmac('sha256', key).update(`${purpose}\n${text}`).digest('base64url');

  return {
    mac,
    /** Makes a token that holds `content` in the open and cannot be altered. */
    sign(purpose, content) {
      const text = Buffer.from(JSON.stringify(content)).toString('base64url');
      return `${text}.${mac(purpose, text)}`;
    },
    /** The content of a token signed for `purpose`, or null. */
    verify(purpose, token) {
      if (typeof token !== 'string') return null;
      const [text] = token.split('.', 1);
      if (!sameSecret(token, `${text}.${mac(purpose, text)}`)) return null;
      return JSON.parse(Buffer.from(text, 'base64url'));
    },
  };
}
