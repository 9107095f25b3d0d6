import { readFile } from "node:fs/promises";

import pg from "pg";

import { createTestDatabase } from "../support/database";

/** What `release-1.0.1.sql` holds. The token and the key are valid only in that database. */
export const RELEASED_DATA = {
  writtenAt: "2027-01-09T08:43:00Z",
  fanToken: "02f66757b5ba6f4e04867ac90f979a3c0c8b1b19ec50b2f113ca2b60353ba1ac",
  feedKey: "55c23b5cd8e3a84c4bef734d5992775f2c75922755be53284abd5fb403d202b6",
  editedRecapGameId: "1",
  correctedGameId: "2",
  playsOnlyGameId: "3",
  bracketGameId: "4",
  verifiedPlayerId: "2",
  mergedPlayerId: "6",
  articleId: "1",
};

export async function queryDatabase(databaseUrl, statements) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(statements).finally(() => client.end());
}

/** Creates a throwaway copy of a database that release 1.0.1 wrote, not yet migrated. */
export async function restoreReleasedDatabase() {
  const database = await createTestDatabase();
  const dump = await readFile(new URL("release-1.0.1.sql", import.meta.url), "utf8");
  await queryDatabase(database.url, dump);
  return database;
}
