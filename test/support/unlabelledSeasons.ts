import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";

import { buildReportedGame, UNPLAYED } from "./reportedGames";
import { getSharedPath } from "./sharedFiles";

const NATIONAL_STAGES = ["regional", "super_regional", "world_series"];

export function readSharedCsv(path) {
  const bytes = readFileSync(getSharedPath(path));
  return parse(path.endsWith(".gz") ? gunzipSync(bytes) : bytes, { columns: true });
}

/** The final in `row` as a national scoreboard gives it. `row` stays attached for its expected labels. */
function buildUnlabelledGame(row, isPostseason) {
  return buildReportedGame(row.date, row.away, row.home, {
    id: row.game_id,
    gameNumber: Number(row.game_number || 1),
    sourceOrder: Number(row.game_id),
    homeRuns: Number(row.home_runs),
    awayRuns: Number(row.away_runs),
    reportedPostseason: isPostseason || null,
    row,
  });
}

function readConferenceIds(sport, season) {
  const teams = readSharedCsv(`season-2025/${sport}/teams.csv`);
  const moves = readSharedCsv("published/realignment.csv").filter(
    (move) => move.sport === sport && Number(move.season) <= season,
  );
  const conferenceIds = new Map();
  for (const { slug, conference } of [...teams, ...moves]) {
    if (conference === "none") conferenceIds.delete(slug);
    else conferenceIds.set(slug, conference.includes("Independent") ? null : conference);
  }
  return conferenceIds;
}

/** Each season reader returns the `games` and the `league` that `inferSeasonStructure` takes. */
export function readBaseball2025() {
  const games = readSharedCsv("published/baseball-2025-results.csv.gz").map((row) =>
    buildUnlabelledGame(row, NATIONAL_STAGES.includes(row.stage)),
  );
  return {
    games,
    league: { sport: "baseball", conferenceIds: readConferenceIds("baseball", 2025) },
  };
}

export function readSoftball2025() {
  const games = readSharedCsv("season-2025/softball/games.csv").map((row) =>
    buildUnlabelledGame(row, NATIONAL_STAGES.includes(row.postseason)),
  );
  return {
    games,
    league: { sport: "softball", conferenceIds: readConferenceIds("softball", 2025) },
  };
}

/** A row against "TBA" is no game, and a 0–0 final is a game without a result. */
export function readSoftball2026() {
  const games = readSharedCsv("relay-2026/softball-finals.csv.gz")
    .filter((row) => row.home !== "TBA" && row.away !== "TBA")
    .map((row) => buildUnlabelledGame(row, row.in_bracket === "1"))
    .map((game) => (game.homeRuns + game.awayRuns === 0 ? removeResult(game) : game));
  return {
    games,
    league: { sport: "softball", conferenceIds: readConferenceIds("softball", 2026) },
  };
}

export function removeResult(game) {
  return { ...game, ...UNPLAYED };
}

/** Maps each team's slug to its published 2025 baseball conference record, as in "15-9". */
export function readConferenceRecords() {
  const rows = readSharedCsv("published/baseball-2025-conference-records.csv");
  return new Map(rows.map(({ team, wins, losses }) => [team, `${wins}-${losses}`]));
}

/** The rows of the NCAA's final 2026 softball RPI table, each with its team's `slug`. */
export function readOfficialRpiRows() {
  const teams = ["season-2025/softball/teams.csv", "published/new-teams.csv"].flatMap(
    readSharedCsv,
  );
  const { data } = JSON.parse(readFileSync(getSharedPath("relay-2026/softball-rpi.json"), "utf8"));
  return data.map((row) => {
    const { slug } = teams.find((team) =>
      [team.name, team.short_name, ...team.aliases.split("|")].includes(row.School),
    );
    return { ...row, slug };
  });
}

/** Maps each team's slug to the NCAA's count of its neutral-site softball games in 2026. */
export function readNeutralCounts() {
  return new Map(
    readOfficialRpiRows().map(({ slug, Neutral }) => {
      const [wins, losses] = Neutral.split("-").map(Number);
      return [slug, wins + losses];
    }),
  );
}
