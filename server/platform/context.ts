import type { Logger } from "pino";

import type { Clock } from "./clock";
import type { ChangeBus } from "./database/changeBus";
import type { EventHandlers } from "./database/events";
import type { JobQueue } from "./jobs/jobQueue";
import type { Database } from "./database/schema";
import type { ResponseCache } from "./cache/responseCache";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings/settings";

/** What reading and writing stored data needs. The server and the admin commands both have one. */
export interface DataContext {
  database: Database;
  changes: ChangeBus;
  jobs: JobQueue;
  eventHandlers: EventHandlers[];
  /** Brings all derived data up to date with the writes that committed before the call. */
  runPendingJobs: () => Promise<void>;
  clock: Clock;
  logger: Logger;
}

/** What an entry point hands to `startServer`. A feature adds its own by declaration merging. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  /** The exported web app to serve under /app/, or `null` to serve the API alone. */
  webAppDirectory: string | null;
}

export interface ServerContext extends DataContext, ServerDependencies {
  cache: ResponseCache;
}
