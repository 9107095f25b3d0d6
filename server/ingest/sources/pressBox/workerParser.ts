import { Piscina } from "piscina";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import { WORKER_RESOURCE_LIMITS } from "../../../platform/workerLimits";
import type { ParsedFile, PressBoxFile, PressBoxParser } from "./parseFile";

/** Runs `parsePressBoxFile` in a worker thread, where it cannot delay reads. */
export function createWorkerParser(workerUrl: URL): PressBoxParser {
  const pool = new Piscina<PressBoxFile, ParsedFile>({
    filename: workerUrl.href,
    name: "parsePressBoxFile",
    minThreads: 0,
    // One thread returns files in their order of arrival.
    maxThreads: 1,
    // With files queued in the thread, it never waits for a busy event loop to send the next one.
    concurrentTasksPerWorker: 16,
    idleTimeout: MINUTE_MS,
    resourceLimits: WORKER_RESOURCE_LIMITS,
  });
  return (file) => pool.run(file);
}
