import { sql } from "kysely";

import type { Database } from "../../platform/database/schema";
import type { SportSeason } from "../seasons/seasons";

/**
 * Selects a sport's teams by name, each with its conference and division in `season`. A team is
 * outside Division I before its first membership, so a promotion leaves earlier seasons unchanged.
 */
export function selectSeasonTeams(database: Database, { sport, season }: SportSeason) {
  const memberships = database
    .selectFrom("conferenceMemberships")
    .distinctOn("teamId")
    .select(["teamId", "conferenceId", "inDivisionOne"])
    .where("fromSeason", "<=", season)
    .orderBy("teamId")
    .orderBy("fromSeason", "desc");
  return database
    .selectFrom("teams")
    .leftJoin(memberships.as("membership"), "membership.teamId", "teams.id")
    .select([
      "teams.id",
      "membership.conferenceId",
      sql<boolean>`teams.division_one and membership.in_division_one is true`.as("divisionOne"),
    ])
    .where("teams.sport", "=", sport)
    .orderBy("teams.name");
}
