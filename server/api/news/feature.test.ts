import { range } from "es-toolkit";
import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { buildArticleForm, createImage } from "../../../test/support/news";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { runTransaction } from "../../platform/database/transaction";
import { storeImage } from "./images";

let server;
let token;
beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.createSession("editor@example.com", "admin"));
});
beforeEach(() =>
  runTransaction(server.context, async (transaction) => {
    await transaction.database.deleteFrom("articles").execute();
    transaction.publish("news");
  }),
);
afterAll(() => server.stop());

const requestAsAdmin = (method, path, body) =>
  server.request(method, `/admin/news${path}`, { token, body });
const readStatus = async (path) => (await server.request("GET", path)).status;
const listTitles = async (path = "/news") =>
  (await server.getJson(path, { token })).articles.map(({ title }) => title);
const postArticle = async (overrides) =>
  (await requestAsAdmin("POST", "", buildArticleForm(overrides))).body.article;
const putArticle = (article, changes) =>
  requestAsAdmin("PUT", `/${article.id}`, { ...article, ...changes });
const uploadImage = (file) =>
  requestAsAdmin("POST", "/images", { base64: file.toString("base64") });
const uploadPng = async () =>
  (await uploadImage(await createImage().png().toBuffer())).body.imageId;

describe("drafts", () => {
  test("a draft, with its picture, is on no public route", async () => {
    const { id, heroUrl } = await postArticle({ status: "draft", heroImageId: await uploadPng() });
    expect([
      await listTitles(),
      await readStatus(`/news/${id}`),
      await readStatus(heroUrl),
    ]).toEqual([[], 404, 404]);
  });

  test("unpublishing takes an article off routes that had served it", async () => {
    const article = await postArticle({ heroImageId: await uploadPng() });
    const readPublicState = async () => [
      (await listTitles()).length,
      await readStatus(`/news/${article.id}`),
      await readStatus(article.heroUrl),
    ];
    expect(await readPublicState()).toEqual([1, 200, 200]);
    await putArticle(article, { status: "draft" });
    expect(await readPublicState()).toEqual([0, 404, 404]);
  });

  test("admins can list drafts alone", async () => {
    await postArticle({ title: "Published" });
    await postArticle({ title: "Draft", status: "draft" });
    expect(await listTitles("/admin/news?status=draft")).toEqual(["Draft"]);
  });

  test("a draft without a story cannot be published", async () => {
    const draft = await postArticle({ status: "draft", body: "" });
    const { status, body } = await putArticle(draft, { status: "published" });
    expect([status, body.error.message]).toEqual([400, "Write the story before publishing it."]);
  });
});

describe("the public list", () => {
  test("an edit does not move an article to the top", async () => {
    const older = await postArticle({ title: "Older" });
    await postArticle({ title: "Newer" });
    await putArticle(older, { body: "Corrected." });
    expect(await listTitles()).toEqual(["Newer", "Older"]);
  });

  test("the next page holds the rest", async () => {
    for (const index of range(21)) await postArticle({ title: `Article ${index}` });
    const { nextOffset } = await server.getJson("/news");
    expect(await server.getJson(`/news?offset=${nextOffset}`)).toMatchObject({
      articles: [{ title: "Article 0" }],
      nextOffset: null,
    });
  });
});

describe("concurrent editors", () => {
  test("of two saves of one version, one is rejected", async () => {
    const article = await postArticle();
    const responses = await Promise.all([
      putArticle(article, { title: "A" }),
      putArticle(article, { title: "B" }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("only the current version can be deleted", async () => {
    const article = await postArticle();
    await putArticle(article, { title: "Edited" });
    const deleteVersion = async (version) =>
      (await requestAsAdmin("DELETE", `/${article.id}`, { version })).status;
    expect([await deleteVersion(1), await deleteVersion(2), await listTitles()]).toEqual([
      409,
      204,
      [],
    ]);
  });
});

describe("pictures", () => {
  test("a photograph is turned upright, scaled down and stripped of metadata", async () => {
    const file = await createImage(3000, 1500).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { heroUrl } = await postArticle({ heroImageId: (await uploadImage(file)).body.imageId });
    const response = await fetch(server.url + heroUrl);
    const { format, width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    expect([format, width, height, exif]).toEqual(["webp", 720, 1440, undefined]);
  });

  test.each([
    ["an empty file", ""],
    ["text", "not a picture"],
    ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])("%s is rejected", async (_name, content) => {
    const { status, body } = await uploadImage(Buffer.from(content));
    expect([status, body.error.code]).toEqual([400, "invalid_image"]);
  });

  test("an article cannot name a picture that was never uploaded", async () => {
    const { status } = await requestAsAdmin(
      "POST",
      "",
      buildArticleForm({ heroImageId: "unknown" }),
    );
    expect(status).toBe(400);
  });

  test("an upload deletes old pictures that no article uses", async () => {
    const pastContext = { ...server.context, clock: createTestClock("2020-01-01") };
    const file = await createImage().png().toBuffer();
    const usedId = await storeImage(pastContext, file);
    const unusedId = await storeImage(pastContext, file);
    await postArticle({ status: "draft", heroImageId: usedId });
    await uploadPng();
    const readImageStatus = async (id) => (await requestAsAdmin("GET", `/images/${id}`)).status;
    expect([await readImageStatus(usedId), await readImageStatus(unusedId)]).toEqual([200, 404]);
  });
});

describe("a retry after a lost response", () => {
  test("creates no second article", async () => {
    const idempotencyKey = "key-of-the-first-request";
    const article = await postArticle({ idempotencyKey });
    expect(await postArticle({ idempotencyKey, title: "Retyped" })).toEqual(article);
    expect(await listTitles()).toEqual([article.title]);
  });

  test("does not conflict with its own edit", async () => {
    const article = await postArticle();
    await putArticle(article, { title: "Edited" });
    const { body } = await putArticle(article, { title: "Edited" });
    expect(body.article).toMatchObject({ title: "Edited", version: 2 });
  });
});

test("deeply nested Markdown is published", async () => {
  const { id } = await postArticle({ body: `${">".repeat(19_000)} Deep` });
  expect([await readStatus("/news"), await readStatus(`/news/${id}`)]).toEqual([200, 200]);
});
