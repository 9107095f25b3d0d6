import { sql } from "kysely";

import type { Database, Schema } from "./schema";

/** Sets `column` to `toId` in the rows of `table` where it is `fromId`. */
export async function replaceId<Table extends keyof Schema>(
  database: Database,
  table: Table,
  column: keyof Schema[Table] & string,
  { fromId, toId }: { fromId: string; toId: string },
): Promise<void> {
  const reference = sql.ref(column);
  await sql`
    update ${sql.table(table)} set ${reference} = ${toId} where ${reference} = ${fromId}
  `.execute(database);
}
