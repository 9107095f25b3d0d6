import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { chunk, partition, uniq } from "es-toolkit";
import { sql, type RawBuilder } from "kysely";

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
import { awaitAll } from "../../platform/awaitAll";
import { prepareQuery } from "../../platform/database/preparedQueries";
import type { Database } from "../../platform/database/schema";

const GAMES_PER_QUERY = 25;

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

/** The plays keep a spelling that a merge or a rename took from the player, so aliases follow. */
const ROSTER = sql<GamePlayer[]>`(
  select coalesce(json_agg(entry), '[]') from (
    select player_id as "playerId", name, ${selectVerified("spellings.playerId")},
      case team_id when games.home_id then 'home' else 'away' end as side
    from (
      select player_id, team_id, season, ${PLAYER_NAME}, false as is_alias from roster_entries
      union all
      select player_id, team_id, season, name_key, true from player_aliases
    ) as spellings
    where team_id in (games.home_id, games.away_id) and season = games.season
    order by is_alias
  ) as entry
)`;

const NEEDS_ROSTER = sql`plays is not null and status <> 'live'`;

function selectReports(database: Database, needsRoster: RawBuilder<unknown>) {
  return database
    .selectFrom("games")
    .leftJoin("gamePlays", "gamePlays.gameId", "games.id")
    .leftJoin("gameFeedStates", "gameFeedStates.gameId", "games.id")
    .select([...GAME_COLUMNS, "venue", "batter", "pitcher", "lineScore"])
    .select(["reportedOuts", "reportedBases", "pitchSequence"])
    .select(["plays", "state", REPORTED_LINES.as("lines")])
    .select(sql<GamePlayer[]>`case when ${needsRoster} then ${ROSTER} else '[]' end`.as("roster"));
}

/** Its parameters are the games' ids, and whether live games get their rosters too. */
const queryReports = prepareQuery("game-reports", (database) =>
  selectReports(database, sql`$2 or ${NEEDS_ROSTER}`).where("id", "=", sql<string>`any($1)`),
);

/** PostgreSQL plans `queryReports` anew for each short list, which takes as long as running it. */
const queryReport = prepareQuery("game-report", (database) =>
  selectReports(database, NEEDS_ROSTER).where("id", "=", sql<string>`$1`),
);

/** Reads the games in one statement, so that score, box score and plays come from the same update. */
async function loadReports(
  database: Database,
  gameIds: string[],
  { includesLiveRosters = false } = {},
): Promise<GameReport[]> {
  const rows =
    gameIds.length === 1 && !includesLiveRosters
      ? await queryReport(database, gameIds)
      : await queryReports(database, [gameIds, includesLiveRosters]);
  return rows.map(
    ({ reportedOuts, reportedBases, pitchSequence, plays, state, lines, roster, ...game }) => ({
      game: { ...game, outs: reportedOuts, bases: reportedBases },
      pitchSequence,
      lines,
      plays: plays ?? [],
      roster,
      // Release 1.0.1 recorded only `detailStatus`.
      boxStatus: state?.boxStatus ?? state?.detailStatus ?? null,
      lineScoreStatus: state?.lineScoreStatus ?? state?.detailStatus ?? null,
    }),
  );
}

/** Yields between games, so that a batch of long ones does not delay requests. */
async function settleGames(reports: GameReport[]): Promise<SettledGame[]> {
  const games: SettledGame[] = [];
  for (const report of reports) {
    if (games.length > 0) await yieldToEventLoop();
    games.push(settleGame(report));
  }
  return games;
}

/** A live game is read after every pitch, so it gets its rosters only if its box score lacks a name. */
export async function loadSettledGames(
  database: Database,
  gameIds: string[],
): Promise<SettledGame[]> {
  // One chunk is settled while PostgreSQL reads the next.
  const chunks = await awaitAll(
    chunk(uniq(gameIds), GAMES_PER_QUERY).map((ids) =>
      loadReports(database, ids).then(settleGames),
    ),
  );
  const [unmatchedGames, games] = partition(
    chunks.flat(),
    (settled) => settled.game.status === "live" && hasUnmatchedName(settled),
  );
  if (unmatchedGames.length === 0) return games;

  const unmatchedIds = unmatchedGames.map(({ game }) => game.id);
  const reportsWithRosters = await loadReports(database, unmatchedIds, {
    includesLiveRosters: true,
  });
  return [...games, ...(await settleGames(reportsWithRosters))];
}
