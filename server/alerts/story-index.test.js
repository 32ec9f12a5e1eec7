import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesStory, toPhrase } from '@fmd/core/alerts/stories.js';
import fc from 'fast-check';
import { createStoryIndex } from './story-index.js';

const WORDS = ['oil', 'OIL', 'Société', 'societe', 'rate-cut', 'rate', 'S&P', '日本銀行', '銀行'];
const some = (...values) => fc.subarray(values);
const text = (maxLength) =>
  fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }).map((words) => words.join(' '));

const entries = fc
  .record({
    rule: fc.record({
      keywords: fc.array(text(2), { maxLength: 2 }),
      companyId: fc.constantFrom(null, null, 'a', 'b'),
      topics: some('deals', 'fx'),
      watchlistId: fc.constantFrom(null, 'list'),
    }),
    rics: some('AAA', 'BBB'),
  })
  .filter(({ rule }) => Object.values(rule).some((field) => field?.length));
const stories = fc.record({
  phrases: fc.tuple(text(4), text(8)).map((texts) => texts.map(toPhrase)),
  companyIds: some('a', 'b'),
  topics: some('deals', 'fx'),
  rics: some('AAA', 'BBB'),
});

test('the index finds every rule that a plain scan matches, and none that was removed', () => {
  const property = fc.property(fc.array(entries), entries, stories, (kept, removed, story) => {
    const index = createStoryIndex();
    [removed, ...kept].forEach(index.add);
    index.remove(removed);
    const matching = (all) => all.filter(({ rule, rics }) => matchesStory(rule, story, rics));
    assert.deepEqual(new Set(matching([...index.candidates(story)])), new Set(matching(kept)));
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
