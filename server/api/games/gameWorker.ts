import { workerData } from "piscina";

import type { PrecompressedJson } from "../../platform/cache/precompressedJson";
import { createDatabase, DatabaseUnavailableError } from "../../platform/database/createDatabase";
import { createPool } from "../../platform/database/pool";
import { buildServerPoolOptions } from "../../platform/database/poolOptions";
import { createLogger } from "../../platform/logger";
import type { Settings } from "../../platform/settings/settings";
import { encodeGame } from "./encodedGame";

export type WorkerSettings = Pick<
  Settings,
  "DATABASE_URL" | "DATABASE_TIMEOUT_SECONDS" | "LOG_LEVEL"
>;

/** Plain data, because an error loses its class between threads. */
export type WorkerResult = { body: PrecompressedJson | null } | { databaseError: string };

const MAX_CONNECTION_COUNT = 3;

const { DATABASE_URL, DATABASE_TIMEOUT_SECONDS, LOG_LEVEL } = workerData as WorkerSettings;
const database = createDatabase(
  createPool(DATABASE_URL, createLogger(LOG_LEVEL), {
    ...buildServerPoolOptions(DATABASE_TIMEOUT_SECONDS),
    maxConnectionCount: MAX_CONNECTION_COUNT,
  }),
);

/** The build makes this module the entry point of a worker thread, which has its own connections. */
export async function encodeGameInWorker(gameId: string): Promise<WorkerResult> {
  try {
    return { body: await encodeGame(gameId, database) };
  } catch (error) {
    if (error instanceof DatabaseUnavailableError) return { databaseError: error.message };
    throw error;
  }
}
