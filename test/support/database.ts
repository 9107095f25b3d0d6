import { randomBytes } from "node:crypto";

import { buildDatabaseUrl, executeOnServer } from "../../dev/server/localDatabase";

/** Creates an empty throwaway database. */
export async function createTestDatabase() {
  const name = `chalkline_test_${randomBytes(6).toString("hex")}`;
  await executeOnServer(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => executeOnServer(`drop database if exists ${name} with (force)`),
  };
}
