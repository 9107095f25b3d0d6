import type { Logger } from "pino";

import type { Clock } from "./clock";
import type { ChangeBus } from "./database/changeBus";
import type { JobQueue } from "./jobs/jobQueue";
import type { Database } from "./database/schema";
import type { PressBoxParser } from "../ingest/sources/pressBox/parseFile";
import type { GameChangeHandler } from "../ingest/games/gameChange";
import type { ResponseCache } from "./cache/responseCache";
import type { PushSender } from "../users/liveActivities/pushSender";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings/settings";

/** What reading and writing stored data needs. The server and the admin commands both have one. */
export interface DataContext {
  database: Database;
  changes: ChangeBus;
  jobs: JobQueue;
  gameChangeHandlers: GameChangeHandler[];
  clock: Clock;
  logger: Logger;
}

/** What an entry point hands to `startServer`. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  /** A worker thread needs the built server. Run from source, files are parsed on the main thread. */
  parsePressBoxFile: PressBoxParser;
  /** `null` when APNs is not configured. */
  pushSender: PushSender | null;
  /** The exported web app to serve under /app/, or `null` to serve the API alone. */
  webAppDirectory: string | null;
}

export interface ServerContext extends DataContext, ServerDependencies {
  cache: ResponseCache;
}
