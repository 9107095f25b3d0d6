import { describe, expect, test } from "vitest";

import { useAdminFixture } from "../../../test/support/adminFixture";
import { buildBattingLine, useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const admin = useAdminFixture(feed);
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

/** Each test has an unknown name of its own. */
const getUnknownId = () => `baseball-club-${feed.date}`;
const postUnknownName = (overrides) =>
  feed.applyGame("pushed", { ...FINAL, home: `Club ${feed.date}`, ...overrides });
const mapName = (teamId = "baseball-texas") =>
  admin.request("POST", `/team-names/${getUnknownId()}/map`, { teamId });
const undoMapping = () => admin.request("DELETE", `/team-names/${getUnknownId()}/map`);

async function listRosterNames(teamId) {
  const { roster } = await feed.server.getJson(`/teams/${teamId}`);
  return roster.map((player) => player.name).sort();
}

describe("a mapping", () => {
  test.each(["", "/postseason"])("redirects /teams/:id%s, with its query", async (suffix) => {
    await postUnknownName();
    await mapName();
    const response = await fetch(
      `${feed.server.url}/teams/${getUnknownId()}${suffix}?season=2025`,
      {
        redirect: "manual",
      },
    );
    expect(response.headers.get("location")).toBe(`/teams/baseball-texas${suffix}?season=2025`);
  });

  test("redirects a merged game's address to the game that was kept", async () => {
    const kept = await feed.postGame(FINAL);
    const removed = await postUnknownName();
    await mapName();
    expect((await feed.getGame(removed)).id).toBe(kept.gameId);
  });

  test("redirects a merged game's preview", async () => {
    const kept = await feed.postGame(FINAL);
    const removed = await postUnknownName();
    await mapName();
    const { url } = await fetch(`${feed.server.url}/games/${removed.gameId}/preview`);
    expect(url).toBe(`${feed.server.url}/games/${kept.gameId}/preview`);
  });

  test("names the team in the name's voided games", async () => {
    const voided = await postUnknownName();
    await admin.voidGame(voided);
    await mapName();
    expect((await admin.getJson(`/games/${voided.gameId}`)).game.homeId).toBe("baseball-texas");
  });

  test("is listed until it is undone", async () => {
    const listIds = async () =>
      (await admin.getJson("/team-mappings?sport=baseball")).mappings.map(({ id }) => id);
    await postUnknownName();
    await mapName();
    expect(await listIds()).toContain(getUnknownId());
    await undoMapping();
    expect(await listIds()).not.toContain(getUnknownId());
  });
});

describe("an undo", () => {
  test("returns the name's games, from before and after the mapping", async () => {
    const before = await postUnknownName();
    await mapName();
    const after = await postUnknownName({ date: feed.addDays(1) });
    await undoMapping();
    const games = [await feed.getGame(before), await feed.getGame(after)];
    expect(games.map((game) => game.homeId)).toEqual([getUnknownId(), getUnknownId()]);
  });

  test("leaves the team's own games", async () => {
    await postUnknownName();
    await mapName();
    const own = await feed.postGame({ date: feed.addDays(1) });
    await undoMapping();
    expect((await feed.getGame(own)).homeId).toBe("baseball-texas");
  });

  test("makes later posts under the name its own again", async () => {
    await postUnknownName();
    await mapName();
    await undoMapping();
    const later = await postUnknownName({ date: feed.addDays(1) });
    expect((await feed.getGame(later)).homeId).toBe(getUnknownId());
  });

  test("splits a merged game into its two records", async () => {
    const kept = await feed.postGame(FINAL);
    const removed = await postUnknownName({
      venue: "Club Park",
      box: [buildBattingLine("Al Roe")],
    });
    await mapName();
    await undoMapping();
    expect(await feed.getDetail(kept)).toMatchObject({
      game: { homeId: "baseball-texas", venue: null },
      box: [],
    });
    expect(await feed.getDetail(removed)).toMatchObject({
      game: { homeId: getUnknownId() },
      box: [{ name: "Al Roe" }],
    });
  });

  test("brings back the team's scheduled game that the name's final replaced", async () => {
    const scheduled = await feed.postGame({ status: "scheduled" });
    await postUnknownName();
    await mapName();
    await undoMapping();
    expect(await feed.postGame()).toMatchObject({ gameId: scheduled.gameId, outcome: "applied" });
  });

  test("separates the rosters", async () => {
    const buildBox = (...names) => names.map((name) => buildBattingLine(name));
    await feed.postGame({
      ...FINAL,
      home: "rice",
      date: feed.addDays(2),
      box: buildBox("Sam Doe"),
    });
    await postUnknownName({ box: buildBox("Sam Doe", "Al Roe") });
    await mapName("baseball-rice");
    await postUnknownName({ date: feed.addDays(1), box: buildBox("Jo Moe") });
    await undoMapping();
    expect(await listRosterNames("baseball-rice")).toEqual(["Sam Doe"]);
    expect(await listRosterNames(getUnknownId())).toEqual(["Al Roe", "Jo Moe", "Sam Doe"]);
  });

  test("returns the name's followers", async () => {
    await postUnknownName();
    const { token } = await feed.server.createSession("fan@example.com");
    const follow = { targetType: "team", targetId: getUnknownId() };
    await feed.server.request("PUT", "/follows", { token, body: follow });
    await mapName();
    await undoMapping();
    expect((await feed.server.getJson("/follows", { token })).follows).toMatchObject([follow]);
  });

  test("is rejected while the team is itself mapped to another", async () => {
    await postUnknownName();
    await feed.postGame({ home: "Second Club", date: feed.addDays(1) });
    await mapName("baseball-second-club");
    await admin.request("POST", "/team-names/baseball-second-club/map", { teamId: "baseball-lsu" });
    expect((await undoMapping()).status).toBe(409);
  });

  test("responds with 404 for a name that is not mapped", async () => {
    expect((await undoMapping()).status).toBe(404);
  });
});
