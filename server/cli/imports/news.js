import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readFeedBytes } from '../../news/formats/bytes.js';
import { importCommand } from '../importing.js';
import { toSource, withSourceOptions } from '../source-options.js';

async function importNews(platform, file, options, report) {
  const { readFeed } = await import('../../news/formats/index.js');
  const { saveStories } = await import('../../news/save.js');
  const { loadTagger } = await import('../../news/tagging/tagger.js');
  const bytes = await readFeedBytes(createReadStream(file));
  const { stories, read, rejected } = readFeed(bytes, toSource(options.source, options), {
    now: platform.clock.now(),
  });
  if (!isUtf8(bytes) && JSON.stringify(stories).includes('\uFFFD')) {
    throw new Error('It is not in the encoding that it declares. Save it as UTF-8.');
  }
  for (const { index, reason } of rejected) report.skip(`item ${index + 1}`, reason);
  const { tag } = await loadTagger(platform.store.db);
  const stored = await saveStories(platform, stories, tag);
  return { read, stored, skipped: rejected.length };
}

export const register = (parent) =>
  withSourceOptions(
    importCommand(parent, 'news', 'RSS, Atom, JSON Feed, NewsML-G2 or ninjs', importNews),
  ).requiredOption('--source <name>', 'the name shown beside its stories');
