import { button, expect, tab } from './fixtures.js';

export const offlineBanner = (page) => page.getByText(/^Offline, last updated .*\d\d:\d\d$/).last();

export async function manageLists(page, work) {
  await button(page, 'List menu').tap();
  await button(page, 'Manage lists').tap();
  await work();
  await button(page, 'Back').tap();
}

export async function renameList(page, from, to) {
  await manageLists(page, async () => {
    await button(page, `Rename ${from}`).tap();
    await page.getByLabel('List name').fill(to);
    await button(page, 'Save').tap();
  });
  await expect(tab(page, to)).toBeVisible();
}

/** The keys that the app holds in the browser's storage. */
export const storedKeys = (page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('fmd'));
    return answer(database.transaction('values').objectStore('values').getAllKeys());
  });

/** Waits until the app's files, and a reply of each subject, are on the device. */
export async function untilSaved(page, subjects = ['quotes', 'instruments']) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  for (const subject of subjects) {
    await expect.poll(async () => `${await storedKeys(page)}`).toContain(` ${subject}/`);
  }
}
