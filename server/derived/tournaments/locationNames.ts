import type { StatedField } from "@chalkline/core/schemas/tournament";
import { listTeamIds } from "@chalkline/core/seasons/gameGroups";
import type { BracketGame } from "@chalkline/core/tournaments/bracketGames";

import type { Database } from "../../platform/database/schema";

/** Returns a function from each possible host's id to its campus's city, or else to its name. */
export async function loadLocationNames(
  database: Database,
  games: BracketGame[],
  { sites }: StatedField,
): Promise<(teamId: string) => string> {
  const teamIds = [...listTeamIds(games), ...sites.flatMap((site) => site.teamIds)];
  const teams = await database
    .selectFrom("teams")
    .leftJoin("campusCities", "campusCities.slug", "teams.slug")
    .select(["id", "short", "city"])
    .where("id", "=", (builder) => builder.fn.any(builder.val(teamIds)))
    .execute();
  const names = new Map(teams.map(({ id, short, city }) => [id, city ?? short]));
  return (teamId) => names.get(teamId) ?? "";
}
