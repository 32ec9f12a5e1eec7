import { invalid } from '@fmd/core/errors.js';

const MAX_FEED_BYTES = 10 * 2 ** 20;

/** Gathers a file's or a response's bytes, and stops as soon as there are too many. */
export async function readFeedBytes(stream) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > MAX_FEED_BYTES) throw invalid('The feed is larger than 10 MB.');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
