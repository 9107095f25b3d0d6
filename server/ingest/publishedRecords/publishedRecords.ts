import { isEqual, keyBy } from "es-toolkit";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { insertMissingRows } from "../../platform/database/bulkWrites";
import { acquireLocks } from "../../platform/database/locks";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { PublishedRecord } from "./tables";

export interface PublishedTable extends SportSeason {
  throughDate: string;
  records: Omit<PublishedRecord, "sport" | "season" | "throughDate">[];
}

/** Lists a season's published records by RPI rank. The list is empty until a table is stored. */
export function listPublishedRecords(
  database: Database,
  { sport, season }: SportSeason,
): Promise<PublishedRecord[]> {
  return database
    .selectFrom("publishedRecords")
    .selectAll()
    .where((builder) => builder.and({ sport, season }))
    .orderBy("rpiRank")
    .orderBy("teamId")
    .execute();
}

function indexByTeamId(records: PublishedRecord[]) {
  return keyBy(records, (record) => record.teamId);
}

/** Replaces a season's table, unless the stored one is equal or has a later `throughDate`. */
export async function storePublishedRecords(
  transaction: WriteTransaction,
  { sport, season, throughDate, records }: PublishedTable,
): Promise<void> {
  const { database } = transaction;
  const scope = { sport, season };
  await acquireLocks(database, [`publishedRecords:${sport}`]);
  const rows = records.map((record) => ({ ...record, ...scope, throughDate }));
  const storedRows = await listPublishedRecords(database, scope);
  const isOutdated = storedRows.some((row) => row.throughDate > throughDate);
  if (isOutdated || isEqual(indexByTeamId(storedRows), indexByTeamId(rows))) return;

  await database
    .deleteFrom("publishedRecords")
    .where((builder) => builder.and(scope))
    .execute();
  await insertMissingRows(database, "publishedRecords", rows);
  transaction.publish(`results:${sport}`);
  await transaction.emit("seasonChanged", scope);
}
