import { buildRpiSeason, truncateSeason, type RpiSeason } from "@chalkline/core/rankings/rpiSeason";
import { buildRpiTable } from "@chalkline/core/rankings/rpiTable";
import type { RpiDates, RpiTeam } from "@chalkline/core/schemas/rpi";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import type { Database } from "../../platform/database/schema";

interface Rpi {
  dates: RpiDates;
  results: RpiSeason;
  table: RpiTeam[];
}

async function loadResults(database: Database, scope: SportSeason): Promise<RpiSeason> {
  const stored = await database
    .selectFrom("rpiSeasons")
    .select("results")
    .where((builder) => builder.and(scope))
    .executeTakeFirst();
  if (stored) return stored.results;

  const teams = await selectSeasonTeams(database, scope).execute();
  const teamIds = teams.filter((team) => team.divisionOne).map((team) => team.id);
  return buildRpiSeason([], teamIds);
}

function listOfficialRanks(database: Database, scope: SportSeason, date: string | undefined) {
  const query = database
    .selectFrom("publishedRecords")
    .select(["teamId", "rpiRank", "throughDate"])
    .where((builder) => builder.and(scope));
  return (date ? query.where("throughDate", "<=", date) : query).execute();
}

/** Rates a season's finals: all of them, or those through `date`. */
export async function loadRpi(database: Database, scope: SportSeason, date?: string): Promise<Rpi> {
  const [seasonResults, officialRows] = await Promise.all([
    loadResults(database, scope),
    listOfficialRanks(database, scope, date),
  ]);
  const results = date ? truncateSeason(seasonResults, date) : seasonResults;
  const officialRanks = new Map(officialRows.map(({ teamId, rpiRank }) => [teamId, rpiRank]));
  const dates = {
    season: scope.season,
    throughDate: results.days.at(-1)?.date ?? null,
    officialDate: officialRows[0]?.throughDate ?? null,
  };
  return { dates, results, table: buildRpiTable(scope.sport, results, officialRanks) };
}
