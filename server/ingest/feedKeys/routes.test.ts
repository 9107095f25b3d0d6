import { beforeAll, describe, expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { createTeamSender } from "../../../test/support/feedKeys";
import { dumpTables } from "../../../test/support/imports";
import { buildStatcrewFile } from "../../../test/support/statcrewFiles";

const feed = useFeedFixture();
let token;

beforeAll(async () => {
  ({ token } = await feed.server.createSession("admin@chalkline.test", "admin"));
});

const postAsAdmin = (path, body) =>
  feed.server.request("POST", `/admin/feed-keys${path}`, { token, body });
const describeKey = (key) => feed.server.request("GET", "/feed/key", { token: key });

describe("an admin", () => {
  test("creates a working key", async () => {
    const owner = { name: "Rice baseball", teamId: "baseball-rice" };
    const { body } = await postAsAdmin("", owner);
    expect((await describeKey(body.key)).body).toEqual(owner);
  });

  test.each([
    ["a name of digits", { name: "12", teamId: null }, 400],
    ["an unknown team", { name: "Nowhere", teamId: "baseball-nowhere" }, 404],
  ])("cannot create a key with %s", async (_case, body, expectedStatus) => {
    expect((await postAsAdmin("", body)).status).toBe(expectedStatus);
  });

  test("cannot give two teams' keys one name", async () => {
    await postAsAdmin("", { name: "Press box", teamId: "baseball-duke" });
    const { body } = await postAsAdmin("", { name: "Press box", teamId: "baseball-elon" });
    expect(body.error.code).toBe("name_taken");
  });

  test("sees how many of a key's games no other source has reported", async () => {
    const texas = await createTeamSender(feed.server, "texas");
    await texas.postGames([{ date: feed.date }, { date: feed.addDays(1) }]);
    await feed.applyGame("pulled");
    const { keys } = await feed.server.getJson("/admin/feed-keys", { token });
    expect(keys.at(-1)).toMatchObject({ name: "texas", gameCount: 2, exclusiveGameCount: 1 });
  });

  test.each(["revoke", "void"])("ends a key's access with %s", async (action) => {
    const { key, keyId } = await createTeamSender(feed.server, "yale");
    await postAsAdmin(`/${keyId}/${action}`);
    expect((await describeKey(key)).status).toBe(401);
  });
});

describe("a test of a press-box file", () => {
  async function testFile(xml, slug = "texas") {
    const { key } = await createTeamSender(feed.server, slug, `tester ${slug}`);
    return feed.server.request("POST", "/feed/statcrew/test?sport=baseball", {
      token: key,
      headers: { "content-type": "application/xml" },
      body: xml,
    });
  }

  test("responds with the game that fans would see", async () => {
    expect((await testFile(buildStatcrewFile())).body).toMatchObject({
      outcome: "applied",
      summary: { game: { status: "live", homeRuns: 2, inning: 3 }, playerCount: 2, playCount: 3 },
    });
  });

  test.each([
    ["another team's game", {}, "lsu", "only games of baseball-lsu"],
    ["a game dated 2052", { date: "3/1/2052" }, "texas", "more than two days ahead"],
  ])("gives the reason for which %s would be rejected", async (_case, fields, slug, reason) => {
    expect((await testFile(buildStatcrewFile(fields), slug)).body).toEqual({
      outcome: "rejected",
      reason: expect.stringContaining(reason),
      summary: null,
    });
  });

  test.each([
    ["a game against an unknown team", buildStatcrewFile({ awayName: "Lakeside Tech" })],
    ["an unreadable file", "<bsgame>"],
  ])("stores nothing for %s", async (_case, xml) => {
    const readStoredData = async () => [
      await feed.hashStoredData(),
      await dumpTables(feed.server, ["source_health", "feed_key_teams", "game_feed_states"]),
    ];
    const storedData = await readStoredData();
    await testFile(xml);
    expect(await readStoredData()).toEqual(storedData);
  });
});
