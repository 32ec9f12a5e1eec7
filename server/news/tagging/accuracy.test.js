// Prints precision and recall on the sample headlines: node scripts/test-node.js accuracy
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fmd } from '../../testing/cli.js';
import { needsSamples, sample } from '../../testing/files.js';
import { startServer } from '../../testing/server.js';
import { readFeed } from '../formats/index.js';
import { loadTagger } from './tagger.js';

const labels = JSON.parse(readFileSync(new URL('../testing/labels.json', import.meta.url)));

const keyOf = (headline) => createHash('sha256').update(headline).digest('hex').slice(0, 8);
const isHeldOut = (key) => parseInt(key, 16) % 2 === 1 && !labels.seen.includes(key);

function sampleHeadlines() {
  const headlines = new Set();
  for (const file of readdirSync(sample('news'))) {
    const bytes = readFileSync(sample(`news/${file}`));
    const { stories } = readFeed(bytes, { source: file }, { now: Date.now() });
    for (const { headline } of stories) headlines.add(headline);
  }
  return [...headlines];
}

test('tagging real headlines against the SEC list stays precise', needsSamples, async (t) => {
  const { config, store } = await startServer(t, { durable: true });
  const list = sample('instruments/company_tickers_exchange.json');
  await fmd(['import', 'instruments', list, '--data', config.dataDir]);
  const { db } = store;
  const { tag } = await loadTagger(db);
  const listings = await db.selectFrom('instruments').select(['ric', 'companyId']).execute();
  const companyOf = new Map(listings.map(({ ric, companyId }) => [ric, companyId]));
  const companies = (rics) => [...new Set(rics.map((ric) => companyOf.get(ric)))];

  const headlines = sampleHeadlines();
  for (const heldOut of [false, true]) {
    const part = headlines.filter((headline) => isHeldOut(keyOf(headline)) === heldOut);
    const counts = { right: 0, tagged: 0, labelled: 0 };
    for (const headline of part) {
      const tagged = companies(tag({ headline, rics: [] }));
      const labelled = companies(labels.companies[keyOf(headline)] ?? []);
      counts.right += tagged.filter((company) => labelled.includes(company)).length;
      counts.tagged += tagged.length;
      counts.labelled += labelled.length;
    }
    const { right, tagged, labelled } = counts;
    const figures = `precision ${right}/${tagged}, recall ${right}/${labelled}`;
    t.diagnostic(`${heldOut ? 'Held out' : 'Tuned on'}: ${part.length} headlines, ${figures}`);
    assert.ok(right / tagged >= 0.9 && right / labelled >= 0.7, figures);
  }
});
