import type { TeamStats } from "@chalkline/core/schemas/teamStats";

import { selectVerified } from "../../catalog/players/verification";
import type { SportSeason } from "../../catalog/seasons/seasons";
import { loadTeamTotals } from "../../derived/stats/queries";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

function listPlayerLines(database: Database, season: number, teamId: string) {
  return database
    .selectFrom("seasonStats as stats")
    .innerJoin("players", "players.id", "stats.playerId")
    .leftJoin("rosterEntries as entry", (join) =>
      join
        .onRef("entry.playerId", "=", "stats.playerId")
        .onRef("entry.season", "=", "stats.season")
        .onRef("entry.teamId", "=", "stats.teamId"),
    )
    .select(["players.id", "stats.teamId", "name", "number", "position", "classYear"])
    .select(["batting", "pitching", "fielding"])
    .select(selectVerified("players.id"))
    .where("stats.teamId", "=", teamId)
    .where("stats.season", "=", season)
    .orderBy("name")
    .orderBy("players.id")
    .execute();
}

export async function loadTeamStats(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<TeamStats> {
  const { season } = scope;
  await database
    .selectFrom("teams")
    .select("id")
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow(() => createNotFoundError("team"));
  const [players, { coverage, ...totals }] = await Promise.all([
    listPlayerLines(database, season, teamId),
    loadTeamTotals(database, scope, teamId),
  ]);
  return { season, players, totals, coverage };
}
