import { beforeAll } from "vitest";

import { cloneTemplateDatabase } from "../support/database";
import { startTestServer } from "../support/testServer";

const LOAD_TIMEOUT_MS = 900_000;

/**
 * Calls `loadSeason(databaseUrl)` once for a suite, and then starts a server on that database.
 * Returns an object that has `getJson` and `database` once the suite's tests run.
 */
export function useSeasonServer(loadSeason) {
  const season = {};
  let database;
  beforeAll(async () => {
    database = await cloneTemplateDatabase();
    return database.drop;
  });
  beforeAll(async () => {
    await loadSeason(database.url);
    const server = await startTestServer({ settings: { DATABASE_URL: database.url } });
    season.getJson = server.getJson;
    season.database = server.context.database;
    return server.stop;
  }, LOAD_TIMEOUT_MS);
  return season;
}
