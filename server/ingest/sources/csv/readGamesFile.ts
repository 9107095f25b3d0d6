import { basename } from "node:path";

import { memoize, uniq } from "es-toolkit";

import type { GameUpdate } from "@chalkline/core/schemas/feed";

import { isPlaceholderTeamName } from "../../../catalog/teams/placeholderNames";
import { loadTeamIndex, type TeamIndex } from "../../../catalog/teams/teamIndex";
import { TeamResolver } from "../../../catalog/teams/teamResolver";
import { collectRows, rejectDuplicates, resolveDates, type Row } from "./collectRows";
import { numberDoubleheaders } from "./doubleheaders";
import type { ImportRun } from "./importRun";
import { gameRowSchema } from "./rowSchemas";

type GameRow = Omit<Row<typeof gameRowSchema>, "date"> & { date: string };

/** One row of a games file. */
export interface ListedGame {
  update: GameUpdate;
  line: number;
  /** The name itself stands in for the id of a name that the game writer will reject. */
  homeId: string;
  awayId: string;
}

function buildUpdate(
  { context, sport, season }: ImportRun,
  row: GameRow,
  index: number,
): GameUpdate {
  return {
    sport,
    season,
    updatedAt: context.clock.now().toISOString(),
    sourceId: row.game_id,
    sourceOrder: index,
    date: row.date,
    startTime: row.start_time,
    home: row.home,
    away: row.away,
    status: row.status ?? "scheduled",
    homeRuns: row.home_runs,
    awayRuns: row.away_runs,
    inning: row.innings,
    scheduledInnings: row.scheduled_innings,
    gameNumber: row.game_number,
    stage: row.stage ?? row.postseason?.stage,
    postseason: row.postseason?.isPostseason,
    neutral: row.neutral,
    conferenceGame: row.conference_game,
    venue: row.venue,
    network: row.network,
  };
}

/** Reports a row that is no game. An undecided opponent is normal in a schedule, so it is no problem. */
function isGame(run: ImportRun, path: string, row: GameRow): boolean {
  const { line } = row;
  const placeholder = [row.home, row.away].find(isPlaceholderTeamName);
  if (placeholder) {
    run.reportProgress(`Skipped line ${line} of ${basename(path)}: "${placeholder}" is no team`);
    return false;
  }
  if (!row.status && (row.home_runs ?? row.away_runs) !== undefined) {
    run.reportProblem({ path, line, cause: "status is blank, but the game has runs" });
    return false;
  }
  return true;
}

/** What makes two rows one game. Without an id, a game number or a start time, nothing does. */
function describeIdentity({ update, line }: ListedGame): string {
  const { sourceId, gameNumber, date, startTime, home, away, homeRuns, awayRuns } = update;
  const matchup = `${away} at ${home} on ${startTime ?? date}`;
  if (sourceId) return `game_id ${sourceId}`;
  if (gameNumber) return `game_number ${gameNumber} of ${matchup}`;
  if (!startTime) return `line ${line}`;
  return homeRuns == null ? matchup : `${matchup}, ${awayRuns} to ${homeRuns},`;
}

function reportUnmatchedNames(run: ImportRun, teamIndex: TeamIndex, games: ListedGame[]): void {
  const names = uniq(games.flatMap(({ update }) => [update.home, update.away]))
    .filter((name) => !teamIndex.findTeams(run.sport, name).some((team) => team.divisionOne))
    .sort();
  if (names.length === 0) return;
  run.reportProgress(
    `Names that match no Division I team (${names.length}): ${names.join("; ")}\n` +
      "They count as opponents outside Division I. Map a misspelled one under Admin, Team names.",
  );
}

export async function readGamesFile(run: ImportRun, path: string): Promise<ListedGame[]> {
  const rows = resolveDates(run, path, await collectRows(run, path, gameRowSchema));
  const teamIndex = await loadTeamIndex(run.context.database);
  const resolver = new TeamResolver(teamIndex);
  const getTeamId = memoize((name: string) => {
    const team = resolver.resolveName(run.sport, name);
    return "teamId" in team ? team.teamId : name;
  });

  const games = rows
    .filter((row) => isGame(run, path, row))
    .map((row, index) => ({
      update: buildUpdate(run, row, index),
      line: row.line,
      homeId: getTeamId(row.home),
      awayId: getTeamId(row.away),
    }));
  reportUnmatchedNames(run, teamIndex, games);
  return numberDoubleheaders(run, rejectDuplicates(run, path, games, describeIdentity));
}
