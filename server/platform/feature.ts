import type { Command } from "commander";

import type { DataContext, ServerContext } from "./context";
import type { EventHandlers } from "./database/events";
import type { QueueDefinition } from "./jobs/jobQueue";
import type { Routes } from "./http/routes";

export type StopFunction = () => Promise<void>;

/** Migrates the database at DATABASE_URL, runs `action` on it and disconnects. */
export type DatabaseRunner = (action: (context: DataContext) => Promise<void>) => Promise<void>;

/** What one feature directory contributes to the server. */
export interface Feature {
  registerRoutes?: (routes: Routes, context: ServerContext) => void;
  /** These routes are mounted under /admin, behind the check of the admin role. */
  registerAdminRoutes?: (routes: Routes, context: ServerContext) => void;
  /** Adds subcommands of `npm run admin`. */
  registerCommands?: (program: Command, runWithDatabase: DatabaseRunner) => void;
  queues?: QueueDefinition<object>[];
  eventHandlers?: EventHandlers;
  /** Runs the queued work whose results must be stored before an import or a pull returns. */
  runPendingJobs?: (context: DataContext) => Promise<void>;
  /** Starts background work. Job workers stop with the queue; other work returns a stop function. */
  startWorkers?: (context: ServerContext) => StopFunction | void;
}
