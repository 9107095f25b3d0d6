import { buildSnapshot, postGames } from "../support/games";
import { storeBrowserSession } from "./accounts";
import { expect, getBrowserToday, test } from "./fixtures";

const TEXAS = { targetType: "team", targetId: "baseball-texas" };

/** Signs in a follower of Texas. Resolves to a live game's id and a function that posts its score. */
async function followLiveGame(page, server) {
  const game = { date: getBrowserToday(), inning: 5, half: "bottom", awayRuns: 0 };
  const postScore = (homeRuns) => postGames(server, [buildSnapshot({ ...game, homeRuns })]);
  const [{ gameId }] = await postScore(0);
  const { token } = await storeBrowserSession(page, server, "fan@example.com");
  await server.request("PUT", "/follows", { token, body: TEXAS });
  return { gameId, postScore };
}

/** Keeps each notification that the page creates in `window.notifications`. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.notifications.push(this);
    }
  };
}

async function receiveScoringAlert(page, server) {
  const { gameId, postScore } = await followLiveGame(page, server);
  await page.context().grantPermissions(["notifications"]);
  await page.addInitScript(recordNotifications);
  const registration = page.waitForResponse("**/me/push");
  await page.goto("settings");
  const toggleResponse = page.waitForResponse("**/me/alerts");
  await page.getByRole("switch", { name: "Scoring" }).click();
  await Promise.all([registration, toggleResponse]);
  await postScore(1);
  await page.waitForFunction(() => window.notifications.length > 0);
  return gameId;
}

test("a followed team's run becomes a browser notification", async ({ page, server }) => {
  await receiveScoringAlert(page, server);
  expect(
    await page.evaluate(() => window.notifications.map(({ title, body }) => [title, body])),
  ).toEqual([["UC Davis 0, Texas 1", "Baseball · Bot 5th · Texas scored."]]);
});

test("a click on a notification opens the game", async ({ page, server }) => {
  const gameId = await receiveScoringAlert(page, server);
  await page.evaluate(() => window.notifications[0].dispatchEvent(new Event("click")));
  await expect(page).toHaveURL(`games/${gameId}`);
});

test("Settings says so when the browser refuses notifications", async ({
  page,
  server,
  context,
}) => {
  await storeBrowserSession(page, server, "fan@example.com");
  await context.grantPermissions([]);
  await page.goto("settings");
  await page.getByRole("switch", { name: "Final score" }).click();
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await expect(page.getByText("in your browser’s settings")).toBeVisible();
});

test("with every toggle off, a followed team's run reaches the scoreboard before its next poll", async ({
  page,
  server,
}) => {
  const { postScore } = await followLiveGame(page, server);
  const longPoll = page.waitForRequest(/me\/sync\?cursor/);
  // Disables the 20 s poll, so that only the long poll can bring the run.
  await page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delay, ...args) =>
      delay > 10_000 ? 0 : setTimeout(callback, delay, ...args);
  });
  await page.goto("");
  await expect(page.getByLabel("UC Davis 0, Texas 0")).toBeVisible();
  await longPoll;
  await postScore(1);
  await expect(page.getByLabel("UC Davis 0, Texas 1")).toBeVisible();
});
