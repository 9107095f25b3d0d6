import { simulateGame } from "../../dev/server/simulator/simulateGame";
import { postGames } from "../support/games";
import { expectNoSeriousViolations } from "./accessibility";
import { storeBrowserSession } from "./accounts";
import { expect, getBrowserToday, test } from "./fixtures";
import { getGameCard } from "./scores";

test.beforeEach(async ({ server }) => {
  const matchup = {
    sourceId: "1",
    sport: "baseball",
    date: getBrowserToday(),
    away: "lsu",
    home: "texas",
  };
  await postGames(server, [simulateGame(matchup, { pitchCount: 180 })]);
});

for (const theme of ["light", "dark", "cream"]) {
  test(`the score screens have no serious accessibility violation in ${theme}`, async ({
    page,
    server,
  }) => {
    await storeBrowserSession(page, server, "fan@example.com", { theme });
    await page.goto("");
    await expect(getGameCard(page, /^LSU \d/)).toBeVisible();
    await expectNoSeriousViolations(page);

    await page.getByRole("button", { name: "Conference" }).click();
    await expect(page.getByRole("radio", { name: "ACC" })).toBeInViewport();
    await expectNoSeriousViolations(page);
    await page.keyboard.press("Escape");

    await getGameCard(page, /^LSU \d/).click();
    await expect(page.getByRole("group", { name: "Line score" })).toBeVisible();
    await expectNoSeriousViolations(page);

    await page.getByRole("tab", { name: "Plays" }).click();
    await expect(page.getByText("Top of the 1st")).toBeVisible();
    await expectNoSeriousViolations(page);
  });
}

test("a keyboard opens a game and its plays", async ({ page }) => {
  await page.goto("");
  await getGameCard(page, /^LSU \d/).press("Enter");
  await page.getByRole("tab", { name: "Box" }).focus();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Top of the 1st")).toBeVisible();
});

test("a wide window keeps the side rail beside a game", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("");
  await getGameCard(page, /^LSU \d/).click();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page).toHaveURL(/\/app\/more$/);
});
