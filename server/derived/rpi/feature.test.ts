import { beforeEach, describe, expect, test } from "vitest";

import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";
import { storePublishedRecords } from "../../ingest/publishedRecords/publishedRecords";
import { runTransaction } from "../../platform/database/transaction";

const UNPLAYED = { status: "scheduled", homeRuns: null, awayRuns: null };
const ROAD_WIN = { homeRuns: 1, awayRuns: 3 };
const NEXT_GAME = { sourceId: "next", date: "2025-03-25", home: "duke", away: "texas" };

let server;
beforeEach(async () => {
  server = await startTestServer();
  await postFinals(
    server,
    { date: "2025-02-25", home: "texas", away: "rice" },
    { date: "2025-03-04", home: "duke", away: "rice" },
    { date: "2025-03-11", home: "rice", away: "lsu" },
    { date: "2025-03-18", home: "lsu", away: "texas" },
  );
  return server.stop;
});

const getResume = (slug) => server.getJson(`/teams/baseball-${slug}/resume`);

async function getTexas(query = "") {
  const { teams } = await server.getJson(`/rpi?sport=baseball${query}`);
  return teams.find(({ teamId }) => teamId === "baseball-texas");
}

function publishTexasRank(rpiRank, throughDate) {
  const record = {
    teamId: "baseball-texas",
    rpiRank,
    divisionOne: { wins: 1, losses: 0 },
    nonDivisionOne: { wins: 0, losses: 0 },
    road: null,
    neutral: null,
    home: null,
  };
  const table = { sport: "baseball", season: 2025, throughDate, records: [record] };
  return runTransaction(server.context, (transaction) => storePublishedRecords(transaction, table));
}

describe("GET /rpi", () => {
  test("lists every Division I team", async () => {
    const { standings } = await server.getJson("/standings?sport=baseball");
    expect((await server.getJson("/rpi?sport=baseball")).teams).toHaveLength(standings.length);
  });

  test("follows a new final", async () => {
    await getTexas();
    await postFinals(server, { ...NEXT_GAME, ...ROAD_WIN });
    expect(await getTexas()).toMatchObject({ rank: 1, record: { wins: 2, losses: 1 } });
  });

  test("`date` leaves out later finals, and selects its own season", async () => {
    await postFinals(server, { date: "2026-03-01" });
    expect((await getTexas("&date=2025-02-25")).rpi).toBe(0.25);
  });

  test("gives the NCAA's own rank and date", async () => {
    await publishTexasRank(7, "2025-03-09");
    expect((await getTexas()).officialRank).toBe(7);
    expect((await server.getJson("/rpi?sport=baseball")).officialDate).toBe("2025-03-09");
  });

  test("leaves out an NCAA table that is later than `date`", async () => {
    await publishTexasRank(7, "2025-03-09");
    expect((await getTexas("&date=2025-03-08")).officialRank).toBeNull();
  });

  test("a season without games has no date", async () => {
    const list = await server.getJson("/rpi?sport=softball&limit=1");
    expect(list).toMatchObject({ throughDate: null, teams: [{ rpi: 0 }] });
  });

  test("rejects an invalid date", async () => {
    expect((await server.request("GET", "/rpi?sport=baseball&date=2025-02-30")).status).toBe(400);
  });
});

describe("GET /teams/:id/resume", () => {
  test("lists the Division I finals from the team's side", async () => {
    await postFinals(server, { date: "2025-03-19", away: "Rust College" });
    expect((await getResume("texas")).games).toMatchObject([
      { opponentId: "baseball-rice", site: "home", quadrant: 1, teamRuns: 5, opponentRuns: 2 },
      { opponentId: "baseball-lsu", site: "away", quadrant: 1, teamRuns: 2, opponentRuns: 5 },
    ]);
  });

  test.each([
    ["rankIfWin", ROAD_WIN],
    ["rankIfLoss", {}],
  ])("%s is the rank that the result then gives", async (field, score) => {
    await postFinals(server, { ...NEXT_GAME, ...UNPLAYED });
    const { projection } = await getResume("texas");
    await postFinals(server, { ...NEXT_GAME, ...score });
    expect(projection.rankIfWin).toBeLessThan(projection.rankIfLoss);
    expect((await getTexas()).rank).toBe(projection[field]);
  });

  test("an old game that never got a result is not the next game", async () => {
    await postFinals(server, { ...NEXT_GAME, ...UNPLAYED, date: "2025-03-12" });
    expect((await getResume("texas")).projection).toBeNull();
  });

  test("a team without a final has no rating", async () => {
    expect((await getResume("auburn")).rating).toBeNull();
  });

  test("an unknown team is not found", async () => {
    expect((await server.request("GET", "/teams/baseball-nowhere/resume")).status).toBe(404);
  });
});
