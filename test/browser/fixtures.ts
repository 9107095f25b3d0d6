import { resolve } from "node:path";

import { test as baseTest, expect } from "@playwright/test";

import { createTestClock, startTestServer } from "../support/testServer";

export const WEB_APP_DIRECTORY = resolve(import.meta.dirname, "../../mobile/dist/web");

/** No test starts this close to midnight, so that "today" is one date from its start to its end. */
const MIDNIGHT_MARGIN_MS = 60_000;

function formatBrowserDate(timeMs) {
  return new Date(timeMs).toLocaleDateString("en-CA", { timeZone: "America/Chicago" });
}

/** Today's date, as YYYY-MM-DD, in the browser's time zone. */
export function getBrowserToday() {
  return formatBrowserDate(Date.now());
}

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
async function waitForStableDate({}, provide) {
  const expectedDate = formatBrowserDate(Date.now() + MIDNIGHT_MARGIN_MS);
  await expect.poll(getBrowserToday, { timeout: 2 * MIDNIGHT_MARGIN_MS }).toBe(expectedDate);
  await provide();
}

/**
 * Gives each test its own server and database, and fails it on an uncaught page error. The server
 * runs in the worker's process, which loads its modules once, and serves the built web app.
 */
export const test = baseTest.extend({
  stableDate: [waitForStableDate, { auto: true, timeout: 0 }],
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const server = await startTestServer({
      clock: createTestClock(),
      webAppDirectory: WEB_APP_DIRECTORY,
    });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(`${server.url}/app/`),
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Stops the page's installed clock, so that the test decides when its timers fire. */
export async function pauseClock(page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
}

/** Drags one finger from `start` to `end`. The browser context needs `hasTouch`. */
export async function swipeTouch(page, start, end, stepCount = 12) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await dispatchTouch("touchStart", [start]);
  for (let step = 1; step <= stepCount; step++) {
    const x = start.x + ((end.x - start.x) * step) / stepCount;
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await dispatchTouch("touchMove", [{ x, y }]);
  }
  await dispatchTouch("touchEnd", []);
  await session.detach();
}
