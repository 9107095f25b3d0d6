import { readFileSync } from "node:fs";

import { beforeAll, describe, expect, test } from "vitest";

import { postGames } from "../../../../test/support/games";
import { importContents } from "../../../../test/support/imports";
import { buildFinalSnapshot } from "../../../../test/support/results";
import { getSharedPath, hasSharedFiles } from "../../../../test/support/sharedFiles";
import { startTestServer } from "../../../../test/support/testServer";

const RESULTS_HEADER = "date,home,away,status,home_runs,away_runs";

// The tests share a database, so each has its own home team.
let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

/** Imports `lines` as softball's games file. Resolves to its problems and its other output. */
async function importLines(lines, season = 2026) {
  const messages = [];
  const options = { sport: "softball", season, onProgress: (message) => messages.push(message) };
  const problems = await importContents(server, { "games.csv": lines.join("\n") }, options);
  return { problems, output: messages.join("\n") };
}

function importCase(name, season) {
  return importLines([readFileSync(getSharedPath("cases", name), "utf8")], season);
}

function listGames(slug) {
  return server.context.database
    .selectFrom("games")
    .selectAll()
    .where((where) =>
      where("homeId", "=", `softball-${slug}`).or("awayId", "=", `softball-${slug}`),
    )
    .orderBy("date")
    .orderBy("gameNumber")
    .execute();
}

describe("two rows without ids for one matchup and date", () => {
  test("are two games, however often they are imported", async () => {
    const lines = [
      RESULTS_HEADER,
      "2026-03-06,Lamar,McNeese,final,7,1",
      "2026-03-06,mcneese,lamar,final,4,2",
    ];
    await importLines(lines);
    expect((await importLines(lines)).problems).toEqual([]);
    expect(await listGames("lamar")).toMatchObject([
      { gameNumber: 1, homeRuns: 7 },
      { gameNumber: 2, homeRuns: 4 },
    ]);
  });

  test("are two games although their scores are equal", async () => {
    const row = "2026-03-06,Iowa,Drake,final,3,2";
    await importLines([RESULTS_HEADER, row, row]);
    expect(await listGames("iowa")).toHaveLength(2);
  });

  test("are numbered by start time", async () => {
    await importLines([
      "date,home,away,start_time",
      "2026-03-06,Duke,Elon,2026-03-06 20:00Z",
      "2026-03-06,Duke,Elon,2026-03-06 17:00Z",
    ]);
    expect((await listGames("duke")).map((game) => game.startTime.slice(11, 16))).toEqual([
      "17:00",
      "20:00",
    ]);
  });

  test("are one game if they share start time and score", async () => {
    const row = "2026-03-06,Maine,Yale,final,3,2,2026-03-06 17:00Z";
    const { problems } = await importLines([`${RESULTS_HEADER},start_time`, row, row]);
    expect(problems).toMatchObject([{ line: 3, cause: expect.stringContaining("on line 2") }]);
    expect(await listGames("maine")).toHaveLength(1);
  });

  test("keep the numbers that a feed gave their scores", async () => {
    const matchup = { sport: "softball", date: "2026-03-06", home: "auburn", away: "troy" };
    await postGames(server, [
      buildFinalSnapshot({ ...matchup, sourceId: "a", gameNumber: 1, homeRuns: 2, awayRuns: 4 }),
      buildFinalSnapshot({ ...matchup, sourceId: "b", gameNumber: 2, homeRuns: 7, awayRuns: 1 }),
    ]);
    await importLines([
      RESULTS_HEADER,
      "2026-03-06,Auburn,Troy,final,7,1",
      "2026-03-06,Auburn,Troy,final,2,4",
    ]);
    expect(await listGames("auburn")).toMatchObject([{ homeRuns: 2 }, { homeRuns: 7 }]);
  });
});

test("a row states only the labels that it has", async () => {
  await importLines([
    "date,home,away,postseason,stage,neutral,network",
    "2026-05-01,Florida,Stetson,,,,",
    "2026-05-02,Florida,Stetson,0,Exhibition,0,",
    "2026-05-15,Florida,Stetson,regional,,1,ESPN2",
    "2026-05-16,Florida,Stetson,NCAA,,,",
  ]);
  expect(await listGames("florida")).toMatchObject([
    { reportedStage: null, reportedPostseason: null, reportedNeutral: null, sourceOrder: 0 },
    { reportedStage: "exhibition", reportedPostseason: false, reportedNeutral: false },
    {
      reportedStage: "regional",
      reportedPostseason: true,
      reportedNeutral: true,
      network: "ESPN2",
    },
    { reportedStage: null, reportedPostseason: true, sourceOrder: 3 },
  ]);
});

test("an import lists the names that it could not match", async () => {
  const { output } = await importLines(["date,home,away", "2026-03-06,Oregon,Stanfrod"]);
  expect(output).toContain("Names that match no Division I team (1): Stanfrod");
});

test.each(["TBA", "T.B.D.", "Opponent TBD", "Winner of Game 3"])(
  "a row against %j is skipped with a note",
  async (name) => {
    const result = await importLines(["date,home,away", `2026-05-09,Clemson,${name}`]);
    expect(result).toEqual({ problems: [], output: expect.stringContaining("Skipped line 2") });
    expect(await listGames("clemson")).toEqual([]);
  },
);

describe.skipIf(!hasSharedFiles)("a school's own export", () => {
  test("names Division I opponents with ranks and notes", async () => {
    const { output } = await importCase("games-ranked-opponent.csv");
    expect(output).not.toContain("Names that match no");
    expect(await listGames("baylor")).toHaveLength(6);
  });

  test("has a fall game that counts in no record", async () => {
    expect((await importCase("fall-exhibition/games.csv", 2027)).problems).toEqual([]);
    expect(await server.getJson("/teams/softball-toledo?season=2027")).toMatchObject({
      team: { record: { wins: 0, losses: 0 } },
      schedule: [{ stage: "exhibition" }],
    });
  });
});
