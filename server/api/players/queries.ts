import { sql } from "kysely";

import type { GameLogEntry, PlayerDetail, SeasonStats } from "@chalkline/core/schemas/players";
import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";
import { getTeamSport } from "@chalkline/core/games/sports";

import { selectVerified } from "../../catalog/players/verification";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

/** Selects a `Player` for each roster entry. */
export function selectRosterPlayers(database: Database) {
  return database
    .selectFrom("rosterEntries")
    .innerJoin("players", "players.id", "rosterEntries.playerId")
    .select(["players.id", "teamId", "name", "number", "position", "classYear"])
    .select(selectVerified("players.id"));
}

/** One entry for each roster that the player has been on, with or without games. */
async function findSeasons(database: Database, playerId: string): Promise<SeasonStats[]> {
  const rows = await database
    .selectFrom("rosterEntries as entry")
    .leftJoin("seasonStats as stats", (join) =>
      join
        .onRef("stats.playerId", "=", "entry.playerId")
        .onRef("stats.season", "=", "entry.season")
        .onRef("stats.teamId", "=", "entry.teamId"),
    )
    .select(["entry.playerId", "entry.season", "entry.teamId", "batting", "pitching", "fielding"])
    .where("entry.playerId", "=", playerId)
    .orderBy("entry.season", "desc")
    .orderBy("entry.teamId")
    .execute();
  return rows.map(({ batting, pitching, fielding, ...entry }) =>
    batting && pitching && fielding
      ? { ...entry, batting, pitching, fielding }
      : { ...entry, ...calculateSeasonLines([], getTeamSport(entry.teamId)) },
  );
}

async function findGameLog(database: Database, playerId: string): Promise<GameLogEntry[]> {
  const { rows } = await sql<GameLogEntry>`
    select games.id as game_id, season, date, game_number, status, side, neutral,
      case side when 'home' then home_id else away_id end as team_id,
      case side when 'home' then away_id else home_id end as opponent_id,
      case side when 'home' then home_runs else away_runs end as team_runs,
      case side when 'home' then away_runs else home_runs end as opponent_runs,
      jsonb_object_agg(type, stats) -> 'bat' as batting,
      jsonb_object_agg(type, stats) -> 'pitch' as pitching,
      jsonb_object_agg(type, stats) -> 'field' as fielding,
      max(decision) as decision
    from box_lines join games on games.id = box_lines.game_id
    where player_id = ${playerId} and status in ('live', 'final')
    group by games.id, side
    order by date desc, start_time desc, game_number desc, games.id
  `.execute(database);
  return rows;
}

export async function loadPlayerDetail(
  database: Database,
  playerId: string,
): Promise<PlayerDetail> {
  const [player, seasons, gameLog] = await Promise.all([
    selectRosterPlayers(database)
      .where("players.id", "=", playerId)
      .orderBy("season", "desc")
      .orderBy("teamId")
      .executeTakeFirstOrThrow(() => createNotFoundError("player")),
    findSeasons(database, playerId),
    findGameLog(database, playerId),
  ]);
  return { player, seasons, gameLog };
}

/** The id of the player that `playerId` was merged into, if it was. */
export async function findMergeTargetId(
  database: Database,
  playerId: string,
): Promise<string | undefined> {
  const merge = await database
    .selectFrom("mergedPlayers")
    .select("keptId")
    .where("duplicateId", "=", playerId)
    .executeTakeFirst();
  return merge?.keptId;
}
