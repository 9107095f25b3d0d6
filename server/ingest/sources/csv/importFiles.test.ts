import { gzipSync } from "node:zlib";

import { omit, pick } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import { postGames } from "../../../../test/support/games";
import {
  dumpTables,
  importContents,
  runImportCommand,
  runWithFiles,
  SEASON_FILES,
} from "../../../../test/support/imports";
import {
  buildFinalSnapshot,
  DERIVED_TABLES,
  getPlayerByName,
} from "../../../../test/support/results";
import { startTestServer } from "../../../../test/support/testServer";

const IMPORTED_TABLES = [
  ...["teams", "conference_memberships", "players", "roster_entries"],
  ...["games", "box_lines", "game_plays", "bracket_openers"],
  ...DERIVED_TABLES,
];
const GAMES_FILE = SEASON_FILES["games.csv"];

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

const getLsu = () => server.getJson("/teams/baseball-lsu?season=2025");

async function getFirstGame() {
  return server.getJson(`/games/${(await getLsu()).schedule[0].id}`);
}

describe("a season's files", () => {
  test("fill the team page", async () => {
    expect(await importContents(server, SEASON_FILES)).toEqual([]);
    expect(await getLsu()).toMatchObject({
      team: { record: { wins: 2 }, pollRank: 1, powerRank: 1 },
      schedule: [{ gameNumber: 1 }, { gameNumber: 2, inning: 7 }, { status: "scheduled" }],
      roster: [{ name: "Al Pérez", classYear: "Jr." }, { name: "Sam Doe" }],
    });
  });

  test("fill the player page", async () => {
    await importContents(server, SEASON_FILES);
    expect((await getPlayerByName(server, "Al Pérez")).seasons).toMatchObject([
      {
        batting: { G: 2, AVG: 0.375, BB: null },
        pitching: { SO: 2 },
        fielding: { DP: 1, FPCT: 0.75 },
      },
    ]);
  });

  test("order plays and pitchers by their numbers, whatever the order of the rows", async () => {
    await importContents(server, SEASON_FILES);
    const { plays, box } = await getFirstGame();
    expect(plays.map(({ seq }) => seq)).toEqual([2, 10]);
    expect(box.filter(({ type }) => type === "pitch").map(({ name }) => name)).toEqual([
      "Sam Doe",
      "Al Pérez",
    ]);
  });

  test("add a team that the feed then knows by its alias", async () => {
    await importContents(server, pick(SEASON_FILES, ["teams.csv"]));
    await postGames(server, [buildFinalSnapshot({ home: "Lakeside Poly" })]);
    expect((await server.getJson("/teams/baseball-lakeside")).schedule).toHaveLength(1);
  });

  test("change nothing when imported again", async () => {
    await importContents(server, SEASON_FILES);
    const tablesBefore = await dumpTables(server, IMPORTED_TABLES);
    expect(await importContents(server, SEASON_FILES)).toEqual([]);
    expect(await dumpTables(server, IMPORTED_TABLES)).toEqual(tablesBefore);
  });

  test("may come one at a time, without one kind of line erasing another", async () => {
    await importContents(server, omit(SEASON_FILES, ["batting.csv"]));
    await importContents(server, pick(SEASON_FILES, ["batting.csv"]));
    const { box } = await getFirstGame();
    expect(box.map(({ type }) => type).sort()).toEqual(["bat", "bat", "pitch", "pitch"]);
  });

  test("complete an import that was interrupted between two batches", async () => {
    const rows = Array.from(
      { length: 150 },
      (_, index) => `${index},${45680 + index},lsu,rice,final,1,0`,
    );
    const files = {
      "games.csv": `game_id,date,home,away,status,home_runs,away_runs\n${rows.join("\n")}`,
    };
    let batchCount = 0;
    server.context.eventHandlers.push({
      async gamesChanged() {
        if (++batchCount === 2) throw new Error("Interrupted");
      },
    });
    await expect(importContents(server, files)).rejects.toThrow("Interrupted");
    await importContents(server, files);
    expect((await getLsu()).team.record.wins).toBe(150);
  });
});

describe("a schedule", () => {
  const SCHEDULE_FILES = { "games.csv": "Date,Away,Home\n2/22/2025,Texas,LSU" };
  const FINAL = { date: "2025-02-22", home: "lsu", away: "texas" };

  test("and a feed make one game", async () => {
    await importContents(server, SCHEDULE_FILES);
    await postGames(server, [buildFinalSnapshot(FINAL)]);
    expect((await getLsu()).schedule).toMatchObject([{ status: "final" }]);
  });

  test("leaves a played game final, and reports no problem", async () => {
    await postGames(server, [buildFinalSnapshot(FINAL)]);
    expect(await importContents(server, SCHEDULE_FILES)).toEqual([]);
    expect((await getLsu()).schedule).toMatchObject([{ status: "final" }]);
  });

  test("with only ambiguous dates needs their order", async () => {
    const files = { "games.csv": "date,away,home\n3/4/2025,texas,lsu" };
    expect(await importContents(server, files)).toMatchObject([
      { cause: expect.stringContaining("--date-order") },
    ]);
    await importContents(server, files, { dateOrder: "day-first" });
    expect((await getLsu()).schedule).toMatchObject([{ date: "2025-04-03" }]);
  });
});

describe("bad input", () => {
  test("is reported by file, line and cause", async () => {
    const problems = await importContents(server, {
      "polls.csv": `${SEASON_FILES["polls.csv"]}Media,2025-02-24,4,nowhere`,
      "games.csv": `${GAMES_FILE}4,2023-03-01,,lsu,rice,,,,,,,\n1,2025-03-09,,lsu,rice,,,,,,,\n5,2025-03-10,,lsu,rice,1,0,,,,,`,
      "batting.csv": "game_id,side,team,name\n99,home,lsu,Al Roe\n1,home,texas,Al Roe",
    });
    expect(problems.map(({ file, line, cause }) => `${file} ${line}: ${cause}`)).toEqual([
      'polls.csv 6: No baseball team is called "nowhere".',
      "games.csv 5: date 2023-03-01 is not in season 2025",
      "games.csv 7: status is blank, but the game has runs",
      "games.csv 6: game_id 1 is already on line 2",
      "batting.csv 2: no game of season 2025 has game_id 99",
      "batting.csv 3: team is texas, but the home side is lsu",
    ]);
  });

  const FILES_WITH_INVALID_ROW = {
    ...SEASON_FILES,
    "batting.csv": SEASON_FILES["batting.csv"].replace("CF,1,3", "CF,1,x"),
  };

  async function listBatterNames() {
    return (await getFirstGame()).box
      .filter(({ type }) => type === "bat")
      .map(({ name }) => name)
      .sort();
  }

  test("does not stop the other rows of its game", async () => {
    await importContents(server, FILES_WITH_INVALID_ROW);
    expect(await listBatterNames()).toEqual(["Al Pérez"]);
  });

  test("does not remove the stored line of an invalid row", async () => {
    await importContents(server, SEASON_FILES);
    await importContents(server, FILES_WITH_INVALID_ROW);
    expect(await listBatterNames()).toEqual(["Al Pérez", "Cy Roe"]);
  });

  test("does not remove a team from a stored poll", async () => {
    await importContents(server, SEASON_FILES);
    await importContents(server, {
      "polls.csv": SEASON_FILES["polls.csv"].replace("1,lsu", "1,lsuu"),
    });
    expect((await getLsu()).team.pollRank).toBe(1);
  });

  test("in the form of a truncated archive imports none of that file", async () => {
    const archive = gzipSync(SEASON_FILES["plays.csv"]).subarray(0, -10);
    const problems = await importContents(server, {
      "games.csv": GAMES_FILE,
      "plays.csv.gz": archive,
    });
    expect(problems).toMatchObject([{ file: "plays.csv.gz", line: null }]);
    expect((await getFirstGame()).plays).toEqual([]);
  });

  test("in the form of two files of one kind stops the import", async () => {
    const files = { "games.csv": GAMES_FILE, "Games (2).CSV": GAMES_FILE };
    await expect(importContents(server, files)).rejects.toThrow("Import one at a time");
  });
});

describe("the import command", () => {
  function runCommand(files) {
    return runWithFiles(files, (directory) =>
      runImportCommand(server.databaseUrl, ["--sport", "baseball", "--season", "2025", directory]),
    );
  }

  test("takes effect on a running server", async () => {
    await getLsu();
    expect(await runCommand(SEASON_FILES)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining("Games: 3 of 3"),
    });
    await expect.poll(getLsu, { timeout: 30_000 }).toMatchObject({ team: { record: { wins: 2 } } });
  });

  test("prints a bad row and exits with status 1", async () => {
    expect(await runCommand({ "games.csv": GAMES_FILE.replace("3,2", "x,2") })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('games.csv, line 2: home_runs is "x"'),
    });
  });
});
