import { button, expect, signIn, test } from './support/fixtures.js';
import { backend, centreOf, finger, row, shownRics } from './support/watchlists.js';

test.use({ still: true });

async function openList(page, demo, rics) {
  const api = await backend(demo);
  await api.addInstruments(rics.map((ric) => ({ ric })));
  await api.addList(rics);
  await signIn(page, demo, 'fresh');
  return api;
}

// A lifted row is drawn a second time, above the list.
const expectLifted = (page, ric) => expect(page.getByTestId(`row:${ric}`)).toHaveCount(2);

test('check 4: a row dragged to the top is there after a restart (case 22)', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, ['A', 'B', 'C']);
  const touch = await finger(page);
  const top = await centreOf(row(page, 'A'));
  await touch.down(await centreOf(row(page, 'C')));
  await expectLifted(page, 'C');
  await touch.moveTo(top);
  await touch.up();
  await expect.poll(api.storedRics).toEqual(['C', 'A', 'B']);
  await page.reload();
  await expect.poll(() => shownRics(page)).toEqual(['C', 'A', 'B']);
});

test('a drag held at the edge scrolls past more than a screen of 200 rows', async ({
  page,
  demo,
}) => {
  const rics = Array.from({ length: 200 }, (_, index) => `R${index}`);
  const api = await openList(page, demo, rics);
  const touch = await finger(page);
  await touch.down(await centreOf(row(page, 'R1')));
  await expectLifted(page, 'R1');
  await touch.moveTo({ y: 770 });
  const lastDrawn = async () => rics.indexOf((await shownRics(page)).at(-1));
  await expect.poll(lastDrawn).toBeGreaterThan(60);
  await touch.up();
  await expect.poll(async () => (await api.storedRics()).indexOf('R1')).toBeGreaterThan(30);
});

test('a mouse drags a row without opening it', async ({ page, demo }) => {
  const api = await openList(page, demo, ['A', 'B', 'C']);
  const [from, to] = [await centreOf(row(page, 'A')), await centreOf(row(page, 'C'))];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await expectLifted(page, 'A');
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
  await expect.poll(api.storedRics).toEqual(['B', 'C', 'A']);
  await expect(button(page, 'List menu')).toBeVisible();
});

test('a row swiped away returns to its place with Undo', async ({ page, demo }) => {
  const api = await openList(page, demo, ['A', 'B', 'C']);
  const touch = await finger(page);
  const centre = await centreOf(row(page, 'B'));
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([touch.down(centre), touch.moveTo({ x: centre.x - 30 }, 1)]);
  await touch.moveTo({ x: 10 });
  await touch.up();
  await expect(row(page, 'B')).toBeHidden();
  await button(page, 'Undo').click();
  await expect.poll(() => shownRics(page)).toEqual(['A', 'B', 'C']);
  await expect.poll(api.storedRics).toEqual(['A', 'B', 'C']);
});
