import { FIFTH_INNING } from "../support/alerts";
import { buildSnapshot, postGames } from "../support/games";
import { expect, getBrowserToday, test } from "./fixtures";
import { pollUntil } from "./scores";

const getScorebug = (page) => page.getByRole("region", { name: "Pinned game" });

function postGame(server, state) {
  return postGames(server, [buildSnapshot({ away: "lsu", ...state })]);
}

test.describe("a pinned game", () => {
  test.beforeEach(async ({ page, server }) => {
    const [{ gameId }] = await postGame(server, FIFTH_INNING);
    await page.clock.install();
    await page.goto(`games/${gameId}`);
    await expect(page).toHaveTitle(/^LSU at TEX/);
    await page.getByRole("button", { name: "Pin this game" }).click();
    await page.getByRole("button", { name: "Back" }).click();
  });

  test("stays on other screens and in the tab's title", async ({ page }) => {
    await page.getByText("More", { exact: true }).click();
    await expect(getScorebug(page)).toContainText("1-2, 2 outs");
    await expect(page).toHaveTitle("LSU 1, TEX 2 · Top 5th");
  });

  test("follows the score", async ({ page, server }) => {
    await postGame(server, { homeRuns: 3 });
    await pollUntil(page, (options) => expect(page).toHaveTitle("LSU 1, TEX 3 · Top 5th", options));
  });

  test("survives a reload", async ({ page }) => {
    await page.waitForFunction(() => JSON.stringify(localStorage).includes("fetchedAt"));
    await page.reload();
    await expect(getScorebug(page)).toContainText("Texas");
  });

  test("opens the game", async ({ page }) => {
    await getScorebug(page).getByRole("link").click();
    await expect(page.getByRole("button", { name: "Unpin this game" })).toBeVisible();
  });

  test("gives the title back when it is unpinned", async ({ page }) => {
    await getScorebug(page).getByRole("button", { name: "Unpin" }).click();
    await expect(getScorebug(page)).toBeHidden();
    await expect(page).toHaveTitle(/Chalkline/);
  });

  test("says when it was last updated while offline", async ({ page, context }) => {
    await context.setOffline(true);
    await page.clock.fastForward("03:00");
    await expect(getScorebug(page)).toContainText(/As of \d+:\d\d [AP]M/);
  });

  test("disappears 15 minutes after the final", async ({ page, server }) => {
    await postGame(server, { status: "final", inning: 9 });
    await pollUntil(page, (options) => expect(getScorebug(page)).toContainText("Final", options));
    await page.clock.fastForward("15:00");
    await expect(getScorebug(page)).toBeHidden();
  });
});

test("Settings leads to a preview of the widget with today's games", async ({ page, server }) => {
  await postGame(server, { ...FIFTH_INNING, date: getBrowserToday() });
  await page.goto("settings");
  await page.getByRole("link", { name: /widget/i }).click();
  const preview = page.getByRole("group", { name: "Widget preview" });
  await expect(preview.getByRole("img", { name: "LSU 1, Texas 2, Top 5th" })).toBeVisible();
});
