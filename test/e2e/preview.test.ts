import { expect, test } from '@playwright/test';
import { openPhonePage } from '../../dev/browser/launch-browser';
import { servePreview } from '../../dev/browser/serve-preview';
import { DEMO_EMAIL, seedDemoAccount } from '../../dev/server/seed-account';
import { startTestServer } from '../../dev/server/start-test-server';

const TRACKER_TITLES = [
  'Steps',
  'Water',
  'Habits',
  'Expenses',
  'Goals',
  'Workouts',
  'Attendance',
  'Assignments',
  'Mood',
];

let server;
let preview;

test.beforeAll(async () => {
  [server, preview] = await Promise.all([startTestServer(), servePreview()]);
});

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test.afterAll(async () => {
  preview.stop();
  await server.stop();
});

/** A time zone in which it is now about noon, so that no test spans midnight. */
function findNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function openApp(browser, path, credentials) {
  const page = await openPhonePage(browser, {
    previewUrl: preview.url,
    apiUrl: server.url,
    credentials,
    timezoneId: findNoonTimeZone(),
  });
  await page.goto(path);
  return page;
}

async function signInThroughScreens(page, email) {
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(server.mailer.getLastCode(email));
}

async function visitTrackers(page) {
  for (const title of TRACKER_TITLES) {
    await page.getByRole('button', { name: new RegExp(`^${title}:`) }).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
}

test('water logged without the server survives a reload and reaches a second profile', async ({
  browser,
}) => {
  const page = await openApp(browser, '/water');
  await signInThroughScreens(page, 'offline@example.com');
  await expect(page.getByText('No water logged')).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort('connectionrefused'));
  await page.getByRole('button', { name: 'Add 500 ml' }).click();
  await expect(page.getByText('Offline – changes will sync')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Edit 500 ml/ })).toBeVisible();
  await expect(page.getByText('Offline – changes will sync')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Offline – changes will sync')).toBeHidden();

  const secondPage = await openApp(browser, '/water', await server.signIn('offline@example.com'));
  await expect(secondPage.getByRole('button', { name: /^Edit 500 ml/ })).toBeVisible();
});

test('a swipe deletes a water entry', async ({ browser }) => {
  const page = await openApp(browser, '/water', await server.signIn('swipe@example.com'));
  await expect(page.getByRole('button', { name: 'Change water goal' })).toBeEnabled();
  await page.getByRole('button', { name: 'Add 500 ml' }).click();
  const row = page.getByRole('button', { name: /^Edit 500 ml/ });

  await row.dragTo(row, {
    sourcePosition: { x: 280, y: 20 },
    targetPosition: { x: 20, y: 20 },
    steps: 10,
    force: true,
  });

  await expect(page.getByText('No water logged')).toBeVisible();
});

test('every tracker of the demo account opens without an error', async ({ browser }) => {
  await seedDemoAccount(server.databaseUrl);
  const page = await openApp(browser, '/', await server.signIn(DEMO_EMAIL));
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('Getting your history')).toBeHidden();

  await visitTrackers(page);

  expect(await page.pageErrors()).toEqual([]);
});
