import { sql } from "kysely";

import type { EventHandler } from "../../platform/database/events";
import type { Database } from "../../platform/database/schema";
import { lockScorebookJobs } from "./scorebookJobs";

/** Queues the games of `rosters` whose plays name someone who was on neither team's roster. */
export async function queueUnmatchedGames(
  database: Database,
  rosters: { teamId: string; season: number }[],
): Promise<void> {
  await sql`
    insert into scorebook_jobs (game_id)
    select distinct games.id
    from unmatched_scorebooks
    join games on games.id = game_id
    cross join unnest(array[home_id, away_id]) as team_id
    where (team_id, season) in (
      select * from unnest(
        ${rosters.map((roster) => roster.teamId)}::text[],
        ${rosters.map((roster) => roster.season)}::integer[]
      )
    )
  `.execute(database);
}

/** Queues every game with plays of the teams of `playerId`, whose names may now match otherwise. */
export async function queuePlayerTeamGames(database: Database, playerId: string): Promise<void> {
  await sql`
    insert into scorebook_jobs (game_id)
    select distinct games.id
    from roster_entries entry
    join games on games.season = entry.season and entry.team_id in (home_id, away_id)
    where player_id = ${playerId} and exists (select from game_plays where game_id = games.id)
  `.execute(database);
}

/** `participantsChanged` covers only the games in which the players have a reported line. */
export const queueRenamedPlayerGames: EventHandler<"playersRenamed"> = async (
  { database },
  { playerIds },
) => {
  await sql`
    insert into scorebook_jobs (game_id)
    select game_id from counted_lines where player_id = any(${playerIds})
    except
    select game_id from box_lines where player_id = any(${playerIds})
  `.execute(database);
};

export const moveCountedLines: EventHandler<"playerMerged"> = async (
  { database },
  { keptId, duplicateId },
) => {
  await lockScorebookJobs(database);
  await sql`
    with decisions as (
      update game_decisions set player_id = ${keptId} where player_id = ${duplicateId}
    )
    insert into counted_lines (game_id, player_id, type, side, starter, stats, risp_stats)
    select game_id, ${keptId}, type, side, starter, stats, risp_stats
    from counted_lines where player_id = ${duplicateId}
    on conflict do nothing
  `.execute(database);
  await queuePlayerTeamGames(database, keptId);
};

/** The game writer knows only the players who have a reported line. */
export const publishCountedGameLogs: EventHandler<"gameLogsChanged"> = async (
  transaction,
  { gameIds },
) => {
  const lines = await transaction.database
    .selectFrom("countedLines")
    .select("playerId")
    .distinct()
    .where("gameId", "=", sql<string>`any(${gameIds})`)
    .execute();
  for (const { playerId } of lines) transaction.publish(`player:${playerId}`);
};
