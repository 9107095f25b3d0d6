import AxeBuilder from "@axe-core/playwright";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";

import { followTeam } from "../support/accounts";
import { getCodeInput, storeBrowserSession, submitEmail } from "./accounts";
import { expect } from "./fixtures";
import { test } from "./sampleWorld";

/** `AxeBuilder` takes an empty string as no `axeSource`. */
const EMPTY_SCRIPT = ";";

const PAGE_COLORS = {
  light: "rgb(245, 247, 250)",
  dark: "rgb(15, 17, 21)",
  cream: "rgb(247, 240, 223)",
};

/** By screen: each path to open, and text that shows once it has loaded. `:name` is a sample id. */
const LOADED_TEXTS = {
  Dashboard: { "": "Top 25" },
  Rankings: { rankings: "Sample Media Poll", "rankings?system=power": "Chalkline Power Index" },
  Standings: { standings: "Tap a team" },
  Following: { following: "LSU" },
  More: { more: "Settings" },
  Game: {
    "games/:liveGameId": "Batting",
    "games/:liveGameId?tab=plays": "Top of the",
    "games/:finalGameId?tab=recap": "Winning pitcher",
    "games/:scheduledGameId": "Chance of winning",
  },
  Team: {
    "teams/baseball-lsu": "Schedule",
    "teams/baseball-lsu?tab=roster": "Pitchers",
    "teams/baseball-lsu?tab=rankings": "Week ending",
    "teams/baseball-lsu?tab=results": "Runs for",
  },
  Resume: { "teams/baseball-lsu/resume": "Best wins" },
  Rpi: { rpi: "Baseball RPI", "rpi?view=conferences": "Conference RPI" },
  Player: { "players/:verifiedPlayerId": "Game log" },
  Compare: { "players/:verifiedPlayerId/compare": "Choose a player" },
  Leaders: { leaders: "Batting average" },
  LeaderTable: { "leaders/table?stat=pitching.ERA&subject=teams": "WHIP" },
  Claim: { "players/:unverifiedPlayerId/claim": "School email" },
  Search: { search: "Top baseball teams" },
  TeamPicker: { "following/teams": "Clemson" },
  Settings: { settings: "Sign out" },
  Feedback: { feedback: "What should we know?" },
  Privacy: { privacy: "Crash reports" },
  PressBox: { "press-box": "Feed key" },
  Widget: { widget: "Choose your teams" },
  Bracket: { bracket: "Regional", "bracket?season=:lastSeason": "Game 1" },
  BracketSite: { "bracket/:regionalId": "Game 1", "bracket/:worldSeriesId": "Game 1" },
  News: { news: "News" },
  Article: { "news/:articleId": "Article" },
  Admin: { admin: "Feed health" },
  AdminClaims: { "admin/claims": "athlete@example.com" },
  AdminNews: { "admin/news": "New article" },
  AdminArticle: { "admin/article/:articleId": "Delete article" },
  AdminRecaps: { "admin/recaps": "Baseball ·" },
  AdminRecap: { "admin/recaps/:finalGameId": "Save recap" },
  AdminFeedback: { "admin/feedback": "pitch speeds" },
  AdminPoll: { "admin/poll": "Publish poll" },
  AdminBracket: { "admin/bracket": "Save the field" },
  AdminBracketSite: { "admin/bracket/:regionalId": "Save the site" },
  AdminFeeds: { "admin/feeds": "Last success" },
  AdminFeedKeys: { "admin/feed-keys": "Sends any team" },
  AdminNewFeedKey: { "admin/new-key": "Create key" },
  AdminDataCheck: { "admin/data-check": "NCAA’s record" },
  AdminTeamNames: { "admin/team-names": "Horns of Austin" },
  AdminPlayerMerge: { "admin/player-merge": "Possible duplicates" },
  AdminUpload: { "admin/upload": "Choose press-box files" },
  AdminGames: { "admin/games": "Baseball ·" },
  AdminGame: { "admin/games/:liveGameId": "Save correction" },
  AdminNewGame: { "admin/new-game": "Choose a team" },
};

const OVERLAYS = [
  { path: "", buttonName: "Conference" },
  { path: "standings", buttonName: /, conference/ },
  { path: "admin/poll", buttonName: "Poll date" },
  { path: "admin/claims", buttonName: /^Reject$/ },
];

/** Runs in the page. Lists the text that crosses a side of the window and cannot be scrolled to. */
function listOverflowingTexts() {
  const isReachable = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      getComputedStyle(element).touchAction === "none" ||
      isReachable(element.parentElement));
  return [...document.querySelectorAll("[dir=auto]:not([aria-hidden=true] *)")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isReachable(element);
    })
    .map((element) => element.textContent);
}

async function waitUntilSettled(page) {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await page.waitForFunction(() => document.getAnimations().length === 0);
}

/** By default, each analysis sends and compiles axe's 1.3 MB of source again. */
async function createAxeBuilder(page) {
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  return new AxeBuilder({
    page,
    axeSource: isAxeLoaded ? EMPTY_SCRIPT : undefined,
  }).setLegacyMode();
}

/** Only colours differ between themes, so the themes after Light run only the rules on colour. */
async function checkEveryTheme(page, selectTheme) {
  for (const [theme, pageColor] of Object.entries(PAGE_COLORS)) {
    await selectTheme(theme);
    await expect(page.locator("body")).toHaveCSS("background-color", pageColor);
    await waitUntilSettled(page);
    expect.soft(await page.evaluate(listOverflowingTexts), "overflowing text").toEqual([]);

    const axe = (await createAxeBuilder(page)).options({ resultTypes: ["violations"] });
    if (theme !== "light") axe.withRules(["color-contrast", "link-in-text-block"]);
    const violations = (await axe.analyze()).violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    expect.soft(violations, `axe violations in ${theme}`).toEqual([]);
  }
  const consoleErrors = (await page.consoleMessages()).filter((entry) => entry.type() === "error");
  expect(consoleErrors.map((entry) => entry.text())).toEqual([]);
}

/** Opens `path` as a new admin who follows LSU. Returns a function that sets the account's theme. */
async function openAsAdmin(page, { server, ids }, path) {
  const email = `${randomUUID()}@example.com`;
  const { token } = await storeBrowserSession(page, server, email, { role: "admin" });
  await followTeam(server, token, "baseball-lsu");
  await page.goto(path.replace(/:(\w+)/, (_, name) => ids[name]));
  return (theme) => server.request("PATCH", "/me", { token, body: { theme } });
}

test.use({ viewport: { width: 320, height: 844 }, contextOptions: { reducedMotion: "reduce" } });

test("the sweep names every screen of the app", () => {
  const screenNames = readdirSync(new URL("../../mobile/screens", import.meta.url), {
    recursive: true,
  }).flatMap((fileName) => /(\w+)Screen\.tsx$/.exec(fileName)?.[1] ?? []);
  expect([...Object.keys(LOADED_TEXTS), "SignIn"].sort()).toEqual(screenNames.sort());
});

test.describe("no console error, serious axe violation or overflow at 320 wide, in any theme", () => {
  for (const [screenName, loadedTextsByPath] of Object.entries(LOADED_TEXTS)) {
    for (const [path, loadedText] of Object.entries(loadedTextsByPath)) {
      test(`${screenName} at /${path}`, async ({ page, sampleWorld }) => {
        const selectTheme = await openAsAdmin(page, sampleWorld, path);
        await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
        await checkEveryTheme(page, selectTheme);
      });
    }
  }

  for (const { path, buttonName } of OVERLAYS) {
    test(`the sheet or dialog of /${path}`, async ({ page, sampleWorld }) => {
      const selectTheme = await openAsAdmin(page, sampleWorld, path);
      await page.getByRole("button", { name: buttonName }).first().click();
      await expect(page.getByRole("dialog").getByRole("heading").first()).toBeInViewport();
      await checkEveryTheme(page, selectTheme);
    });
  }

  test("SignIn at its code step", async ({ page }) => {
    await page.goto("settings");
    // A guest has no account to hold a theme, so each theme is chosen in Settings.
    await checkEveryTheme(page, async (theme) => {
      if (page.url().endsWith("sign-in")) await page.goBack();
      await page.getByRole("radio", { name: theme }).click();
      await page.getByRole("link", { name: "Sign in" }).first().click();
      // The screen reopens at its code step.
      if (theme === "light") await submitEmail(page, `${randomUUID()}@example.com`);
      await expect(getCodeInput(page)).toBeVisible();
    });
  });
});
