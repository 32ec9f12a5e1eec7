import { button, expect, test } from './support/fixtures.js';
import { centreOf, finger, openList, row, setHidden, shownRics } from './support/watchlists.js';

test.use({ still: true });

const ABC = ['A', 'B', 'C'];
const expectLifted = (page, ric) => expect(page.getByTestId('lifted-row')).toContainText(ric);
const expectOrder = (page, rics) => expect.poll(() => shownRics(page)).toEqual(rics);
const undo = (page, ric) =>
  page
    .getByRole('alert')
    .filter({ hasText: `Removed ${ric}` })
    .getByRole('button')
    .click();

/** A real mouse, with a finger's interface. */
function mouse(page) {
  const send = (x, y, steps) => page.mouse.move(x, y, { steps });
  let at;
  return {
    down: (point) => Promise.all([send((at = point).x, at.y, 1), page.mouse.down()]),
    moveTo: (to, steps = 8) => send((at = { ...at, ...to }).x, at.y, steps),
    up: () => page.mouse.up(),
  };
}

async function swipe(page, pointer, ric, distance) {
  const centre = await centreOf(row(page, ric));
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([pointer.down(centre), pointer.moveTo({ x: centre.x - 20 }, 1)]);
  await pointer.moveTo({ x: centre.x - distance });
  await pointer.up();
}

/** A stray press would have covered the list with the instrument. */
async function expectStillOnList(page) {
  await page.waitForTimeout(300);
  await expect(button(page, 'List menu')).toBeVisible();
}

test('check 4: a row dragged to the top is there after a restart (case 22)', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, ABC);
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

test('a mouse drags and swipes rows without opening them, and then opens one', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, ABC);
  const pointer = mouse(page);
  const to = await centreOf(row(page, 'C'));
  const gapTop = (await row(page, 'A').boundingBox()).y;
  await pointer.down(await centreOf(row(page, 'A')));
  await expectLifted(page, 'A');
  await pointer.moveTo(to);
  await expect.poll(async () => (await row(page, 'B').boundingBox()).y).toBe(gapTop);
  await pointer.up();
  await expect.poll(api.storedRics).toEqual(['B', 'C', 'A']);
  await expectStillOnList(page);

  await swipe(page, pointer, 'B', 40);
  await expectStillOnList(page);
  await swipe(page, pointer, 'C', 170);
  await expect.poll(api.storedRics).toEqual(['B', 'A']);
  await expectStillOnList(page);
  await row(page, 'A').click();
  await expect(button(page, 'Add to watchlist')).toBeVisible();
});

test('rows swiped away one after another return to their places in any order', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, [...ABC, 'D']);
  const touch = await finger(page);
  // An undo's few seconds, which a slow machine could use up, do not run in the background.
  await setHidden(page, true);
  await swipe(page, touch, 'B', 170);
  await expectOrder(page, ['A', 'C', 'D']);
  await swipe(page, touch, 'C', 170);
  await expectOrder(page, ['A', 'D']);
  await undo(page, 'B');
  await undo(page, 'C');
  await setHidden(page, false);
  await expectOrder(page, [...ABC, 'D']);
  await expect.poll(api.storedRics).toEqual([...ABC, 'D']);
});

for (const [name, takeHold] of Object.entries({ finger, mouse })) {
  test(`pulling down with a ${name} refreshes the list`, async ({ page, demo }) => {
    await openList(page, demo, ABC);
    const pointer = await takeHold(page);
    const centre = await centreOf(row(page, 'A'));
    await Promise.all([pointer.down(centre), pointer.moveTo({ y: centre.y + 30 }, 1)]);
    await pointer.moveTo({ y: centre.y + 200 });
    await expect(page.getByLabel('Refreshing')).toBeVisible();
    const synced = page.waitForResponse(/\/sync\b/);
    await pointer.up();
    await synced;
    await expect(page.getByLabel('Refreshing')).toBeHidden();
    await expectStillOnList(page);
  });
}

test('the keyboard walks, moves and removes rows', async ({ page, demo }) => {
  const api = await openList(page, demo, ABC);
  await row(page, 'A').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Alt+ArrowUp');
  await expectOrder(page, ['B', 'A', 'C']);
  await expect(row(page, 'B')).toBeFocused();
  await page.keyboard.press('Delete');
  await expect.poll(api.storedRics).toEqual(['A', 'C']);
  await expect(row(page, 'A')).toBeFocused();
});
