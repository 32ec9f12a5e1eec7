import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { card, numbered, openNews, publish, restart, scrollFeed } from './support/news.js';

test.use({ still: true });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a story published while the feed is open appears, and its chip opens the instrument', async ({
  page,
  demo,
}) => {
  await openNews(page, demo);
  const headline = 'Aldermere Bank names a new chair';
  await publish(demo, {
    headline,
    body: '<p>Full text.</p><img src=x onerror="document.write(1)">',
  });
  await expect(card(page, headline)).toContainText(/ALDB\.N.*%/);
  // Only the lead card opens its story.
  await expect(page.getByTestId('stories').getByText(/\.$/)).toHaveText(['Full text.']);
  await card(page, headline).tap();
  await expect(page.getByText('Full text.').last()).toBeVisible();
  await page.getByRole('button', { name: /^ALDB\.N.*\d\.\d\d/ }).tap();
  await expect(page.getByRole('tab', { name: '1D' })).toBeVisible();
  await expect(card(page, headline)).toContainText('Read');
});

test('further down the list holds still under a burst, and scrolls back to the first story', async ({
  page,
  demo,
}) => {
  await publish(demo, { headline: 'The oldest story', published: '2020-01-01' });
  await publish(demo, ...numbered('Early', 30));
  await openNews(page, demo);
  await scrollFeed(page, 900);
  const reading = card(page, 'Early 14 in brief');
  await expect(card(page, 'Early 30 in brief')).not.toBeInViewport();
  await expect(reading).toBeInViewport();
  await publish(demo, { headline: 'Breaking' });
  await expect(button(page, '1 new story')).toBeVisible();
  const top = async () => Math.round((await reading.boundingBox()).y);
  const before = await top();

  await publish(demo, { id: 'Early 25 in brief', withdrawn: true }, ...numbered('Burst', 249));
  await expect(button(page, '250 new stories')).toBeVisible();
  await expect.poll(top).toBe(before);

  await expect(async () => {
    await scrollFeed(page, 5000);
    await expect(page.getByText('There are no older stories.')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(card(page, 'The oldest story')).toBeVisible();

  await button(page, '250 new stories').tap();
  await expect(card(page, 'Burst 249 in brief')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/new stor(y|ies)$/)).toBeHidden();
});

test('the tab counts unread stories, and read marks outlast a restart', async ({ page, demo }) => {
  await openNews(page, demo);
  await tab(page, 'More').tap();
  await publish(demo, ...numbered('Flash', 3));
  await expect(tab(page, 'News')).toContainText('3');
  await tab(page, 'News').tap();
  await expect(tab(page, 'News')).toHaveText('News');

  await card(page, 'Flash 3 in brief').tap();
  await expect(button(page, 'Previous story')).toBeDisabled();
  await button(page, 'Next story').tap();
  await button(page, 'Next story').tap();
  await expect(heading(page, 'Flash 1 in brief')).toBeVisible();
  await button(page, 'Previous story').tap();
  await expect(heading(page, 'Flash 2 in brief')).toBeVisible();
  await publish(demo, { id: 'Flash 2 in brief', withdrawn: true }, { headline: 'Unopened' });
  await expect(heading(page, 'Test Wire has withdrawn this story')).toBeVisible();

  await restart(page, demo);
  await expect(tab(page, 'News')).toContainText('1');
  await tab(page, 'News').tap();
  await expect(card(page, 'Flash 1 in brief')).toContainText('Read');
  await expect(card(page, 'Unopened')).not.toContainText('Read');
});

test('filters combine with a watchlist, are remembered and follow corrections', async ({
  page,
  demo,
}) => {
  const passing = { rics: ['ALDB.N'], market: 'mea', sourceType: 'web', topics: ['deals'] };
  await publish(
    demo,
    { ...passing, headline: 'Passes all four' },
    { ...passing, headline: 'Off the list', rics: ['GOLD'] },
    { ...passing, headline: 'Other market', market: 'asia' },
    { ...passing, headline: 'Other source', sourceType: 'press' },
    { ...passing, headline: 'Other topic', topics: ['fx'] },
  );
  await openNews(page, demo);
  await tab(page, 'Deals').tap();
  await button(page, 'Filters').tap();
  for (const name of ['Equities', 'Middle East & Africa', 'Web']) {
    await page.getByRole('radio', { name }).tap();
  }
  await button(page, 'Show stories').tap();
  const cards = page.getByTestId('stories').getByRole('button');
  await expect(cards).toHaveText([/Passes all four/]);

  await restart(page, demo);
  await tab(page, 'News').tap();
  await expect(cards).toHaveText([/Passes all four/]);
  await button(page, 'Remove filter Equities').tap();
  await expect(cards).toHaveCount(2);
  await publish(
    demo,
    { ...passing, headline: 'Passes all four', market: 'asia' },
    { id: 'Off the list', withdrawn: true },
  );
  await button(page, 'Clear filters').tap();
  await expect(card(page, 'Other topic')).toBeVisible();
});

test('long stories are readable offline, and with the server gone after a restart', async ({
  page,
  context,
  demo,
}) => {
  const body = (n) => `Text number ${n}.\n\n${'A long paragraph follows here. '.repeat(300)}${n}`;
  await publish(demo, ...numbered('Long', 50).map((story, n) => ({ ...story, body: body(n + 1) })));
  await openNews(page, demo);
  await context.setOffline(true);
  await card(page, 'Long 49 in brief').tap();
  await expect(page.getByText('Text number 49.')).toBeVisible();
  await expect(page.getByText(/^Offline, last updated/).last()).toBeVisible();

  await context.route(/\/news(\/\w|\?)/, (route) => route.abort());
  await context.setOffline(false);
  // The saved copy is written a moment after the feed arrives.
  await expect(async () => {
    await page.waitForTimeout(1500);
    await restart(page, demo);
    await tab(page, 'News').tap();
    await card(page, 'Long 48 in brief').tap({ timeout: 5000 });
  }).toPass({ timeout: 40_000 });
  await expect(page.getByText('Text number 48.')).toBeVisible();
});

test('a premium story is a locked headline, and an open copy of it can be shared', async ({
  page,
  context,
  demo,
}) => {
  const headline = 'Quill Paper agrees to buy a smaller rival';
  const url = 'https://example.com/quill';
  await publish(
    demo,
    { headline, body: 'Secret terms.', premium: true },
    { headline, body: 'In brief.', source: 'Open Tape', url },
  );
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, demo, 'basic');
  await tab(page, 'News').tap();
  await expect(card(page, headline)).toContainText(/Test Wire, Open Tape.*Locked/);
  await card(page, headline).tap();
  await expect(heading(page, 'Premium story')).toBeVisible();
  await expect(page.getByText('Secret terms.')).toHaveCount(0);

  await button(page, 'Open Tape').tap();
  await expect(page.getByText('In brief.')).toBeVisible();
  await expect(button(page, 'Open the original')).toBeVisible();
  await button(page, 'Share').tap();
  await expect(page.getByText('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${headline} (Open Tape)\n${url}`,
  );
});
