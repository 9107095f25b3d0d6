import { rename, writeFile } from "node:fs/promises";

import { createFeedKey, revokeFeedKeys } from "../../server/ingest/sources/feed/feedKeys";
import { buildStatcrewFile } from "../support/statcrewFiles";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";
import { chooseGameFile, submitFeedKey } from "./pressBoxPage";

const buildLiveFile = (homeRuns) => buildStatcrewFile({ homeScores: [2, homeRuns - 2] });
const FINAL_FILE = buildStatcrewFile({
  awayScores: [0, 0, 1, 0, 0, 0, 0, 0, 0],
  homeScores: [2, 3, 0, 0, 0, 0, 0, 1, "X"],
  status: 'complete="Y"',
});

const listGames = async (server) =>
  (await server.getJson("/games?sport=baseball&date=2025-03-01")).games;
const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getLink = (page, name) => page.getByRole("link", { name, exact: true });

/** Writes a live game's file, and opens the page with a new key. Resolves to the file's path. */
async function openWithKey(page, server) {
  const filePath = test.info().outputPath("game.xml");
  await writeFile(filePath, buildLiveFile(2));
  await page.goto("press-box");
  await submitFeedKey(page, await createFeedKey(server.context, "Austin", "baseball-texas"));
  return filePath;
}

test("the page follows a file from live to final", async ({ page, server, context }) => {
  const filePath = await openWithKey(page, server);
  const expectGame = (game) => expect.poll(() => listGames(server)).toMatchObject([game]);

  await test.step("test mode stores nothing", async () => {
    await page.getByRole("switch", { name: "Test mode" }).click();
    await chooseGameFile(page, filePath);
    await expect(page.getByText("What fans would see")).toBeVisible();
    expect(await listGames(server)).toEqual([]);
  });

  await test.step("the game goes live", async () => {
    await page.getByRole("switch", { name: "Test mode" }).click();
    await expect(page.getByText("Sending to fans")).toBeVisible();
    await expect(page.getByText("1-2, 1 out · Runner on first")).toBeVisible();
    await expectGame({ status: "live", homeRuns: 2 });
  });

  await test.step("a half-written file is no error", async () => {
    await writeFile(filePath, buildLiveFile(3).slice(0, 400));
    await page.waitForTimeout(2500);
    await expect(page.getByText("Sending to fans")).toBeVisible();
    await writeFile(filePath, buildLiveFile(3));
    await expectGame({ homeRuns: 3 });
  });

  await test.step("a change during an outage is sent afterwards", async () => {
    await context.setOffline(true);
    await writeFile(filePath, buildLiveFile(5));
    await expect(page.getByText("Can’t reach Chalkline")).toBeVisible();
    await context.setOffline(false);
    await expectGame({ homeRuns: 5 });
  });

  await test.step("a file that replaces the chosen one ends the game", async () => {
    await writeFile(`${filePath}.tmp`, FINAL_FILE);
    await rename(`${filePath}.tmp`, filePath);
    await expect(page.getByText("The final is in")).toBeVisible();
    await expectGame({ status: "final", homeRuns: 6, awayRuns: 1 });
  });
});

// Playwright turns off Chromium's throttling of background tabs, so this stops the timers outright.
test("the page sends a change while its timers are stopped", async ({ page, server }) => {
  await page.clock.install();
  const filePath = await openWithKey(page, server);
  await chooseGameFile(page, filePath);
  await expect(page.getByText("Sending to fans")).toBeVisible();

  await page.clock.pauseAt(Date.now() + 60_000);
  await writeFile(filePath, buildLiveFile(4));
  await expect.poll(() => listGames(server)).toMatchObject([{ homeRuns: 4 }]);
});

test("the page says what is wrong", async ({ page, server }) => {
  const filePath = await openWithKey(page, server);
  await writeFile(filePath, buildStatcrewFile({ date: "3/1/2052" }));
  await chooseGameFile(page, filePath);
  await expect(page.getByText("The date 2052-03-01 is more than two days ahead")).toBeVisible();

  await revokeFeedKeys(server.context, "Austin");
  await writeFile(filePath, buildLiveFile(2));
  await expect(page.getByText("This key no longer works")).toBeVisible();
});

test("a key that an admin creates works until it is revoked", async ({ page, server }) => {
  await storeBrowserSession(page, server, "admin@example.com", { role: "admin" });
  await page.goto("admin/feed-keys");
  await getLink(page, "New key").first().click();
  await page.getByRole("button", { name: "Choose whose games" }).click();
  await page.getByRole("searchbox", { name: "Search teams" }).fill("longhorns");
  await page.getByRole("radio", { name: "Texas" }).click();
  await getButton(page, "Create key").click();
  const token = await page.getByText(/^[\da-f]{64}$/).textContent();
  const checkKey = () => server.request("GET", "/feed/key", { token });
  expect((await checkKey()).body).toEqual({ name: "Texas baseball", teamId: "baseball-texas" });

  await getButton(page, "Done").click();
  await getButton(page, "Revoke").click();
  await getButton(page, "Revoke key").click();
  await expect(page.getByText("No active keys")).toBeVisible();
  expect((await checkKey()).status).toBe(401);
});
