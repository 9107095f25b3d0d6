import { buildSnapshot, postGames } from "../support/games";
import { expect, test } from "./fixtures";
import { waitUntilCached } from "./scores";

const OFFLINE_BANNER = /^Offline – updated \d{1,2}:\d\d/;

test.beforeEach(async ({ server }) => {
  await postGames(server, [
    buildSnapshot({ home: "texas", away: "lsu", status: "final", homeRuns: 5, awayRuns: 2 }),
  ]);
  await server.context.runPendingJobs();
});

const getTexasRow = (page) =>
  page.getByRole("button", {
    name: "Texas, conference 1-0, percentage 1.000, overall 1-0, streak W1",
  });

async function pickConference(page, name) {
  await page.getByRole("button", { name: "Conference", exact: true }).click();
  await page.getByRole("searchbox", { name: "Search conferences" }).fill(name);
  await page.getByRole("radio", { name, exact: true }).click();
}

test("Acceptance check 11: Standings opens offline with cached rows and the banner", async ({
  page,
  context,
}) => {
  const screensLoaded = page.waitForEvent("requestfinished", (request) =>
    request.url().includes("deferredBundle"),
  );
  await page.goto("");
  await screensLoaded;
  await waitUntilCached(page, "confPct");
  await context.setOffline(true);

  await page.getByRole("tab", { name: "Standings" }).click();
  await expect(page.getByRole("heading", { name: "Standings" })).toBeVisible();
  await pickConference(page, "SEC");

  await expect(getTexasRow(page)).toBeVisible();
  await expect(page.getByRole("status").getByText(OFFLINE_BANNER)).toBeVisible();
});

test("the conference and its rows survive a reload while the API is down", async ({ page }) => {
  await page.goto("standings");
  await pickConference(page, "SEC");
  await waitUntilCached(page, "confPct");
  await waitUntilCached(page, "powerRank");
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );

  await page.reload();

  await expect(getTexasRow(page)).toBeVisible();
  await expect(page.getByRole("status").getByText(OFFLINE_BANNER)).toBeVisible();
});

test("a team's head-to-head sheet leads to its games", async ({ page }) => {
  await page.goto("standings");
  await pickConference(page, "SEC");
  await getTexasRow(page).click();

  await expect(page.getByRole("link", { name: "LSU, 1-0" })).toBeVisible();
  await page.getByRole("link", { name: "W 5–2 Mar 1" }).click();
  await expect(page).toHaveURL(/\/games\/\d+$/);
});

test("a wide window gives the table its whole width", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("standings");
  await pickConference(page, "SEC");
  expect((await getTexasRow(page).boundingBox()).width).toBeGreaterThan(1100);
});

test("searching a conference opens its standings", async ({ page }) => {
  await page.goto("search");
  await page.getByRole("searchbox").fill("SEC");
  await page.getByRole("link", { name: /SEC Baseball standings/ }).click();
  await expect(getTexasRow(page)).toBeVisible();
});

test("the RPI and a résumé open again while the API is down", async ({ page }) => {
  await page.goto("rpi");
  await page.getByRole("link", { name: /^Number 1, Texas/ }).click();
  await waitUntilCached(page, "opponentRank");
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );

  await page.goto("rpi");
  await page.getByRole("link", { name: /^Number 1, Texas/ }).click();

  await expect(page.getByRole("link", { name: /vs LSU/ }).first()).toBeVisible();
});
