import { uniqBy } from "es-toolkit";

import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";

import { buildSlug } from "../../../catalog/teams/slugs";
import { loadCachedTeamIndex } from "../../../catalog/teams/teamIndex";
import { runTransaction } from "../../../platform/database/transaction";
import {
  storePublishedRecords,
  type PublishedTable,
} from "../../publishedRecords/publishedRecords";
import { readRpiTable } from "./readers/rpiTable";
import type { PullContext } from "./source";
import { findDivisionOneTeamId } from "./sourceTeams";

const RPI_PATHS: Record<Sport, string> = {
  baseball: "/rankings/baseball/d1/rpi",
  softball: "/rankings/softball/d1/ncaa-womens-softball-rpi",
};

/**
 * Stores the NCAA's current RPI table, and resolves to it. Its own date decides its season, because
 * the source keeps last season's table until it publishes the new season's first.
 */
export async function pullPublishedRecords(
  context: PullContext,
  sport: Sport,
): Promise<PublishedTable> {
  const { throughDate, rows } = readRpiTable(await context.client.getJson(RPI_PATHS[sport]));
  const teamIndex = await loadCachedTeamIndex(context.database, context.changes);

  const records: PublishedTable["records"] = [];
  const unknownNames: string[] = [];
  for (const { teamName: name, ...record } of rows) {
    const teamId = findDivisionOneTeamId(teamIndex, sport, { slug: buildSlug(name), name });
    if (teamId) records.push({ teamId, ...record });
    else unknownNames.push(name);
  }
  const problem = `The ${sport} RPI names teams that cannot be identified: ${unknownNames.join(", ")}.`;
  if (unknownNames.length > records.length) throw new Error(problem);

  const table = {
    sport,
    season: getSeasonOfDate(throughDate),
    throughDate,
    records: uniqBy(records, (record) => record.teamId),
  };
  await runTransaction(context, (transaction) => storePublishedRecords(transaction, table));
  if (unknownNames.length > 0) await context.reportProblem(problem);
  return table;
}
