import {launchChromium} from './chromium.mjs';

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};
const START_TIME = '2027-01-10T09:41:00';

let browser;
let consoleProblems = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  const problems = consoleProblems;
  consoleProblems = [];
  if (problems.length > 0) {
    throw new Error(`The page logged:\n${problems.join('\n')}`);
  }
});

afterAll(() => browser.close());

export function waitUntilReady(page) {
  return page.waitForFunction(
    () => window.jotfold?.store.startState === 'ready',
    null,
    {timeout: 90000},
  );
}

/**
 * Opens a fresh install of the app in London at `START_TIME`, with the clock
 * running. A console error or warning fails the test.
 */
export async function openApp({
  link,
  hasSampleNotes,
  safeAreaInsets,
  ...contextOptions
} = {}) {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  context.setDefaultTimeout(20000);
  await context.clock.install({time: `${START_TIME}Z`});
  const page = await context.newPage();
  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
  }
  page.on('pageerror', error => consoleProblems.push(error.stack));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });
  const query = link ? `?${new URLSearchParams({link})}` : '';
  await page.goto(process.env.PREVIEW_URL + query, {timeout: 90000});
  if (!contextOptions.viewport || contextOptions.viewport.width < 900) {
    await waitUntilReady(page);
  }
  if (hasSampleNotes) {
    await page.evaluate(() => window.jotfold.loadSampleNotes());
  }
  return page;
}
