import { buildSnapshot, postGames } from "../support/games";
import { expect, test } from "./fixtures";

const TEAMS = { home: "texas", away: "ole-miss" };

function buildFinal(date, earnedRuns) {
  const pitcher = {
    side: "home",
    name: "Al Pérez",
    number: "21",
    position: "P",
    playerSourceId: "p1",
  };
  const stats = { IP: "9.0", H: 5, ER: earnedRuns, BB: 1, SO: 8 };
  const box = [{ ...pitcher, type: "pitch", decision: "W", stats }];
  return buildSnapshot({ ...TEAMS, date, status: "final", homeRuns: 5, awayRuns: earnedRuns, box });
}

test.beforeEach(async ({ server }) => {
  await postGames(server, [
    buildFinal("2024-03-02", 4),
    buildFinal("2025-03-01", 2),
    buildSnapshot({ ...TEAMS, date: "2025-03-02", status: "scheduled" }),
  ]);
  await server.context.runPendingJobs();
});

async function searchFor(page, text) {
  await page.goto("");
  await page.getByRole("link", { name: "Search" }).click();
  await page.getByRole("searchbox").fill(text);
}

test("Search finds a team by its alias and opens it", async ({ page }) => {
  await searchFor(page, "UNC");
  await page.getByRole("link", { name: /^North Carolina Baseball/ }).click();
  await expect(page).toHaveURL(/\/teams\/baseball-north-carolina$/);
});

test("Search finds a pitcher without the accent, who opens on Pitching", async ({ page }) => {
  await searchFor(page, "perez");
  await page.getByRole("link", { name: /^Al Pérez/ }).click();
  await expect(page.getByRole("tab", { name: "Pitching", selected: true })).toBeVisible();
  await expect(page.getByRole("group", { name: "ERA 2.00", exact: true }).first()).toBeVisible();
});

test("an earlier season's roster opens that season of a player's career", async ({ page }) => {
  await page.goto("teams/baseball-texas?tab=roster");
  await page.getByRole("button", { name: "Season 2025" }).click();
  await page.getByRole("radio", { name: "2024" }).click();
  await expect(page.getByText("2024 Baseball")).toBeVisible();

  await page.getByRole("link", { name: /^21 Al Pérez/ }).click();
  await expect(page.getByRole("group", { name: "ERA 4.00", exact: true }).first()).toBeVisible();
});

test("a scheduled game shows the chance of winning and earlier meetings", async ({
  page,
  server,
}) => {
  const { games } = await server.getJson("/games?sport=baseball&date=2025-03-02");
  const { homeWinProbability } = await server.getJson(`/games/${games[0].id}/preview`);
  await page.goto(`games/${games[0].id}`);

  const name = `Texas ${Math.round(homeWinProbability * 100)}%`;
  await expect(page.getByRole("group", { name })).toBeVisible();
  await expect(page.getByText("Texas 1-0 in 2024")).toBeVisible();
});

test("a player's selected tab survives a reload", async ({ page }) => {
  await page.goto("teams/baseball-texas?tab=roster");
  await page.getByRole("link", { name: /^21 Al Pérez/ }).click();
  await page.getByRole("tab", { name: "Fielding" }).click();
  await expect(page).toHaveURL(/tab=fielding/);
  await page.reload();
  await expect(page.getByRole("tab", { name: "Fielding", selected: true })).toBeVisible();
});
