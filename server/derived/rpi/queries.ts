import type { RpiSeason } from "@chalkline/core/rankings/rpiSeason";
import type { RpiDates, RpiTeam } from "@chalkline/core/schemas/rpi";

import type { SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";
import { loadRatedSeason } from "./ratedSeasons";

interface Rpi {
  dates: RpiDates;
  results: RpiSeason;
  table: RpiTeam[];
}

function listOfficialRanks(database: Database, scope: SportSeason, date: string | undefined) {
  const query = database
    .selectFrom("publishedRecords")
    .select(["teamId", "rpiRank", "throughDate"])
    .where((builder) => builder.and(scope));
  return (date ? query.where("throughDate", "<=", date) : query).execute();
}

/** Our RPI beside the NCAA's ranks, for a whole season or through `date`. */
export async function loadRpi(database: Database, scope: SportSeason, date?: string): Promise<Rpi> {
  const [{ results, rows }, officialRows] = await Promise.all([
    loadRatedSeason(database, scope, date),
    listOfficialRanks(database, scope, date),
  ]);
  const officialRanks = new Map(officialRows.map(({ teamId, rpiRank }) => [teamId, rpiRank]));
  const table = rows.map((row) => ({
    officialRank: officialRanks.get(row.teamId) ?? null,
    ...row,
  }));
  const dates = {
    season: scope.season,
    throughDate: results.days.at(-1)?.date ?? null,
    officialDate: officialRows[0]?.throughDate ?? null,
  };
  return { dates, results, table };
}
