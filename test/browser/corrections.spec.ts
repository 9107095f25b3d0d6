import { buildBattingLine, buildFinalSnapshot } from "../support/corrections";
import { buildSnapshot, postGames } from "../support/games";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

const ADMIN_EMAIL = "admin@chalkline.test";

const PRESS_BOX_XML = `<bsgame>
  <venue date="3/1/2025"/>
  <team vh="V" name="Duke"><linescore runs="2"/></team>
  <team vh="H" name="Clemson"><linescore runs="5"/></team>
  <status complete="Y"/>
</bsgame>`;

test.beforeEach(({ page, server }) =>
  storeBrowserSession(page, server, ADMIN_EMAIL, { role: "admin" }),
);

function getButton(page, name) {
  return page.getByRole("button", { name });
}

function getLink(page, name) {
  return page.getByRole("link", { name });
}

async function openGameForm(page, server, snapshot) {
  const [{ gameId }] = await postGames(server, [snapshot]);
  await page.goto(`admin/games/${gameId}`);
  return async () => (await server.getJson(`/games/${gameId}`)).game;
}

async function saveCorrection(page) {
  await getButton(page, "Save correction").click();
  await expect(page.getByText("Correction saved")).toBeVisible();
}

async function uploadFile(page, text) {
  await page.goto("admin/upload");
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose press-box files").click();
  await (
    await chooser
  ).setFiles({ name: "game.xml", mimeType: "text/xml", buffer: Buffer.from(text) });
  await getButton(page, "Upload 1 baseball file").click();
}

function postTwoSpellings(server) {
  return postGames(server, [
    buildFinalSnapshot({ box: [buildBattingLine("Samuel Doe", "4")] }),
    buildFinalSnapshot({ box: [buildBattingLine("Sammy Doe", "14")], date: "2025-03-02" }),
  ]);
}

test("an admin finds a game by team and corrects its score", async ({ page, server }) => {
  const [{ gameId }] = await postGames(server, [
    buildFinalSnapshot(),
    buildFinalSnapshot({ home: "lsu", away: "duke" }),
  ]);
  await page.goto("admin/games");
  await expect(getLink(page, "LSU 9")).toBeVisible();
  await page.getByRole("searchbox").fill("tex");
  await expect(getLink(page, "LSU 9")).toBeHidden();
  await getLink(page, "Texas 9").click();

  await page.getByLabel("Home score").fill("10");
  await saveCorrection(page);
  await expect(page.getByText(ADMIN_EMAIL)).toBeVisible();
  expect((await server.getJson(`/games/${gameId}`)).game.homeRuns).toBe(10);
});

test("an admin moves a start, in the browser's time zone", async ({ page, server }) => {
  const getGame = await openGameForm(page, server, buildSnapshot({ status: "scheduled" }));
  await page.getByRole("switch", { name: "Time TBA" }).click();
  await page.getByLabel("Start time").fill("18:30");
  await saveCorrection(page);
  expect((await getGame()).startTime).toBe("2025-03-02T00:30:00.000Z");
});

test("a postponement outranks the feed until an admin releases it", async ({ page, server }) => {
  const getGame = await openGameForm(page, server, buildSnapshot());
  await getButton(page, "Postponed").click();
  await saveCorrection(page);
  await postGames(server, [buildSnapshot()]);
  expect((await getGame()).status).toBe("postponed");

  await getButton(page, "Release to feeds").click();
  await expect(page.getByText("Released to feeds")).toBeVisible();
  await postGames(server, [buildSnapshot()]);
  expect((await getGame()).status).toBe("live");
});

test("an admin adds a game from a prefilled address, voids it and restores it", async ({
  page,
  server,
}) => {
  const countGames = async () =>
    (await server.getJson("/games?sport=baseball&date=2025-03-01")).games.length;
  await page.goto("admin/new-game?sport=baseball&date=2025-03-01&homeId=baseball-texas");
  await getButton(page, "Choose a team").click();
  await page.getByRole("searchbox").fill("rice");
  await page.getByRole("radio", { name: "Rice" }).click();
  await page.getByLabel("Visitor score").fill("2");
  await page.getByLabel("Home score").fill("5");
  await getButton(page, "Add game").click();
  await expect(page.getByText("Added by hand")).toBeVisible();

  await getButton(page, "Void game").click();
  await getButton(page, /^Void$/).click();
  await expect(getButton(page, "Restore game")).toBeVisible();
  expect(await countGames()).toBe(0);

  await getButton(page, "Restore game").click();
  await expect(page.getByLabel("Home score")).toHaveValue("5");
  expect(await countGames()).toBe(1);
});

test("leaving an edited game asks first", async ({ page, server }) => {
  await postGames(server, [buildFinalSnapshot()]);
  await page.goto("admin/games");
  await getLink(page, "Texas 9").click();
  await page.getByLabel("Home score").fill("10");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(page.getByLabel("Home score")).toHaveValue("10");

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(getLink(page, "Texas 9")).toBeVisible();
});

test("feed health shows a source's error and a silent game", async ({ page, server }) => {
  await postGames(server, [buildSnapshot({ updatedAt: "2025-03-01T20:00:00Z" })]);
  await postGames(server, [buildSnapshot({ home: "lsu", status: "final" })]);
  await page.goto("admin/feeds");
  await expect(page.getByText("A final game needs both teams' runs.")).toBeVisible();
  await expect(getLink(page, /UC Davis at Texas.*Last news/)).toBeVisible();
});

test("an admin maps an unknown team name", async ({ page, server }) => {
  const [{ gameId }] = await postGames(server, [buildFinalSnapshot({ home: "Horns of Austin" })]);
  await page.goto("admin/team-names");
  await getButton(page, "Map Horns of Austin").click();
  await page.getByRole("searchbox").fill("longhorns");
  await page.getByRole("radio", { name: "Texas" }).click();
  await getButton(page, "Map name").click();

  await expect(page.getByText("Every name is matched")).toBeVisible();
  expect((await server.getJson(`/games/${gameId}`)).game.homeId).toBe("baseball-texas");
});

test("an admin searches for two pages and merges them", async ({ page, server }) => {
  const [, { gameId }] = await postTwoSpellings(server);
  await page.goto("admin/player-merge");
  for (const [prompt, name] of [
    ["Choose the page to keep", "Samuel Doe"],
    ["Choose the duplicate", "Sammy Doe"],
  ]) {
    await getButton(page, prompt).click();
    await page.getByRole("searchbox").fill("doe");
    await page.getByRole("radio", { name }).click();
  }
  await getButton(page, "Merge pages").click();
  await getButton(page, /^Merge$/).click();

  await expect(page.getByText("Merged into Samuel Doe")).toBeVisible();
  expect((await server.getJson(`/games/${gameId}`)).box[0].name).toBe("Samuel Doe");
});

test("an admin uploads a press-box file", async ({ page }) => {
  await uploadFile(page, PRESS_BOX_XML);
  await expect(page.getByText("Duke 2, Clemson 5, Final")).toBeVisible();
});

test("an unreadable upload shows the reason", async ({ page }) => {
  await uploadFile(page, "<html></html>");
  await expect(page.getByRole("alert")).toContainText("bsgame");
});
