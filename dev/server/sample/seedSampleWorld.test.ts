import { beforeAll, describe, expect, it } from "vitest";

import { SPORTS } from "@chalkline/core/games/sports";

import { applyGameUpdates } from "../../../server/ingest/games/applyGameUpdates";
import { cloneTemplateDatabase } from "../../../test/support/database";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { createGamePoster } from "../liveFeed";
import { simulateGame } from "../simulator/simulateGame";
import { SAMPLE_EMAILS } from "./accounts";
import { SAMPLE_SOURCE_NAME } from "./gamePlans";
import { seedSampleWorld } from "./seedSampleWorld";

const OPTIONS = { timeZone: "America/Chicago", small: true };
const SEED_TIME = "2027-01-06T18:00:00Z";
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SEED_TIMEOUT_MS = 3 * MINUTE_MS;

let clock;
let server;

function startServerForSuite() {
  beforeAll(async () => {
    const database = await cloneTemplateDatabase("january_sample", (context) =>
      seedSampleWorld({ ...context, clock: { now: () => new Date(SEED_TIME) } }, OPTIONS),
    );
    clock = createTestClock(SEED_TIME);
    server = await startTestServer({ clock, settings: { DATABASE_URL: database.url } });
    return () => server.stop().finally(database.drop);
  }, SEED_TIMEOUT_MS);
}

function listGames(fields = {}) {
  return server.context.database
    .selectFrom("games")
    .selectAll()
    .where((builder) => builder.and(fields))
    .orderBy("id")
    .execute();
}

describe("a first run in early January", () => {
  startServerForSuite();

  it.each(SPORTS)("fills a %s team's page within this year's season", async (sport) => {
    const detail = await server.getJson(`/teams/${sport}-lsu`);
    expect(detail.seasons).toEqual([2027, 2026]);
    expect(detail.results.length).toBeGreaterThanOrEqual(6);
    expect(detail.roster.length).toBeGreaterThanOrEqual(14);
    expect(detail.rankingHistory.length).toBeGreaterThanOrEqual(3);
  });

  it.each(SPORTS)(
    "has a %s poll whose top five are in the power index's upper half",
    async (sport) => {
      const listLeaderIds = async (system, count) => {
        const { rankings } = await server.getJson(`/rankings?sport=${sport}&system=${system}`);
        return rankings.slice(0, count).map(({ teamId }) => teamId);
      };
      const pollIds = await listLeaderIds("poll", 5);
      expect(new Set(pollIds).size).toBe(5);
      expect(await listLeaderIds("power", 35)).toEqual(expect.arrayContaining(pollIds));
    },
  );

  it.each(SPORTS)("has 16 %s regionals in progress", async (sport) => {
    const { regionals } = await server.getJson(`/tournament?sport=${sport}`);
    expect(regionals).toHaveLength(16);
    expect(await listGames({ sport, stage: "regional", status: "live" })).not.toEqual([]);
  });

  it.each(SPORTS)("has last season's %s champion", async (sport) => {
    const { championId } = await server.getJson(`/bracket?sport=${sport}&season=2026`);
    expect(championId).toMatch(sport);
  });

  it("has a conference tournament with a champion", async () => {
    const { team } = await server.getJson("/teams/baseball-lsu");
    const path = `/conference-tournament?sport=baseball&conferenceId=${team.conferenceId}`;
    expect((await server.getJson(path)).championId).toMatch("baseball");
  });

  it("gives Data check an unplayed game and an unknown opponent", async () => {
    const { token } = await server.createSession(SAMPLE_EMAILS.admin, "admin");
    const { teams } = await server.getJson("/admin/data-check?sport=baseball", { token });
    const reasons = teams.flatMap(({ likelyGames }) => likelyGames.map(({ reason }) => reason));
    expect(reasons).toEqual(expect.arrayContaining(["unplayed", "unknown_opponent"]));
  });

  it.each([
    ["a doubleheader", { gameNumber: 2 }],
    ["a postponement", { status: "postponed" }],
    ["a start time to be announced", { status: "scheduled", startTime: null }],
  ])("has %s", async (_name, fields) => {
    expect(await listGames(fields)).not.toEqual([]);
  });

  it("has a pending claim and a verified player", async () => {
    const claims = await server.context.database.selectFrom("claims").select("status").execute();
    expect(claims.map(({ status }) => status).sort()).toEqual(["approved", "pending"]);
  });

  it("continues a seeded live game through the feed route, with the same players", async () => {
    const [{ id }] = await listGames({ stage: "regional", status: "live" });
    const before = await server.getJson(`/games/${id}`);
    const postLiveGames = await createGamePoster(server, OPTIONS);

    clock.advance(5 * MINUTE_MS);
    await postLiveGames();

    const after = await server.getJson(`/games/${id}`);
    const listPlayerIds = ({ box }) => box.map((line) => line.playerId);
    expect(after.plays.length).toBeGreaterThan(before.plays.length);
    expect(listPlayerIds(after)).toEqual(expect.arrayContaining(listPlayerIds(before)));
  });
});

describe("a second run on the next day", () => {
  let conferenceFinalIds;
  const listConferenceFinalIds = async () =>
    (await listGames({ date: "2026-12-27" })).map(({ id }) => id);

  function importGame(sourceName, home) {
    const matchup = { sourceId: home, sport: "baseball", date: "2027-01-04", home, away: "yale" };
    const source = { name: sourceName, kind: "import" };
    return applyGameUpdates(
      server.context,
      [simulateGame(matchup, { updatedAt: clock.now() })],
      source,
    );
  }

  startServerForSuite();
  beforeAll(async () => {
    conferenceFinalIds = await listConferenceFinalIds();
    await importGame(SAMPLE_SOURCE_NAME, "harvard");
    await importGame("another source", "brown");
    const { token } = await server.createSession(SAMPLE_EMAILS.fan);
    const body = { targetType: "team", targetId: "baseball-lsu" };
    await server.request("DELETE", "/follows", { token, body });

    clock.advance(DAY_MS);
    await seedSampleWorld(server.context, OPTIONS);
  }, SEED_TIMEOUT_MS);

  it("opens the regionals on the day before again", async () => {
    const games = await listGames({ season: 2027, stage: "regional" });
    expect(games.map(({ date }) => date).sort()[0]).toBe("2027-01-06");
  });

  it("keeps the conference finals of ten days earlier", async () => {
    expect(conferenceFinalIds).toHaveLength(10);
    expect(await listConferenceFinalIds()).toEqual(conferenceFinalIds);
  });

  it("deletes an earlier release's sample game, and keeps another source's game", async () => {
    const games = await listGames({ awayId: "baseball-yale" });
    expect(games.map(({ homeId }) => homeId)).toEqual(["baseball-brown"]);
  });

  it("keeps the sample fan's changed follows", async () => {
    const { token } = await server.createSession(SAMPLE_EMAILS.fan);
    const { follows } = await server.getJson("/follows", { token });
    expect(follows).toHaveLength(3);
    expect(follows).not.toContainEqual(expect.objectContaining({ targetId: "baseball-lsu" }));
  });
});
