import { createPlayer, submitClaim } from "../support/claims";
import { buildFinalSnapshot } from "../support/corrections";
import { postGames } from "../support/games";
import { completeSignIn, storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

const ADMIN_EMAIL = "admin@example.com";

const getButton = (page, name) => page.getByRole("button", { name });
const getLink = (page, name) => page.getByRole("link", { name });

/** Each function opens and changes a form, and resolves to an assertion that the change shows. */
const FORMS = {
  "a game correction": async (page, server) => {
    const [{ gameId }] = await postGames(server, [buildFinalSnapshot()]);
    await page.goto(`admin/games/${gameId}`);
    await page.getByLabel("Home score").fill("10");
    return async () => {
      await expect(getButton(page, "Save correction")).toBeEnabled();
      await expect(page.getByLabel("Home score")).toHaveValue("10");
    };
  },
  "a bracket field": async (page) => {
    await page.goto("admin/bracket");
    await getButton(page, "Choose a team").first().click();
    await page.getByLabel("Search teams").fill("vanderbilt");
    await page.getByRole("radio", { name: "Vanderbilt" }).click();
    return () => expect(getButton(page, "Vanderbilt")).toBeVisible();
  },
  "a chosen file": async (page) => {
    await page.goto("admin/upload");
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      getButton(page, "Choose press-box files").click(),
    ]);
    await chooser.setFiles({ name: "game.xml", mimeType: "text/xml", buffer: Buffer.from("<a/>") });
    return () => expect(page.getByText("Ready to upload")).toBeVisible();
  },
};

let adminToken;

test.beforeEach(async ({ page, server }) => {
  ({ token: adminToken } = await storeBrowserSession(page, server, ADMIN_EMAIL, { role: "admin" }));
});

/** Ends the session on the server, which answers the long poll with a 401, and signs in again. */
async function renewExpiredSession(page, server) {
  await server.request("POST", "/auth/sign-out", { token: adminToken, body: {} });
  await completeSignIn(page, server, ADMIN_EMAIL);
}

for (const [name, editForm] of Object.entries(FORMS)) {
  test(`${name} outlasts a 401`, async ({ page, server }) => {
    const expectChange = await editForm(page, server);
    await renewExpiredSession(page, server);
    await expectChange();
  });

  test(`Back asks before discarding ${name}`, async ({ page, server }) => {
    const expectChange = await editForm(page, server);
    await expectChange();
    await getButton(page, "Back").click();
    await getButton(page, "Keep editing").click();
    await expectChange();
  });
}

test("a bracket field outlasts a look at the other sport", async ({ page }) => {
  const expectChange = await FORMS["a bracket field"](page);
  await page.getByRole("tab", { name: "Softball" }).click();
  await expect(getButton(page, "Choose a team")).toHaveCount(8);
  await page.getByRole("tab", { name: "Baseball" }).click();
  await expectChange();
});

test("the browser's Back asks before discarding a game correction", async ({ page, server }) => {
  await postGames(server, [buildFinalSnapshot()]);
  await page.goto("admin/games");
  await getLink(page, "Texas 9").click();
  await page.getByLabel("Home score").fill("10");
  await page.goBack();
  await getButton(page, "Keep editing").click();
  await expect(page.getByLabel("Home score")).toHaveValue("10");
});

test("closing the tab asks before discarding a bracket field", async ({ page }) => {
  const expectChange = await FORMS["a bracket field"](page);
  await expectChange();
  const [dialog] = await Promise.all([
    page.waitForEvent("dialog"),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();
});

test("a poll keeps its date after Back", async ({ page }) => {
  await page.goto("admin");
  await getLink(page, "top 25").click();
  await getButton(page, "Poll date").click();
  await getButton(page, "Previous month").click();
  await page.getByRole("dialog").getByText("15", { exact: true }).click();
  const expectedText = await getButton(page, "Poll date").textContent();
  await getButton(page, "Back").click();
  await getLink(page, "top 25").click();
  await expect(getButton(page, "Poll date")).toHaveText(expectedText);
});

test("a sheet that is open during a 401 returns after the sign-in", async ({ page, server }) => {
  await page.goto("admin/bracket");
  await getButton(page, "Choose a team").first().click();
  await page.getByLabel("Search teams").fill("vanderbilt");
  await renewExpiredSession(page, server);
  await expect(page.getByRole("radio", { name: "Vanderbilt" })).toBeInViewport();
});

test("a rejection's reason outlasts a 401", async ({ page, server }) => {
  const { token } = await server.createSession("sam@example.com");
  await submitClaim(server, token, await createPlayer(server, "Sam Doe"), "sam@utexas.edu");
  await page.goto("admin/claims");
  await getButton(page, /^Reject$/).click();
  const reasonInput = page.getByRole("textbox", { name: "Reason" });
  await reasonInput.fill("Not on the roster");
  await renewExpiredSession(page, server);
  await expect(reasonInput).toHaveValue("Not on the roster");
});
