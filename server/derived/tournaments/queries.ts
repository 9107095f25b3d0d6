import { resolveBracket } from "@chalkline/core/tournaments/resolveBracket";
import type { Bracket } from "@chalkline/core/schemas/bracket";

import { listFieldTeamIds } from "../../ingest/brackets/openers";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import type { SportSeason } from "../../catalog/seasons/seasons";

export async function loadBracket(
  database: Database,
  { sport, season }: SportSeason,
): Promise<Bracket> {
  const allOpeners = await database
    .selectFrom("bracketOpeners")
    .selectAll()
    .where("sport", "=", sport)
    .orderBy("season", "desc")
    .orderBy("slot")
    .execute();
  const seasons = [...new Set(allOpeners.map((opener) => opener.season))];
  const openers = allOpeners.filter((opener) => opener.season === season);
  if (openers.length === 0) return { season, seasons, nodes: [], championId: null };

  const teamIds = listFieldTeamIds(openers);
  const games = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("season", "=", season)
    .where("homeId", "in", teamIds)
    .where("awayId", "in", teamIds)
    .execute();
  return { season, seasons, ...resolveBracket({ sport, season, openers }, games) };
}
