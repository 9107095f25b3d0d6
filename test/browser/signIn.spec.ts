import { buildWrongCode, followTeam, listFollowedIds } from "../support/accounts";
import { startProductionServer } from "../support/productionServer";
import { completeSignIn, getCodeInput, storeBrowserSession, submitEmail } from "./accounts";
import { expect, test } from "./fixtures";

const EMAIL = "fan@example.com";

const builtServerTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const server = await startProductionServer();
    await use(server);
    await server.stop();
  },
});

function readBrowserStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

test("a fan signs in with a mailed code and is still signed in after a reload", async ({
  page,
  server,
}) => {
  await page.goto("settings");
  await page
    .getByRole("link", { name: /^Sign in/ })
    .first()
    .click();
  await completeSignIn(page, server, EMAIL);
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();
  await expect(page.getByText(EMAIL)).toBeVisible();
});

builtServerTest(
  "the server's log holds no address, code, token or user id",
  async ({ page, server }) => {
    await page.goto("sign-in");
    await completeSignIn(page, server, EMAIL);
    const { token, user } = JSON.parse((await readBrowserStorage(page))["chalkline.session"]);
    const personalValues = [EMAIL, server.smtp.readLatestCode(EMAIL), token, user.id];
    expect(server.logLines.join("\n")).not.toMatch(
      new RegExp(`\\b(${personalValues.join("|")})\\b`),
    );
  },
);

test("the token is not in the persisted store", async ({ page, server }) => {
  await page.goto("sign-in");
  await completeSignIn(page, server, EMAIL);
  await expect.poll(async () => (await readBrowserStorage(page))["persist:state"]).toContain(EMAIL);
  const { "chalkline.session": session, ...otherItems } = await readBrowserStorage(page);
  expect(JSON.stringify(otherItems)).not.toContain(JSON.parse(session).token);
});

test("a fan is told that mail is down, and signs in once it is back", async ({ page, server }) => {
  server.smtp.setAvailable(false);
  await page.goto("sign-in");
  await submitEmail(page, EMAIL);
  await expect(page.getByText("We couldn't send the email.")).toBeVisible();
  server.smtp.setAvailable(true);
  await completeSignIn(page, server, EMAIL);
  await expect(page.getByRole("link", { name: "Your account" })).toBeVisible();
});

test("a typed address is kept after Back", async ({ page }) => {
  const openSignIn = () =>
    page
      .getByRole("link", { name: /^Sign in/ })
      .first()
      .click();
  await page.goto("settings");
  await openSignIn();
  await page.getByRole("textbox", { name: "Email" }).pressSequentially(EMAIL);
  await page.goBack();
  await openSignIn();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(EMAIL);
});

test("the code step survives a reload", async ({ page, server }) => {
  await page.goto("sign-in");
  await submitEmail(page, EMAIL);
  await expect(getCodeInput(page)).toBeVisible();
  await page.reload();
  await getCodeInput(page).fill(server.smtp.readLatestCode(EMAIL));
  await expect(page.getByRole("link", { name: "Your account" })).toBeVisible();
});

test("a wrong code empties the boxes for the right one", async ({ page, server }) => {
  await page.goto("sign-in");
  await submitEmail(page, EMAIL);
  await expect(getCodeInput(page)).toBeFocused();
  const code = server.smtp.readLatestCode(EMAIL);
  await page.keyboard.type(buildWrongCode(code));
  await expect(page.getByText("You have 4 tries left.")).toBeVisible();
  await page.keyboard.type(code);
  await expect(page.getByRole("link", { name: "Your account" })).toBeVisible();
});

test("a 401 leads to sign-in and back to the screen with its text", async ({ page, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await page.goto("feedback");
  await page.getByRole("textbox", { name: "Your feedback" }).fill("Half a thought");

  await server.request("POST", "/auth/sign-out", { token });
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await completeSignIn(page, server, EMAIL);

  await expect(page.getByRole("textbox", { name: "Your feedback" })).toHaveValue("Half a thought");
});

test("sign-out ends the session on the server", async ({ page, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await page.goto("settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect.poll(async () => (await server.request("GET", "/me", { token })).status).toBe(401);
});

test("sign-out clears the account's data from the device", async ({ page, server }) => {
  const { token, user } = await storeBrowserSession(page, server, EMAIL);
  await followTeam(server, token, "softball-rutgers");
  const readStoredText = async () => JSON.stringify(await readBrowserStorage(page));
  await page.goto("settings");
  await expect.poll(readStoredText).toContain("targetId");

  await page.getByRole("button", { name: "Sign out" }).click();

  const personalData = new RegExp([EMAIL, token, user.id, "targetId"].join("|"));
  await expect.poll(readStoredText).not.toMatch(personalData);
});

test("sign-in and sign-out reach the browser's other tabs", async ({ page, context, server }) => {
  const otherTab = await context.newPage();
  await otherTab.goto("settings");
  await page.goto("sign-in");
  await completeSignIn(page, server, EMAIL);
  await otherTab.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("link", { name: "Sign in" })).toBeVisible();
});

test.describe("a follow that is unsent when the session ends", () => {
  test.beforeEach(async ({ page, server }) => {
    const { token } = await storeBrowserSession(page, server, EMAIL);
    await page.route(`${server.url}/follows`, (route) => route.abort());
    await page.goto("teams/baseball-lsu");
    await page.getByRole("button", { name: "Follow LSU" }).click();
    await server.request("POST", "/auth/sign-out", { token });
    await expect(page.getByText("Your session has ended")).toBeVisible();
    await page.unrouteAll();
  });

  test("is sent once the same user signs in", async ({ page, server }) => {
    await completeSignIn(page, server, EMAIL);
    const { token } = await server.createSession(EMAIL);
    await expect.poll(() => listFollowedIds(server, token)).toEqual(["baseball-lsu"]);
  });

  test("is never sent for another account", async ({ page, server }) => {
    // The queue is empty before the first poll is sent.
    const firstPoll = page.waitForResponse(/\/me\/sync/);
    await completeSignIn(page, server, "other@example.com");
    await firstPoll;
    const { token } = await server.createSession("other@example.com");
    expect(await listFollowedIds(server, token)).toEqual([]);
    await expect(page.getByRole("button", { name: "Follow LSU" })).toBeVisible();
  });
});
