import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import type { Database } from "../database/schema";
import type { ListItem, ListKind } from "./gameLists";

export interface StagedItem {
  batchIndex: number;
  sourceId: string;
  item: ListItem;
}

/**
 * Runs `action` on a connection with an empty staging table. The table regroups the rows of the
 * large files by batch of games, so that they may come in any order without being held in memory.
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
        batch_index integer,
        kind text,
        chunk_index serial,
        items json not null,
        primary key (batch_index, kind, chunk_index)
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
  const chunks = Object.entries(groupBy(items, (item) => item.batchIndex)).map(
    ([batchIndex, batchItems]) => sql`(${batchIndex}, ${kind}, ${JSON.stringify(batchItems)})`,
  );
  await sql`insert into staged_items (batch_index, kind, items) values ${sql.join(chunks)}`.execute(
    connection,
  );
}

export async function readStagedItems(
  connection: Database,
  kind: ListKind,
  batchIndex: number,
): Promise<StagedItem[]> {
  const { rows } = await sql<{ items: StagedItem[] }>`
    select items from staged_items
    where batch_index = ${batchIndex} and kind = ${kind}
    order by chunk_index
  `.execute(connection);
  return rows.flatMap((row) => row.items);
}
