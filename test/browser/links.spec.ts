import { buildSnapshot, postGames } from "../support/games";
import { expect, test } from "./fixtures";

async function openScoreboard(page, server) {
  const [{ gameId }] = await postGames(server, [buildSnapshot({ status: "scheduled" })]);
  await page.goto("?date=2025-03-01");
  return { gameId, card: page.getByTestId("game-card").getByRole("link") };
}

test("a modified click opens a game in a new tab", async ({ page, context, server }) => {
  const { gameId, card } = await openScoreboard(page, server);
  const [newTab] = await Promise.all([
    context.waitForEvent("page"),
    card.click({ modifiers: ["ControlOrMeta"] }),
  ]);
  await expect(newTab).toHaveURL(`${server.url}/app/games/${gameId}`);
  await expect(page).toHaveURL(/date=2025-03-01/);
});

test("a plain click opens a game without loading a page", async ({ page, server }) => {
  const { gameId, card } = await openScoreboard(page, server);
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);
  await card.click();
  await expect(page).toHaveURL(`${server.url}/app/games/${gameId}`);
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
});

test("a tab has its screen's address", async ({ page }) => {
  await page.goto("");
  await expect(page.getByRole("tab", { name: "Rankings" })).toHaveAttribute(
    "href",
    "/app/rankings",
  );
});

test("a conference's address opens its standings", async ({ page }) => {
  await page.goto("search");
  await page.locator("input").fill("Ivy");
  await page.goto(
    await page.getByRole("link", { name: /Softball standings/ }).getAttribute("href"),
  );
  await expect(page.getByRole("heading", { name: /^Ivy/ }).first()).toBeVisible();
  await expect(page).toHaveURL(/standings$/);
});
