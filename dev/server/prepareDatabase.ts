import pg from "pg";

import { systemClock } from "../../server/platform/clock";
import { createLogger } from "../../server/platform/logger";
import { openDataContext } from "../../server/openDataContext";
import { StartupError } from "../../server/platform/startupError";
import { buildDatabaseUrl, executeOnServer } from "./localDatabase";
import { importRealSeason, type RealSeason } from "./realSeason";
import { seedAccounts } from "./sample/accounts";
import { seedSampleWorld } from "./sample/seedSampleWorld";

export interface DatabaseOptions {
  database?: string;
  season?: RealSeason;
  reset?: boolean;
  small?: boolean;
}

async function createMissingDatabase(name: string): Promise<void> {
  const rows = await executeOnServer(
    `select 1 from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (rows.length > 0) return;
  await executeOnServer(`create database ${pg.escapeIdentifier(name)}`).catch((error: Error) => {
    throw new StartupError(
      `Cannot create the database ${name} (${error.message}). Set DATABASE_URL to a user with CREATEDB.`,
    );
  });
}

/** Creates, migrates and fills the development database, and returns its URL. */
export async function prepareDatabase({
  database,
  season,
  reset,
  small,
}: DatabaseOptions): Promise<string> {
  const name = database ?? (season ? `chalkline_dev_${season.season}` : "chalkline_dev");
  if (reset) await executeOnServer(`drop database if exists ${pg.escapeIdentifier(name)} (force)`);
  await createMissingDatabase(name);

  // The data is loaded before the server starts, so that its workers do not slow the load.
  const url = buildDatabaseUrl(name);
  const { context, close } = await openDataContext(url, systemClock, createLogger("warn"));
  if (season) {
    console.log(`Importing the ${season.season} season into ${name}.`);
    await importRealSeason(context, season);
    await seedAccounts(context);
  } else {
    console.log(`Simulating the season so far in ${name}. This can take up to a minute.`);
    await seedSampleWorld(context, { small });
  }
  await close();
  return url;
}
