import { test as baseTest, expect } from "@playwright/test";

import { startProductionServer } from "../support/productionServer";

/** Gives each test its own production server and database, and fails it on an uncaught page error. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const server = await startProductionServer();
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

/** Today's date, as YYYY-MM-DD, in the browser's time zone. */
export function getBrowserToday() {
  return new Date().toLocaleDateString("en-CA", { timeZone: "America/Chicago" });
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
