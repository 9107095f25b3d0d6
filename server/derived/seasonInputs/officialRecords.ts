import type { OfficialRecord } from "@chalkline/core/rankings/records";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { listPublishedRecords } from "../../ingest/publishedRecords/publishedRecords";
import type { Database } from "../../platform/database/schema";

/** The NCAA lists games outside Division I apart, and a team's record includes them. */
export async function listOfficialRecords(
  database: Database,
  scope: SportSeason,
): Promise<OfficialRecord[]> {
  const records = await listPublishedRecords(database, scope);
  return records.map(({ teamId, throughDate, divisionOne, nonDivisionOne }) => ({
    teamId,
    throughDate,
    wins: divisionOne.wins + nonDivisionOne.wins,
    losses: divisionOne.losses + nonDivisionOne.losses,
  }));
}
