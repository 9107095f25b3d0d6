import { buildGame } from "../support/apiFixtures";
import { expect, getBrowserToday } from "./fixtures";
import { expectHeaderScore, getGameCard, pollUntil, test, waitUntilCached } from "./scores";

const getOfflineBanner = (page) => page.getByText(/^Offline – updated \d{1,2}:\d\d/);
const getLiveCard = (page) => getGameCard(page, "LSU 1, Texas 2");

async function cacheScoreboard(page) {
  await page.goto("");
  await expect(getLiveCard(page)).toBeVisible();
  await waitUntilCached(page, "game-1");
  await waitUntilCached(page, "Clemson");
}

test.beforeEach(({ fakeApi }) => fakeApi.setGames([buildGame({ date: getBrowserToday() })]));

for (const failure of ["network", 503]) {
  test(`cached scores show with the offline banner after a restart during a ${failure} failure`, async ({
    page,
    fakeApi,
  }) => {
    await cacheScoreboard(page);
    fakeApi.setFailure(failure);
    await page.reload();
    await expect(getLiveCard(page)).toBeVisible();
    await expect(getOfflineBanner(page)).toBeVisible();
  });
}

test("a slow server shows cached scores with the offline banner until it answers", async ({
  page,
  fakeApi,
}) => {
  await cacheScoreboard(page);
  const releaseResponses = fakeApi.delayResponses();
  await page.reload();
  await expect(getLiveCard(page)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  releaseResponses();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test("the offline banner follows the device's connection", async ({ page, context }) => {
  await cacheScoreboard(page);
  await context.setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await context.setOffline(false);
  await expect(getOfflineBanner(page)).toBeHidden();
});

test("a failed first load offers Retry and does not read No games scheduled", async ({
  page,
  fakeApi,
}) => {
  fakeApi.setFailure(503);
  await page.goto("");
  await expect(page.getByText("Couldn’t load this")).toBeVisible();
  await expect(page.getByText("No games scheduled")).toBeHidden();
  fakeApi.setFailure(null);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(getLiveCard(page)).toBeVisible();
});

test("the scoreboard recovers by itself when the server returns", async ({ page, fakeApi }) => {
  fakeApi.setFailure("network");
  await page.clock.install();
  await page.goto("");
  await expect(page.getByText("Couldn’t load this")).toBeVisible();
  fakeApi.setFailure(null);
  await pollUntil(page, (options) => expect(getLiveCard(page)).toBeVisible(options));
});

test("a captive portal's page does not replace cached scores", async ({ page }) => {
  await cacheScoreboard(page);
  await page.route("**/games?*", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Stadium Wi-Fi</h1>" }),
  );
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getLiveCard(page)).toBeVisible();
});

test("a tapped game shows its header before the server answers", async ({ page, fakeApi }) => {
  await cacheScoreboard(page);
  fakeApi.delayResponses();
  await getLiveCard(page).click();
  await expectHeaderScore(page, 1, 2);
});

test("the app starts with corrupt stored state", async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem("persist:cache", '{"queries":');
    localStorage.setItem("persist:state", "not JSON");
  });
  await page.goto("");
  await expect(getLiveCard(page)).toBeVisible();
});

test("a screen whose code failed to download opens on Retry", async ({ page }) => {
  await page.route("**/deferredBundle-*.js", (route) => route.abort());
  await page.goto("privacy");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await page.unroute("**/deferredBundle-*.js");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("heading", { name: "Chalkline", exact: true })).toBeHidden();
  await expect(page.getByRole("button", { name: "Back", exact: true })).toBeVisible();
});
