import type { ResourceLimits } from "node:worker_threads";

/** A thread that handles one game at a time needs far less than V8's default young generation. */
export const WORKER_RESOURCE_LIMITS: ResourceLimits = { maxYoungGenerationSizeMb: 12 };
