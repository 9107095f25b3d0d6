import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";

import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { findSchedule } from "../teams/teamDetail";

export interface TeamSchedule {
  team: Pick<Team, "id" | "sport" | "short">;
  games: Game[];
  teamNames: Map<string, string>;
}

/** The games of the team's latest season that has any, played or not. */
export async function loadLatestSchedule(
  database: Database,
  teamId: string,
): Promise<TeamSchedule> {
  const { season } = await database
    .selectFrom("games")
    .select((builder) => builder.fn.max<number | null>("season").as("season"))
    .where((builder) => builder.or({ homeId: teamId, awayId: teamId }))
    .executeTakeFirstOrThrow();
  const games = season === null ? [] : await findSchedule(database, season, teamId);
  const teams = await database
    .selectFrom("teams")
    .select(["id", "sport", "short"])
    .where("id", "in", [teamId, ...games.flatMap((game) => [game.homeId, game.awayId])])
    .execute();
  const team = teams.find(({ id }) => id === teamId);
  if (!team) throw createNotFoundError("team");
  return { team, games, teamNames: new Map(teams.map(({ id, short }) => [id, short])) };
}
