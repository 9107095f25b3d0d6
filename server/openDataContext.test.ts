import { range } from "es-toolkit";
import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";

import { createTestDatabase } from "../test/support/database";
import { systemClock } from "./platform/clock";
import { migrateDatabase } from "./migrations/migrate";
import { createLogger } from "./platform/logger";
import { openDataContext } from "./openDataContext";

let database;
beforeEach(async () => {
  database = await createTestDatabase();
  return database.drop;
});

const openContext = () => openDataContext(database.url, systemClock, createLogger("silent"));

test("several processes can start at once on an empty database", async () => {
  const results = await Promise.allSettled(range(4).map(openContext));
  await Promise.all(results.map((result) => result.value?.close()));
  expect(results.filter((result) => result.status === "rejected")).toEqual([]);
});

test("a failed migration says why and names the setting, in one line", async ({
  onTestFinished,
}) => {
  const { context, close } = await openContext();
  onTestFinished(close);
  await sql`insert into kysely_migration values ('999-newer', now())`.execute(context.database);
  await expect(migrateDatabase(context.database)).rejects.toThrow(
    /^Cannot migrate the database \(.*999-newer.*\)\. .*DATABASE_URL.*$/,
  );
});
