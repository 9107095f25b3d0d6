import { pick } from "es-toolkit";
import { Piscina } from "piscina";

import { PrecompressedJson } from "../../platform/cache/precompressedJson";
import { DatabaseUnavailableError } from "../../platform/database/createDatabase";
import { WORKER_RESOURCE_LIMITS } from "../../platform/workerLimits";
import type { GameEncoder } from "./encodedGame";
import type { WorkerResult, WorkerSettings } from "./gameWorker";

/** Runs `encodeGame` in a worker thread, where the reload after each pitch cannot delay other reads. */
export function createWorkerEncoder(workerUrl: URL, settings: WorkerSettings): GameEncoder {
  const pool = new Piscina<string, WorkerResult>({
    filename: workerUrl.href,
    name: "encodeGameInWorker",
    workerData: pick(settings, ["DATABASE_URL", "DATABASE_TIMEOUT_SECONDS", "LOG_LEVEL"]),
    minThreads: 1,
    maxThreads: 1,
    // The tasks wait for the database, so the thread runs them together and must never block.
    concurrentTasksPerWorker: Infinity,
    atomics: "disabled",
    resourceLimits: WORKER_RESOURCE_LIMITS,
  });
  return async (gameId) => {
    const result = await pool.run(gameId);
    if ("databaseError" in result) throw new DatabaseUnavailableError(Error(result.databaseError));
    return result.body && new PrecompressedJson(result.body);
  };
}
