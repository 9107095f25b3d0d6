import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import { prepareQuery } from "../../../platform/database/preparedQueries";
import type { Database } from "../../../platform/database/schema";
import type { ListItem, ListKind } from "./gameLists";

export interface StagedItem {
  sourceId: string;
  item: ListItem;
}

/**
 * Runs `action` on a connection with an empty staging table. The table regroups the rows of the
 * large files by game, so that they may come in any order without being held in memory.
 * It is temporary, so an interrupted import leaves nothing behind.
 */
export function runWithStagingTable(
  database: Database,
  action: (connection: Database) => Promise<void>,
): Promise<void> {
  return database.connection().execute(async (connection) => {
    // External storage skips compression, which would take longer than the one read saves.
    await sql`
      create temporary table staged_items (
        source_id text collate "C",
        kind text,
        chunk_index serial,
        items text not null,
        primary key (source_id, kind, chunk_index)
      );
      alter table staged_items alter items set storage external;
    `.execute(connection);
    try {
      await action(connection);
    } finally {
      await sql`drop table staged_items`.execute(connection);
    }
  });
}

export async function writeStagedItems(
  connection: Database,
  kind: ListKind,
  items: StagedItem[],
): Promise<void> {
  if (items.length === 0) return;
  const rows = Object.entries(groupBy(items, ({ sourceId }) => sourceId)).map(
    ([sourceId, gameItems]) =>
      sql`(${sourceId}, ${kind}, ${JSON.stringify(gameItems.map(({ item }) => item))})`,
  );
  await sql`insert into staged_items (source_id, kind, items) values ${sql.join(rows)}`.execute(
    connection,
  );
}

const queryStagedItems = prepareQuery("staged-items", (database) =>
  database
    .selectFrom(sql<{ items: string; chunkIndex: number }>`staged_items`.as("staged"))
    .select("items")
    .where(sql<boolean>`source_id = $1 and kind = any($2)`)
    .orderBy("chunkIndex"),
);

/** One game's items of the given `kinds`, in the order of their files. */
export async function readStagedItems(
  connection: Database,
  sourceId: string,
  kinds: ListKind[],
): Promise<ListItem[]> {
  const rows = await queryStagedItems(connection, [sourceId, kinds]);
  return rows.flatMap((row) => JSON.parse(row.items) as ListItem[]);
}
