import { followTeam, listFollowedIds } from "../support/accounts";
import { buildSnapshot, postGames } from "../support/games";
import { completeSignIn, storeBrowserSession } from "./accounts";
import { expect, getBrowserToday, pauseClock, swipeTouch, test as baseTest } from "./fixtures";
import { getGameCard, readCardLabels } from "./scores";

const EMAIL = "fan@example.com";

const test = baseTest.extend({
  /** The Following screen of a second, desktop browser on the same account. */
  webPage: async ({ browser, server }, use) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    const webPage = await context.newPage();
    await signInOnScreen(webPage, server, "following");
    await use(webPage);
    await context.close();
  },
  /** A third session, for requests to the API. */
  token: async ({ server }, use) => use((await server.createSession(EMAIL)).token),
});
test.use({ hasTouch: true });

test.beforeEach(async ({ server }) => {
  const date = getBrowserToday();
  await postGames(server, [
    buildSnapshot({ date, away: "lsu", home: "texas", awayRuns: 3, homeRuns: 1 }),
    buildSnapshot({ date, away: "duke", home: "clemson", status: "scheduled" }),
  ]);
});

async function signInOnScreen(page, server, path) {
  await page.goto(path);
  await getLink(page, "Sign in").click();
  await completeSignIn(page, server, EMAIL);
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

function getLink(page, name) {
  return page.getByRole("link", { name, exact: true });
}

async function swipeLeft(page, teamName, distance = 220) {
  const star = await getButton(page, `Unfollow ${teamName}`).boundingBox();
  const start = { x: star.x - 10, y: star.y + star.height / 2 };
  await swipeTouch(page, start, { ...start, x: start.x - distance });
}

function recordFollowRequests(page) {
  const requests = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/follows")) {
      requests.push(`${request.method()} ${request.postDataJSON().targetId}`);
    }
  });
  return requests;
}

/** Swipes a team away, and runs the paused clock for one second. */
async function unfollowBySwipe(page, teamName) {
  await swipeLeft(page, teamName);
  await page.clock.runFor(500);
  await expect(page.getByText(`Unfollowed ${teamName}`)).toBeAttached();
  await page.clock.runFor(500);
}

test("Acceptance check 3: the Following filter lists only a starred team's games", async ({
  page,
  server,
}) => {
  await signInOnScreen(page, server, "");
  await expect(getGameCard(page, /Duke.*Clemson/)).toBeVisible();
  await getButton(page, "Follow LSU").click();
  await getButton(page, "Following").click();
  await expect.poll(() => readCardLabels(page)).toEqual([expect.stringContaining("LSU 3")]);
});

test("Acceptance check 4: Undo after a swipe restores the follow and sends nothing", async ({
  page,
  webPage,
  server,
  token,
}) => {
  await followTeam(server, token, "baseball-lsu");
  await page.clock.install();
  await signInOnScreen(page, server, "following");
  await expect(getButton(page, "Unfollow LSU")).toBeVisible();
  const followRequests = recordFollowRequests(page);
  await pauseClock(page);

  await unfollowBySwipe(page, "LSU");
  await expect(getButton(page, "Unfollow LSU")).toBeHidden();
  await getButton(page, "Undo").click();
  await page.clock.runFor(5000);

  await expect(getButton(page, "Unfollow LSU")).toBeVisible();
  await expect(getButton(webPage, "Unfollow LSU")).toBeVisible();
  expect(await listFollowedIds(server, token)).toEqual(["baseball-lsu"]);
  expect(followRequests).toEqual([]);
});

test("two swipes in a row each keep their undo window", async ({ page, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await followTeam(server, token, "baseball-lsu");
  await followTeam(server, token, "baseball-duke");
  await page.clock.install();
  await page.goto("following");
  await expect(page.getByRole("link", { name: /Clemson/ })).toBeVisible();
  await expect(getButton(page, "Unfollow LSU")).toBeVisible();
  const followRequests = recordFollowRequests(page);
  await pauseClock(page);

  await unfollowBySwipe(page, "LSU");
  await page.clock.runFor(1000);
  await unfollowBySwipe(page, "Duke");
  await page.clock.runFor(2000);
  await expect(page.getByText("Unfollowed LSU")).toBeHidden();
  await getButton(page, "Undo").click();
  await page.clock.runFor(5000);

  await expect.poll(() => listFollowedIds(server, token)).toEqual(["baseball-duke"]);
  expect(followRequests).toEqual(["DELETE baseball-lsu"]);
});

test("a mouse drag unfollows a team without opening it", async ({ webPage, server, token }) => {
  await followTeam(server, token, "baseball-lsu");
  const star = await getButton(webPage, "Unfollow LSU").boundingBox();
  await webPage.mouse.move(star.x - 20, star.y + 20);
  await webPage.mouse.down();
  await webPage.mouse.move(star.x - 260, star.y + 20, { steps: 10 });
  await webPage.mouse.up();
  await expect.poll(() => listFollowedIds(server, token)).toEqual([]);
  await expect(webPage).toHaveURL(/\/following$/);
});

test("a follow appears in a second browser within 5 s", async ({ page, webPage, server }) => {
  await signInOnScreen(page, server, "");
  await expect(webPage.getByText("You’re not following anyone")).toBeVisible();
  await getButton(page, "Follow LSU").click();
  await expect(getButton(webPage, "Unfollow LSU")).toBeVisible({ timeout: 5000 });
});

test("Following shows a newly followed team's live game", async ({ webPage, server, token }) => {
  await expect(webPage.getByText("You’re not following anyone")).toBeVisible();
  await followTeam(server, token, "baseball-lsu");
  await expect(webPage.getByRole("link", { name: /Texas/ })).toContainText("3–1");
});

test("a guest who taps a star signs in and lands back with the follow made", async ({
  page,
  server,
  token,
}) => {
  await page.goto("");
  await getButton(page, "Follow LSU").click();
  await expect(page.getByText("Sign in to follow LSU")).toBeVisible();
  await completeSignIn(page, server, EMAIL);
  await expect(getButton(page, "Unfollow LSU")).toBeVisible();
  await expect.poll(() => listFollowedIds(server, token)).toEqual(["baseball-lsu"]);
});

test("a guest who backs out of sign-in does not follow the team later", async ({
  page,
  server,
}) => {
  await page.goto("");
  await getButton(page, "Follow LSU").click();
  await expect(page.getByText("Sign in to follow LSU")).toBeVisible();
  await page.goBack();
  await getLink(page, "Sign in").click();
  await completeSignIn(page, server, EMAIL);
  await expect(getButton(page, "Follow LSU")).toBeVisible();
});

test("a follow made offline is sent on reconnect", async ({ page, context, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await page.goto("");
  await expect(getButton(page, "Follow LSU")).toBeVisible();
  await context.setOffline(true);
  await getButton(page, "Follow LSU").click();
  await expect(getButton(page, "Unfollow LSU")).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => listFollowedIds(server, token)).toEqual(["baseball-lsu"]);
});

test("a follow made offline survives a reload", async ({ page, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await page.goto("");
  await expect(getButton(page, "Follow Duke")).toBeVisible();
  // The app's own files stay reachable, as they are on a phone.
  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await getButton(page, "Follow Duke").click();
  await page.getByRole("tab", { name: "Following" }).click();
  await expect(page).toHaveURL(/\/following$/);

  await page.reload();
  await expect(getButton(page, "Unfollow Duke")).toBeVisible();
  expect(await listFollowedIds(server, token)).toEqual([]);

  await page.unrouteAll();
  await expect.poll(() => listFollowedIds(server, token)).toEqual(["baseball-duke"]);
});

test("the team picker finds and follows a softball team", async ({ page, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await page.goto("following");
  await getLink(page, "Follow teams").click();
  await page.getByRole("tab", { name: "Softball" }).click();
  await page.getByRole("searchbox", { name: "Search teams" }).fill("sooners");
  await getButton(page, "Follow Oklahoma").click();
  await expect.poll(() => listFollowedIds(server, token)).toEqual(["softball-oklahoma"]);
});
