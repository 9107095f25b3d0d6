import { randomBytes } from "node:crypto";

import pg from "pg";

import { buildDatabaseUrl, executeOnServer, getServerUrl } from "../../dev/server/localDatabase";
import { openDataContext } from "../../server/openDataContext";
import { systemClock } from "../../server/platform/clock";
import { createLogger } from "../../server/platform/logger";

/** Creates a throwaway database, which is empty unless it has a `templateName`. */
export async function createTestDatabase(templateName = "template0") {
  const name = `chalkline_test_${randomBytes(6).toString("hex")}`;
  await executeOnServer(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => executeOnServer(`drop database if exists ${name} with (force)`),
  };
}

async function createSeededDatabase(seed) {
  const database = await createTestDatabase();
  const { context, close } = await openDataContext(
    database.url,
    systemClock,
    createLogger("error"),
  );
  try {
    await Promise.resolve(seed(context)).finally(close);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}

async function createTemplateIfMissing(templateName, seed) {
  const client = new pg.Client(getServerUrl());
  await client.connect();
  try {
    // The lock makes other test workers wait for the one that creates the template.
    await client.query("select pg_advisory_lock(hashtext($1))", [templateName]);
    const { rowCount } = await client.query("select from pg_database where datname = $1", [
      templateName,
    ]);
    if (rowCount > 0) return;
    const { name } = await createSeededDatabase(seed);
    await client.query(`alter database ${name} rename to ${templateName}`);
  } finally {
    await client.end();
  }
}

/**
 * Creates a migrated throwaway database that holds what `seed(context)` wrote. A test run calls
 * `seed` once for each `key`, and clones the result.
 */
export async function cloneTemplateDatabase(key = "migrated", seed = () => {}) {
  const prefix = process.env.TEMPLATE_DATABASE_PREFIX;
  // Benchmarks have no global setup, and so no templates.
  if (!prefix) return createSeededDatabase(seed);
  await createTemplateIfMissing(`${prefix}_${key}`, seed);
  return createTestDatabase(`${prefix}_${key}`);
}
