import type { ServerContext, ServerDependencies } from "./platform/context";
import { buildServerPoolOptions } from "./platform/database/poolOptions";
import { startStalledSessionMonitor } from "./platform/database/stalledSessions";
import type { StopFunction } from "./platform/feature";
import { FEATURES } from "./features";
import { createApp } from "./platform/http/createApp";
import { ResponseCache } from "./platform/cache/responseCache";
import { createLogger } from "./platform/logger";
import { openDataContext } from "./openDataContext";
import { StartupError } from "./platform/startupError";
import { requireAdmin } from "./users/accounts/authenticate";

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes requests and jobs in progress, then closes every connection. */
  stop: StopFunction;
}

export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { settings, clock } = dependencies;
  const logger = createLogger(settings.LOG_LEVEL);
  const poolOptions = buildServerPoolOptions(settings.DATABASE_TIMEOUT_SECONDS);
  const data = await openDataContext(settings.DATABASE_URL, clock, logger, poolOptions);
  const cache = new ResponseCache(data.context.changes);
  const context: ServerContext = { ...dependencies, ...data.context, cache };

  const shutdown = new AbortController();
  const listening = context.changes.listen(settings.DATABASE_URL, logger, shutdown.signal);

  const app = await createApp(context, FEATURES, (request) => requireAdmin(context, request));
  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: Error) => {
      throw new StartupError(`Cannot listen (${error.message}). Check HOST and PORT.`);
    });

  const workerStopFunctions = [
    startStalledSessionMonitor(context, poolOptions),
    ...FEATURES.flatMap((feature) => feature.startWorkers?.(context) ?? []),
  ];

  async function stop() {
    await app.close();
    await Promise.all(workerStopFunctions.map((stopWorkers) => stopWorkers()));
    shutdown.abort();
    await listening;
    await data.close();
    context.pushSender?.close();
  }
  return { url, context, stop };
}
