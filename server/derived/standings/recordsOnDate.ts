import { EMPTY_RECORD, isCountedFinal } from "@chalkline/core/games/results";
import {
  countRecords,
  findRecordDifferences,
  getRecordOnDate,
} from "@chalkline/core/rankings/records";
import type { TeamRecord } from "@chalkline/core/schemas/teams";

import type { SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";
import { listOfficialRecords } from "../seasonInputs/officialRecords";

/** The record of each of `teamIds` at the end of `date`, by team id. `teamIds` must not be empty. */
export async function findRecordsOnDate(
  database: Database,
  scope: SportSeason,
  teamIds: string[],
  date: string,
): Promise<Map<string, TeamRecord>> {
  const [games, officialRecords] = await Promise.all([
    database
      .selectFrom("games")
      .select(["date", "homeId", "awayId", "homeRuns", "awayRuns", "status", "stage"])
      .where("season", "=", scope.season)
      .where((builder) => builder("homeId", "in", teamIds).or("awayId", "in", teamIds))
      .execute(),
    listOfficialRecords(database, scope),
  ]);
  const finals = games.filter(isCountedFinal);
  const records = countRecords(finals, date);
  const differences = findRecordDifferences(finals, officialRecords);
  return new Map(
    teamIds.map((teamId) => [
      teamId,
      getRecordOnDate(records.get(teamId) ?? EMPTY_RECORD, differences.get(teamId), date),
    ]),
  );
}
