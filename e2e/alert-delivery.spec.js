import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { addEquity, saveLevel, sendPrices, test } from './support/alerts.js';
import { button, expect, tab } from './support/fixtures.js';

const FIRED = 'ZZA above 105.00';

/** These devices are desktops, with a mouse. */
async function signInHere(page) {
  await page.getByLabel('User ID').fill('fresh');
  await button(page, 'Next').click();
  await page.getByLabel('Password').fill(DEMO_PASSWORD);
  await button(page, 'Sign in').click();
}

async function openSignedIn(openDevice, demo) {
  const device = await openDevice();
  const registered = device.page.waitForResponse('**/devices/current/fires');
  await device.page.goto(demo.url);
  await signInHere(device.page);
  await registered;
  return device;
}

test.beforeEach(({ demo }) => addEquity(demo));

test('check 8: one push on each device, one of them hidden, one mail and one history entry', async ({
  openDevice,
  demo,
  smtp,
}) => {
  const desk = await openSignedIn(openDevice, demo);
  const away = await openSignedIn(openDevice, demo);
  await saveLevel(desk.page, '105');
  await away.hide();
  await expect.poll(away.visibility).toBe('hidden');

  await sendPrices(demo, 'ZZA', '106');
  for (const device of [desk, away]) await expect.poll(device.shown).toEqual([FIRED]);
  expect((await smtp.next()).subject).toBe(`Alert: ${FIRED}`);
  await expect(desk.page.getByText(/^Cooling until \d\d:\d\d/).first()).toBeVisible();

  await desk.tapNotification();
  await expect(button(desk.page, 'Create alert')).toBeVisible();
  await sendPrices(demo, 'ZZA', '104', '107');
  await expect(desk.page.getByText('107.00').first()).toBeVisible();

  await button(desk.page, 'Back').click();
  await tab(desk.page, 'History').click();
  await expect(desk.page.getByText('Push shown · Email sent')).toHaveCount(1);
  await expect(desk.page.getByText('Zed Works at 106.00')).toHaveCount(1);
  expect([await desk.shown(), await away.shown()]).toEqual([[], [FIRED]]);
  expect([smtp.received.length, await away.visibility()]).toEqual([1, 'hidden']);
});

test('a tap opens the instrument once, through sign-in and from a cold start (case 34)', async ({
  openDevice,
  demo,
}) => {
  const device = await openSignedIn(openDevice, demo);
  const { page } = device;
  await saveLevel(page, '105');
  await sendPrices(demo, 'ZZA', '106');
  await expect.poll(device.shown).toEqual([FIRED]);
  const target = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration('/app/notifications/');
    return (await registration.getNotifications())[0].data;
  });
  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('User ID')).toBeVisible();

  // The address that the worker opens when no tab is left. Only a real click may open a window.
  const coldStart = async () => {
    await page.goto('about:blank');
    await page.goto(`${demo.url}/app/#alert=${encodeURIComponent(target)}`);
  };
  await coldStart();
  await signInHere(page);
  await expect(button(page, 'Create alert')).toBeVisible();
  await coldStart();
  await expect(page.getByText(/No watchlists/)).toBeVisible();
  await expect(button(page, 'Create alert')).toHaveCount(0);
});

test('a test goes to every signed-in device and to email, and not to one that signed out', async ({
  openDevice,
  demo,
  smtp,
}) => {
  const desk = await openSignedIn(openDevice, demo);
  const left = await openSignedIn(openDevice, demo);
  await tab(left.page, 'More').click();
  await button(left.page, 'Sign out').click();
  await expect(left.page.getByLabel('User ID')).toBeVisible();

  await tab(desk.page, 'More').click();
  await desk.page.getByRole('button', { name: /^Send a test/ }).click();
  await expect.poll(desk.shown).toEqual(['Test alert']);
  expect((await smtp.next()).subject).toBe('Alert: Test alert');
  await desk.tapNotification();
  await expect(desk.page.getByText('Push shown · Email sent')).toBeVisible();
  expect(await left.shown()).toEqual([]);
});
