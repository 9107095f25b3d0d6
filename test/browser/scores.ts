import { createFakeApi } from "../support/fakeApi";
import { test as baseTest, expect } from "./fixtures";

/** The link of the game card whose label matches `name`, such as "LSU 1, Texas 2, Top 5th". */
export function getGameCard(page, name) {
  return page.getByTestId("game-card").getByRole("link", { name });
}

/** The labels of the game cards, in screen order. */
export function readCardLabels(page) {
  return page
    .getByTestId("game-card")
    .evaluateAll((cards) => cards.map((card) => card.querySelector("a").ariaLabel));
}

export async function expectHeaderScore(page, awayRuns, homeRuns, options) {
  await expect(page.getByTestId(/^(away|home)-score$/)).toHaveText(
    [String(awayRuns), String(homeRuns)],
    options,
  );
}

/** Waits until a response that contains `text` has been written to the device. */
export async function waitUntilCached(page, text) {
  await page.waitForFunction(
    (expected) => localStorage.getItem("persist:cache")?.includes(expected),
    text,
  );
}

/** Advances the page's installed clock by one live poll interval at a time until `check` passes. */
export async function pollUntil(page, check) {
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await check({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

/** Adds `fakeApi`, which answers every request of the page but those for the app's own files. */
export const test = baseTest.extend({
  fakeApi: async ({ page }, use) => {
    const fakeApi = createFakeApi();
    await page.route(
      (url) => !url.pathname.startsWith("/app"),
      async (route, request) => {
        const reply = await fakeApi.handleRequest({
          method: request.method(),
          url: request.url(),
          headers: request.headers(),
          body: request.postDataJSON(),
        });
        await (reply ? route.fulfill({ status: reply.status, json: reply.body }) : route.abort());
      },
    );
    await use(fakeApi);
    await page.unrouteAll({ behavior: "ignoreErrors" });
  },
});
