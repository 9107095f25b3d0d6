import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";
import { groupBy } from "es-toolkit";

import { parseInningsPitched } from "@chalkline/core/format/innings";

import { getSharedPath } from "./sharedFiles";

const STAT_KEYS = {
  bat: "AB R H 2B 3B HR RBI BB IBB HBP SO SF SH SB CS".split(" "),
  pitch: "outs H R ER BB SO BF HR HBP WP BK".split(" "),
  field: ["E"],
};

const SOURCES = {
  baseball: { directory: "season-2025/baseball", gamesFile: "games.csv" },
  softball: { directory: "softball-2023", gamesFile: "games.csv.gz" },
};

/** The fifth of the games that nobody looked at while the scorebook was written. */
export const isHoldoutGame = (gameId) => gameId % 5 === 0;

/** Reads the rows of the games that `includesGame` accepts, by the id in their first column. */
export function readRowsByGame(path, includesGame) {
  const bytes = readFileSync(getSharedPath(path));
  const [header, ...lines] = String(path.endsWith(".gz") ? gunzipSync(bytes) : bytes).split("\n");
  const includedLines = lines.filter((line) => line && includesGame(parseInt(line, 10)));
  const rows = parse([header, ...includedLines, ""].join("\n"), { columns: true });
  return groupBy(rows, (row) => row.game_id);
}

function buildBoxLine(row, type) {
  const cells = row.ip ? { ...row, outs: String(parseInningsPitched(row.ip)) } : row;
  const knownKeys = STAT_KEYS[type].filter((key) => cells[key.toLowerCase()]);
  return {
    type,
    playerId: row.player_id || row.name,
    side: row.side,
    name: row.name,
    position: row.position,
    starter: row.gs ? row.gs === "1" : null,
    stats: Object.fromEntries(knownKeys.map((key) => [key, Number(cells[key.toLowerCase()])])),
  };
}

/** Reads the real games of `sport` that have plays, as input for `buildScorebook`. */
export function readRealGames(sport, includesGame = isHoldoutGame) {
  const { directory, gamesFile } = SOURCES[sport];
  const readFile = (name) => readRowsByGame(`${directory}/${name}`, includesGame);
  const plays = readFile("plays.csv.gz");
  const boxRows = {
    bat: readFile("batting.csv.gz"),
    pitch: readFile("pitching.csv.gz"),
    field: sport === "baseball" ? readFile("fielding.csv.gz") : {},
  };
  return Object.values(readFile(gamesFile))
    .flat()
    .filter((row) => plays[row.game_id])
    .map((row) => ({
      id: row.game_id,
      sport,
      status: "final" as const,
      homeRuns: Number(row.home_runs),
      awayRuns: Number(row.away_runs),
      inning: Number(row.innings) || null,
      plays: plays[row.game_id].map(({ seq, inning, half, text }) => ({
        seq: Number(seq),
        inning: Number(inning),
        half,
        text,
      })),
      box: Object.entries(boxRows).flatMap(([type, rowsByGame]) =>
        (rowsByGame[row.game_id] ?? []).map((boxRow) => buildBoxLine(boxRow, type)),
      ),
    }));
}
