import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { SPORTS } from "@chalkline/core/games/sports";

import { getFeedKey } from "../../../test/support/games";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { postLiveGames } from "../liveFeed";
import { SAMPLE_EMAILS } from "./accounts";
import { seedSampleWorld } from "./seedSampleWorld";

const OPTIONS = { timeZone: "America/Chicago", conferenceNames: ["SEC", "ACC"] };
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let clock;
let server;

function seedServerForSuite(date = "2027-01-08") {
  beforeAll(async () => {
    clock = createTestClock(`${date}T18:00:00Z`);
    server = await startTestServer({ clock });
    await seedSampleWorld(server.context, OPTIONS);
  });
  afterAll(() => server.stop());
}

async function postNextPitches() {
  clock.advance(5 * MINUTE_MS);
  await postLiveGames({ ...server, feedKey: await getFeedKey(server) }, OPTIONS);
}

const listGames = () => server.context.database.selectFrom("games").selectAll().execute();

describe("a first run in early January", () => {
  seedServerForSuite();

  it.each(SPORTS)("fills a %s team's page within this year's season", async (sport) => {
    const detail = await server.getJson(`/teams/${sport}-lsu`);
    expect(detail.seasons).toEqual([2027, 2026]);
    expect(detail.results.length).toBeGreaterThanOrEqual(8);
    expect(detail.roster.length).toBeGreaterThanOrEqual(14);
    expect(detail.rankingHistory.length).toBeGreaterThanOrEqual(5);
  });

  it.each(SPORTS)("has a weekly %s poll", async (sport) => {
    const poll = await server.getJson(`/rankings?sport=${sport}&system=poll`);
    expect(poll).toMatchObject({ date: "2027-01-04", hasPreviousWeek: true });
    expect(poll.rankings).toHaveLength(25);
  });

  it.each(SPORTS)("has a %s championship series in progress", async (sport) => {
    const { nodes } = await server.getJson(`/bracket?sport=${sport}`);
    const statuses = nodes.flatMap(({ game }) => game?.status ?? []);
    expect(statuses).toEqual([...Array(8).fill("final"), "live", "scheduled"]);
  });

  it.each([
    ["a doubleheader", { gameNumber: 2 }],
    ["a postponement", { status: "postponed" }],
    ["a start time to be announced", { status: "scheduled", startTime: null }],
  ])("has %s", async (_name, fields) => {
    expect(await listGames()).toContainEqual(expect.objectContaining(fields));
  });

  it("has a pending claim and a verified player", async () => {
    const claims = await server.context.database.selectFrom("claims").select("status").execute();
    expect(claims.map(({ status }) => status).sort()).toEqual(["approved", "pending"]);
  });

  it("continues a seeded live game through the feed route, with the same players", async () => {
    const { id } = (await listGames()).find((game) => game.status === "live" && game.postseason);
    const before = await server.getJson(`/games/${id}`);

    await postNextPitches();

    const after = await server.getJson(`/games/${id}`);
    const listPlayerIds = ({ box }) => box.map((line) => line.playerId);
    expect(after.plays.length).toBeGreaterThan(before.plays.length);
    expect(listPlayerIds(after)).toEqual(expect.arrayContaining(listPlayerIds(before)));
  });
});

describe("a second run on the same day", () => {
  seedServerForSuite();

  it("adds no game", async () => {
    const gameCount = (await listGames()).length;
    await seedSampleWorld(server.context, OPTIONS);
    expect(await listGames()).toHaveLength(gameCount);
  });

  it("keeps the sample fan's changed follows", async () => {
    const { token } = await server.createSession(SAMPLE_EMAILS.fan);
    const body = { targetType: "team", targetId: "baseball-lsu" };
    await server.request("DELETE", "/follows", { token, body });

    await seedSampleWorld(server.context, OPTIONS);

    const { follows } = await server.getJson("/follows", { token });
    expect(follows).toHaveLength(3);
    expect(follows).not.toContainEqual(expect.objectContaining(body));
  });
});

describe("a second run two months later", () => {
  seedServerForSuite();
  beforeAll(async () => {
    await postNextPitches();
    clock.advance(59 * DAY_MS);
    await seedSampleWorld(server.context, OPTIONS);
  });

  it("leaves no earlier game unfinished", async () => {
    const earlierGames = (await listGames()).filter(({ date }) => date < "2027-03-08");
    expect(new Set(earlierGames.map(({ status }) => status))).toEqual(
      new Set(["final", "postponed"]),
    );
  });

  it("opens a new championship series", async () => {
    const { nodes, championId } = await server.getJson("/bracket?sport=softball");
    expect(nodes[0].openerDate).toBe("2027-03-04");
    expect(championId).toBeNull();
  });
});

describe("a second run on New Year's Day", () => {
  seedServerForSuite("2026-12-30");

  it("moves December's games into the new season", async () => {
    clock.advance(2 * DAY_MS);
    await seedSampleWorld(server.context, OPTIONS);

    const { season, results } = await server.getJson("/teams/baseball-lsu");
    expect(season).toBe(2027);
    expect(results.length).toBeGreaterThanOrEqual(8);
  });
});
