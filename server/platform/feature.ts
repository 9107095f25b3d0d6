import type { ServerContext } from "./context";
import type { QueueDefinition } from "./jobs/jobQueue";
import type { GameChangeHandler } from "../ingest/games/gameChange";
import type { Routes } from "./http/routes";

export type StopFunction = () => Promise<void>;

/** What one feature directory contributes to the server. */
export interface Feature {
  registerRoutes?: (routes: Routes, context: ServerContext) => void;
  /** These routes are mounted under /admin, behind the check of the admin role. */
  registerAdminRoutes?: (routes: Routes, context: ServerContext) => void;
  queues?: QueueDefinition<object>[];
  handleGameChanges?: GameChangeHandler;
  /** Starts background work. Job workers stop with the queue; other work returns a stop function. */
  startWorkers?: (context: ServerContext) => StopFunction | void;
}
