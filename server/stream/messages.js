import { Refusal, invalid } from '@fmd/core/errors.js';
import { MAX_WATCHED } from '@fmd/core/stream/wire.js';

const MAX_RIC_LENGTH = 64;
const isRic = (ric) => typeof ric === 'string' && ric.length <= MAX_RIC_LENGTH;

/** A client's message, checked, or a Refusal. */
export function readMessage(data) {
  let message;
  try {
    message = JSON.parse(data);
  } catch {
    throw invalid('A message must be JSON.');
  }
  if (message?.type === 'auth') return message;
  if (message?.type !== 'watch') throw invalid('The type must be auth or watch.');
  if (!Array.isArray(message.rics) || !message.rics.every(isRic)) {
    throw invalid('rics must be a list of symbols.');
  }
  if (message.rics.length > MAX_WATCHED) {
    throw new Refusal(429, 'rate_limited', `A socket watches at most ${MAX_WATCHED} symbols.`);
  }
  return message;
}
