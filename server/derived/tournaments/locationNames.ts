import type { StatedField } from "@chalkline/core/schemas/tournament";
import { listTeamIds } from "@chalkline/core/seasons/gameGroups";
import type { BracketGame } from "@chalkline/core/tournaments/bracketGames";
import type { TournamentInput } from "@chalkline/core/tournaments/resolvedSite";

import type { SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";

/** A host that is inferred from fewer games is too uncertain to name a site. */
const MIN_HOST_GAME_COUNT = 30;

export async function loadLocationNames(
  database: Database,
  { season }: SportSeason,
  games: BracketGame[],
  { sites }: StatedField,
): Promise<TournamentInput["getLocationName"]> {
  const statedHostIds = sites.flatMap(
    (site) => site.hostId ?? site.teamIds[site.seeds.indexOf(1)] ?? [],
  );
  const teams = await database
    .selectFrom("teams")
    .leftJoin("campusCities", "campusCities.slug", "teams.slug")
    .leftJoin("standings", (join) =>
      join.onRef("standings.teamId", "=", "teams.id").on("standings.season", "=", season),
    )
    .select(["teams.id", "short", "city", "wins", "losses"])
    .where("teams.id", "=", (builder) =>
      builder.fn.any(builder.val([...listTeamIds(games), ...statedHostIds])),
    )
    .execute();
  const possibleHosts = teams.filter(
    ({ id, wins, losses }) =>
      statedHostIds.includes(id) || (wins ?? 0) + (losses ?? 0) >= MIN_HOST_GAME_COUNT,
  );
  const names = new Map(possibleHosts.map(({ id, short, city }) => [id, city ?? short]));
  return (teamId) => names.get(teamId);
}
