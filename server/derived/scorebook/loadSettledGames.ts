import { sql } from "kysely";

import {
  hasUnmatchedName,
  settleGame,
  type GamePlayer,
  type GameReport,
  type ReportedLine,
  type SettledGame,
} from "@chalkline/core/stats/settleGame";

import { selectVerified } from "../../catalog/players/verification";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";

// With a join, outdated table statistics make the planner read every player for each game.
const PLAYER_NAME = sql`(select name from players where id = player_id)`;

const REPORTED_LINES = sql<ReportedLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select player_id as "playerId", side, type, ${PLAYER_NAME},
      number, position, starter, decision, stats, ${selectVerified("boxLines.playerId")}
    from box_lines
    where game_id = games.id
    order by side, type, line_index
  ) as line
)`;

const ROSTER = sql<GamePlayer[]>`(
  select coalesce(json_agg(entry), '[]') from (
    select player_id as "playerId", ${PLAYER_NAME}, ${selectVerified("rosterEntries.playerId")},
      case team_id when games.home_id then 'home' else 'away' end as side
    from roster_entries
    where team_id in (games.home_id, games.away_id) and season = games.season
  ) as entry
)`;

/** Reads the games in one statement, so that score, box score and plays come from the same update. */
async function loadReports(database: Database, gameIds: string[]): Promise<GameReport[]> {
  const rows = await database
    .selectFrom("games")
    .leftJoin("gamePlays", "gamePlays.gameId", "games.id")
    .leftJoin("gameFeedStates", "gameFeedStates.gameId", "games.id")
    .select([...GAME_COLUMNS, "venue", "batter", "pitcher", "lineScore"])
    .select(["reportedOuts", "reportedBases", "plays", "state", REPORTED_LINES.as("lines")])
    .where("id", "=", sql<string>`any(${gameIds})`)
    .execute();
  return rows.map(({ reportedOuts, reportedBases, plays, state, lines, ...game }) => ({
    game: { ...game, outs: reportedOuts, bases: reportedBases },
    lines,
    plays: plays ?? [],
    roster: [],
    // Release 1.0.1 recorded only `detailStatus`.
    boxStatus: state?.boxStatus ?? state?.detailStatus ?? null,
    lineScoreStatus: state?.lineScoreStatus ?? state?.detailStatus ?? null,
  }));
}

async function loadRosters(database: Database, gameIds: string[]) {
  const rows = await database
    .selectFrom("games")
    .select(["id", ROSTER.as("roster")])
    .where("id", "=", sql<string>`any(${gameIds})`)
    .execute();
  return new Map(rows.map(({ id, roster }) => [id, roster]));
}

/** Rosters are read only for the few games whose plays name someone that the box score does not. */
export async function loadSettledGames(
  database: Database,
  gameIds: string[],
): Promise<SettledGame[]> {
  const games = (await loadReports(database, gameIds)).map(settleGame);
  const unmatchedIds = games.filter(hasUnmatchedName).map(({ game }) => game.id);
  if (unmatchedIds.length === 0) return games;

  const rostersByGameId = await loadRosters(database, unmatchedIds);
  return games.map((settled) => {
    const roster = rostersByGameId.get(settled.game.id);
    return roster ? settleGame({ ...settled.report, roster }) : settled;
  });
}
