import { followTeam, unfollowTeam } from "../support/accounts";
import { buildSnapshot, postGames } from "../support/games";
import { storeBrowserSession } from "./accounts";
import { expect, getBrowserToday, pauseClock, test } from "./fixtures";
import { getGameCard, readCardLabels } from "./scores";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getTab = (page, name) => page.getByRole("tab", { name, exact: true });

test.describe("the scoreboard shrinks behind another screen", () => {
  let token;

  test.beforeEach(async ({ page, server }) => {
    const date = getBrowserToday();
    await postGames(server, [
      buildSnapshot({ date, away: "lsu", home: "texas" }),
      buildSnapshot({ date, away: "duke", home: "clemson" }),
    ]);
    ({ token } = await storeBrowserSession(page, server, "fan@example.com"));
    await followTeam(server, token, "baseball-lsu");
    await followTeam(server, token, "baseball-duke");
    await page.goto("");
    await getButton(page, "Following").click();
    await expect(page.getByTestId("game-card")).toHaveCount(2);
    await getTab(page, "Following").click();
  });

  test("after an unfollow on the Following tab", async ({ page }) => {
    await getButton(page, "Unfollow LSU").click();
    await expect(getButton(page, "Undo")).toBeVisible();
    await getTab(page, "Scores").click();
    await expect.poll(() => readCardLabels(page)).toEqual([expect.stringMatching(/^Duke/)]);
  });

  test("to nothing, after unfollows on another device", async ({ page, server }) => {
    await expect(getButton(page, "Unfollow Duke")).toBeVisible();
    await unfollowTeam(server, token, "baseball-lsu");
    await unfollowTeam(server, token, "baseball-duke");
    await expect(getButton(page, "Unfollow Duke")).toBeHidden();
    await getTab(page, "Scores").click();
    await expect(page.getByRole("heading", { name: "Follow your teams" })).toBeVisible();
  });

  test("after a sport switch", async ({ page }) => {
    await getTab(page, "Rankings").click();
    await getTab(page, "Softball").click();
    await getTab(page, "Scores").click();
    await expect(page.getByText("No games scheduled")).toBeVisible();
  });
});

test("the scoreboard shrinks while its cards' layout events are pending", async ({
  page,
  server,
}) => {
  const { teams } = await server.getJson("/teams?sport=baseball");
  const game = { date: getBrowserToday(), awayRuns: 1, homeRuns: 2, half: "top" };
  const snapshots = [1, 1, 1, 1, 9].map((inning, index) =>
    buildSnapshot({ ...game, away: teams[2 * index].id, home: teams[2 * index + 1].id, inning }),
  );
  await postGames(server, snapshots);
  await page.clock.install();
  await page.goto("");
  await expect(page.getByTestId("game-card")).toHaveCount(5);

  // Layout events are delivered by timers, so those of the resize wait until the clock resumes.
  await pauseClock(page);
  await page.setViewportSize({ width: 380, height: 844 });
  await getButton(page, "Close games").click();
  await expect(page.getByTestId("game-card")).toHaveCount(1);
  await page.clock.runFor(100);

  expect(await readCardLabels(page)).toEqual([expect.stringContaining("Top 9th")]);
});

/** The visitor and the position of each card that is wholly inside the list's viewport. */
function readCardPositions(page) {
  return page.getByTestId("game-card").evaluateAll((cards) =>
    cards
      .map((card) => {
        const { x, y } = card.getBoundingClientRect();
        const [visitor] = card.querySelector("a").ariaLabel.split(/ \d+,/);
        return { visitor, x: Math.round(x), y: Math.round(y) };
      })
      .filter(({ y }) => y > 100 && y < innerHeight - 200)
      .sort((a, b) => a.y - b.y || a.x - b.x),
  );
}

for (const width of [390, 1280]) {
  test.describe(`at ${width} wide, the cards on screen stay in position`, () => {
    const LIVE_GAME_COUNT = 45;
    let snapshots;

    test.use({ viewport: { width, height: 844 } });

    test.beforeEach(async ({ page, server }) => {
      const { teams } = await server.getJson("/teams?sport=baseball");
      const date = getBrowserToday();
      snapshots = Array.from({ length: 2 * LIVE_GAME_COUNT }, (_, index) => ({
        date,
        away: teams[2 * index].id,
        home: teams[2 * index + 1].id,
        status: index < LIVE_GAME_COUNT ? "live" : "final",
        statusNote: index % 4 === 0 ? "Rain delay" : undefined,
        awayRuns: 1,
        homeRuns: 2,
      }));
      await postGames(server, snapshots.map(buildSnapshot));
      await page.clock.install();
      await page.goto("");
      await page.getByTestId("game-card").first().hover();
    });

    /** Scrolls `fraction` of the way down the cards, and resolves to their positions there. */
    async function scrollCards(page, fraction) {
      const { height } = await page.getByTestId("game-card").first().boundingBox();
      const columnCount = width > 900 ? 3 : 1;
      await page.mouse.wheel(0, (fraction * snapshots.length * height) / columnCount);
      await page.waitForTimeout(1000);
      return readCardPositions(page);
    }

    async function endGames(server, gameCount) {
      const finals = snapshots.slice(0, gameCount).map((game) => ({ ...game, status: "final" }));
      await postGames(server, finals.map(buildSnapshot));
    }

    async function pollScoreboard(page) {
      const response = page.waitForResponse(/\/games\?/);
      await page.clock.fastForward(20_000);
      await response;
      await page.waitForTimeout(1000);
    }

    test("in Results while live games end", async ({ page, server }) => {
      const positions = await scrollCards(page, 0.8);
      expect(positions.length).toBeGreaterThan(2);
      await endGames(server, 20);
      await pollScoreboard(page);
      expect(await readCardPositions(page)).toEqual(positions);

      await page.mouse.wheel(0, -100_000);
      await expect(page.getByText("Today · 25 games")).toBeVisible();
    });

    test("in Results when a game is added above them", async ({ page, server }) => {
      const positions = await scrollCards(page, 0.8);
      await postGames(server, [
        buildSnapshot({ ...snapshots.at(-1), status: "live", away: "yale" }),
      ]);
      await pollScoreboard(page);
      expect(await readCardPositions(page)).toEqual(positions);
    });

    test("when they end themselves", async ({ page, server }) => {
      const positions = await scrollCards(page, 0.2);
      await endGames(server, LIVE_GAME_COUNT);
      await pollScoreboard(page);
      expect(await readCardPositions(page)).toEqual(positions);
      await expect(getGameCard(page, /, Live/)).toHaveCount(0);
    });
  });
}
