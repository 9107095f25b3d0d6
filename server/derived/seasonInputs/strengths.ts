import { FORECAST_PARAMETERS } from "@chalkline/core/forecast/parameters";
import {
  calculatePriorStrengths,
  type RatedTeam,
  type Strength,
} from "@chalkline/core/forecast/strength";

import type { SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";

/** The strengths of `teams` in `season`, from the latest stored season up to `throughSeason`. */
export async function loadStrengths(
  database: Database,
  { sport, season }: SportSeason,
  teams: RatedTeam[],
  throughSeason: number,
): Promise<Map<string, Strength>> {
  const sportStrengths = database.selectFrom("teamStrengths").where("sport", "=", sport);
  const latestSeason = sportStrengths
    .select((builder) => builder.fn.max("season").as("season"))
    .where("season", "<=", throughSeason);
  const rows = await sportStrengths.selectAll().where("season", "=", latestSeason).execute();
  const previous = rows[0] && {
    seasonGap: season - rows[0].season,
    strengths: new Map(rows.map((row) => [row.teamId, row])),
  };
  return calculatePriorStrengths(FORECAST_PARAMETERS[sport].strength, teams, previous);
}
