import { sql } from "kysely";

import type { RosterEntry } from "@chalkline/core/plays/types";
import { settleGame, type ReportedLine, type SettledGame } from "@chalkline/core/stats/settleGame";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";

// With a join, outdated table statistics make the planner read every player for each game.
const PLAYER_NAME = sql`(select name from players where id = player_id)`;

const REPORTED_LINES = sql<ReportedLine[]>`(
  select coalesce(json_agg(line), '[]') from (
    select player_id as "playerId", side, type, ${PLAYER_NAME},
      number, position, starter, decision, stats
    from box_lines
    where game_id = games.id
    order by side, type, line_index
  ) as line
)`;

const ROSTER = sql<RosterEntry[]>`(
  select coalesce(json_agg(entry), '[]') from (
    select player_id as "playerId", ${PLAYER_NAME},
      case team_id when games.home_id then 'home' else 'away' end as side
    from roster_entries
    where game_plays.game_id is not null
      and team_id in (games.home_id, games.away_id) and season = games.season
  ) as entry
)`;

/** Reads the games in one statement, so that score, box score and plays come from the same update. */
export async function loadSettledGames(
  database: Database,
  gameIds: string[],
): Promise<SettledGame[]> {
  const rows = await database
    .selectFrom("games")
    .leftJoin("gamePlays", "gamePlays.gameId", "games.id")
    .leftJoin("gameFeedStates", "gameFeedStates.gameId", "games.id")
    .select([...GAME_COLUMNS, "venue", "batter", "pitcher", "lineScore"])
    .select(["reportedOuts", "reportedBases", "plays", "state"])
    .select([REPORTED_LINES.as("lines"), ROSTER.as("roster")])
    .where("id", "=", sql<string>`any(${gameIds})`)
    .execute();
  return rows.map(({ reportedOuts, reportedBases, plays, state, lines, roster, ...game }) =>
    settleGame({
      game: { ...game, outs: reportedOuts, bases: reportedBases },
      lines,
      plays: plays ?? [],
      roster,
      // Release 1.0.1 recorded only `detailStatus`.
      boxStatus: state?.boxStatus ?? state?.detailStatus ?? null,
      lineScoreStatus: state?.lineScoreStatus ?? state?.detailStatus ?? null,
    }),
  );
}
