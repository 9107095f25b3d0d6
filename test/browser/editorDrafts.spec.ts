import { createArticle } from "../../server/api/news/articles";
import { buildArticleForm } from "../support/news";
import { postFinal } from "../support/recaps";
import { completeSignIn, storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

const ADMIN_EMAIL = "editor@example.com";
const TYPED_TEXT = "An hour of careful writing.";

const EDITORS = [
  {
    name: "article",
    listPath: "admin/news",
    saveLabel: "Save changes",
    confirmation: "Changes published",
    createStory: (server) => createArticle(server.context, buildArticleForm()),
  },
  {
    name: "recap",
    listPath: "admin/recaps",
    saveLabel: "Save recap",
    confirmation: "Recap saved",
    createStory: postFinal,
  },
];

const getStoryField = (page) => page.getByRole("textbox", { name: "Story" });

for (const { name, listPath, saveLabel, confirmation, createStory } of EDITORS) {
  test.describe(`the ${name} editor keeps typed text`, () => {
    const clickSave = (page) => page.getByRole("button", { name: saveLabel }).click();

    test.beforeEach(async ({ page, server }) => {
      const { title } = await createStory(server);
      await storeBrowserSession(page, server, ADMIN_EMAIL, { role: "admin" });
      await page.goto(listPath);
      await page.getByRole("link", { name: title }).click();
      await getStoryField(page).fill(TYPED_TEXT);
    });

    test("after a failed save", async ({ page }) => {
      await page.route(`**/${listPath}/*`, (route) => route.abort());
      await clickSave(page);
      await expect(
        page.getByRole("alert").filter({ hasText: "Can’t reach Chalkline" }),
      ).toBeVisible();
      await expect(getStoryField(page)).toHaveValue(TYPED_TEXT);
    });

    test("through a 401 and a new sign-in", async ({ page, server }) => {
      await page.route(
        `**/${listPath}/*`,
        async (route) => {
          await server.context.database.deleteFrom("sessions").execute();
          await route.continue();
        },
        { times: 1 },
      );
      await clickSave(page);
      await completeSignIn(page, server, ADMIN_EMAIL);
      await expect(getStoryField(page)).toHaveValue(TYPED_TEXT);
      await clickSave(page);
      await expect(page.getByText(confirmation)).toBeVisible();
    });

    test("after going back", async ({ page }) => {
      await page.goBack();
      await page.getByRole("link", { name: "You have unsaved changes" }).click();
      await expect(getStoryField(page)).toHaveValue(TYPED_TEXT);
    });

    test("after a reload", async ({ page }) => {
      await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), TYPED_TEXT);
      await page.reload();
      await expect(getStoryField(page)).toHaveValue(TYPED_TEXT);
    });
  });
}
