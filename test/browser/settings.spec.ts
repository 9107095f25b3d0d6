import { buildSnapshot, postGames } from "../support/games";
import { completeSignIn, storeBrowserSession } from "./accounts";
import { expect, getBrowserToday, test } from "./fixtures";
import { getGameCard } from "./scores";

const EMAIL = "fan@example.com";
const LIGHT_PAGE_COLOR = "rgb(245, 247, 250)";
const CREAM_PAGE_COLOR = "rgb(247, 240, 223)";

/** Covers every mounted screen, visible or not, but not the previews of the other themes. */
async function expectCreamTheme(page) {
  const readBackgroundColors = () =>
    page
      .locator("#root :not([role=radiogroup] *)")
      .evaluateAll((elements) =>
        elements.map((element) => getComputedStyle(element).backgroundColor),
      );
  await expect.poll(readBackgroundColors).toContain(CREAM_PAGE_COLOR);
  await expect.poll(readBackgroundColors).not.toContain(LIGHT_PAGE_COLOR);
}

function listRows(server, table) {
  return server.context.database.selectFrom(table).selectAll().execute();
}

test("Acceptance check 12: Cream recolors every screen at once, including Player", async ({
  page,
  server,
}) => {
  const box = [{ side: "away", type: "bat", name: "Al Roe", stats: { AB: 2, H: 1 } }];
  const game = { date: getBrowserToday(), away: "lsu", awayRuns: 3, homeRuns: 1, box };
  await postGames(server, [buildSnapshot(game)]);
  await page.goto("");
  await page.getByRole("link", { name: "Sign in" }).click();
  await completeSignIn(page, server, EMAIL);
  await page.getByRole("link", { name: "Your account" }).click();

  await page.getByRole("radio", { name: "Cream" }).click();
  await expectCreamTheme(page);

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await getGameCard(page, /^LSU 3/).click();
  await page.getByText("Roe").click();
  await expect(page.getByRole("button", { name: "Follow Al Roe" })).toBeVisible();
  await expectCreamTheme(page);
});

test("a guest's theme survives a reload", async ({ page }) => {
  await page.goto("settings");
  await page.getByRole("radio", { name: "Cream" }).click();
  await page.waitForFunction(() => localStorage.getItem("persist:state").includes("cream"));
  await page.reload();
  await expect(page.getByRole("radio", { name: "Cream" })).toBeChecked();
});

test("a chosen theme is saved to the account", async ({ page, server }) => {
  await storeBrowserSession(page, server, EMAIL);
  await page.goto("settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect.poll(() => listRows(server, "users")).toMatchObject([{ theme: "dark" }]);
});

test("a theme chosen on another device recolors this one", async ({ page, server }) => {
  const { token } = await storeBrowserSession(page, server, EMAIL);
  await page.goto("settings");
  await expect(page.getByRole("radio", { name: "System" })).toBeChecked();
  await server.request("PATCH", "/me", { token, body: { theme: "cream" } });
  await expectCreamTheme(page);
});

test("a guest's feedback is kept when sending fails, and sent on retry", async ({
  page,
  server,
}) => {
  await page.route(`${server.url}/feedback`, (route) => route.abort(), { times: 1 });
  await page.goto("feedback");
  await page.getByRole("textbox", { name: "Your feedback" }).fill("Add fall ball.");
  await page.getByRole("button", { name: "Send feedback" }).click();
  await expect(page.getByText("Not sent.")).toBeVisible();

  await page.getByRole("button", { name: "Send feedback" }).click();

  await expect(page.getByText("Thanks for your feedback")).toBeVisible();
  expect(await listRows(server, "feedback")).toMatchObject([
    { text: "Add fall ball.", userId: null },
  ]);
});

test("an admin reads feedback as text and archives it", async ({ page, server }) => {
  const text = "<b>Great</b> app";
  await server.request("POST", "/feedback", { body: { text } });
  await storeBrowserSession(page, server, "admin@example.com", { role: "admin" });
  await page.goto("admin/feedback");
  await page.getByRole("button", { name: "Archive", exact: true }).click();
  await expect(page.getByText("All caught up")).toBeVisible();
  await page.getByRole("button", { name: "Archived" }).click();
  await expect(page.getByText(text)).toBeVisible();
});

test.describe("account deletion", () => {
  test.beforeEach(async ({ page, server }) => {
    await storeBrowserSession(page, server, EMAIL);
    await page.goto("settings");
    await page.getByRole("button", { name: "Delete account" }).click();
  });

  test("does nothing without confirmation", async ({ page, server }) => {
    await page.getByRole("button", { name: "Keep account" }).click();
    await expect(page.getByText("Delete your account?")).toBeHidden();
    expect(await listRows(server, "users")).toHaveLength(1);
  });

  test("leaves a guest on Settings", async ({ page, server }) => {
    await page.getByRole("button", { name: "Delete forever" }).click();
    await expect(page.getByText("Keep your teams on every device")).toBeVisible();
    await expect(page).toHaveURL(/\/settings$/);
    expect(await listRows(server, "users")).toEqual([]);
  });
});
