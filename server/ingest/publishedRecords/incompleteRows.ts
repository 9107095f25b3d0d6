import type { Sport } from "@chalkline/core/games/sports";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { IncompleteRow } from "./tables";

/** Lists a season's incomplete rows by date. Another source may since have finished a row's game. */
export function listIncompleteRows(
  database: Database,
  { sport, season }: SportSeason,
): Promise<IncompleteRow[]> {
  return database
    .selectFrom("incompleteRows")
    .selectAll()
    .where((builder) => builder.and({ sport, season }))
    .orderBy("date")
    .orderBy("sourceId")
    .execute();
}

/** Makes `rows` the incomplete rows of the scoreboard that `scope` names. */
export async function replaceIncompleteRows(
  { database }: WriteTransaction,
  scope: { sport: Sport; date: string },
  rows: IncompleteRow[],
): Promise<void> {
  await database
    .deleteFrom("incompleteRows")
    .where((builder) => builder.and(scope))
    .execute();
  await upsertRows(database, "incompleteRows", ["sourceId"], rows);
}
