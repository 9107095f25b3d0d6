import { createArticle, deleteArticle, updateArticle } from "../../server/api/news/articles";
import { storeImage } from "../../server/api/news/images";
import { buildArticleForm, createImage } from "../support/news";
import { storeBrowserSession } from "./accounts";
import { expect, test } from "./fixtures";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getField = (page, name) => page.getByRole("textbox", { name });

async function openEditor(page, server, articleId = "") {
  await storeBrowserSession(page, server, "editor@example.com", { role: "admin" });
  await page.goto(`admin/article/${articleId}`);
}

async function addPicture(page) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Add picture").click();
  const buffer = await createImage().png().toBuffer();
  await (await fileChooser).setFiles({ name: "hero.png", mimeType: "image/png", buffer });
}

test("a news card on Scores opens its article", async ({ page, server }) => {
  const { title } = await createArticle(server.context, buildArticleForm());
  await page.goto("./");
  await page.getByRole("link", { name: title }).click();
  await expect(page.getByRole("article")).toContainText("The bullpens decided it.");
});

test("markup in an article shows as text, and only its web link is a link", async ({
  page,
  server,
}) => {
  const title = "<img src=x onerror=alert(1)>";
  const markup = "<script>alert(1)</script>\n\nA <b>tag</b> and [a trap](javascript:alert(1)).";
  const body = `${markup}\n\nSee [the poll](https://example.com/poll).`;
  const { id } = await createArticle(server.context, buildArticleForm({ title, body }));
  await page.goto(`news/${id}`);

  const article = page.getByRole("article");
  for (const text of [title, ...markup.split("\n\n")]) await expect(article).toContainText(text);
  await expect(article.getByRole("link")).toHaveAttribute("href", "https://example.com/poll");
});

test("an admin drafts, previews, publishes and unpublishes an article with a picture", async ({
  page,
  server,
}) => {
  const listArticles = async () => (await server.getJson("/news")).articles;
  await openEditor(page, server);
  await getField(page, "Headline").fill("Opening day");
  await getField(page, "Story").fill("## Aces\n\nThey were *sharp*.");
  await addPicture(page);
  await expect(getButton(page, "Remove picture")).toBeVisible();

  await getButton(page, "Save draft").click();
  await expect(page.getByText("Draft saved")).toBeVisible();
  expect(await listArticles()).toEqual([]);

  await page.getByRole("tab", { name: "Preview" }).click();
  await expect(page.getByRole("heading", { name: "Aces" })).toBeVisible();
  await expect(page.getByRole("article").locator("img")).toHaveJSProperty("naturalWidth", 320);

  await getButton(page, "Publish").click();
  await expect
    .poll(listArticles)
    .toMatchObject([{ title: "Opening day", heroUrl: expect.any(String) }]);

  await getButton(page, "Unpublish").click();
  await expect.poll(listArticles).toEqual([]);
});

test("an admin must choose before replacing another admin's edit", async ({ page, server }) => {
  const { id, version } = await createArticle(server.context, buildArticleForm());
  const readBody = async () => (await server.getJson(`/news/${id}`)).article.body;
  await openEditor(page, server, id);
  await getField(page, "Story").fill("My text.");
  await updateArticle(server.context, id, buildArticleForm({ body: "Their text.", version }));

  await getButton(page, "Save changes").click();
  await expect(page.getByText("Their text.").last()).toBeVisible();
  expect(await readBody()).toBe("Their text.");

  await getButton(page, "Keep mine").click();
  await getButton(page, "Save changes").click();
  await expect.poll(readBody).toBe("My text.");
});

test("text typed into an article that is then deleted can be saved as a new one", async ({
  page,
  server,
}) => {
  const { id, version } = await createArticle(server.context, buildArticleForm());
  await openEditor(page, server, id);
  await getField(page, "Story").fill("My text.");
  await deleteArticle(server.context, id, version);

  await getButton(page, "Save changes").click();
  await getButton(page, "Publish").click();
  await expect
    .poll(() => server.getJson("/news"))
    .toMatchObject({ articles: [{ summary: "My text." }] });
});

test("deleting an article returns to the list without it", async ({ page, server }) => {
  const { id } = await createArticle(server.context, buildArticleForm());
  await openEditor(page, server, id);
  await getButton(page, "Delete article").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("No articles yet")).toBeVisible();
});

test("an article cannot be published while its picture uploads", async ({ page, server }) => {
  await openEditor(page, server);
  const uploadRoute = new Promise((resolve) => page.route("**/admin/news/images", resolve));
  await addPicture(page);
  await expect(getButton(page, "Publish")).toBeDisabled();
  await (await uploadRoute).continue();
  await expect(getButton(page, "Publish")).toBeEnabled();
});

test("the conflict card shows the other admin's picture", async ({ page, server }) => {
  const { id, version } = await createArticle(server.context, buildArticleForm());
  await openEditor(page, server, id);
  await getField(page, "Story").fill("My text.");
  const heroImageId = await storeImage(server.context, await createImage().png().toBuffer());
  await updateArticle(server.context, id, buildArticleForm({ heroImageId, version }));

  await getButton(page, "Save changes").click();
  const imageBox = page.getByText("This version has a different picture").locator("..");
  await expect(imageBox.locator("img")).toHaveJSProperty("naturalWidth", 320);
});

test.describe("after the response to Publish is lost", () => {
  test.beforeEach(async ({ page, server }) => {
    await openEditor(page, server);
    await getField(page, "Headline").fill("Opening day");
    await getField(page, "Story").fill("First text.");
    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await page.route(`${server.url}/admin/news`, dropResponse, { times: 1 });
    await getButton(page, "Publish").click();
    await expect(page.getByText("Can’t reach Chalkline")).toBeVisible();
  });

  test("a retry publishes one article", async ({ page, server }) => {
    await getButton(page, "Publish").click();
    await expect(page.getByText("Article published")).toBeVisible();
    expect((await server.getJson("/news")).articles).toHaveLength(1);
  });

  test("edited text can replace the published text", async ({ page, server }) => {
    await getField(page, "Story").fill("Second text.");
    await getButton(page, "Publish").click();
    await getButton(page, "Keep mine").click();
    await getButton(page, "Save changes").click();
    await expect
      .poll(() => server.getJson("/news"))
      .toMatchObject({ articles: [{ summary: "Second text." }] });
  });
});
