import { readFileSync } from "node:fs";

import { simulateGame } from "../../dev/server/simulator/simulateGame";
import { buildSnapshot, postGames, postStatcrewFile } from "../support/games";
import { getSharedPath, hasSharedFiles } from "../support/sharedFiles";
import { expect, getBrowserToday, swipeTouch, test } from "./fixtures";
import { expectHeaderScore, getGameCard, pollUntil } from "./scores";

const WALK = { seq: 1, inning: 1, half: "top", text: "Roe walked.", awayRuns: 0, homeRuns: 0 };
const DOUBLE = { ...WALK, seq: 2, text: "Doe doubled; Roe scored.", awayRuns: 1 };

const getPlay = (page, { text }) => page.getByTestId("play-list").getByText(text);

/** Posts a live game whose score is that of the last of `plays`, and resolves to its id. */
async function postPlays(server, plays) {
  const { awayRuns, homeRuns, inning, half } = plays.at(-1);
  const [{ gameId }] = await postGames(server, [
    buildSnapshot({ date: getBrowserToday(), awayRuns, homeRuns, inning, half, plays }),
  ]);
  return gameId;
}

test("Acceptance check 2: a posted run reaches the open game's score and plays within 25 s", async ({
  page,
  server,
}) => {
  await page.goto(`games/${await postPlays(server, [WALK])}?tab=plays`);
  await expect(getPlay(page, WALK)).toBeVisible();
  await postPlays(server, [WALK, DOUBLE]);
  await expect(getPlay(page, DOUBLE)).toBeVisible({ timeout: 25_000 });
  await expectHeaderScore(page, 1, 0);
});

test("the list shows a score that only the game screen has loaded", async ({ page, server }) => {
  await postPlays(server, [WALK]);
  await page.goto("");
  await expect(getGameCard(page, "UC Davis 0, Texas 0")).toBeVisible();
  await page.route("**/games?*", (route) => route.abort());
  await postPlays(server, [WALK, DOUBLE]);
  await getGameCard(page, "UC Davis 0, Texas 0").click();
  await expectHeaderScore(page, 1, 0);
  await page.goBack();
  await expect(getGameCard(page, "UC Davis 1, Texas 0")).toBeVisible();
});

test("Share copies the game's address", async ({ page, context, server }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => delete Navigator.prototype.share);
  const gameId = await postPlays(server, [WALK]);
  await page.goto(`games/${gameId}`);
  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.url}/app/games/${gameId}`,
  );
});

test("Back from a game that was opened by its address leads to the scoreboard", async ({
  page,
  server,
}) => {
  await page.goto(`games/${await postPlays(server, [WALK])}`);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(getGameCard(page, "UC Davis 0, Texas 0")).toBeVisible();
});

test("the address of a game that does not exist reads Not found", async ({ page }) => {
  await page.goto("games/999");
  await expect(page.getByRole("heading", { name: "Not found" })).toBeVisible();
});

test.describe("real press-box files", () => {
  test.skip(!hasSharedFiles, "The press-box files are not available.");

  async function postFile(server, fileName) {
    const xml = readFileSync(getSharedPath("feeds/statcrew", fileName));
    return (await postStatcrewFile(server, xml)).body.results[0].gameId;
  }

  async function expectLineTotals(page, totals) {
    for (const name of totals)
      await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
  }

  test("UC Davis at Texas shows its line score and winning pitcher", async ({ page, server }) => {
    await page.goto(`games/${await postFile(server, "tas_bb_final_ucdavis_texas.xml")}`);
    await expectHeaderScore(page, 1, 9);
    await expectLineTotals(page, [
      "Runs: UC Davis 1, Texas 9",
      "Hits: UC Davis 2, Texas 11",
      "Errors: UC Davis 1, Texas 3",
    ]);
    await expect(page.getByRole("link", { name: /^Win .*Volantis/i })).toBeVisible();
  });

  test("Indiana at North Carolina is an 11-inning game 2", async ({ page, server }) => {
    await page.goto(
      `games/${await postFile(server, "statinput_bb_final_11inn_dh2_indiana_unc.xml")}`,
    );
    await expect(page.getByText("Final/11")).toBeVisible();
    await expect(page.getByText("Game 2")).toBeVisible();
    await expectLineTotals(page, [
      /^Runs: Indiana 3, .+ 4$/,
      /^Hits: Indiana 5, .+ 8$/,
      /^Errors: Indiana 2, .+ 1$/,
    ]);
    await expect(page.getByRole("link", { name: /^Win .*Chmielewski/i })).toBeVisible();
  });

  test("the Presto game goes from live to final on an open screen", async ({ page, server }) => {
    await page.clock.install();
    await page.goto(`games/${await postFile(server, "presto_demo_live_top5.xml")}`);
    await expectHeaderScore(page, 0, 8);
    await expect(page.getByText("Top 5th")).toBeVisible();
    await expect(page.getByText("2 outs")).toBeVisible();
    await expect(page.getByRole("img", { name: "Runner on second" })).toBeVisible();

    await postFile(server, "presto_demo_final_7of9.xml");
    await pollUntil(page, (options) => expectHeaderScore(page, 1, 8, options));
    await expect(page.getByText("Final/7")).toBeVisible();
    await expect(page.getByRole("tab", { name: "Recap" })).toBeVisible();
    await expect(page.getByRole("img", { name: "Runner on second" })).toBeHidden();
  });
});

test("a final whose plays have no running score gets scoring plays", async ({ page, server }) => {
  const plays = [WALK, DOUBLE].map((play) => ({ ...play, awayRuns: null, homeRuns: null }));
  const [{ gameId }] = await postGames(server, [
    buildSnapshot({ status: "final", awayRuns: 1, homeRuns: 0, plays }),
  ]);
  await page.goto(`games/${gameId}`);
  await page.getByRole("tab", { name: "Plays" }).click();
  await expect(page.getByTestId("play-list").getByText("UCD 1, TEX 0")).toBeVisible();
});

test("a wide window keeps the score in view at the end of the plays", async ({ page, server }) => {
  const laterPlays = Array.from({ length: 40 }, (_, index) => ({ ...DOUBLE, seq: index + 2 }));
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`games/${await postPlays(server, [WALK, ...laterPlays])}?tab=plays`);
  await getPlay(page, WALK).scrollIntoViewIfNeeded();
  await expect(page.getByTestId("away-score")).toBeInViewport();
});

test("a guest sees the next pitch long before the 20 s refresh", async ({ page, server }) => {
  const postCount = (fields) =>
    postGames(server, [buildSnapshot({ date: getBrowserToday(), balls: 1, ...fields })]);
  const [{ gameId }] = await postCount({ strikes: 0, pitchSequence: "B" });
  await page.goto(`games/${gameId}`);
  await expect(page.getByRole("img", { name: "Pitches: Ball" })).toBeVisible();
  await postCount({ strikes: 1, pitchSequence: "BK" });
  await expect(page.getByText("Called strike")).toBeVisible({ timeout: 5000 });
});

test.describe("on a phone", () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, server }) => {
    const snapshot = simulateGame(buildSnapshot(), { pitchCount: 150 });
    const [{ gameId }] = await postGames(server, [snapshot]);
    await page.goto(`games/${gameId}?tab=plays`);
  });

  test("the score and the tabs stay in view at the end of the plays", async ({ page }) => {
    await page.getByText("Top of the 1st").scrollIntoViewIfNeeded();
    await expect(page.getByRole("heading", { name: /^UC Davis \d+, Texas \d+/ })).toBeInViewport();
    await expect(page.getByRole("tab", { name: "Box" })).toBeInViewport();
  });

  test("dragging along the chart names the play under the finger", async ({ page }) => {
    const chart = page.getByRole("img", { name: /^Chart of the win probability/ });
    await chart.evaluate((element) => element.scrollIntoView({ block: "center" }));
    const { x, y } = await chart.boundingBox();
    await swipeTouch(page, { x: x + 150, y: y + 50 }, { x: x + 20, y: y + 50 });
    await expect(page.getByText(/^Top of the 1st · UCD/)).toBeVisible();
  });
});
