import { invalid, Refusal } from '@fmd/core/errors.js';
import { decodeBuffer } from 'encoding-sniffer';
import { MAX_BATCH, readBatch } from '../../market/batch.js';
import { isAnotherStory } from '../repeats.js';
import { readStory, readTime } from '../story.js';
import { toLine } from '../text.js';
import { readSyndication } from './syndication.js';
import { isNinjs, readNewsMl, readNinjs } from './wires.js';
import { checkXml } from './xml.js';

const MAX_CODES = 200;
const MAX_PER_ID = 100;
const BLANKS = Buffer.from(' \t\r\n');

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw invalid(`The feed is cut short or is not valid JSON: ${toLine(error.message)}`);
  }
}

function readItems(text, base) {
  if (text === '') throw invalid('The feed is empty.');
  if (/^[[{]/.test(text)) {
    const json = parseJson(text);
    const items = [json.uri || json.version ? json : (json.items ?? json)].flat();
    return items.some(isNinjs) ? items.map(readNinjs) : readSyndication(json, { base });
  }
  const root = checkXml(text);
  if (/^news(Item|Message)$/.test(root)) return readNewsMl(text);
  return readSyndication(text, { base, isRdf: root === 'RDF' });
}

function parse(bytes, { charset = 'utf-8', base }) {
  // The XML declaration is only seen at the very start, and many feeds begin with a blank line.
  const content = bytes.subarray(bytes.findIndex((byte) => !BLANKS.includes(byte)));
  try {
    return readItems(decodeBuffer(content, { defaultEncoding: charset }).trim(), base);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('This is not readable RSS, Atom, JSON Feed, NewsML-G2 or ninjs.');
  }
}

/** An odd category or symbol is dropped, and its story kept. */
const usable = (codes = []) =>
  codes
    .filter((code) => typeof code === 'string' && code.trim() && code.length <= 200)
    .slice(0, MAX_CODES);

/** An `embargo` with no readable time lasts until a later version lifts it. */
const isHeld = ({ embargo, withdrawn }, now) =>
  embargo != null && !withdrawn && (readTime(embargo) ?? Infinity) > now;

/**
 * Reads a feed of any supported format: `{ stories (oldest first), read, rejected, hasEmbargo }`.
 * `options` are the time `now`, and a polled feed's `charset` and `base` address.
 */
export function readFeed(bytes, source, options) {
  const { now } = options;
  const items = parse(bytes, options);
  if (items.length > MAX_BATCH) throw invalid('The feed has more than 10,000 items.');

  const versions = new Map();
  function readItem(item) {
    if (item.skip) throw invalid(item.skip);
    if (isHeld(item, now)) throw invalid('It is under embargo.');
    const codes = { rics: usable(item.rics), topics: usable(item.topics) };
    const story = readStory({ ...item, ...codes, ...source });
    const version = `${story.key} ${story.modified} ${item.version} ${story.withdrawn}`;
    const earlier = versions.get(version) ?? [];
    const repeats =
      earlier.length >= MAX_PER_ID || earlier.some((one) => !isAnotherStory(one, story));
    if (repeats) throw invalid('It repeats an earlier item.');
    versions.set(version, [...earlier, story]);
    return { ...story, version: Number(item.version) || 0 };
  }

  const { records: stories, answer } = readBatch(items, readItem);
  const timeOf = ({ published }) => Math.min(published ?? now, now);
  stories.reverse().sort((a, b) => timeOf(a) - timeOf(b) || a.version - b.version);
  const hasEmbargo = items.some((item) => isHeld(item, now));
  return { stories, read: items.length, rejected: answer.rejected, hasEmbargo };
}
