import { buildResume } from "@chalkline/core/rankings/resume";
import type { Resume } from "@chalkline/core/schemas/rpi";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { loadRpi } from "../../derived/rpi/queries";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { findSchedule } from "./teamDetail";

export async function loadResume(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<Resume> {
  const [{ sport }, { dates, results, table }, schedule] = await Promise.all([
    database
      .selectFrom("teams")
      .select("sport")
      .where("id", "=", teamId)
      .executeTakeFirstOrThrow(() => createNotFoundError("team")),
    loadRpi(database, scope),
    findSchedule(database, scope.season, teamId),
  ]);
  return { ...dates, ...buildResume({ sport, season: results, table, teamId, schedule }) };
}
