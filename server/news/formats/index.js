import { invalid, Refusal } from '@fmd/core/errors.js';
import { readBatch } from '../../market/batch.js';
import { readStory } from '../story.js';
import { readSyndication } from './syndication.js';
import { readNewsMl, readNinjs } from './wires.js';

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

function readItems(bytes, charset, now) {
  const declared = /^\s*<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 200));
  // Streamed, because some Node releases read windows-1252 as Latin-1 in a single call.
  const text = new TextDecoder(declared?.[1] ?? charset).decode(bytes, { stream: true }).trim();
  if (/^[[{]/.test(text)) {
    const json = JSON.parse(text);
    const isNinjs = Array.isArray(json) || json.uri;
    return isNinjs
      ? [json].flat().map((item) => readNinjs(item ?? {}, now))
      : readSyndication(json);
  }
  const start = /<(?![?!])(?:\w+:)?(\w+)/.exec(text);
  if (text.slice(0, start.index).includes('<!ENTITY')) {
    throw invalid('The feed declares XML entities, which are not read.');
  }
  // The parsers forgive a missing end, which would store half a story.
  if (!new RegExp(`</(?:\\w+:)?${start[1]}\\s*>`).test(text))
    throw invalid('The feed is cut short.');
  return /^news(Item|Message)$/.test(start[1])
    ? readNewsMl(text, now)
    : readSyndication(text, start[1] === 'RDF');
}

/** Reads a feed of any supported format: `{ stories (oldest first), read, rejected }`. */
export function readFeed(bytes, source, { charset, now }) {
  let items;
  try {
    items = readItems(bytes, charset, now);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error.code === 'ERR_ENCODING_NOT_SUPPORTED') throw invalid(`${error.message}.`);
    throw invalid('This is not readable RSS, Atom, JSON Feed, NewsML-G2 or ninjs.');
  }
  const versions = new Set();
  const { records, answer } = readBatch(items, ({ skip, rics, topics, ...item }) => {
    if (skip) throw invalid(skip);
    const codes = { rics: rics?.filter(Boolean), topics: topics?.filter(Boolean) };
    const story = readStory({ ...item, ...codes, ...source });
    const version = `${story.key} ${story.modified}`;
    if (versions.has(version)) throw invalid('It repeats an earlier item.');
    versions.add(version);
    return story;
  });
  const stories = records.reverse().sort((a, b) => (a.published ?? now) - (b.published ?? now));
  return { stories, read: items.length, rejected: answer.rejected };
}
