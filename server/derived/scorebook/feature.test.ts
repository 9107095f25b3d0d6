import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { buildSnapshot, postGames } from "../../../test/support/games";
import { buildBatter, buildFinalSnapshot, waitForRecap } from "../../../test/support/recaps";
import {
  buildOneRunFinal,
  buildOneRunPlays,
  ONE_RUN_ROSTER,
} from "../../../test/support/oneRunGame";
import { startTestServer } from "../../../test/support/testServer";
import { mergePlayers } from "../../ingest/players/mergePlayers";
import { runTransaction } from "../../platform/database/transaction";
import { queueScorebookJobs } from "./scorebookJobs";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function postSnapshot(snapshot) {
  const [{ gameId }] = await postGames(server, [buildSnapshot(snapshot)]);
  return server.getJson(`/games/${gameId}`);
}

function postOneRunGame(home, away, overrides) {
  return postSnapshot(buildOneRunFinal({ home, away, ...overrides }));
}

function findLine({ box }, name) {
  return box.find((line) => line.name === name);
}

async function loadPlayer(detail, name) {
  await server.context.runPendingJobs();
  return server.getJson(`/players/${findLine(detail, name).playerId}`);
}

describe("a final with plays and no box score", () => {
  let detail;
  beforeAll(async () => {
    detail = await postOneRunGame("texas", "baylor");
  });

  test("gets lines that are marked as counted", () => {
    expect(findLine(detail, "Jo Tate")).toMatchObject({
      decision: "W",
      stats: { IP: "7.0", H: 0, SO: 21 },
      countedKeys: expect.arrayContaining(["outs", "decision"]),
    });
  });

  test("gives each play its state, players, result and score", () => {
    expect(detail.plays[4]).toMatchObject({
      outsBefore: 0,
      basesBefore: [false, true, false],
      batterId: findLine(detail, "Jo Kemp").playerId,
      pitcherId: findLine(detail, "Jo Sims").playerId,
      result: "single",
      homeRuns: 1,
      awayRuns: 0,
    });
  });

  test("gets a line score", () => {
    expect(detail.game.lineScore.home).toMatchObject({ hits: 2, errors: 0 });
  });

  test("counts in the season line", async () => {
    const { seasons } = await loadPlayer(detail, "Jo Tate");
    expect(seasons[0].pitching).toMatchObject({ IP: "7.0", W: 1, ERA: 0 });
  });

  test("is in the game log", async () => {
    const { gameLog } = await loadPlayer(detail, "Jo Sims");
    expect(gameLog).toMatchObject([{ decision: "L", pitching: { outs: 18, H: 2 } }]);
  });

  test("gets a recap that names the winning pitcher", async () => {
    expect((await waitForRecap(server, detail.game.id)).body).toMatch(/Tate .* the win/);
  });

  test("stores each batter's line with runners in scoring position", async () => {
    const { rispStats } = await server.context.database
      .selectFrom("settledLines")
      .select("rispStats")
      .where("playerId", "=", findLine(detail, "Jo Kemp").playerId)
      .where("type", "=", "bat")
      .executeTakeFirst();
    expect(rispStats).toMatchObject({ AB: 1, H: 1, RBI: 1, SO: 0 });
  });

  test("is rebuilt by a job, as after an upgrade", async () => {
    const { database } = server.context;
    await sql`delete from counted_lines where game_id = ${detail.game.id}`.execute(database);
    await queueScorebookJobs(database, [detail.game.id]);
    expect((await loadPlayer(detail, "Jo Judd")).seasons[0].batting["2B"]).toBe(1);
  });
});

test("a season line joins the reported figures and the counted ones", async () => {
  const box = [buildBatter("home", "Jo Kemp", { AB: 3, H: 1, RBI: 0 })];
  const detail = await postOneRunGame("akron", "army", { box });
  const { seasons } = await loadPlayer(detail, "Jo Kemp");
  expect(seasons[0].batting).toMatchObject({ RBI: 0, SO: 2 });
});

test("a hit that is rescored as an error leaves the season line", async () => {
  await postOneRunGame("brown", "butler");
  const plays = buildOneRunPlays();
  plays[3].text = "Judd reached on an error by lf, advanced to second.";
  const detail = await postOneRunGame("brown", "butler", { plays });
  expect((await loadPlayer(detail, "Jo Judd")).seasons[0].batting).toMatchObject({ AB: 3, H: 0 });
});

test("a score that the plays no longer add up to removes their lines", async () => {
  const detail = await postOneRunGame("clemson", "cornell");
  await postOneRunGame("clemson", "cornell", { awayRuns: 2 });
  expect((await loadPlayer(detail, "Jo Tate")).gameLog).toEqual([]);
});

test("an exhibition is in no season line or game log", async () => {
  const detail = await postOneRunGame("dayton", "elon", { stage: "exhibition" });
  const { seasons, gameLog } = await loadPlayer(detail, "Jo Tate");
  expect([seasons[0].pitching.G, gameLog]).toEqual([0, []]);
});

test("a name that is on no roster gets a line without a player", async () => {
  const detail = await postOneRunGame("florida", "georgia", { roster: [] });
  expect(findLine(detail, "Kemp")).toMatchObject({ playerId: null, stats: { H: 1 } });
});

test("a roster that arrives after the plays gets their lines", async () => {
  const { game } = await postOneRunGame("harvard", "houston", { roster: [] });
  const laterGame = { sport: "softball", home: "harvard", away: "houston", date: "2025-03-08" };
  await postSnapshot({ ...laterGame, status: "scheduled", roster: ONE_RUN_ROSTER });
  await server.context.runPendingJobs();
  const detail = await server.getJson(`/games/${game.id}`);
  expect((await loadPlayer(detail, "Jo Kemp")).seasons[0].batting.H).toBe(1);
});

test("counted lines follow a player merge", async () => {
  const roster = [...ONE_RUN_ROSTER, { side: "home", name: "Jo Vance" }];
  const detail = await postOneRunGame("maine", "marist", { roster });
  const { id: keptId } = await server.context.database
    .selectFrom("players")
    .select("id")
    .where("name", "=", "Jo Vance")
    .executeTakeFirst();
  const duplicateId = findLine(detail, "Jo Tate").playerId;
  await runTransaction(server.context, (transaction) =>
    mergePlayers(transaction, { keptId, duplicateId }, { isAutomatic: false }),
  );
  await server.context.runPendingJobs();
  expect((await server.getJson(`/players/${keptId}`)).seasons[0].pitching.W).toBe(1);
});

describe("a live game whose source omits the situation", () => {
  function postLiveGame(home, away, playCount, overrides) {
    const plays = buildOneRunPlays().slice(0, playCount);
    return postOneRunGame(home, away, {
      status: "live",
      inning: 1,
      half: "bottom",
      plays,
      ...overrides,
    });
  }

  test("has outs and bases on the scoreboard, which follow the plays", async () => {
    await postLiveGame("iowa", "indiana", 5);
    const { game } = await postLiveGame("iowa", "indiana", 6);
    const { games } = await server.getJson("/games?sport=softball&date=2025-03-01");
    expect(games.find(({ id }) => id === game.id)).toMatchObject({
      outs: 1,
      bases: [true, false, false],
    });
  });

  test("names the batter and the pitcher", async () => {
    const { game } = await postLiveGame("kansas", "kentucky", 21, { inning: 4, half: "top" });
    expect(game).toMatchObject({ batter: "Jo Bart", pitcher: "Jo Tate" });
  });

  test("has no outs once the game is ahead of its plays", async () => {
    await postLiveGame("lsu", "lehigh", 6);
    expect((await postLiveGame("lsu", "lehigh", 6, { inning: 3 })).game.outs).toBeNull();
  });
});

describe("a correction that changes the winner", () => {
  let detail;
  beforeAll(async () => {
    await postSnapshot(buildFinalSnapshot());
    detail = await postSnapshot(buildFinalSnapshot({ awayRuns: 4 }));
  });

  test("drops the loser's win from the box score", () => {
    expect(findLine(detail, "Sam Doe").decision).toBeNull();
  });

  test("drops it from the pitcher's page", async () => {
    const { seasons, gameLog } = await loadPlayer(detail, "Sam Doe");
    expect([seasons[0].pitching.W, gameLog[0].decision]).toEqual([null, null]);
  });

  test("is announced with the game", () => {
    expect(detail.scoreCorrectedAt).toEqual(expect.any(String));
  });
});
