import type { PlayerDetail, SeasonStats } from "@chalkline/core/schemas/players";
import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";
import { getTeamSport } from "@chalkline/core/games/sports";

import { selectVerified } from "../../catalog/players/verification";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { loadGameLog } from "./gameLog";

/** Selects a `Player` for each roster entry. */
export function selectRosterPlayers(database: Database) {
  return database
    .selectFrom("rosterEntries")
    .innerJoin("players", "players.id", "rosterEntries.playerId")
    .select(["players.id", "teamId", "name", "number", "position", "classYear"])
    .select(selectVerified("players.id"));
}

/** One entry for each roster that the player has been on, with or without games. */
export async function findSeasons(database: Database, playerId: string): Promise<SeasonStats[]> {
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
    loadGameLog(database, playerId),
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
