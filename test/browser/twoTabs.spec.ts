import { listFollowedIds } from "../support/accounts";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

const TYPED_TEXT = "An hour of careful writing.";

const getStoryField = (page) => page.getByRole("textbox", { name: "Story" });

function waitForStoredText(page, text) {
  return expect.poll(() => page.evaluate(() => localStorage["persist:state"])).toContain(text);
}

/** Makes `tab` write its state. */
async function selectSoftball(tab) {
  await tab.getByRole("tab", { name: "Softball" }).click();
  await waitForStoredText(tab, String.raw`\"sport\":\"softball\"`);
}

let otherTab;
let token;

test.beforeEach(async ({ page, context, server }) => {
  ({ token } = await storeBrowserSession(page, server, "editor@example.com", { role: "admin" }));
  otherTab = await context.newPage();
  await otherTab.goto("./");
  await expect(otherTab.getByText("No games scheduled")).toBeVisible();
});

test("an unsaved article outlasts another tab's write", async ({ page }) => {
  await page.goto("admin/article/");
  await getStoryField(page).pressSequentially(TYPED_TEXT);
  await waitForStoredText(otherTab, TYPED_TEXT);
  await page.close();

  await selectSoftball(otherTab);
  await otherTab.goto("admin/article/");
  await expect(getStoryField(otherTab)).toHaveValue(TYPED_TEXT);
});

test("another tab sends the offline follow of a closed tab", async ({ page, context, server }) => {
  await page.goto("teams/baseball-lsu");
  const followButton = page.getByRole("button", { name: "Follow LSU" });
  await expect(followButton).toBeVisible();
  await context.setOffline(true);
  await followButton.click();
  await waitForStoredText(otherTab, "baseball-lsu");
  await page.close();

  await selectSoftball(otherTab);
  await context.setOffline(false);
  await expect.poll(() => listFollowedIds(server, token)).toEqual(["baseball-lsu"]);
});

test("each tab keeps its own sport", async ({ page }) => {
  await page.goto("./");
  await expect(page.getByText("No games scheduled")).toBeVisible();
  await selectSoftball(otherTab);
  await expect(page.getByRole("tab", { name: "Baseball", selected: true })).toBeVisible();
});
