import { resolve } from "node:path";

import sharp from "sharp";
import { afterAll, expect, test } from "vitest";

import { buildSnapshot, postGames } from "../../../test/support/games";
import { buildArticleForm, createImage } from "../../../test/support/news";
import { sendRawGet } from "../../../test/support/rawRequest";
import { startTestServer } from "../../../test/support/testServer";
import { storeImage } from "../news/images";

const server = await startTestServer({
  webAppDirectory: resolve(import.meta.dirname, "../../../mobile/public"),
});
afterAll(server.stop);

const TEAM_PATH = "/app/teams/baseball-lsu";

async function readMetaTags(path) {
  const html = await server.getJson(path);
  const tags = html.matchAll(/<meta (?:name|property)="([^"]+)" content="([^"]*)"/g);
  return Object.fromEntries([...tags].map(([, key, content]) => [key, content]));
}

async function readPicture(path) {
  const response = await fetch((await readMetaTags(path))["og:image"]);
  return sharp(await response.arrayBuffer());
}

async function postGame(overrides) {
  const [{ gameId }] = await postGames(server, [buildSnapshot(overrides)]);
  await server.context.runPendingJobs();
  return gameId;
}

async function postArticle(overrides) {
  const { token } = await server.createSession("admin@example.com", "admin");
  const body = buildArticleForm(overrides);
  return (await server.request("POST", "/admin/news", { token, body })).body.article.id;
}

test("a scheduled game's title has its Eastern start time", async () => {
  const startTime = "2025-04-01T23:05:00Z";
  const gameId = await postGame({ status: "scheduled", date: "2025-04-01", startTime });
  const tags = await readMetaTags(`/app/games/${gameId}?tab=box`);
  expect(tags["og:title"]).toMatch(/^UC Davis at Texas · 7:05\sPM ET$/);
  expect(tags.description).toContain("April 1, 2025");
});

test("a game's title and picture URL follow its score", async () => {
  const path = `/app/games/${await postGame({ homeRuns: 0, awayRuns: 1 })}`;
  const liveTags = await readMetaTags(path);
  await postGame({ status: "final", homeRuns: 2, awayRuns: 1 });
  const finalTags = await readMetaTags(path);
  expect(finalTags["og:title"]).toBe("UC Davis 1, Texas 2 · Final");
  expect(finalTags["og:image"]).not.toBe(liveTags["og:image"]);
});

test("a mapped name's link previews its team", async () => {
  await postGame({ home: "Owls of Houston", away: "yale" });
  const { token } = await server.createSession("admin@example.com", "admin");
  const body = { teamId: "baseball-rice" };
  await server.request("POST", "/admin/team-names/baseball-owls-of-houston/map", { token, body });
  const tags = await readMetaTags("/app/teams/baseball-owls-of-houston");
  expect(tags["og:title"]).toBe("Rice Baseball");
});

test("a team's description has its record", async () => {
  await postGame({ home: "duke", away: "elon", status: "final", homeRuns: 2, awayRuns: 1 });
  expect(await readMetaTags("/app/teams/baseball-duke")).toMatchObject({
    "og:title": "Duke Baseball",
    "og:description": expect.stringContaining("1-0 overall"),
    "og:url": `${server.url}/app/teams/baseball-duke`,
  });
});

test("a player's description has the season's figures", async () => {
  const line = { side: "home", type: "bat", name: "Al Roe", stats: { AB: 4, H: 1, R: 1 } };
  const final = { status: "final", homeRuns: 1, awayRuns: 0, box: [line] };
  const gameId = await postGame({ home: "rice", away: "yale", ...final });
  const { box } = await server.getJson(`/games/${gameId}`);
  expect(await readMetaTags(`/app/players/${box[0].playerId}`)).toMatchObject({
    "og:title": "Al Roe, Rice Baseball",
    description: expect.stringContaining(".250"),
  });
});

test("markup and replacement patterns in a title stay text", async () => {
  const articleId = await postArticle({ title: `</title><b id="x">$& $'` });
  const html = await server.getJson(`/app/news/${articleId}`);
  expect(html).toContain(
    "<title>&lt;/title&gt;&lt;b id=&quot;x&quot;&gt;$&amp; $&#39; · Chalkline</title>",
  );
  expect(html).not.toContain("<b ");
});

test("a draft has neither a preview nor a picture", async () => {
  const articleId = await postArticle({ status: "draft" });
  expect(await server.getJson(`/app/news/${articleId}`)).not.toContain("og:title");
  expect((await server.request("GET", `/link-previews/news/${articleId}.jpg`)).status).toBe(404);
});

test.each(["games", "teams", "players", "news"])(
  "an unknown id under %s still loads the app, unindexed",
  async (kind) => {
    const { body, headers } = await server.request("GET", `/app/${kind}/unknown?season=x`);
    expect(body).toContain('<div id="root">');
    expect(headers.get("x-robots-tag")).toBe("noindex");
  },
);

test("a Host header affects only its own response, which no shared cache may store", async () => {
  const { body, headers } = await sendRawGet(server, TEAM_PATH, { host: "other.test" });
  expect(body).toContain("http://other.test/link-previews/");
  expect(headers["cache-control"]).toContain("private");
  expect(await server.getJson(TEAM_PATH)).not.toContain("other.test");
});

test("a malformed Host header is rejected", async () => {
  expect((await sendRawGet(server, TEAM_PATH, { host: 'a.test/"x' })).status).toBe(400);
});

test.each(["/app/", TEAM_PATH])("the picture of %s is a 1200 by 630 JPEG", async (path) => {
  const metadata = await (await readPicture(path)).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width: 1200, height: 630 });
});

test("an article's picture shows its photo", async () => {
  const heroImageId = await storeImage(server.context, await createImage().png().toBuffer());
  const picture = await readPicture(`/app/news/${await postArticle({ heroImageId })}`);
  const pixel = picture.extract({ left: 600, top: 180, width: 1, height: 1 });
  const [red, green, blue] = await pixel.raw().toBuffer();
  expect(green).toBeGreaterThan(2 * Math.max(red, blue));
});
