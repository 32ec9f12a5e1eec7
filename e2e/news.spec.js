import { button, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

test('a story published while the feed is open appears, and its chip opens the instrument', async ({
  page,
  demo,
}) => {
  const publish = (headline) =>
    page.request.post(`${demo.url}/ingest/news`, {
      headers: { authorization: `Bearer ${demo.feedKey}` },
      data: { stories: [{ id: headline, headline, body: 'Full text.', source: 'Test Wire' }] },
    });
  await signIn(page, demo);
  await tab(page, 'News').tap();
  await expect(page.getByText('Meridian Wire').first()).toBeVisible();

  await publish('Aldermere Bank names a new chair');
  await page.getByRole('button', { name: /names a new chair/ }).tap();
  await expect(button(page, 'Share')).toBeVisible();
  await page
    .getByRole('button', { name: /^ALDB\.N/ })
    .last()
    .tap();
  await expect(page.getByRole('tab', { name: '1D' })).toBeVisible();
});
