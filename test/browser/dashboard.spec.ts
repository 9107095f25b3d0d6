import { addDays } from "@chalkline/core/format/dates";

import { runTransaction } from "../../server/platform/database/transaction";
import { storePoll } from "../../server/ingest/polls/storePoll";
import { buildSnapshot, postGames } from "../support/games";
import { expect, getBrowserToday, test } from "./fixtures";
import { getGameCard, pollUntil, readCardLabels } from "./scores";

function buildTodayGame(away, home, overrides) {
  return buildSnapshot({
    date: getBrowserToday(),
    away,
    home,
    awayRuns: 1,
    homeRuns: 2,
    inning: 5,
    half: "top",
    ...overrides,
  });
}

async function postFullDay(server, gameCount) {
  const { teams } = await server.getJson("/teams?sport=baseball");
  await postGames(
    server,
    Array.from({ length: gameCount }, (_, index) =>
      buildTodayGame(teams[2 * index].id, teams[2 * index + 1].id),
    ),
  );
}

test("Acceptance check 1: a fresh install opens on today's baseball games", async ({
  page,
  server,
}) => {
  await postGames(server, [
    buildTodayGame("lsu", "texas"),
    buildTodayGame("ucla", "oklahoma", { sport: "softball" }),
    buildTodayGame("duke", "clemson", { date: addDays(getBrowserToday(), -1), status: "final" }),
  ]);
  await page.goto("");
  await expect.poll(() => readCardLabels(page)).toEqual(["LSU 1, Texas 2, Top 5th"]);
});

test("Acceptance check 1: a fresh install on an empty day reads No games scheduled", async ({
  page,
}) => {
  await page.goto("");
  await expect(page.getByText("No games scheduled")).toBeVisible();
});

test("a phone shows three whole cards without scrolling", async ({ page, server }) => {
  await postFullDay(server, 4);
  await page.goto("");
  await expect(page.getByTestId("game-card").nth(2)).toBeInViewport({ ratio: 1 });
});

test.describe("after scrolling down a full day", () => {
  test.beforeEach(async ({ page, server }) => {
    await postFullDay(server, 40);
    await page.goto("");
    await page.getByTestId("game-card").first().hover();
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole("tab", { name: "Softball" })).not.toBeInViewport();
  });

  test("the dates stay on screen", async ({ page }) => {
    await expect(page.getByRole("button", { name: "Pick a date" })).toBeInViewport({ ratio: 1 });
  });

  test("a filter starts its list at the top without moving the chips", async ({ page }) => {
    const chip = page.getByRole("button", { name: "All", exact: true });
    const position = await chip.boundingBox();
    await page.getByRole("button", { name: "Top 25" }).click();
    await chip.click();
    await expect(page.getByText("Today · 40 games")).toBeInViewport();
    expect(await chip.boundingBox()).toEqual(position);
  });
});

test("news is one tap away on a full day", async ({ page, server }) => {
  await postFullDay(server, 150);
  await page.goto("");
  await page.getByRole("link", { name: "News", exact: true }).click();
  await expect(page).toHaveURL(/\/app\/news$/);
});

test("Back from a game returns to the same scroll position", async ({ page, server }) => {
  await postFullDay(server, 60);
  await postGames(server, [buildTodayGame("tulane", "texas", { status: "final", inning: 9 })]);
  await page.goto("");
  const lastCard = getGameCard(page, "Tulane 1, Texas 2");
  await page.getByTestId("game-card").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(lastCard).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await lastCard.click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(lastCard).toBeInViewport();
});

test("Tab reaches every card of a long list", async ({ page, server }) => {
  await postFullDay(server, 30);
  await postGames(server, [buildTodayGame("tulane", "texas", { status: "final", inning: 9 })]);
  await page.goto("");
  await page.getByRole("button", { name: "Dismiss" }).click();
  await getGameCard(page, /Top 5th/)
    .first()
    .focus();
  // Each card has three stops: itself and two stars.
  for (let stop = 0; stop < 30 * 3; stop++) await page.keyboard.press("Tab");
  await expect(getGameCard(page, "Tulane 1, Texas 2")).toBeFocused();
});

test.describe("dates", () => {
  test.beforeEach(async ({ page, server }) => {
    await postGames(server, [
      buildSnapshot({ date: "2025-03-01", status: "final", awayRuns: 1, homeRuns: 9 }),
    ]);
    await page.clock.install({ time: "2025-04-10T18:00:00Z" });
  });

  test("an empty day offers the nearest day with games", async ({ page }) => {
    await page.goto("");
    await page.getByRole("button", { name: "Nearest games: Sat, Mar 1" }).click();
    await expect(getGameCard(page, "UC Davis 1, Texas 9")).toBeVisible();
  });

  test("a date picked in the calendar survives a reload", async ({ page }) => {
    await page.goto("");
    await page.getByRole("button", { name: "Pick a date" }).click();
    await page.getByRole("button", { name: "Previous month" }).click();
    await page.getByRole("button", { name: "March 1, 2025, has games" }).click();
    await expect(page).toHaveURL(/date=2025-03-01/);
    await page.reload();
    await expect(getGameCard(page, "UC Davis 1, Texas 9")).toBeVisible();
  });

  test("Back from a reloaded game keeps the date", async ({ page }) => {
    await page.goto("?date=2025-03-01");
    await getGameCard(page, "UC Davis 1, Texas 9").click();
    await expect(page).toHaveURL(/\/games\//);
    await page.reload();
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await expect(page).toHaveURL(/date=2025-03-01/);
  });

  test("the browser's Back from a reloaded game keeps the date", async ({ page }) => {
    await page.goto("?date=2025-03-01");
    await getGameCard(page, "UC Davis 1, Texas 9").click();
    await expect(page).toHaveURL(/\/games\//);
    await page.reload();
    await page.getByTestId("home-score").waitFor();
    await page.goBack();
    await expect(getGameCard(page, "UC Davis 1, Texas 9")).toBeVisible();
  });

  test("Today leads back from another date", async ({ page }) => {
    await page.goto("?date=2025-03-01");
    await page.getByRole("button", { name: "Back to today" }).click();
    await expect(
      page.getByRole("button", { name: "Today, April 10", pressed: true }),
    ).toBeInViewport();
  });

  test("an address with an impossible date opens today", async ({ page }) => {
    await page.goto("?date=2025-02-31");
    await expect(
      page.getByRole("button", { name: "Today, April 10", pressed: true }),
    ).toBeVisible();
  });
});

test.describe("filters", () => {
  const ACC_GAME = "Duke 1, Clemson 2, Top 5th";
  const RANKED_GAME = "LSU 1, Texas 2, Top 5th";

  test.beforeEach(async ({ page, server }) => {
    await postGames(server, [buildTodayGame("duke", "clemson"), buildTodayGame("lsu", "texas")]);
    const poll = {
      sport: "baseball",
      name: "Media poll",
      date: getBrowserToday(),
      ranks: [{ teamId: "baseball-lsu", rank: 3 }],
    };
    await runTransaction(server.context, (transaction) => storePoll(transaction, poll));
    await page.goto("");
    await expect.poll(() => readCardLabels(page)).toEqual([RANKED_GAME, ACC_GAME]);
  });

  test("Top 25 lists the games of ranked teams, without a connection", async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await page.getByRole("button", { name: "Top 25" }).click();
    await expect.poll(() => readCardLabels(page)).toEqual([RANKED_GAME]);
  });

  test("a conference found by search lists its games", async ({ page }) => {
    await page.getByRole("button", { name: "Conference" }).click();
    await page.getByRole("searchbox", { name: "Search conferences" }).fill("acc");
    await expect(page.getByRole("radio")).toHaveCount(1);
    await page.getByRole("radio", { name: "ACC" }).click();
    await expect.poll(() => readCardLabels(page)).toEqual([ACC_GAME]);
  });

  test("Following with nothing followed leads to the team picker", async ({ page }) => {
    await page.getByRole("button", { name: "Following" }).click();
    await page.getByRole("link", { name: "Choose teams" }).click();
    await expect(page).toHaveURL(/following\/teams$/);
  });

  test("each sport remembers its own filter across a restart", async ({ page }) => {
    await page.getByRole("button", { name: "Top 25" }).click();
    await page.getByRole("tab", { name: "Softball" }).click();
    await page.waitForFunction(
      () =>
        JSON.parse(JSON.parse(localStorage.getItem("persist:state")).preferences).sport ===
        "softball",
    );
    await page.reload();
    await expect(
      page.getByRole("button", { name: "All", exact: true, pressed: true }),
    ).toBeVisible();
    await page.getByRole("tab", { name: "Baseball" }).click();
    await expect(page.getByRole("button", { name: "Top 25", pressed: true })).toBeVisible();
  });
});

test("a game that is live at 00:01 stays on today's scoreboard", async ({ page, server }) => {
  const game = { date: "2025-03-01", awayRuns: 3, homeRuns: 3, inning: 12, half: "top" };
  await postGames(server, [buildSnapshot(game)]);
  await page.clock.install({ time: "2025-03-01T23:55:00-06:00" });
  await page.goto("");
  await expect(getGameCard(page, "Top 12th")).toBeVisible();
  await page.clock.fastForward("06:00");
  await expect(page.getByRole("button", { name: "Today, March 2", pressed: true })).toBeVisible();
  await expect(getGameCard(page, "Top 12th")).toBeVisible();
});

test("a game postponed from Friday to Sunday is listed once, on Sunday", async ({
  page,
  server,
}) => {
  await postGames(server, [
    buildSnapshot({ sourceId: "1", date: "2025-02-28", status: "postponed" }),
  ]);
  await page.goto("?date=2025-02-28");
  await expect(getGameCard(page, "Postponed")).toBeVisible();
  await postGames(server, [
    buildSnapshot({ sourceId: "1", date: "2025-03-02", status: "scheduled" }),
  ]);
  await page.getByRole("button", { name: "Sun, March 2," }).click();
  await expect.poll(() => readCardLabels(page)).toEqual(["UC Davis at Texas, TBA"]);
  await page.getByRole("button", { name: "Fri, February 28" }).click();
  await expect(page.getByText("No games scheduled")).toBeVisible();
});

test("a new score moves no card", async ({ page, server }) => {
  await postGames(server, [
    buildTodayGame("duke", "clemson"),
    buildTodayGame("lsu", "texas"),
    buildTodayGame("rice", "tulane"),
  ]);
  await page.clock.install();
  await page.goto("");
  await expect(page.getByTestId("game-card")).toHaveCount(3);
  const labelsBefore = await readCardLabels(page);
  await postGames(server, [buildTodayGame("lsu", "texas", { awayRuns: 7 })]);
  await pollUntil(page, (options) => expect(getGameCard(page, "LSU 7")).toBeVisible(options));
  expect(await readCardLabels(page)).toEqual(
    labelsBefore.map((label) => label.replace("LSU 1", "LSU 7")),
  );
});

test.describe("in Honolulu", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("a game at 20:05 EDT starts at 2:05 PM on the same date", async ({ page, server }) => {
    await postGames(server, [
      buildSnapshot({
        date: "2025-04-05",
        status: "scheduled",
        startTime: "2025-04-05T20:05:00-04:00",
      }),
    ]);
    await page.clock.install({ time: "2025-04-05T20:00:00Z" });
    await page.goto("?date=2025-04-05");
    await expect(page.getByTestId("game-card")).toContainText("2:05 PM");
  });
});

test("a wide window keeps the side rail beside a game", async ({ page, server }) => {
  await postGames(server, [buildTodayGame("lsu", "texas")]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("");
  await getGameCard(page, /^LSU \d/).click();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page).toHaveURL(/\/app\/more$/);
});
