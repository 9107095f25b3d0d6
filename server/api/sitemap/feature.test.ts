import { sql } from "kysely";
import { SaxesParser } from "saxes";
import { afterAll, expect, onTestFinished, test } from "vitest";

import { buildSnapshot, postGames } from "../../../test/support/games";
import { buildArticleForm } from "../../../test/support/news";
import { sendRawGet } from "../../../test/support/rawRequest";
import { startTestServer } from "../../../test/support/testServer";
import { URLS_PER_FILE } from "./sitemapFiles";

const server = await startTestServer();
afterAll(server.stop);

/** Throws unless the response is well-formed XML. */
async function readLocations(url = `${server.url}/sitemap.xml`) {
  const xml = await (await fetch(url)).text();
  new SaxesParser().write(xml).close();
  return xml.match(/(?<=<loc>)[^<]+/g);
}

test("lists sections, teams, and the games and players added since the last read", async () => {
  await readLocations();
  const line = { side: "home", type: "bat", name: "Al Roe", stats: { AB: 2 } };
  const [{ gameId }] = await postGames(server, [buildSnapshot({ box: [line] })]);
  const { box } = await server.getJson(`/games/${gameId}`);
  const paths = ["", "teams/softball-lsu", `games/${gameId}`, `players/${box[0].playerId}`];
  expect(await readLocations()).toEqual(
    expect.arrayContaining(paths.map((path) => `${server.url}/app/${path}`)),
  );
});

test.each([
  ["published", true],
  ["draft", false],
])("a %s article is listed: %s", async (status, isListed) => {
  const { token } = await server.createSession("admin@example.com", "admin");
  const body = buildArticleForm({ status });
  const { article } = (await server.request("POST", "/admin/news", { token, body })).body;
  expect((await readLocations()).includes(`${server.url}/app/news/${article.id}`)).toBe(isListed);
});

test("one client's Host header does not reach another", async () => {
  await sendRawGet(server, "/sitemap-1.xml", { host: "other.test" });
  expect((await readLocations(`${server.url}/sitemap-1.xml`))[0]).toBe(`${server.url}/app/`);
});

test("robots.txt names the sitemap", async () => {
  const { body } = await server.request("GET", "/robots.txt");
  expect(body).toContain(`Sitemap: ${server.url}/sitemap.xml`);
});

test("a file past the last responds with 404", async () => {
  expect((await server.request("GET", "/sitemap-2.xml")).status).toBe(404);
});

test("pages that exceed one file are split under an index, each listed once", async () => {
  const largeServer = await startTestServer();
  onTestFinished(largeServer.stop);
  await sql`
    insert into teams (id, sport, slug, name, short, abbreviation, division_one)
    select 'baseball-extra-' || n, 'baseball', 'extra-' || n, n, n, 'X', true
    from generate_series(1, ${URLS_PER_FILE}) n
  `.execute(largeServer.context.database);

  const fileUrls = await readLocations(`${largeServer.url}/sitemap.xml`);
  const files = await Promise.all(fileUrls.map((url) => readLocations(url)));

  expect(files[0]).toHaveLength(URLS_PER_FILE);
  expect(new Set(files.flat()).size).toBe(files.flat().length);
  expect(files.flat().filter((url) => url.includes("-extra-"))).toHaveLength(URLS_PER_FILE);
});
